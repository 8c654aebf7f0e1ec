import { playTrace, setupOf } from '../scripts/replay/playTrace';
import { draftSession } from '../src/domain/engine/sessionDraft';
import { repStats } from '../src/domain/progress/repStats';

export { setupOf };

/** A movement is degrees of lift by milliseconds since its cue. */
export const level =
  (deg, fromMs = 0, toMs = 5000) =>
  ms =>
    fromMs <= ms && ms < toMs ? deg : 0;

export const together =
  (...movements) =>
  ms =>
    movements.map(move => move(ms)).reduce((a, b) => a + b);

export const goodLift = level(8);

/** The frames of someone who makes these movements on the routine's plain timetable. */
export function traceOf(
  movements,
  {
    plan,
    routine = plan ? 'plan' : 'quick',
    fast = [],
    posture = () => 30,
    missing = () => false,
  } = {},
) {
  const { holdSec, restSec } = setupOf(routine, plan).plan;
  const cycleMs = (holdSec + restSec) * 1000;
  const holdsMs = movements.length * cycleMs;
  const fastMs = fast.length && fast.length * 3000 + 4000;
  const inTurn = (list, eachMs, ms) =>
    list[Math.floor(ms / eachMs)]?.(ms % eachMs) ?? 0;
  const liftAt = ms =>
    inTurn(movements, cycleMs, ms) + inTurn(fast, 3000, ms - holdsMs);
  const frames = Array.from(
    { length: (3000 + holdsMs + fastMs) / 50 + 1 },
    (_, seq) => {
      const tMs = seq * 50;
      return [
        seq,
        tMs,
        Math.round(10 * (posture(tMs) + liftAt(tMs - 3000))),
        90,
      ];
    },
  );
  return { routine, plan, frames: frames.filter(([, tMs]) => !missing(tMs)) };
}

export const asFrame = ([seq, tMs, angleTenths, battery]) => ({
  seq,
  tMs,
  angleTenths,
  battery,
});

export const sessionOf = trace =>
  draftSession(playTrace(trace), { id: 's', deviceId: 'd', startedAt: 0 });

/** With the figures that storage adds. */
export const withStats = session => ({
  ...session,
  stats: repStats(session),
});
