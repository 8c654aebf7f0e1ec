import { playTrace } from '../../../scripts/replay/playTrace';
import { level, sessionOf, together, traceOf } from '../../../testing/traces';

const hold = level(6, 0, 3000);
const flick = (deg, fromMs = 300) => level(deg, fromMs, fromMs + 1000);
const five = movement => Array(5).fill(movement);

const withFast = (fast, { holds = [hold], ...options } = {}) =>
  sessionOf(
    traceOf(holds, {
      plan: { holds: 1, holdSec: 3, restSec: 6, fastLifts: fast.length },
      fast,
      ...options,
    }),
  );

test('a hold is judged by its own plan', () => {
  const plan = { holds: 2, holdSec: 15, restSec: 4, fastLifts: 0 };
  expect(
    sessionOf(traceOf([level(8, 0, 12_000), level(8, 0, 11_950)], { plan })),
  ).toMatchObject({
    routine: 'plan',
    plan,
    position: 'lying',
    status: 'completed',
    reps: [{ fault: 'none', releaseDeg: 0 }, { fault: 'weakHold' }],
  });
});

test.each([
  ['a slow release holds up no cue', level(8, 0, 7000), [3000, 12_000]],
  ['a late start still leaves 4 s', level(8, 1500, 6500), [3000, 13_500]],
])('in rests of 4 s, %s', (_, movement, cues) => {
  const { reps } = playTrace(
    traceOf([movement, movement], { plan: { holdSec: 5, restSec: 4 } }),
  );
  expect(reps.map(rep => [rep.cueMs, rep.outcome])).toEqual(
    cues.map(ms => [ms, 'correct']),
  );
});

test.each([
  ['on the beat', five(flick(5)), [5, 5, 0]],
  ['against the beat', five(flick(5, 1700)), [5, 5, 0]],
  ['too small for her holds', five(flick(1.9)), [0, 0, 0]],
  ['that are pushes', five(flick(-5)), [0, 0, 5]],
  ['with one cough', [flick(5), flick(-5), flick(5)], [2, 2, 0]],
  [
    'twice to a beat',
    [together(level(5, 0, 700), level(5, 1500, 2200))],
    [1, 1, 0],
  ],
  [
    'not let go between two',
    [
      together(flick(3), level(6, 300, 3000)),
      together(flick(3), level(6, 0, 1300)),
    ],
    [2, 1, 0],
  ],
])('fast lifts %s', (_, fast, [lifts, released, pushes]) => {
  expect(withFast(fast)).toMatchObject({
    status: 'completed',
    repsDone: 1,
    fastSet: { lifts, released, pushes, hadGap: false },
  });
});

test("a beginner's fast lifts are measured against her own holds", () => {
  expect(
    withFast(five(flick(1.6)), { holds: [level(2.5, 0, 3000)] }).fastSet,
  ).toMatchObject({ lifts: 5, typicalDeg: 1.6 });
});

test('a gap in the signal is noted, and a session without its set is not completed', () => {
  expect(
    withFast(five(flick(5)), { missing: ms => ms > 15_000 && ms < 17_000 }),
  ).toMatchObject({ status: 'completed', fastSet: { lifts: 4, hadGap: true } });
  const cutOff = withFast(five(flick(5)), { missing: ms => ms > 20_000 });
  expect([cutOff.status, cutOff.fastSet]).toEqual(['aborted', undefined]);
});

test.each([
  [3, 5],
  [-4, 0],
])(
  'if her hips drop by 6° inside the set, fast moves of %d° are %d lifts',
  (deg, lifts) => {
    const posture = ms => (ms < 18_300 + (deg > 0 ? 1500 : 0) ? 30 : 24);
    expect(withFast(five(flick(deg)), { posture }).fastSet.lifts).toBe(lifts);
  },
);

test('after a rest that was not heard, her last hold is not taken for her rest', () => {
  const trace = traceOf([hold, level(6, 1200, 4200)], {
    plan: { holds: 2, holdSec: 2, restSec: 5, fastLifts: 5 },
    fast: five(flick(5)),
    missing: tMs =>
      (tMs > 5500 && tMs < 9600) || (tMs > 13_800 && tMs < 17_100),
  });
  expect(sessionOf(trace)).toMatchObject({
    reps: [{ outcome: 'correct' }, { outcome: 'correct', onsetSec: 1.2 }],
    fastSet: { baselineDeg: 30, lifts: 5 },
  });
});

test('an early start is still a lift if the session stops before she can let go', () => {
  const trace = traceOf([level(8), level(8, 0, 6000)], {
    posture: tMs => (tMs >= 17_400 && tMs < 18_000 ? 38 : 30),
    missing: tMs => tMs > 23_200,
  });
  expect(playTrace(trace).reps.map(rep => rep.outcome)).toEqual([
    'correct',
    'correct',
  ]);
});
