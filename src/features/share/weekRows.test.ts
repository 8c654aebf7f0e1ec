import { dice } from '../../../testing/dice';
import { aSession } from '../../../testing/testPhone';
import { withStats } from '../../../testing/traces';
import { DEFAULT_PLAN } from '../../constants/routines';
import { withPlan } from '../../domain/plan/course';
import { daysAfter } from '../../domain/progress/calendar';
import { selectSummary } from './clinicianSummary';
import { selectWeekRows } from './weekRows';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ regionCode: 'GB' }],
}));

function stateOf(today, course, sessions) {
  return {
    today,
    records: {
      profile: { course },
      checkIns: [],
      sessions: sessions.map((fields, i) =>
        withStats(aSession(`s${i}`, fields)),
      ),
    },
  };
}

const twiceADaySince = day =>
  withPlan(undefined, { ...DEFAULT_PLAN, sessionsPerDay: 2 }, day);
const totalOf = (state, weeks) =>
  selectSummary(state, weeks).answers.find(
    ({ title }) => title === 'Prescribed sessions done',
  ).headline;
const rowsOf = (state, weeks) =>
  selectWeekRows(state, weeks).map(row => row.sessions);

test('the total runs from her first plan to today, and takes in a session dated tomorrow', () => {
  const state = stateOf(
    '2027-01-12',
    twiceADaySince('2027-01-08'),
    ['2027-01-13', '2027-01-10', '2027-01-10', '2027-01-10'].map(localDate => ({
      localDate,
      status: 'completed',
    })),
  );
  expect([totalOf(state, 4), rowsOf(state, 4)]).toEqual([
    '3 of 10',
    ['2 of 6 prescribed', '1 of 4 prescribed'],
  ]);
});

test('the weeks add up to the total, whatever the day and the range', () => {
  const { between, oneOf } = dice(5);
  for (let i = 0; i < 21; i++) {
    const today = daysAfter('2027-03-22', i);
    const someDay = () => daysAfter(today, 1 - Math.floor(between(0, 100)));
    const state = stateOf(
      today,
      twiceADaySince(daysAfter(someDay(), -1)),
      Array.from({ length: 150 }, () => ({
        localDate: someDay(),
        status: oneOf(['completed', 'completed', 'aborted']),
      })),
    );
    const weeks = [4, 12, 26][i % 3];
    const sum = part =>
      rowsOf(state, weeks).reduce(
        (total, row) => total + Number(/(\d+) of (\d+)/.exec(row)?.[part] ?? 0),
        0,
      );
    expect(totalOf(state, weeks)).toBe(`${sum(1)} of ${sum(2)}`);
  }
});
