import type { Session, SessionOverview } from '../../types/records';
import { formatDegrees, pluralize, roundToTenth } from '../../utils/format';
import { feedbackFor, type RepFeedback } from '../repFeedback';
import { daysAfter } from './calendar';
import { typicalLiftOf } from './repStats';

export interface SessionReview {
  headline: string;
  /** Null if no rep was a lift. */
  typicalLift: string | null;
}

/** Null unless her lift has grown. Tests are compared with tests, and training with training. */
function gainSinceFirstWeek(
  session: SessionOverview,
  liftDeg: number,
  history: readonly SessionOverview[],
): number | null {
  const first = history[history.length - 1];
  if (!first) return null;
  const weekEnd = daysAfter(first.localDate, 6);
  if (session.localDate <= weekEnd) return null;
  const atFirst = typicalLiftOf(
    history.filter(
      other => other.localDate <= weekEnd && other.type === session.type,
    ),
  );
  const gain = atFirst === null ? 0 : roundToTenth(liftDeg - atFirst);
  return gain > 0 ? gain : null;
}

/** The tip that most of her reps were given. On a tie, a push matters most. */
export function mainTip(session: Pick<Session, 'reps' | 'routine'>): string {
  const tipped = session.reps
    .map((_, i) => feedbackFor(session, i))
    .filter(({ tip }) => tip);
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
  return session.reps.every(rep => rep.correct)
    ? 'Keep letting go fully between lifts.'
    : 'Small, steady lifts are the right start. Keep going.';
}

/** `history` is all of her sessions, latest first. */
export function reviewSession(
  session: SessionOverview,
  history: readonly SessionOverview[],
): SessionReview {
  const { liftCount, typicalLiftDeg } = session.stats;
  const review = {
    headline: `${liftCount} of ${pluralize(session.repsDone, 'lift')} went the right way.`,
    typicalLift: null,
  };
  if (typicalLiftDeg === null) return review;
  const gain = gainSinceFirstWeek(session, typicalLiftDeg, history);
  const since =
    gain === null ? '' : `, up ${formatDegrees(gain)} since your first week`;
  return {
    ...review,
    typicalLift: `Typical lift ${formatDegrees(typicalLiftDeg)}${since}.`,
  };
}
