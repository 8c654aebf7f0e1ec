import type { RepOutcome, ScoredRep } from '../types/records';
import type { TrainingState } from '../types/training';
import { formatDegrees, formatSeconds } from '../utils/format';
import { isLift } from './repOutcome';

/** How a rep looks at a glance. */
export type RepTone =
  'correct' | 'small' | 'partial' | 'none' | 'down' | 'unmeasured';

const WORDING = {
  correct: ['correct', 'Correct lift', null],
  small: ['small', 'Right way', null],
  faded: ['partial', 'Lift faded', 'Keep lifting until Relax.'],
  dropped: ['partial', 'Stopped early', 'Hold on until Relax.'],
  late: ['partial', 'Late lift', 'Lift fully at the cue.'],
  uneven: ['partial', 'Uneven hold', 'Aim for one steady lift.'],
  short: ['partial', 'Short hold', 'Hold on until Relax.'],
  dipped: ['partial', 'Brief dip', 'A cough can do that.'],
  slightPush: ['down', 'Slight push', 'That went down. Draw gently up and in.'],
  bearingDown: ['down', 'Bearing down', 'Do not push. Draw gently up and in.'],
  noLift: ['none', 'No lift', 'Draw up and in, as if holding back wind.'],
  stillTense: ['none', 'No lift', 'Let go fully before you lift.'],
} as const satisfies Record<
  RepOutcome,
  [RepTone, headline: string, tip: string | null]
>;

export interface RepFeedback {
  outcome: RepOutcome | 'unmeasured';
  tone: RepTone;
  headline: string;
  /** Her peak and hold, if she lifted. */
  figures: string | null;
  tip: string | null;
}

const UNMEASURED: RepFeedback = {
  outcome: 'unmeasured',
  tone: 'unmeasured',
  headline: 'Not measured',
  figures: null,
  tip: 'That rep will repeat. It does not count against you.',
};

/** The words for a rep: on the live badge, in the rep table and aloud. */
export function feedbackFor(rep: ScoredRep): RepFeedback {
  const { outcome } = rep;
  const [tone, headline, tip] = WORDING[outcome];
  return {
    outcome,
    tone,
    headline,
    figures: isLift(rep)
      ? `${formatDegrees(rep.peakDeg)}, held ${formatSeconds(rep.holdSec)}.`
      : null,
    tip,
  };
}

export function latestFeedback(training: TrainingState): RepFeedback | null {
  if (training.lastHold === 'unmeasured') return UNMEASURED;
  return (
    training.lastHold && feedbackFor(training.reps[training.reps.length - 1])
  );
}

/** What follows the headline. */
export function feedbackDetail({ figures, tip }: RepFeedback): string {
  return [figures, tip].filter(Boolean).join(' ');
}
