const { hour12 } = new Intl.DateTimeFormat(navigator.language, {
  hour: 'numeric',
}).resolvedOptions();

export function regionCode(): string | null {
  return new Intl.Locale(navigator.language).region ?? null;
}

export function uses24HourClock(): boolean {
  return !hour12;
}
