import {
  asFrame,
  goodLift,
  level,
  sessionOf,
  together,
  traceOf,
  setupOf,
} from '../../../testing/traces';
import { LiveWindow } from './liveWindow';
import { SessionEngine } from './sessionEngine';

/** An engine and a way to feed it the trace's frames up to a time. */
function begin(trace) {
  const engine = new SessionEngine(setupOf(trace.routine, trace.plan), 0);
  const waiting = trace.frames.map(asFrame).reverse();
  const until = ms => {
    while (waiting.at(-1)?.tMs <= ms) {
      engine.frame(waiting.at(-1), waiting.pop().tMs);
    }
    engine.tick(ms);
    return engine.status;
  };
  return { engine, until };
}

const goodLifts = (count, options) =>
  traceOf(Array(count).fill(goodLift), options);

test('cues follow the timetable', () => {
  const { until } = begin(goodLifts(2));
  expect(
    [2950, 3000, 4000, 7950, 8000, 14_950, 15_000, 18_000]
      .map(until)
      .map(s => `${s.cue} ${s.secondsLeft}`),
  ).toEqual([
    'keepStill null',
    'lift 5',
    'hold 4',
    'hold 1',
    'relax 10',
    'relax 4',
    'stayRelaxed 3',
    'lift 5',
  ]);
});

test('the hold waits for her, and the next cue does not', () => {
  const { until } = begin(traceOf([level(3, 1600, 8200), goodLift]));
  expect(
    [4550, 5000, 9550, 9600, 17_950, 18_000]
      .map(until)
      .map(s => `${s.cue} ${s.secondsLeft}`),
  ).toEqual([
    'lift 5',
    'hold 5',
    'hold 1',
    'relax 9',
    'stayRelaxed 1',
    'lift 5',
  ]);
});

test('a pause never shortens a rest, however often she resumes', () => {
  const { engine, until } = begin(goodLifts(2));
  for (const ms of [9000, 11_000]) {
    until(ms);
    engine.pause('asked', ms);
    until(ms + 500);
    engine.resume(ms + 500);
  }
  expect([until(17_950).cue, until(18_150).cue]).toEqual(['keepStill', 'lift']);
});

describe('after a shift of 6° in a rest', () => {
  const shifted = movement =>
    begin(
      traceOf([goodLift, movement], { posture: ms => (ms < 11_000 ? 30 : 36) }),
    );

  test('the verdict waits for the fourth second after Relax', () => {
    const { engine, until } = shifted(level(3));
    until(26_950);
    expect(engine.reps).toHaveLength(1);
    until(27_000);
    expect(engine.reps[1]).toMatchObject({ peakDeg: 3, baselineDeg: 36 });
  });

  test('a pause during that wait keeps the rep, by the latest second', () => {
    const { engine, until } = shifted(
      together(level(3), level(-6, 5000, 15_000)),
    );
    until(24_500);
    engine.pause('leftApp', 24_500);
    expect(engine.reps[1]).toMatchObject({ peakDeg: 9, baselineDeg: 30 });
    expect(engine.reps[1]).not.toHaveProperty('releaseDeg');
  });

  test('the gauge shows a return to the previous level as rest', () => {
    const { engine, until } = shifted(level(3));
    until(19_000);
    expect(
      [390, 330, 300, 260].map(angle => engine.gaugeTenths(angle)),
    ).toEqual([30, 0, 0, -40]);
  });
});

test('the baseline waits for a steady block', () => {
  const { until } = begin(
    traceOf([level(0)], { posture: ms => Math.min(ms / 100, 30) }),
  );
  expect(until(5950).cue).toBe('keepStill');
  expect(until(6000).cue).toBe('lift');
});

test('a deep breather is cued after 15 s, with no tap', () => {
  const { until } = begin(
    traceOf([level(0)], { posture: ms => 30 + 2 * Math.sin(ms / 500) }),
  );
  expect([until(14_950).cue, until(15_000).cue]).toEqual(['keepStill', 'lift']);
});

test("Pause in a test's last rest pauses, and the rest then runs out", () => {
  const { engine, until } = begin(goodLifts(4, { routine: 'test' }));
  until(35_000);
  engine.pause('asked', 35_000);
  expect(until(36_000)).toEqual({ kind: 'paused', reason: 'asked' });
  engine.resume(36_000);
  expect([until(41_000).kind, until(43_000).kind, engine.reps.length]).toEqual([
    'running',
    'ended',
    3,
  ]);
});

test('unmeasured reps that are not in a row never pause', () => {
  const { engine, until } = begin(
    goodLifts(8, { missing: ms => ms % 30_000 > 4000 && ms % 30_000 < 6000 }),
  );
  expect([until(120_000).kind, engine.reps.length]).toEqual(['running', 4]);
});

test('she may start anyway after 15 s of fidgeting, and not before', () => {
  const { engine, until } = begin(
    goodLifts(2, { posture: ms => 30 + ms / 1000 }),
  );
  until(14_950);
  engine.startAnyway(14_950);
  expect(until(15_000)).toMatchObject({
    cue: 'keepStill',
    canStartAnyway: true,
  });
  engine.startAnyway(15_000);
  expect(engine.status.cue).toBe('lift');
});

test('silence greys the gauge at 0.5 s and pauses after 5 s', () => {
  const { engine, until } = begin(goodLifts(2, { missing: ms => ms > 10_000 }));
  until(10_000);
  expect([engine.hasSignal(10_499), engine.hasSignal(10_500)]).toEqual([
    true,
    false,
  ]);
  expect(until(15_000).kind).toBe('running');
  expect(until(15_001)).toEqual({ kind: 'paused', reason: 'silence' });
  expect(engine.reps).toHaveLength(1);
});

