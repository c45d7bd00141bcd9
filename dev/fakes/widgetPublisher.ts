// PLACEHOLDER
import type {WidgetPublisher} from '../../src/services/widgetPublisher';

export type FakeWidgetPublisher = WidgetPublisher;

export function createFakeWidgetPublisher(): FakeWidgetPublisher {
  return {};
}
