import type { LiftChange } from '../../domain/progress/liftChange';
import type { ColorName } from '../../theme/colors';

export const CHANGE_COLORS: Record<LiftChange['verdict'], ColorName> = {
  higher: 'good',
  lower: 'accent',
  'about the same': 'text',
};
