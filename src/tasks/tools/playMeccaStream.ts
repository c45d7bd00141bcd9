import {CONFIG} from '../../config';
import type {AppContext} from '../appContext';

export function playMeccaStream({services, stores}: AppContext): void {
  const {t} = stores.locale.getState();
  services.audioStream.play({
    url: CONFIG.meccaStreamUrl,
    title: t('meccaLive.title'),
    subtitle: t('meccaLive.subtitle'),
  });
}
