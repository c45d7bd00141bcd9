import type {IconName} from '../../../components/ui';
import type {LessonUnit} from '../../../content/types';
import type {GradientName} from '../../../theme';

export const UNIT_APPEARANCE: Record<LessonUnit, {icon: IconName; gradient: GradientName}> = {
  foundations: {icon: 'water', gradient: 'dawn'},
  prayer: {icon: 'mosque', gradient: 'day'},
  meaning: {icon: 'book-open-page-variant', gradient: 'sunset'},
  focus: {icon: 'heart', gradient: 'dawn'},
  beyond: {icon: 'star-crescent', gradient: 'night'},
};
