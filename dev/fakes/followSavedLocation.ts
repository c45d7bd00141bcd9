import type {Settings} from '../../src/store/settingsStore';
import type {FakeServices} from '.';

/** Makes the sensors measure the field of the saved location. Any other field is interference. */
export function followSavedLocation({keyValueStorage, motionSensors}: FakeServices): void {
  motionSensors.setPositionSource(() => {
    const json = keyValueStorage.entries.get('settings');
    return json === undefined ? null : (JSON.parse(json) as {data: Settings}).data.location;
  });
}
