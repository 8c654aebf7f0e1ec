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
