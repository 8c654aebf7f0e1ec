import type { IconGlyph } from '../../components/Icon';
import type { RepTone } from '../../domain/repFeedback';
import type { ColorName } from '../../theme/colors';

export const TONE_MARKS: Record<
  RepTone,
  { icon: IconGlyph; color: ColorName; fill: ColorName; onFill: ColorName }
> = {
  correct: { icon: 'check', color: 'good', fill: 'good', onFill: 'page' },
  lift: { icon: 'arrow-up', color: 'text', fill: 'line', onFill: 'good' },
  none: { icon: 'minus', color: 'softText', fill: 'line', onFill: 'text' },
  // Light on dark, so that a push differs from a correct lift by more than its hue.
  down: { icon: 'arrow-down', color: 'bad', fill: 'deepBad', onFill: 'text' },
  unmeasured: { icon: 'repeat', color: 'info', fill: 'line', onFill: 'info' },
};
