import {millisecondsInSecond} from 'date-fns/constants';
import type {Unsubscribe} from '../services/subscription';
import type {AppContext} from './appContext';

/** Keeps the device store current: on each lifecycle change, and each second in the foreground. */
export function startDeviceSync({services, stores}: AppContext): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleTick(): void {
    const delayMs = millisecondsInSecond - services.clock.getNow().getMilliseconds();
    timer = setTimeout(() => {
      scheduleTick();
      stores.device.refreshClock();
    }, delayMs);
  }

  function handleLifecycleChange(): void {
    clearTimeout(timer);
    stores.device.refreshAll();
    if (services.appLifecycle.isActive()) {
      scheduleTick();
    }
  }

  handleLifecycleChange();
  const unsubscribe = services.appLifecycle.subscribe(handleLifecycleChange);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
