import { randomLcg } from 'd3-random';

export function dice(seed) {
  // Neighbouring seeds would otherwise begin with nearly the same number.
  const random = randomLcg(Math.imul(seed, 0x9e3779b1));
  return {
    random,
    chance: probability => random() < probability,
    between: (low, high) => low + random() * (high - low),
    oneOf: options => options[Math.floor(random() * options.length)],
  };
}
