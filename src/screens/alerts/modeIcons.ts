import type {IconName} from '../../components/ui';
import type {AlertMode} from '../../domain/alerts/alertSettings';

export const MODE_ICONS: Record<AlertMode, IconName> = {
  off: 'bell-off-outline',
  silent: 'message-text-outline',
  beep: 'bell-ring-outline',
  adhan: 'volume-high',
};
