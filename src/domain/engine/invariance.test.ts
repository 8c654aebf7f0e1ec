import { randomLcg, randomNormal } from 'd3-random';
import fc from 'fast-check';
import { playTrace } from '../../../scripts/replay/playTrace';
import { asFrame, level, traceOf, setupOf } from '../../../testing/traces';
import { LiveWindow } from './liveWindow';
import { draftSession } from './sessionDraft';
import { SessionEngine } from './sessionEngine';

const movements = fc
  .tuple(fc.integer({ min: -60, max: 120 }), fc.nat(1500), fc.nat(5500))
  .map(([tenths, fromMs, forMs]) => level(tenths / 10, fromMs, fromMs + forMs));

const traces = fc
  .tuple(fc.array(movements, { minLength: 1, maxLength: 3 }), fc.nat())
  .map(([list, seed]) =>
    traceOf(list, { posture: randomNormal.source(randomLcg(seed))(20, 0.3) }),
  );

const scores = engine =>
  engine.reps.map(({ fault, peakDeg, holdSec }) => [fault, peakDeg, holdSec]);

function expectSameScores(variations, play) {
  fc.assert(
    fc.property(traces, variations, (trace, variation) => {
      const plain = scores(playTrace(trace));
      expect(plain).not.toEqual([]);
      expect(scores(play(trace.frames, variation))).toEqual(plain);
    }),
    { seed: 5, numRuns: 40 },
  );
}

const replay = frames => playTrace({ routine: 'quick', frames });

test('a constant added to every angle changes no score', () => {
  expectSameScores(fc.integer({ min: -1400, max: 1400 }), (frames, shift) =>
    replay(
      frames.map(([seq, tMs, angle, battery]) => [
        seq,
        tMs,
        angle + shift,
        battery,
      ]),
    ),
  );
});

test('another starting tMs changes no score', () => {
  const starts = fc.oneof(
    fc.nat(),
    fc.nat(20_000).map(ms => 2 ** 32 - ms),
  );
  expectSameScores(starts, (frames, firstMs) =>
    replay(
      frames.map(([seq, tMs, ...rest]) => [
        seq,
        (tMs + firstMs) % 2 ** 32,
        ...rest,
      ]),
    ),
  );
});

test('repeated frames change no score', () => {
  expectSameScores(
    fc.tuple(fc.integer({ min: 1, max: 9 }), fc.nat(8)),
    (frames, [every, back]) =>
      replay(
        frames.flatMap((frame, i) =>
          i % every
            ? [frame]
            : [frame, ...frames.slice(Math.max(0, i - back), i + 1)],
        ),
      ),
  );
});

test('bursty arrival changes no score', () => {
  expectSameScores(fc.integer({ min: 2, max: 28 }), (frames, burst) => {
    const engine = new SessionEngine(setupOf('quick'), 0);
    frames.forEach(([, uptime], i) => {
      if (i % burst) return engine.tick(uptime);
      frames
        .slice(Math.max(0, i + 1 - burst), i + 1)
        .forEach(frame => engine.frame(asFrame(frame), uptime));
    });
    return engine;
  });
});

test('a cue is never placed in the past, even if the first 4 s arrive at once', () => {
  const engine = new SessionEngine(setupOf('quick'), 0);
  for (let ms = 0; ms <= 4000; ms += 50) {
    engine.frame(asFrame([0, ms, 300, 90]), 4000);
  }
  expect(engine.openRep.cueMs).toBe(4000);
});

test('no order of frames and commands throws or yields NaN', () => {
  const commands = fc.constantFrom(
    'pause',
    'resume',
    'resume',
    'startAnyway',
    'tick',
  );
  const runs = fc.record({
    count: fc.nat(400),
    angle: fc.integer({ min: -1800, max: 1800 }),
    jumpMs: fc.oneof(
      fc.constant(0),
      fc.integer({ min: -7000, max: 7000 }),
      fc.integer(),
    ),
    waitMs: fc.constantFrom(0, 0, 0, 700, 4900, 6000),
    spacingMs: fc.constantFrom(50, 50, 0, 130.5),
  });
  let repsSeen = 0;
  fc.assert(
    fc.property(
      fc.array(fc.oneof(commands, runs), { minLength: 10, maxLength: 30 }),
      steps => {
        const engine = new SessionEngine(setupOf('test'), 0);
        const live = new LiveWindow(engine);
        const seen = [];
        let [uptime, tMs] = [0, 0];
        for (const step of steps) {
          if (step === 'pause') engine.pause('asked', uptime);
          else if (typeof step === 'string') engine[step](uptime);
          else {
            uptime += step.waitMs;
            tMs += step.waitMs + step.jumpMs;
            for (let i = 0; i < step.count; i++) {
              engine.frame(
                asFrame([i, (tMs += 50), step.angle, 9]),
                (uptime += step.spacingMs),
              );
            }
          }
          seen.push(
            engine.status,
            live.read(uptime).liftDeg,
            engine.msUntilDue(uptime),
          );
        }
        engine.end(uptime);
        repsSeen += engine.reps.length;
        JSON.stringify(
          [seen, draftSession(engine, { startedAt: 0 })],
          (_, value) => {
            expect([NaN, Infinity, -Infinity]).not.toContainEqual(value);
            return value;
          },
        );
        expect(
          engine.samples.every(
            (sample, i, all) => i === 0 || sample.tMs > all[i - 1].tMs,
          ),
        ).toBe(true);
      },
    ),
    { seed: 6, numRuns: 200 },
  );
  expect(repsSeen).toBeGreaterThan(50);
});
