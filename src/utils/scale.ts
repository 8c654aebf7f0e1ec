export interface Size {
  width: number;
  height: number;
}

export type Scale = (value: number) => number;

/** Maps one interval onto another, and holds what falls outside at the ends. */
export function scale(
  [from, to]: readonly [number, number],
  [start, end]: readonly [number, number],
): Scale {
  return value => {
    const share =
      from === to
        ? 0.5
        : Math.max(0, Math.min(1, (value - from) / (to - from)));
    return start + share * (end - start);
  };
}
