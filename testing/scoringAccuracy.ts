import { isPush } from '../src/domain/repOutcome';
import { EFFORTS } from '../src/services/trainer/standIn/efforts';
import { WEARER_SCRIPTS } from '../src/services/trainer/standIn/wearerScripts';
import { dice } from './dice';
import { coughing, laughing, poorLink, swaying, talking } from './disturbances';
import { perform } from './perform';

/** What sets each kind of wearer apart from an ordinary one. */
const TRAITS = {
  ordinary: () => ({}),
  weak: ({ between }) => ({ strengthDeg: between(2, 4) }),
  early: ({ between }) => ({ reactionMs: between(-700, 0) }),
  late: ({ between }) => ({ reactionMs: between(1000, 1700) }),
  'slow to let go': ({ between }) => ({ releaseMs: between(1000, 3000) }),
  tense: () => ({ tensionDeg: 1.9 }),
  drifting: ({ oneOf }) => ({ driftDegPerMin: oneOf([-1.5, 1.5]) }),
  restless: () => ({ shiftDeg: 8 }),
  tiring: ({ between }) => ({
    strengthDeg: between(4, 12),
    fatigue: between(0.02, 0.04),
  }),
  'breathing deeply': ({ between }) => ({ breathingDeg: between(0.2, 0.35) }),
};

export const WEARER_KINDS = {
  ...TRAITS,
  'weak, late and restless': rolls => ({
    ...TRAITS.weak(rolls),
    ...TRAITS.late(rolls),
    ...TRAITS.restless(),
    releaseMs: rolls.between(500, 2000),
    tensionDeg: rolls.between(0, 1.9),
    driftDegPerMin: rolls.between(-1.5, 1.5),
  }),
  'on a poor link': rolls => ({ carry: poorLink(rolls) }),
};

/** Their bodies move the trainer as much as a lift does, so only what they are told of pushes has a goal. */
export const HARD_KINDS = {
  'breathing very deeply': ({ between }) => ({
    breathingDeg: between(0.5, 2),
    breathMs: between(3000, 7000),
  }),
  'swaying as she stands': rolls => ({ carry: swaying(rolls) }),
  talking: rolls => ({ carry: talking(rolls) }),
  laughing: rolls => ({ carry: laughing(rolls) }),
  coughing: rolls => ({ carry: coughing(rolls) }),
  'very slow to let go': ({ between }) => ({ releaseMs: between(3000, 8000) }),
  'tense and shifting': () => ({ tensionDeg: 3, shiftDeg: 5 }),
};

const NO_LIFT = ['slightPush', 'bearDown', 'none'];

const OUTCOMES = {
  fade: 'faded',
  letGoEarly: 'dropped',
  late: 'late',
  squeezes: 'uneven',
  cough: 'dipped',
  slightPush: 'slightPush',
  bearDown: 'bearingDown',
};

/** The label comes from what she set out to do, and from none of the engine's code. */
function isRight({ effort, strengthDeg, fromDeg, toDeg }, rep) {
  if (NO_LIFT.includes(effort)) {
    return fits(effort, 0, rep);
  }
  // If she began tense and then let that go, her lift is as true from where she truly rests.
  return (
    fits(effort, strengthDeg, rep) ||
    (toDeg < fromDeg && fits(effort, strengthDeg + fromDeg - toDeg, rep))
  );
}

function fits(effort, liftedDeg, { outcome, peakDeg }) {
  if (Math.abs(peakDeg - liftedDeg) > 1) return false;
  if (['noLift', 'stillTense'].includes(outcome)) {
    // Under 2°, a lift that is not held is no lift by definition.
    return (
      effort === 'none' ||
      (liftedDeg > 0 && liftedDeg < 2 && effort in OUTCOMES)
    );
  }
  if (effort === 'none') return false;
  if (effort in OUTCOMES) return outcome === OUTCOMES[effort];
  // Within half a degree of the target, breathing alone decides.
  return (
    (outcome === 'correct' && liftedDeg > 4.5) ||
    (outcome === 'small' && liftedDeg < 5.5)
  );
}

/** Sessions by this kind of wearer: of the plan, or without one of the fixed routines. */
export function performances(kind, firstSeed, count, plan) {
  return Array.from({ length: count }, (_, i) => {
    const seed = firstSeed + i;
    const rolls = dice(seed);
    const { between, oneOf } = rolls;
    const settings = {
      ...WEARER_SCRIPTS.lifelike(between(2, 12)),
      reactionMs: between(200, 800),
      riseMs: between(150, 500),
      noiseDeg: between(0.05, 0.3),
      ...{ ...WEARER_KINDS, ...HARD_KINDS }[kind](rolls),
    };
    // A late effort would start after Relax in a 2 s hold or on top of a slow reaction, and after an early one is in time.
    const canBeLate =
      settings.reactionMs >= 200 &&
      settings.reactionMs <= 800 &&
      plan?.holdSec !== 2;
    settings.efforts = [
      ...Array(17).fill('lift'),
      ...Object.keys(EFFORTS).filter(effort => effort !== 'late' || canBeLate),
    ];
    const routine = plan ? 'plan' : oneOf(['quick', 'standard', 'test']);
    return {
      seed,
      ...perform({ seed, settings, routine, plan, carry: settings.carry }),
    };
  });
}

/** Every rep that was cued, and whether it was told rightly. */
export const judged = sessions =>
  sessions.flatMap(({ seed, engine, attempts }) => [
    ...engine.reps.map((rep, i) => ({
      seed,
      rep,
      attempt: attempts[i],
      right: isRight(attempts[i], rep),
    })),
    ...Array(engine.scoreboard.fullHolds.length - engine.reps.length).fill({
      seed,
      right: false,
    }),
  ]);

export const scoreWearers = (...choice) => judged(performances(...choice));

/** The share of cues that came later than her plan has them. */
export function percentHeldUp(sessions) {
  const waits = sessions.flatMap(({ engine }) => {
    const { holdSec, restSec } = engine.setup.plan;
    return engine.scoreboard.fullHolds.slice(1).map(({ fromMs }, i) => {
      const before = engine.scoreboard.fullHolds[i];
      return (
        fromMs -
        Math.max(before.fromMs + (holdSec + restSec) * 1000, before.toMs + 4000)
      );
    });
  });
  return (100 * waits.filter(ms => ms > 100).length) / waits.length;
}

export const judgedFastSets = sessions =>
  sessions.map(({ engine, fastAttempts }) => ({
    right:
      engine.fastSet.lifts ===
      fastAttempts.filter(({ effort }) => !NO_LIFT.includes(effort)).length,
  }));

export const percentRight = reps =>
  (100 * reps.filter(rep => rep.right).length) / reps.length;

/** The share of reps told of a push that she did not make, and the share of her 4° pushes that were told. */
export function pushPercents(results) {
  const scored = results.filter(({ rep }) => rep);
  const invented = scored.filter(
    ({ rep, attempt }) =>
      isPush(rep) && !['slightPush', 'bearDown'].includes(attempt.effort),
  );
  const made = scored.filter(({ attempt }) => attempt.effort === 'bearDown');
  return {
    invented: (100 * invented.length) / scored.length,
    told: (100 * made.filter(({ rep }) => isPush(rep)).length) / made.length,
  };
}
