export const colors = {
  page: '#05060a',
  card: '#111217',
  raised: '#1d1e24',
  line: '#2b2c33',
  firmLine: '#4a4b54',
  scrim: 'rgba(0, 0, 0, 0.72)',

  text: '#f7f7f8',
  softText: '#b6b6be',
  faintText: '#92939d',

  accent: '#f0ce78',
  good: '#83d6a4',
  bad: '#ff818c',
  info: '#91bdf8',

  deepBad: '#b3202f',
  holdBand: 'rgba(240, 206, 120, 0.13)',
  holdTrack: 'rgba(5, 6, 10, 0.18)',
};

export type ColorName = keyof typeof colors;
