import {useEffect, useEffectEvent, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useLocale} from '../../../hooks/useLocale';
import type {CompassState} from '../../../tasks/tools/startCompassSession';
import {formatGuidance} from './qiblaFormats';

/** Long enough for a screen reader to finish one instruction. */
const ANNOUNCEMENT_INTERVAL_MS = 2500;

/** Announces a change of status at once, and a changed turn once per ANNOUNCEMENT_INTERVAL_MS. */
export function useGuidanceAnnouncements(state: CompassState, isEnabled: boolean): void {
  const {t} = useLocale();
  const lastMessage = useRef('');
  const announceGuidance = useEffectEvent(() => {
    const message = formatGuidance(t, state);
    if (message !== lastMessage.current) {
      lastMessage.current = message;
      AccessibilityInfo.announceForAccessibility(message);
    }
  });

  useEffect(() => {
    if (!isEnabled || state.status === 'starting') {
      return undefined;
    }
    announceGuidance();
    const timer = setInterval(() => announceGuidance(), ANNOUNCEMENT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isEnabled, state.status]);
}
