import { aSession, someSamples, testPhone } from '../../../testing/testPhone';
import { setupOf } from '../../../testing/traces';
import { reminderSettings } from '../../domain/reminderPlan';
import { wallClock } from '../../utils/timeZone';

let phone, app;

async function prefer(changes) {
  await app.records.saveProfile(changes);
  await phone.clock.advance(0);
}

async function returnAfter(ms) {
  phone.host.appState.set('background');
  await phone.clock.advance(ms);
  phone.host.appState.set('active');
  await phone.clock.advance(0);
}

beforeEach(async () => {
  phone = testPhone();
  app = await phone.open();
});

test('reminders are discreet until she says otherwise, and stop when turned off', async () => {
  await prefer({ reminderTime: '08:00' });
  expect(phone.reminders.text).toBe('Time for your session');
  await prefer({ discreetNotifications: false });
  expect(phone.reminders.text).toBe('Time for your pelvic floor training');
  await prefer({ reminderTime: null });
  expect([phone.reminders, app.reminders.status.get()]).toEqual([null, 'off']);
});

test('each return to the app renews 30 days of them', async () => {
  await prefer({ reminderTime: '08:00' });
  await returnAfter(20 * 86_400_000);
  expect(
    phone.reminders.times.filter(time => time > phone.clock.now()),
  ).toHaveLength(30);
});

test('she is told of a refusal, until she allows them in Settings', async () => {
  phone.notificationsAllowed = false;
  await prefer({ reminderTime: '08:00' });
  expect(app.reminders.status.get()).toBe('denied');
  phone.notificationsAllowed = true;
  await returnAfter(5000);
  expect(app.reminders.status.get()).toBe('scheduled');
});

test.each([
  ['completed', 180, true],
  ['completed', 182, false],
  ['aborted', 60, false],
])(
  'a session %s %d min before a reminder skips it: %s',
  async (status, minutes, skips) => {
    const dueAt = phone.clock.now() + minutes * 60_000;
    await prefer({ reminderTime: wallClock(dueAt).time });
    await app.records.saveSession(
      aSession('s', {
        status,
        startedAt: phone.clock.now() - 30_000,
        durationSec: 30,
      }),
      someSamples,
    );
    await phone.clock.advance(0);
    expect([
      phone.reminders.times.includes(dueAt),
      phone.reminders.times.length,
    ]).toEqual([!skips, 30]);
  },
);

test('old sessions, as a restore brings them, schedule nothing again', async () => {
  await prefer({ reminderTime: '08:00' });
  const schedule = jest.spyOn(phone.host.notifier, 'schedule');
  for (const daysAgo of [3, 2, 1]) {
    await app.records.saveSession(
      aSession(`s${daysAgo}`, {
        status: 'completed',
        startedAt: phone.clock.now() - daysAgo * 86_400_000,
      }),
      someSamples,
    );
    await phone.clock.advance(0);
  }
  expect(schedule).toHaveBeenCalledTimes(0);
});

describe('with several times a day', () => {
  const HOUR = 3_600_000;
  let start;
  const remindIn = (...hours) =>
    prefer(
      reminderSettings(hours.map(hour => wallClock(start + hour * HOUR).time)),
    );
  const dueInHours = () =>
    phone.reminders.times.map(time => (time - start) / HOUR);
  const finish = (id, fields) =>
    app.records
      .saveSession(
        aSession(id, {
          status: 'completed',
          startedAt: phone.clock.now(),
          ...fields,
        }),
        someSamples,
      )
      .then(() => phone.clock.advance(0));
  beforeEach(() => {
    start = phone.clock.now();
  });

  test('the near days are full, and every one of 30 days has a reminder', async () => {
    await remindIn(1, 2, 3);
    expect(dueInHours().slice(0, 6)).toEqual([1, 2, 3, 25, 26, 27]);
    const days = new Set(
      phone.reminders.times.map(time => wallClock(time).day),
    );
    expect([phone.reminders.times.length, days.size]).toEqual([48, 30]);
  });

  test('a session skips one reminder, and a test none', async () => {
    await remindIn(1, 2, 3);
    await finish('test', { type: 'test' });
    expect(dueInHours()[0]).toBe(1);
    await finish('one');
    expect(app.reminders.nextAt.get()).toBe(start + 2 * HOUR);
  });

  test('a session that answers a reminder does not skip the next', async () => {
    await remindIn(1, 3);
    await phone.clock.advance(1.25 * HOUR);
    expect(app.reminders.nextAt.get()).toBe(start + 3 * HOUR);
    await finish('one');
    expect(dueInHours()[0]).toBe(3);
  });

  test('none can ring during a session', async () => {
    app.stop();
    app = await phone.openConnected();
    await remindIn(0.25, 3);
    app.training.start(setupOf('test'));
    await phone.clock.advance(1000);
    expect(dueInHours()[0]).toBe(3);
    await phone.clock.advance(43_000);
    expect(dueInHours()[0]).toBe(0.25);
  });
});
