import type { Sample, Span } from '../../types/training';

/** Always one of the values, so whole tenths stay whole. */
export function percentile(values: readonly number[], q: number): number {
  return [...values].sort((a, b) => a - b)[Math.floor(q * (values.length - 1))];
}

export function median(values: readonly number[]): number {
  return percentile(values, 0.5);
}

/** Searches from the end: the engine asks only about the last few seconds. */
export function firstIndexFrom(
  samples: readonly { tMs: number }[],
  tMs: number,
): number {
  let index = samples.length;
  while (index > 0 && samples[index - 1].tMs >= tMs) index--;
  return index;
}

export function anglesOf(samples: readonly Sample[]): number[] {
  return samples.map(sample => sample.angleTenths);
}

export function anglesDuring(samples: readonly Sample[], span: Span): number[] {
  return anglesOf(
    samples.slice(
      firstIndexFrom(samples, span.fromMs),
      firstIndexFrom(samples, span.toMs),
    ),
  );
}
