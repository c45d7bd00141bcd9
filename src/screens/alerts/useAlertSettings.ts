import {useStore} from 'zustand';
import type {AlertSettings} from '../../domain/alerts/alertSettings';
import {useAppContext} from '../../hooks/useAppContext';

export function useAlertSettings(): [AlertSettings, (changes: Partial<AlertSettings>) => void] {
  const {alertSettings} = useAppContext().stores;
  return [
    useStore(alertSettings, state => state.data),
    changes => alertSettings.updateData(settings => ({...settings, ...changes})),
  ];
}
