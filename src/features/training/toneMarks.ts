import type { IconGlyph } from '../../components/Icon';
import type { RepTone } from '../../domain/repFeedback';
import type { ColorName } from '../../theme/colors';

interface ToneMark {
  icon: IconGlyph;
  color: ColorName;
  /** The rep counter's segment, as a path on a 10 by 10 square. */
  segment: string;
}

export const TONE_MARKS: Record<RepTone, ToneMark> = {
  correct: { icon: 'check', color: 'good', segment: 'M0 0h10v10h-10z' },
  small: { icon: 'arrow-up', color: 'good', segment: 'M5 0l5 10h-10z' },
  partial: {
    icon: 'activity',
    color: 'accent',
    segment: 'M5 0l5 5l-5 5l-5 -5z',
  },
  none: {
    icon: 'minus',
    color: 'softText',
    segment: 'M5 2a3 3 0 0 0 0 6a3 3 0 0 0 0 -6',
  },
  down: { icon: 'arrow-down', color: 'bad', segment: 'M0 0h10l-5 10z' },
  unmeasured: { icon: 'repeat', color: 'info', segment: 'M0 4h10v2h-10z' },
};
