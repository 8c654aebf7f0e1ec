import { playTrace } from '../scripts/replay/playTrace';
import { REST_MS, ROUTINES } from '../src/constants/routines';
import { draftSession } from '../src/domain/engine/sessionDraft';
import { repStats } from '../src/domain/progress/repStats';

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
  { routine = 'quick', posture = () => 30, missing = () => false } = {},
) {
  const cycleMs = ROUTINES[routine].holdMs + REST_MS;
  const liftAt = ms => movements[Math.floor(ms / cycleMs)]?.(ms % cycleMs) ?? 0;
  const frames = Array.from(
    { length: (3000 + movements.length * cycleMs) / 50 + 1 },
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
  return { routine, frames: frames.filter(([, tMs]) => !missing(tMs)) };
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
