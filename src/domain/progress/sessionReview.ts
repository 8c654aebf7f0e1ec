import type { ScoredRep, SessionOverview } from '../../types/records';
import { pluralize } from '../../utils/format';
import { sessionFigures } from '../engine/sessionDraft';
import { positionOf } from '../plan/sessionPlan';
import { feedbackFor, type RepFeedback } from '../repFeedback';
import { isLift, wasNotLetGo } from '../repOutcome';
import { daysAfter } from './calendar';
import { type LiftChange, liftChange } from './liftChange';

/** A training session's typical lift against those of her first week. `history` is latest first. */
export function changeSinceFirstWeek(
  session: SessionOverview,
  history: readonly SessionOverview[],
): LiftChange | null {
  const isAlike = (other: SessionOverview): boolean =>
    other.type === 'training' &&
    other.stats.liftCount > 0 &&
    positionOf(other) === positionOf(session);
  const first = [...history].reverse().find(isAlike);
  if (!first || !isAlike(session)) return null;
  const weekEnd = daysAfter(first.localDate, 6);
  if (session.localDate <= weekEnd) return null;
  const firstWeek = history.filter(
    other => other.localDate <= weekEnd && isAlike(other),
  );
  const liftDeg = ({ stats }: SessionOverview): number =>
    stats.typicalLiftDeg ?? 0;
  return liftChange(firstWeek.map(liftDeg), [liftDeg(session)]);
}

/** Why a session's figures are not what its rows would lead her to expect. */
export function figureNotes(
  session: SessionOverview,
  reps: readonly ScoredRep[],
): string[] {
  const { avgPeakDeg, maxPeakDeg, bestHoldSec } = sessionFigures(reps);
  if (
    avgPeakDeg !== session.avgPeakDeg ||
    maxPeakDeg !== session.maxPeakDeg ||
    bestHoldSec !== session.bestHoldSec
  ) {
    return [
      'An earlier version of Steady worked these out. Its average takes in every rep. Its peak and best hold leave out dips, pushes and lifts that were not let go.',
    ];
  }
  return [
    ...(reps.every(isLift) ? [] : ['A rep that was no lift counts as 0°.']),
    ...(reps.some(wasNotLetGo)
      ? [
          'A lift counts only as far as you let it go, because hips that shift look the same.',
        ]
      : []),
  ];
}

/** The tip that most of her reps were given. On a tie, a push matters most. */
export function mainTip(reps: readonly ScoredRep[]): string {
  const tipped = reps.map(feedbackFor).filter(({ tip }) => tip);
  const count = ({ outcome }: RepFeedback): number =>
    tipped.filter(other => other.outcome === outcome).length;
  const [commonest] = [...tipped].sort(
    (a, b) =>
      count(b) - count(a) ||
      Number(b.tone === 'down') - Number(a.tone === 'down'),
  );
  if (commonest) {
    return `${commonest.headline} in ${pluralize(count(commonest), 'rep')}. ${commonest.tip}`;
  }
  return reps.every(rep => rep.correct)
    ? 'Keep letting go fully between lifts.'
    : 'Small, steady lifts are the right start. Keep going.';
}
