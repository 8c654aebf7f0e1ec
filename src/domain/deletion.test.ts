import { nextDeletion } from './deletion';

const receipt = (what, minutes = 0) => ({
  kind: 'receipt',
  receipt: what,
  sinceAskedMs: minutes * 60_000,
});

test.each([
  ['none', { kind: 'asked' }, 'unconfirmed'],
  ['unconfirmed', receipt('absent', 10), 'unconfirmed'],
  ['unconfirmed', receipt('absent', 11), 'notReceived'],
  ['unconfirmed', receipt('begun'), 'begun'],
  ['unconfirmed', receipt('finished'), 'deleted'],
  ['begun', receipt('absent', 11), 'begun'],
  ['begun', { kind: 'asked' }, 'begun'],
  ['deleted', receipt('begun'), 'deleted'],
])('%s, then %j, is %s', (state, event, next) => {
  expect(nextDeletion(state, event)).toBe(next);
});
