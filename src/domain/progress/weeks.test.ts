import storedByVersion1 from '../../../testing/storedByVersion1.json';
import { someSamples, testPhone } from '../../../testing/testPhone';
import { level, sessionOf, traceOf, withStats } from '../../../testing/traces';
import { reportOn } from './periods';
import { reportOnWeeks } from './weeks';

test('each week has its own figures, from sessions of either release, and a missed week shows', async () => {
  const phone = testPhone();
  // Monday 4 January: ended early, after two lifts of 8° for 5 s.
  Object.entries(storedByVersion1).forEach(([key, text]) =>
    phone.disk.contents('steady-her').set(key, text),
  );
  const { records } = await phone.open();
  const ten = movement => Array(10).fill(movement);
  const trained = [
    ['2027-01-01', ten(level(2, 0, 4000))],
    ['2027-01-05', [level(-4), level(-4), level(0), ...ten(level(3, 0, 3000))]],
    ['2027-01-05', ten(level(4, 0, 4000))],
    ['2027-01-10', [level(9), level(-5), level(9)], { routine: 'test' }],
    ['2027-01-18', ten(level(5))],
    ['2027-01-19', ten(level(6, 0, 4000))],
  ];
  for (const [i, [localDate, movements, options]] of trained.entries()) {
    await records.saveSession(
      { ...sessionOf(traceOf(movements, options)), id: `n${i}`, localDate },
      someSamples,
    );
  }

  const { sessions, activeFrom } = reportOn(
    records.snapshot.get().sessions,
    12,
    '2027-01-20',
  );
  const rows = reportOnWeeks(sessions, undefined, activeFrom, '2027-01-20').map(
    week => [
      week.firstDay,
      `${week.trainedDays.length}/${week.days.length}`,
      week.completedCount,
      week.endedEarlyCount,
      week.typicalLiftDeg,
      week.typicalHoldSec,
      week.pushCount,
    ],
  );
  expect(rows).toEqual([
    ['2027-01-01', '1/3', 1, 0, 2, 4, 0],
    // The middle of 3°, 4° and 8°, and of 3 s, 4 s and 5 s. The test adds a day and a push.
    ['2027-01-04', '2/7', 3, 1, 4, 4, 3],
    ['2027-01-11', '0/7', 0, 0, null, null, 0],
    ['2027-01-18', '2/3', 2, 0, 5.5, 4.5, 0],
  ]);
});

test("a session of one rep does not halve the week's lift", () => {
  const sessions = [Array(20).fill(level(9)), [level(2)]].map(movements => ({
    ...withStats(sessionOf(traceOf(movements, { routine: 'standard' }))),
    localDate: '2027-01-04',
  }));
  expect(
    reportOnWeeks(sessions, undefined, '2027-01-04', '2027-01-05'),
  ).toMatchObject([
    { typicalLiftDeg: 9, typicalHoldSec: 5, plannedHoldSec: 5 },
  ]);
});
