import { BEARING_DOWN_DEG, TARGET_DEG } from '../../constants/limits';
import type { ColorName } from '../../theme/colors';
import { formatDegrees } from '../../utils/format';

export type LiftMark = [deg: number, label: string, color: ColorName];

/** The levels that the gauge and every lift chart mark. */
export const LIFT_MARKS: LiftMark[] = [
  [TARGET_DEG, `Target ${formatDegrees(TARGET_DEG)}`, 'good'],
  [0, 'Rest', 'softText'],
  [BEARING_DOWN_DEG, 'Down', 'bad'],
];