test('the third unmeasured rep in a row pauses for a weak signal', () => {
  const { engine, until } = begin(
    goodLifts(4, { missing: ms => ms % 15_000 > 4000 && ms % 15_000 < 6000 }),
  );
  expect(until(38_000).kind).toBe('running');
  expect(until(40_000)).toEqual({ kind: 'paused', reason: 'weakSignal' });
  expect(engine.reps).toEqual([]);
});

test.each([
  [8450, []],
  [8500, [{ holdSec: 4.5 }]],
  [8800, [{ holdSec: 4.8 }]],
])('End at %d ms closes the window there', (ms, reps) => {
  const { engine, until } = begin(
    traceOf([together(level(2, 500, 6000), level(6, 1000, 6000))]),
  );
  until(ms);
  engine.end(ms);
  expect(engine.reps).toMatchObject(reps);
});

test('an interruption in the grace second keeps a settled verdict and repeats an open one', () => {
  const repsAfterCall = movement => {
    const { engine, until } = begin(traceOf([movement], { routine: 'test' }));
    until(6050);
    engine.pause('leftApp', 6050);
    return engine.reps.map(rep => rep.fault);
  };
  expect(
    repsAfterCall(together(level(2, 0, 3200), level(6, 200, 3200))),
  ).toEqual(['none']);
  expect(
    repsAfterCall(together(level(2, 0, 3800), level(6, 800, 3800))),
  ).toEqual([]);
});

test('paused time is left out, and the hold that was cut off is repeated', () => {
  const { engine, until } = begin(goodLifts(2));
  until(20_000);
  engine.pause('asked', 20_000);
  engine.resume(80_000);
  for (const frame of goodLifts(1, { posture: () => 50 }).frames.map(asFrame)) {
    engine.frame({ ...frame, tMs: frame.tMs + 80_000 }, frame.tMs + 80_000);
  }
  expect(engine.reps[1]).toMatchObject({
    index: 1,
    cueMs: 23_050,
    baselineDeg: 50,
    fault: 'none',
  });
  expect(engine.nowMs).toBe(38_050);
});

test.each([-9000, 60_000])(
  'the fifth frame in a row that is %d ms off means a restart',
  jumpMs => {
    const { engine, until } = begin(goodLifts(1));
    until(10_000);
    const kinds = [50, 100, 150, 200, 250].map(ms => {
      engine.frame(asFrame([0, 10_000 + jumpMs + ms, 300, 90]), 10_000 + ms);
      return engine.status.reason ?? 'running';
    });
    expect(kinds).toEqual([
      'running',
      'running',
      'running',
      'running',
      'trainerRestarted',
    ]);
  },
);

test.each([3000, 900_000])(
  'one frame with a time %d ms ahead changes nothing',
  jumpMs => {
    const trace = goodLifts(3);
    const clean = sessionOf(trace);
    trace.frames.splice(100, 0, [100, 5000 + jumpMs, -900, 90]);
    expect(sessionOf(trace)).toEqual(clean);
  },
);

test('a trainer whose clock slips back 3 s gives a pause, never a fault', () => {
  const engine = new SessionEngine(setupOf('quick'), 0);
  for (const frame of goodLifts(1).frames.map(asFrame)) {
    engine.frame(
      { ...frame, tMs: frame.tMs < 4000 ? frame.tMs : frame.tMs - 3000 },
      frame.tMs,
    );
  }
  expect([engine.status.kind, engine.reps]).toEqual(['paused', []]);
});

test('frames held up for 4 s of a hold are late, not lost', () => {
  const engine = new SessionEngine(setupOf('quick'), 0);
  for (const frame of goodLifts(1).frames.map(asFrame)) {
    engine.frame(
      frame,
      frame.tMs < 6000 ? frame.tMs : Math.max(frame.tMs, 10_000),
    );
  }
  expect(engine.reps).toMatchObject([{ fault: 'none', holdSec: 5 }]);
});

test('stray frames that are not in a row never add up to a restart', () => {
  const { engine, until } = begin(goodLifts(1));
  for (let ms = 10_000; ms < 12_000; ms += 100) {
    until(ms);
    engine.frame(asFrame([0, ms + 60_000, 300, 90]), ms);
  }
  expect(engine.status.kind).toBe('running');
});

test('a drop in the last rest completes the session', () => {
  const { until } = begin(goodLifts(10, { missing: ms => ms > 145_000 }));
  expect(until(151_000)).toEqual({ kind: 'ended' });
});

test('a session that never settles ends after an hour', () => {
  const engine = new SessionEngine(setupOf('quick'), 0);
  for (let ms = 0; ms <= 3_600_000; ms += 1000) {
    engine.frame(asFrame([0, ms, 0, 90]), ms);
  }
  expect(engine.status).toEqual({ kind: 'ended' });
});

test('the live window holds 10 s however long the session, and cuts a paused hold', () => {
  const { engine, until } = begin(goodLifts(20, { routine: 'standard' }));
  const live = new LiveWindow(engine);
  for (let ms = 0; ms <= 290_000; ms += 50) {
    until(ms);
    live.read(ms);
  }
  expect(live.read(290_000).liftDeg).toBe(8);
  expect(live.read(290_000).holds.map(hold => hold.fromMs)).toEqual([288_000]);
  engine.pause('asked', 290_000);
  const { points, holds } = live.read(290_000);
  expect(points).toHaveLength(67);
  expect(holds).toEqual([{ fromMs: 288_000, toMs: 290_000 }]);
});
