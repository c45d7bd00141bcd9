import type {WidgetPublisher} from '../widgetPublisher';
import {NativeWidgetPublisher} from './specs/NativeWidgetPublisher';

export function createNativeWidgetPublisher(): WidgetPublisher {
  return {
    publishSnapshot: snapshot => NativeWidgetPublisher.publishSnapshot(JSON.stringify(snapshot)),
    clearSnapshot: () => NativeWidgetPublisher.clearSnapshot(),
  };
}
