import { randomNormal } from 'd3-random';
import { REST_MS, ROUTINES } from '../src/constants/routines';
import { dice } from './dice';
import { level, sessionOf, together, traceOf } from './traces';

/** A noisy, lossy trace, and the verdict that each movement was drawn to deserve. */
function simulatedTrace(seed) {
  const { random, between, oneOf } = dice(seed);
  const routine = oneOf(['quick', 'standard', 'test']);
  const { reps, holdMs } = ROUTINES[routine];

  const effort = (deg, share, fatigue = 0) => {
    const [startMs, rampMs] = [between(200, 800), between(150, 500)];
    const stopMs = startMs + share * holdMs;
    const ramp = ms => Math.max(0, Math.min(1, ms / rampMs));
    return ms =>
      deg *
      (ramp(ms - startMs) - ramp(ms - stopMs)) *
      (1 - (fatigue * ms) / holdMs);
  };
  const movements = {
    none: () => effort(between(6, 20), between(0.97, 1.05), between(0, 0.1)),
    weakHold: () =>
      random() < 0.5
        ? effort(between(2.5, 4.2), 1)
        : effort(between(7, 15), between(0.63, 0.72)),
    tooShort: () => effort(between(6, 15), between(0.2, 0.36)),
    bearingDown: () => effort(between(-10, -4), between(0.4, 1)),
  };
  const jolt = () => {
    const fromMs = between(0, holdMs + REST_MS - 250);
    return level(between(-25, 25), fromMs, fromMs + between(50, 250));
  };

  const verdicts = Array.from({ length: reps }, () =>
    oneOf(Object.keys(movements)),
  );
  const lossRate = between(0, 0.2);
  const trace = traceOf(
    verdicts.map(verdict => together(movements[verdict](), jolt())),
    {
      routine,
      posture: randomNormal.source(random)(between(-20, 60), between(0.1, 0.5)),
      missing: ms => ms > 0 && (random() < lossRate || ms % 7300 < 200),
    },
  );
  return { trace, verdicts, cycleMs: holdMs + REST_MS };
}

export function scoreSimulatedPatients(firstSeed, count) {
  const tally = { right: 0, wrong: 0, unmeasured: 0 };
  for (let seed = firstSeed; seed < firstSeed + count; seed++) {
    const { trace, verdicts, cycleMs } = simulatedTrace(seed);
    const reps = sessionOf(trace)?.reps ?? [];
    const right = reps.filter(
      rep => rep.fault === verdicts[(rep.cueMs - 3000) / cycleMs],
    ).length;
    tally.right += right;
    tally.wrong += reps.length - right;
    tally.unmeasured += verdicts.length - reps.length;
  }
  return tally;
}
