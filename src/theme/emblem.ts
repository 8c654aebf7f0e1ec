/** Two ripples settling into a level line, on a 100 by 100 square. */
export const EMBLEM = {
  ripples: 'M22 34q14 -14 28 0t28 0M22 52q14 -7 28 0t28 0',
  level: 'M22 70h56',
  strokeWidth: 6,
};
