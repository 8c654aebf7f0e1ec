export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** At most one decimal, and a true minus sign. */
export function formatDegrees(value: number): string {
  return `${roundToTenth(value)}°`.replace('-', '−');
}

export function formatSignedDegrees(value: number): string {
  return `${value > 0 ? '+' : ''}${formatDegrees(value)}`;
}

export function formatDuration(total: number): string {
  return `${Math.floor(total / 60)}:${String(total % 60).padStart(2, '0')}`;
}

/** Rounds down, so that 3.95 s, a weak hold, is never shown as 4 s. */
export function floorToTenth(seconds: number): number {
  return Math.floor(Math.round(seconds * 1000) / 100) / 10;
}

export function formatSeconds(value: number): string {
  return `${floorToTenth(value)} s`;
}

export function pluralize(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
