import { withRealTimeZones } from '../../../testing/realTimeZones';
import { planReminders } from '../reminderPlan';
import { dayOf } from './calendar';

const MODULES = [
  'domain/progress/calendar',
  'domain/progress/periods',
  'domain/progress/selfTests',
  'domain/progress/weeks',
  'domain/reminderPlan',
];

test('weeks, adherence and the due date turn at her midnight, across both clock changes', () => {
  const results = withRealTimeZones(MODULES, steady =>
    [
      {
        zone: 'Europe/London',
        tested: '2027-03-22T23:59Z',
        sunday2359: '2027-03-28T22:59Z',
      },
      {
        zone: 'Europe/London',
        tested: '2027-10-24T23:00Z',
        sunday2359: '2027-10-31T23:59Z',
      },
      {
        zone: 'America/Santiago',
        tested: '2027-08-31T03:59Z',
        sunday2359: '2027-09-06T02:59Z',
      },
      {
        zone: 'Pacific/Auckland',
        tested: '2027-03-28T11:00Z',
        sunday2359: '2027-04-04T11:59Z',
      },
    ].map(week => {
      process.env.TZ = week.zone;
      const tests = [
        {
          localDate: steady.dayOf(Date.parse(week.tested)),
          status: 'completed',
          stats: { liftCount: 0 },
        },
      ];
      return [0, 60000].map(ms => {
        const today = steady.dayOf(Date.parse(week.sunday2359) + ms);
        const report = steady.reportOn(tests, 12, today);
        return [
          steady.reportOnWeek(tests, null, steady.mondayOf(today), today)
            .completedCount,
          steady.daysUntilDue(tests, today),
          report.adherence.days,
          report.sinceFirstSession.days,
        ];
      });
    }),
  );
  expect(results).toEqual(
    Array(4).fill([
      [1, 1, 84, 7],
      [0, 0, 84, 8],
    ]),
  );
});

test('reminders keep her time of day across clock changes and time zones', () => {
  const firstTwo = withRealTimeZones(MODULES, steady =>
    [
      {
        zone: 'Europe/London',
        reminderTime: '09:00',
        now: '2027-03-26T23:59Z',
      },
      {
        zone: 'Europe/London',
        reminderTime: '23:59',
        now: '2027-10-30T22:58Z',
      },
      {
        zone: 'Europe/London',
        reminderTime: '01:30',
        now: '2027-03-27T12:00Z',
      },
      { zone: 'Asia/Tokyo', reminderTime: '09:00', now: '2027-03-26T23:59Z' },
    ].map(wish => {
      process.env.TZ = wish.zone;
      return steady
        .planReminders(wish, Date.parse(wish.now))
        .times.slice(0, 2)
        .map(time => new Date(time).toISOString().slice(5, 16));
    }),
  );
  expect(firstTwo).toEqual([
    ['03-27T09:00', '03-28T08:00'],
    ['10-30T22:59', '10-31T23:59'],
    ['03-28T01:30', '03-29T00:30'],
    ['03-27T00:00', '03-28T00:00'],
  ]);
});

test("after a flight, her date and reminders follow the system's zone though Date keeps the old one", () => {
  const system = jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions');
  const now = Date.parse('2027-01-06T20:00Z');
  const seen = ['America/New_York', 'Asia/Kolkata'].map(timeZone => {
    system.mockReturnValue({ timeZone });
    return [
      dayOf(now),
      new Date(
        planReminders({ reminderTime: '20:30' }, now).times[0],
      ).toISOString(),
    ];
  });
  system.mockRestore();
  expect(seen).toEqual([
    ['2027-01-06', '2027-01-07T01:30:00.000Z'],
    ['2027-01-07', '2027-01-07T15:00:00.000Z'],
  ]);
});

test('weeks are counted whole across clock changes and the new year, far from UTC too', () => {
  const counts = withRealTimeZones(MODULES, steady =>
    ['Europe/London', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'].map(zone => {
      process.env.TZ = zone;
      steady.mondayOf.cache.clear();
      return [
        steady.weeksBetween('2027-03-22', '2027-03-28'),
        steady.weeksBetween('2027-03-28', '2027-03-29'),
        steady.weeksBetween('2027-10-25', '2027-11-07'),
        steady.weeksBetween('2026-12-27', '2027-01-04'),
      ];
    }),
  );
  expect(counts).toEqual(Array(3).fill([0, 1, 1, 2]));
});

test('a run of days has each day once, where a clock change skips midnight too', () => {
  const runs = withRealTimeZones(MODULES, steady => {
    process.env.TZ = 'America/Santiago';
    return [
      steady.daysFrom('2027-09-04', '2027-09-06'),
      steady.daysFrom('2027-04-03', '2027-04-05'),
      steady.daysFrom('2027-01-01', '2027-01-01'),
    ];
  });
  expect(runs).toEqual([
    ['2027-09-04', '2027-09-05', '2027-09-06'],
    ['2027-04-03', '2027-04-04', '2027-04-05'],
    ['2027-01-01'],
  ]);
});
