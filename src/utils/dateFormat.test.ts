import { playTrace } from '../../scripts/replay/playTrace';
import { goodLift, traceOf } from '../../testing/traces';
import { draftSession } from '../domain/engine/sessionDraft';
import { formatSessionTime } from './dateFormat';

test('a session shows the time of day where she trained', () => {
  const system = jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions');
  system.mockReturnValue({ timeZone: 'America/New_York' });
  const session = draftSession(playTrace(traceOf([goodLift])), {
    startedAt: Date.parse('2027-01-06T13:45Z'),
  });
  system.mockReturnValue({ timeZone: 'Europe/Paris' });
  expect(formatSessionTime(session, '2027-01-07')).toBe('Wed 6 Jan, 08:45');
});
