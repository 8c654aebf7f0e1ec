import type { RepOutcome, ScoredRep } from '../types/records';
import type { TrainingState } from '../types/training';
import { formatDegrees, formatSeconds } from '../utils/format';
import { isLift, isPush } from './repOutcome';

/** How a rep looks at a glance. */
export type RepTone = 'correct' | 'lift' | 'none' | 'down' | 'unmeasured';

const WORDING = {
  correct: ['Correct lift', null],
  small: ['Right way', null],
  faded: ['Lift faded', 'Keep lifting until Relax.'],
  dropped: ['Stopped early', 'Hold on until Relax.'],
  late: ['Late lift', 'Lift fully at the cue.'],
  uneven: ['Uneven hold', 'Aim for one steady lift.'],
  short: ['Short hold', 'Hold on until Relax.'],
  dipped: ['Brief dip', 'A cough can do that.'],
  slightPush: ['Slight push', 'That went down. Draw gently up and in.'],
  bearingDown: ['Bearing down', 'Do not push. Draw gently up and in.'],
  noLift: ['No lift', 'Draw up and in, as if holding back wind.'],
  stillTense: ['No lift', 'Let go fully before you lift.'],
} as const satisfies Record<RepOutcome, [headline: string, tip: string | null]>;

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

function toneOf(rep: ScoredRep): RepTone {
  if (isLift(rep)) return rep.correct ? 'correct' : 'lift';
  return isPush(rep) ? 'down' : 'none';
}

/** The words for a rep: on the live badge, in the rep table and aloud. */
export function feedbackFor(rep: ScoredRep): RepFeedback {
  const { outcome } = rep;
  const [headline, tip] = WORDING[outcome];
  return {
    outcome,
    tone: toneOf(rep),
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
