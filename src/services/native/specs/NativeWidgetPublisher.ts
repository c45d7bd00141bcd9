import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** Codegen requires this name. */
interface Spec extends TurboModule {
  publishSnapshot(json: string): Promise<void>;
  clearSnapshot(): Promise<void>;
}

export const NativeWidgetPublisher = TurboModuleRegistry.getEnforcing<Spec>('WidgetPublisher');
