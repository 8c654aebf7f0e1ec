import { longerHoldSec } from './buildUp';

const session = (day, heldCount = 8, holdSec = 5) => ({
  routine: 'plan',
  localDate: `2027-01-0${day}`,
  repsPlanned: 10,
  plan: { holdSec },
  stats: { heldCount },
});
const fourDays = [4, 3, 2, 1].map(day => session(day));

test.each([
  ['five good days', 10, [session(5), ...fourDays], 6],
  ['five sessions on four days', 10, [session(4), ...fourDays], null],
  ['a fifth day under 80%', 10, [session(5, 7), ...fourDays], null],
  [
    'a step back to this length',
    10,
    [session(7), session(6, 8, 6), ...fourDays],
    null,
  ],
  ['no hold to build up to', null, [session(5), ...fourDays], null],
  ['the ceiling reached', 5, [session(5), ...fourDays], null],
])('with %s', (_, buildToSec, sessions, offered) => {
  expect(longerHoldSec({ holdSec: 5, buildToSec }, sessions)).toBe(offered);
});
