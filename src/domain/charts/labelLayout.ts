/** Moves labels apart so that none touch, and none passes `last`. Positions are in rising order. */
export function spreadLabels(
  positions: readonly number[],
  gap: number,
  last: number,
): number[] {
  let previous = -Infinity;
  return positions.map((position, i) => {
    const roomForRest = last - gap * (positions.length - 1 - i);
    previous = Math.min(Math.max(position, previous + gap), roomForRest);
    return previous;
  });
}

/** The indexes of the labels to show, leaving out any within `gap` of the one before. */
export function labelsThatFit(
  positions: readonly number[],
  gap: number,
): number[] {
  let previous = -Infinity;
  return [...positions.keys()].filter(i => {
    if (positions[i] - previous < gap) return false;
    previous = positions[i];
    return true;
  });
}
