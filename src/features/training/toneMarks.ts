import type { IconGlyph } from '../../components/Icon';
import type { RepTone } from '../../domain/repFeedback';
import type { ColorName } from '../../theme/colors';

export const TONE_MARKS: Record<
  RepTone,
  { icon: IconGlyph; color: ColorName }
> = {
  correct: { icon: 'check', color: 'good' },
  small: { icon: 'arrow-up', color: 'good' },
  partial: { icon: 'activity', color: 'accent' },
  none: { icon: 'minus', color: 'softText' },
  down: { icon: 'arrow-down', color: 'bad' },
  unmeasured: { icon: 'repeat', color: 'info' },
};
