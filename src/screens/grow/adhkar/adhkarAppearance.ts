import type {IconName} from '../../../components/ui';
import type {AdhkarSetName} from '../../../content/types';
import type {GradientName} from '../../../theme';

export const ADHKAR_APPEARANCE: Record<AdhkarSetName, {icon: IconName; gradient: GradientName}> = {
  morning: {icon: 'weather-sunset-up', gradient: 'dawn'},
  evening: {icon: 'weather-night', gradient: 'night'},
  afterPrayer: {icon: 'mosque', gradient: 'day'},
};
