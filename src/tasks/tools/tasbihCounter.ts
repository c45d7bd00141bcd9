import {
  getCounter,
  getRoundProgress,
  updateCounter,
  type TasbihCounter,
} from '../../domain/tasbih/counter';
import type {AppContext} from '../appContext';

/** Returns false if the counters are not loaded. */
export function changeCounter({stores}: AppContext, changes: Partial<TasbihCounter>): boolean {
  return stores.tasbihCounters.updateData(state => updateCounter(state, changes));
}

export function countTap(context: AppContext): void {
  const {count, target} = getCounter(context.stores.tasbihCounters.getData());
  const nextValues = {count: count + 1, target};
  if (changeCounter(context, nextValues)) {
    const {isRoundComplete} = getRoundProgress(nextValues);
    context.services.haptics.playPulse(isRoundComplete ? 'strong' : 'light');
  }
}

export function undoTap(context: AppContext): void {
  const {count} = getCounter(context.stores.tasbihCounters.getData());
  changeCounter(context, {count: Math.max(0, count - 1)});
}
