// What else moves the trainer. Each makes a `carry` for `perform`.
const adding = degAt => frame => ({
  ...frame,
  angleTenths: frame.angleTenths + Math.round(10 * degAt(frame.tMs)),
});

/** Spells that come at random. `spell` gives one's length, and its degrees by the time since it began. */
function nowAndThen({ between }, meanGapMs, spell) {
  let [startMs, lengthMs, degAt] = [0, 0, null];
  return adding(ms => {
    if (ms >= startMs + lengthMs) {
      startMs = ms + between(0, 2 * meanGapMs);
      [lengthMs, degAt] = spell();
    }
    return ms < startMs ? 0 : degAt(ms - startMs);
  });
}

const pulses = (deg, eachMs) => ms =>
  deg * Math.abs(Math.sin((Math.PI * ms) / eachMs));

export function swaying({ between }) {
  const waves = [0, 1, 2].map(() => [
    between(0.1, 0.6),
    between(1500, 12_000),
    between(0, 7),
  ]);
  return adding(ms =>
    waves.reduce(
      (sum, [deg, periodMs, phase]) =>
        sum + deg * Math.sin((2 * Math.PI * ms) / periodMs + phase),
      0,
    ),
  );
}

export const talking = rolls =>
  nowAndThen(rolls, 4000, () => [
    rolls.between(1000, 4000),
    pulses(rolls.between(-1.5, -0.3), 220),
  ]);

export const laughing = rolls =>
  nowAndThen(rolls, 40_000, () => [
    rolls.between(800, 2500),
    pulses(rolls.between(-5, -2), 200),
  ]);

export const coughing = rolls =>
  nowAndThen(rolls, 25_000, () => {
    const coughMs = rolls.between(300, 600);
    return [
      coughMs * rolls.oneOf([1, 1, 2]),
      pulses(rolls.between(-12, -4), coughMs),
    ];
  });

/** Loses up to a fifth of the frames, and adds a jolt of up to 0.25 s every 11 s. */
export function poorLink({ between, chance }) {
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
