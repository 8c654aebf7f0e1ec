import type { Plan, SessionOverview } from '../../types/records';
import { planOf } from './sessionPlan';

export const GOOD_DAYS = 5;
const HELD_PCT = 80;

/** The longer hold to offer her, or null. `sessions` are latest first. */
export function longerHoldSec(
  { holdSec, buildToSec }: Plan,
  sessions: readonly SessionOverview[],
): number | null {
  if (buildToSec === null || holdSec >= buildToSec) return null;
  const days = new Map<string, { held: number; planned: number }>();
  for (const session of sessions) {
    if (session.routine !== 'plan') continue;
    // If she has stepped back to this length, she starts counting again.
    if (planOf(session).holdSec !== holdSec) break;
    const { held = 0, planned = 0 } = days.get(session.localDate) ?? {};
    days.set(session.localDate, {
      held: held + session.stats.heldCount,
      planned: planned + session.repsPlanned,
    });
  }
  const good = [...days.values()].filter(
    ({ held, planned }) => held * 100 >= planned * HELD_PCT,
  );
  return good.length >= GOOD_DAYS ? holdSec + 1 : null;
}
