import { BEARING_DOWN_DEG, TARGET_DEG } from '../../constants/limits';
import type { ColorName } from '../../theme/colors';
import { degrees } from '../../utils/figures';

/** The levels that the gauge and every lift chart mark. */
export const LIFT_MARKS: [deg: number, words: string, color: ColorName][] = [
  [TARGET_DEG, `Target ${degrees(TARGET_DEG)}`, 'good'],
  [0, 'Rest', 'softText'],
  [BEARING_DOWN_DEG, 'Down', 'bad'],
];
