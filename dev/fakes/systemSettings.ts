import type {SystemPreferences, SystemSettings} from '../../src/services/systemSettings';

export interface FakeSystemSettings extends SystemSettings {
  setPreferences: (changes: Partial<SystemPreferences>) => void;
  getOpenCount: () => number;
}

export function createFakeSystemSettings(): FakeSystemSettings {
  let preferences: SystemPreferences = {
    language: 'en',
    uses24HourClock: true,
    decimalSeparator: '.',
    fontScale: 1,
  };
  let openCount = 0;

  return {
    getPreferences: () => preferences,
    openAppSettings: () => {
      openCount += 1;
      return Promise.resolve();
    },
    setPreferences: changes => {
      preferences = {...preferences, ...changes};
    },
    getOpenCount: () => openCount,
  };
}
