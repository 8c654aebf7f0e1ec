import { feedbackFor } from '../src/domain/repFeedback';
import { EFFORTS } from '../src/services/trainer/standIn/efforts';
import { WEARER_SCRIPTS } from '../src/services/trainer/standIn/wearerScripts';
import { dice } from './dice';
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
  'on a poor link': () => ({}),
};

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
function isRight({ effort, strengthDeg }, { outcome }, { peakDeg }) {
  const liftedDeg = ['slightPush', 'bearDown', 'none'].includes(effort)
    ? 0
    : strengthDeg;
  if (Math.abs(peakDeg - liftedDeg) > 1) return false;
  if (effort === 'none') return ['noLift', 'stillTense'].includes(outcome);
  if (effort in OUTCOMES) return outcome === OUTCOMES[effort];
  // Within half a degree of the target, breathing alone decides.
  return (
    (outcome === 'correct' && liftedDeg > 4.5) ||
    (outcome === 'small' && liftedDeg < 5.5)
  );
}

/** Loses up to a fifth of the frames, and adds a jolt of up to 0.25 s every 11 s. */
function poorLink({ between, chance }) {
  const [lossRate, joltMs, joltTenths] = [
    between(0, 0.2),
    between(50, 250),
    Math.round(between(-250, 250)),
  ];
  return frame => {
    if (frame.tMs > 0 && chance(lossRate)) return null;
    const jolt = (frame.tMs + 6000) % 11_000 < joltMs ? joltTenths : 0;
    return { ...frame, angleTenths: frame.angleTenths + jolt };
  };
}

/** Every rep that this kind of wearer is cued for, and whether it was told rightly. */
export function scoreWearers(kind, firstSeed, count) {
  return Array.from({ length: count }, (_, i) => firstSeed + i).flatMap(
    seed => {
      const rolls = dice(seed);
      const { between, oneOf } = rolls;
      const settings = {
        ...WEARER_SCRIPTS.lifelike(between(2, 12)),
        reactionMs: between(200, 800),
        riseMs: between(150, 500),
        noiseDeg: between(0.05, 0.3),
        ...WEARER_KINDS[kind](rolls),
      };
      // A late effort on top of a slow reaction would start after Relax, and after an early one is in time.
      const canBeLate =
        settings.reactionMs >= 200 && settings.reactionMs <= 800;
      settings.efforts = [
        ...Array(17).fill('lift'),
        ...Object.keys(EFFORTS).filter(
          effort => effort !== 'late' || canBeLate,
        ),
      ];
      const { engine, attempts } = perform({
        seed,
        settings,
        routine: oneOf(['quick', 'standard', 'test']),
        carry: kind === 'on a poor link' ? poorLink(rolls) : undefined,
      });
      return [
        ...engine.reps.map((rep, index) => {
          const feedback = feedbackFor(engine, index);
          return {
            seed,
            rep,
            attempt: attempts[index],
            outcome: feedback.outcome,
            right: isRight(attempts[index], feedback, rep),
          };
        }),
        ...Array(engine.scoreboard.unmeasuredCount).fill({
          seed,
          right: false,
        }),
      ];
    },
  );
}

export const percentRight = reps =>
  (100 * reps.filter(rep => rep.right).length) / reps.length;
