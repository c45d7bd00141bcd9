// PLACEHOLDER
import type {WidgetPublisher} from '../widgetPublisher';

export function createNativeWidgetPublisher(): WidgetPublisher {
  return {};
}
