import { MIN_LIFT_DEG } from '../constants/limits';
import { ROUTINES } from '../constants/routines';
import type { Routine, ScoredRep } from '../types/records';
import type { TrainingState } from '../types/training';
import { formatDegrees, formatSeconds } from '../utils/format';
import { isHeldLongEnough } from './engine/scoring';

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
  string,
  [RepTone, headline: string, tip: string | null]
>;

export type RepOutcome = keyof typeof WORDING;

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

export function isLift(rep: ScoredRep): boolean {
  return rep.peakDeg >= MIN_LIFT_DEG;
}

/** A push smaller than bearing down, with no lift or only a brief rebound. */
export function isSlightPush({
  fault,
  peakDeg,
  lowDeg = 0,
}: ScoredRep): boolean {
  return fault === 'tooShort' && -lowDeg >= MIN_LIFT_DEG && -lowDeg > peakDeg;
}

/** She has not come down since her last lift. */
function isStillTense(rep: ScoredRep, earlier: readonly ScoredRep[]): boolean {
  const lastLift = earlier.filter(isLift).pop();
  if (!lastLift) return false;
  return (
    Math.min(lastLift.releaseDeg ?? 0, rep.baselineDeg - lastLift.baselineDeg) >
    MIN_LIFT_DEG
  );
}

function outcomeOf(
  rep: ScoredRep,
  earlier: readonly ScoredRep[],
  routine: Routine,
): RepOutcome {
  if (rep.fault === 'none') return 'correct';
  if (isSlightPush(rep)) return 'slightPush';
  if (rep.lapse) return rep.lapse;
  if (rep.fault === 'bearingDown') return 'bearingDown';
  if (!isLift(rep)) return isStillTense(rep, earlier) ? 'stillTense' : 'noLift';
  // A rep stored without a lapse does not say how its hold fell short.
  return isHeldLongEnough(
    Math.round(rep.holdSec * 1000),
    ROUTINES[routine].holdMs,
  )
    ? 'small'
    : 'short';
}

/** The words for one of a session's reps: on the live badge, in the rep table and aloud. */
export function feedbackFor(
  { reps, routine }: Pick<TrainingState, 'reps' | 'routine'>,
  index: number,
): RepFeedback {
  const rep = reps[index];
  const outcome = outcomeOf(rep, reps.slice(0, index), routine);
  const [tone, headline, tip] = WORDING[outcome];
  const lifted = tone !== 'down' && tone !== 'none';
  return {
    outcome,
    tone,
    headline,
    figures: lifted
      ? `${formatDegrees(rep.peakDeg)}, held ${formatSeconds(rep.holdSec)}.`
      : null,
    tip,
  };
}

export function latestFeedback(training: TrainingState): RepFeedback | null {
  if (training.lastHold === 'unmeasured') return UNMEASURED;
  return training.lastHold && feedbackFor(training, training.reps.length - 1);
}

/** What follows the headline. */
export function feedbackDetail({ figures, tip }: RepFeedback): string {
  return [figures, tip].filter(Boolean).join(' ');
}
