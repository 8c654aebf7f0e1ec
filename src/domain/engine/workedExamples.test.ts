import { playTrace } from '../../../scripts/replay/playTrace';
import {
  goodLift,
  level,
  sessionOf,
  together,
  traceOf,
} from '../../../testing/traces';
import { repSchema } from '../../types/records';

const three = movement => [movement, movement, movement];
const shiftAt = (fromMs, deg) => ({
  posture: ms => (ms < fromMs ? 42 : 42 + deg),
});
const inRest = deg => shiftAt(11_000, deg);
const TEST = { routine: 'test' };
const testLifts = (...degs) => degs.map(deg => level(deg, 0, 3000));

/** The session's fields, each field of its reps as a list, and its holds. */
function outcomeOf(trace) {
  const session = sessionOf(trace);
  const repFields = Object.keys(repSchema.entries).map(name => [
    name,
    session.reps.map(rep => rep[name]),
  ]);
  const cues = playTrace(trace).scoreboard.fullHolds.map(Object.values);
  return { ...session, ...Object.fromEntries(repFields), cues };
}

// prettier-ignore
const EXAMPLES = [
  ['ten 8° holds', Array(10).fill(goodLift), {}, { status: 'completed', correctPct: 100, avgPeakDeg: 8, maxPeakDeg: 8, bestHoldSec: 5 }],
  ['two good lifts of three', [goodLift, level(2), goodLift], {}, { status: 'aborted', repsDone: 3, correctPct: 67, avgPeakDeg: 6 }],
  ['a Self-Test', testLifts(6, 9, 7), TEST, { type: 'test', status: 'completed', maxPeakDeg: 9, bestHoldSec: 3 }],
  ['bearing down', [level(-4)], {}, { fault: ['bearingDown'], peakDeg: [0], holdSec: [0] }],
  ['bearing down at the end of a hold', [together(level(8, 0, 4400), level(-4, 4400))], {}, { fault: ['bearingDown'] }],
  ['a rebound from a push', [together(level(-5, 0, 1000), level(11, 1000)), level(6)], {}, { fault: ['bearingDown', 'none'], maxPeakDeg: 6 }],
  ['a dip of exactly 3°', [together(level(-3, 0, 500), level(8, 500))], {}, { fault: ['none'] }],
  ['a dip after Relax', [together(goodLift, level(-4, 5200, 6000))], {}, { fault: ['none'] }],
  ['peaks around 5°', [level(5), level(4.9)], { posture: () => 27.3 }, { fault: ['none', 'weakHold'] }],
  ['holds around 80% and 50%', [4000, 3950, 2500, 2450].map(ms => level(8, 0, ms)), {}, { fault: ['none', 'weakHold', 'weakHold', 'tooShort'] }],
  ['an overshoot of 0.3 s', [together(goodLift, level(3.5, 0, 300))], {}, { fault: ['none'], peakDeg: [8], holdSec: [5] }],
  ['a flick of 0.6 s', [level(8, 0, 600)], {}, { fault: ['tooShort'], peakDeg: [8] }],
  ['no lift', [level(0)], {}, { fault: ['tooShort'], bestHoldSec: 0, correctPct: 0 }],
  ['a hold 1.2 s late', [level(8, 1200, 6200)], {}, { fault: ['none'], holdSec: [5], onsetSec: [1.2], cues: [[3000, 9200]] }],
  ['a test lift 1.8 s late', [level(7, 1800, 4800)], TEST, { fault: ['none'], holdSec: [3] }],
  ['a lift 4.5 s late', [level(8, 4500, 7000)], {}, { onsetSec: [2], holdSec: [2.5], cues: [[3000, 10_000]] }],
  ['two wild samples', [together(goodLift, level(20, 2000, 2050), level(-20, 3000, 3050))], {}, { fault: ['none'], peakDeg: [8] }],
  ['two jolts of 0.2 s', [together(goodLift, level(8, 1000, 1200), level(-14, 3000, 3200))], {}, { fault: ['none'], peakDeg: [8] }],
  ['lifting as the countdown begins', [together(goodLift, level(8, 12_000, 15_000)), level(8, 0, 4500)], {}, { fault: ['none', 'none'], holdSec: [5, 4.5] }],
  ['holding through a rest', [level(8, 0, 15_000), level(8, 0, 7000)], {}, { fault: ['none', 'none'], releaseDeg: [8, 0] }],
  ['straining through a rest, then lifting 3°', [level(-4, 0, 15_000), level(3)], {}, { fault: ['bearingDown', 'weakHold'], peakDeg: [0, 3] }],
  ['the same, 1.2 s late', [level(-4, 0, 15_000), together(level(-4, 0, 1200), level(3, 1200, 6200))], {}, { fault: ['bearingDown', 'weakHold'], peakDeg: [0, 3] }],
  ['straining, then pushing harder before a lift', [level(-4, 0, 15_000), together(level(-6, 0, 1200), level(3, 1200))], {}, { fault: ['bearingDown', 'bearingDown'] }],
  ['straining through two reps', [level(-4, 0, 15_000), level(-4, 0, 7000)], {}, { fault: ['bearingDown', 'bearingDown'] }],
  ['three squeezes', [together(level(8, 0, 1400), level(8, 2200, 3600), level(8, 4500, 6000))], {}, { fault: ['weakHold'], holdSec: [3.3] }],
  ['resting at 4°, lifting, then letting go', [together(goodLift, level(4, 5000, 15_000)), level(10, 0, 4200)], {}, { fault: ['none', 'none'], peakDeg: [8, 10] }],
  ['a resting angle below zero', [goodLift], { posture: () => -4 }, { fault: ['none'], peakDeg: [8] }],
  ['an angle that passes 180°', [level(8 - 360)], { posture: () => 176 }, { fault: ['none'], peakDeg: [8] }],
  ['every fourth frame lost', [goodLift], { missing: ms => ms % 200 === 100 }, { fault: ['none'], holdSec: [5] }],
  ['2 s of the first hold lost', Array(11).fill(goodLift), { missing: ms => ms > 4000 && ms < 6000 }, { status: 'completed', repsDone: 10, correctPct: 100 }],
  ['a shift of 9°, then a missed rep', [goodLift, level(0), goodLift], inRest(9), { fault: ['none', 'tooShort', 'none'], maxPeakDeg: 8 }],
  ['settling by 1.8°, then lifting 2.5°', [level(2.5), level(2.5)], inRest(-1.8), { fault: ['weakHold', 'weakHold'], peakDeg: [2.5, 2.5] }],
  ['rising by 1.7°, then lifting 3.8°', [level(3.8), level(3.8)], inRest(1.7), { correctPct: 0, peakDeg: [3.8, 3.8] }],
  ['lifting 1.9° and never letting go', three(level(1.9, 0, 15_000)), {}, { peakDeg: [1.9, 0, 0], releaseDeg: [1.9, 0, 0] }],
  ['a shift of 6°, then bearing down', [goodLift, level(-4)], inRest(6), { fault: ['none', 'bearingDown'] }],
  ['a mild push', [level(-2.5)], {}, { fault: ['tooShort'], peakDeg: [0], lowDeg: [-2.5] }],
  ['hips that rise by 4° in a test lift', testLifts(3.5, 3.4, 3.2), { ...TEST, ...shiftAt(17_000, 4) }, { releaseDeg: [0, 4, 0], maxPeakDeg: 3.5 }],
  ['one lift, never let go', [level(8, 0, 15_000)], {}, { releaseDeg: [8], maxPeakDeg: 0 }],
  ['a test of 3°, 3° and 8°, staying 2.2° tense', [...testLifts(3, 3), together(level(8, 0, 3000), level(2.2, 3000, 13_000))], TEST, { maxPeakDeg: 5.8 }],
  ['a cough in three 6° holds', three(together(level(6), level(-11, 2000, 2500))), {}, { outcome: three('dipped'), avgPeakDeg: 6, maxPeakDeg: 6, bestHoldSec: 4.5 }],
  ['settling by 2.5°, lifting 3° and staying tense', [level(3), together(level(3), level(1.3, 5000, 15_000))], inRest(-2.5), { peakDeg: [3, 3] }],
  ['a shift down a second before the cue', [level(3), level(3, 400, 5400)], shiftAt(17_000, -4), { outcome: ['small', 'small'], peakDeg: [3, 3] }],
  ['a reading of 46°', [together(goodLift, level(38, 1000, 2500)), level(45)], {}, { peakDeg: [45] }],
  ["hips that move 10° in a test's last lift, and a pause", testLifts(4, 4, 4), { ...TEST, ...shiftAt(30_000, 10), missing: ms => ms > 34_000 }, { peakDeg: [4, 4, 14], maxPeakDeg: 4 }],
];

test.each(EXAMPLES)('%s', (_, movements, options, expected) => {
  expect(outcomeOf(traceOf(movements, options))).toMatchObject(expected);
});

test('a session that ends inside its first hold saves nothing', () => {
  expect(
    sessionOf(traceOf([goodLift], { missing: ms => ms > 5000 })),
  ).toBeNull();
});
