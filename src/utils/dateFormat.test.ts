import { playTrace } from '../../scripts/replay/playTrace';
import { goodLift, traceOf } from '../../testing/traces';
import { draftSession } from '../domain/engine/sessionDraft';

function formatsIn(regionCode, uses24hourClock) {
  jest.resetModules();
  jest.doMock('expo-localization', () => ({
    getLocales: () => [{ regionCode }],
    getCalendars: () => [{ uses24hourClock }],
  }));
  return require('./dateFormat');
}

test.each([
  ['GB', true, ['Thu 2 Jan', '17 Oct 2024', '19:00', '00:05']],
  ['GB', false, ['Thu 2 Jan', '17 Oct 2024', '7:00 pm', '12:05 am']],
  ['US', false, ['Thu, Jan 2', 'Oct 17, 2024', '7:00 pm', '12:05 am']],
])('in %s, with a 24-hour clock: %s', (region, is24Hour, texts) => {
  const { formatDay, formatShortDay, formatTime } = formatsIn(region, is24Hour);
  expect([
    formatDay('2025-01-02', '2025-01-08'),
    formatShortDay('2024-10-17', '2025-01-08'),
    formatTime('19:00'),
    formatTime('00:05'),
  ]).toEqual(texts);
});

test('a session shows the time of day where she trained', () => {
  const system = jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions');
  system.mockReturnValue({ timeZone: 'America/New_York' });
  const session = draftSession(playTrace(traceOf([goodLift])), {
    startedAt: Date.parse('2027-01-06T13:45Z'),
  });
  system.mockReturnValue({ timeZone: 'Europe/Paris' });
  expect(formatsIn('GB', true).formatSessionTime(session, '2027-01-07')).toBe(
    'Wed 6 Jan, 08:45',
  );
});
