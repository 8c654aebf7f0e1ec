import { DEFAULT_PLAN } from '../../constants/routines';
import { reportOnWeeks } from '../progress/weeks';
import { courseWeek, planProgress, withPlan } from './course';
import { durationLabel, planSentence } from './planLabels';

const aDay = sessionsPerDay => ({ ...DEFAULT_PLAN, sessionsPerDay });
const on = (localDate, fields) => ({
  localDate,
  type: 'training',
  status: 'completed',
  stats: { liftCount: 0 },
  ...fields,
});
const byWeek = (course, sessions, today) =>
  reportOnWeeks(sessions, course, '2027-01-04', today).map(week =>
    planProgress(week.days),
  );

test('a change of plan, or its removal, leaves earlier weeks as they were', () => {
  const first = withPlan(undefined, aDay(3), '2027-01-05');
  const changed = withPlan(
    withPlan(first, aDay(6), '2027-01-11'),
    aDay(2),
    '2027-01-11',
  );
  const removed = withPlan(changed, null, '2027-01-19');
  expect(
    byWeek(removed, [], '2027-01-31').map(week => week.prescribed),
  ).toEqual([18, 14, 2, 0]);
  expect(
    ['2027-01-11', '2027-01-12'].map(day => courseWeek(changed, day)),
  ).toEqual([1, 2]);
  expect(
    courseWeek(withPlan(removed, aDay(1), '2027-03-01'), '2027-03-01'),
  ).toBe(1);
});

test('a test and an extra session count for nothing, and one that ended early is a part', () => {
  const sessions = [
    ...Array(3).fill(on('2027-01-04')),
    on('2027-01-05', { type: 'test' }),
    on('2027-01-05', { status: 'aborted' }),
  ];
  expect(
    byWeek(withPlan(undefined, aDay(2), '2027-01-04'), sessions, '2027-01-05'),
  ).toEqual([{ prescribed: 4, done: 2, inPart: 1 }]);
});

test('a plan reads as a sentence', () => {
  const plan = { ...aDay(3), holds: 8, holdSec: 3, fastLifts: 10 };
  expect([planSentence(plan), durationLabel(plan)]).toEqual([
    '8 holds of 3 s, then 10 fast lifts, lying down, 3 times a day.',
    'About 2 minutes',
  ]);
});
