import {createStore, type StoreApi} from 'zustand/vanilla';
import {
  alertSettingsSchema,
  DEFAULT_ALERT_SETTINGS,
  type AlertSettings,
} from '../domain/alerts/alertSettings';
import type {AlertPermissions} from '../services/notificationScheduler';
import {createPersistedStore, type PersistedStore} from './persistedStore';
import type {Persistence} from './persistence';

interface AlertStatus {
  /** The latest reading, or null before the first. */
  permissions: AlertPermissions | null;
  /** True if the latest `syncNotifications` failed. */
  hasSyncFailed: boolean;
}

export interface AlertStores {
  alertSettings: PersistedStore<AlertSettings>;
  alertStatus: StoreApi<AlertStatus>;
}

export function createAlertStores(persistence: Persistence): AlertStores {
  return {
    alertSettings: createPersistedStore(persistence, {
      key: 'alertSettings',
      schema: alertSettingsSchema,
      defaultData: DEFAULT_ALERT_SETTINGS,
    }),
    alertStatus: createStore<AlertStatus>(() => ({permissions: null, hasSyncFailed: false})),
  };
}
