import { daysUntilDue } from './calendar';
import { inCalendarOrder, reportOn } from './periods';
import { testResults } from './selfTests';

const TODAY = '2027-01-06';
const on = (localDate, fields) => ({
  localDate,
  status: 'completed',
  type: 'test',
  maxPeakDeg: 3,
  stats: { liftCount: 3 },
  ...fields,
});

test('adherence counts days with a completed session, once each', () => {
  const sessions = [
    on(TODAY),
    on(TODAY),
    on('2027-01-05', { status: 'aborted' }),
    on('2026-12-10'),
    on('2026-12-09'),
  ];
  expect(reportOn(sessions, 4, TODAY)).toMatchObject({
    firstDay: '2026-12-10',
    completedCount: 3,
    endedEarlyCount: 1,
    adherence: { daysTrained: 2, days: 28, percent: 7 },
    sinceFirstSession: null,
  });
  expect(reportOn(sessions, 12, TODAY).sinceFirstSession).toEqual({
    daysTrained: 3,
    days: 29,
    percent: 10,
  });
  expect(reportOn([], 12, TODAY)).toMatchObject({
    adherence: { percent: 0 },
    sinceFirstSession: null,
  });
});

test("after a flight west, a session dated tomorrow is today's", () => {
  const sessions = [
    on(TODAY, { startedAt: 2 }),
    on('2027-01-07', { startedAt: 1 }),
  ];
  expect(reportOn(sessions, 4, TODAY)).toMatchObject({
    completedCount: 2,
    sinceFirstSession: { days: 1, percent: 100 },
  });
  expect(daysUntilDue(sessions.slice(1), TODAY)).toBe(7);
  expect(inCalendarOrder(sessions).map(session => session.startedAt)).toEqual([
    1, 2,
  ]);
});

test('a test that ended early, measured no lift or came from a wrong clock does not put off the next', () => {
  const sessions = [
    on('2028-01-06'),
    on(TODAY, { status: 'aborted' }),
    on(TODAY, { type: 'training' }),
    on(TODAY, { maxPeakDeg: 0.9 }),
    on('2027-01-01'),
  ];
  expect(daysUntilDue(testResults(sessions), TODAY)).toBe(2);
});
