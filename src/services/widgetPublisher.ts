import type {WidgetSnapshot} from '../domain/widgets/snapshot';

/** Each method resolves once the store is written and the widgets have been asked to redraw. */
export interface WidgetPublisher {
  publishSnapshot: (snapshot: WidgetSnapshot) => Promise<void>;
  clearSnapshot: () => Promise<void>;
}
