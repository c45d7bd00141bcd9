import type {WidgetEntry, WidgetSnapshot} from '../../src/domain/widgets/snapshot';
import type {WidgetPublisher} from '../../src/services/widgetPublisher';

export interface FakeWidgetPublisher extends WidgetPublisher {
  getSnapshot: () => WidgetSnapshot | null;
}

/** Selects the entry to draw at `now`, as the native widgets do. */
export function findWidgetEntry(snapshot: WidgetSnapshot, now: Date): WidgetEntry | undefined {
  const nowMs = now.getTime();
  return snapshot.entries.find(({startsAtMs, endsAtMs}) => startsAtMs <= nowMs && nowMs < endsAtMs);
}

export function createFakeWidgetPublisher(): FakeWidgetPublisher {
  let storedSnapshot: WidgetSnapshot | null = null;

  function storeSnapshot(snapshot: WidgetSnapshot | null): Promise<void> {
    storedSnapshot = snapshot;
    return Promise.resolve();
  }

  return {
    getSnapshot: () => storedSnapshot,
    publishSnapshot: storeSnapshot,
    clearSnapshot: () => storeSnapshot(null),
  };
}
