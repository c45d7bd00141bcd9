import type {Settings} from '../../src/store/settingsStore';
import type {FakeKeyValueStorage} from './keyValueStorage';

export function readSavedLocation({entries}: FakeKeyValueStorage): Settings['location'] {
  const json = entries.get('settings');
  return json === undefined ? null : (JSON.parse(json) as {data: Settings}).data.location;
}
