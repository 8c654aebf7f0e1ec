import { MIN_LIFT_DEG, TARGET_DEG } from '../constants/limits';
import type { ScoredRep } from '../types/records';
import type { TrainingState } from '../types/training';
import { formatDegrees, formatSeconds } from '../utils/format';

export interface RepFeedback {
  kind: 'good' | 'partial' | 'nothing' | 'down' | 'unmeasured';
  words: string;
}

/** Says what went right first: many beginners are weeks from the target. */
export function feedbackFor({
  fault,
  peakDeg,
  holdSec,
}: ScoredRep): RepFeedback {
  const figures = `${formatDegrees(peakDeg)}, held ${formatSeconds(holdSec)}`;
  if (fault === 'none') return { kind: 'good', words: `Good lift: ${figures}` };
  if (fault === 'bearingDown') {
    return {
      kind: 'down',
      words: 'That went down (a cough does too). Relax, then lift up and in.',
    };
  }
  if (peakDeg < MIN_LIFT_DEG) return { kind: 'nothing', words: 'No lift seen' };
  if (fault === 'weakHold' && peakDeg < TARGET_DEG) {
    return { kind: 'partial', words: `Right direction: ${figures}` };
  }
  return {
    kind: 'partial',
    words: `Reached ${formatDegrees(peakDeg)}, then eased off. Aim for a steady hold.`,
  };
}

export function latestFeedback({
  lastHold,
  reps,
}: TrainingState): RepFeedback | null {
  if (lastHold === 'scored') return feedbackFor(reps[reps.length - 1]);
  return (
    lastHold && {
      kind: 'unmeasured',
      words: 'Not measured: the signal broke up. That rep will repeat.',
    }
  );
}
