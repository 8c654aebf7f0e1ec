import { networks } from '../../../testing/cloudPhone';
import {
  overwriteFields,
  serverDocuments,
} from '../../../testing/emulatorAdmin';
import {
  a,
  b,
  DAY,
  MINUTE,
  syncInTurn,
  uid,
} from '../../../testing/syncedPhones';
import { detailsOf } from '../../../testing/testPhone';
import { DEFAULT_PLAN } from '../../constants/routines';
import { withPlan } from '../../domain/plan/course';
import { reminderSettings } from '../../domain/reminderPlan';
import { createAppStore } from '../../store/appStore';
import { selectFlow } from '../../store/selectors';

test('of two pairings the later stays, and a battery reading does not undo Forget', async () => {
  const states = async () =>
    Object.fromEntries(
      (await serverDocuments(uid, 'devices')).map(device => [
        device.serial,
        device.state,
      ]),
    );
  await a.records.pairDevice({ ...detailsOf(a.trainer), serial: 'old' });
  b.clockErrorMs = 10_000;
  await b.records.pairDevice({ ...detailsOf(b.trainer), serial: 'new' });
  await syncInTurn(a, b, b, a);
  expect(await states()).toEqual({ old: 'forgotten', new: 'paired' });

  b.clockErrorMs = 2 * MINUTE;
  await b.records.forgetDevice();
  a.clockErrorMs = DAY;
  await a.records.updateDevice(a.records.snapshot.get().device.id, {
    lastBattery: 50,
  });
  await syncInTurn(a, b, a);
  expect([a.records.snapshot.get().device, (await states()).new]).toEqual([
    null,
    'forgotten',
  ]);
});

test('a restored profile schedules her reminders on the new phone', async () => {
  await a.records.saveProfile({ nickname: 'ليلى 🌿', reminderTime: '20:30' });
  await syncInTurn(a, b);
  expect(b.records.snapshot.get().profile).toEqual(
    a.records.snapshot.get().profile,
  );
  expect(b.reminders.text).toBe('Time for your session');
});

test('each phone keeps its own address for the trainer', async () => {
  a.trainer.advertising = b.trainer.advertising = false;
  await a.records.pairDevice({
    ...detailsOf(a.trainer),
    bleId: 'as A sees it',
  });
  await syncInTurn(a, b);
  await b.records.updateDevice(b.records.snapshot.get().device.id, {
    bleId: 'as B sees it',
    firmware: '2.0',
  });
  await syncInTurn(b, a);
  expect(a.records.snapshot.get().device).toMatchObject({
    bleId: 'as A sees it',
    firmware: '2.0',
  });
});

describe('settings', () => {
  const profiles = async () => [
    a.records.snapshot.get().profile,
    b.records.snapshot.get().profile,
    ...(await serverDocuments(uid, 'profile')),
  ];

  test.each(['Discreet', 'the reminder'])(
    'each goes to its own later edit, if %s syncs first',
    async first => {
      await a.records.saveProfile({
        reminderTime: '08:00',
        discreetNotifications: false,
      });
      await syncInTurn(a, b);
      await a.records.saveProfile({ discreetNotifications: true });
      b.clockErrorMs = 10_000;
      await b.records.saveProfile({ reminderTime: '20:30' });
      await syncInTurn(...(first === 'Discreet' ? [a, b, a] : [b, a, b]));
      expect(await profiles()).toMatchObject(
        Array(3).fill({ reminderTime: '20:30', discreetNotifications: true }),
      );
      expect(a.reminders.text).toBe('Time for your session');
    },
  );

  test.each(['plan', 'nickname'])(
    'a plan from one phone and a nickname from the other are both kept, if the %s syncs first',
    async first => {
      await a.records.saveProfile({});
      await syncInTurn(a, b);
      const course = withPlan(undefined, DEFAULT_PLAN, '2025-01-06');
      await a.records.saveProfile({ course });
      await b.records.saveProfile({ nickname: 'Zoë' });
      await syncInTurn(...(first === 'plan' ? [a, b, a] : [b, a, b]));
      expect((await profiles()).slice(0, 2)).toMatchObject(
        Array(2).fill({ course, nickname: 'Zoë' }),
      );
    },
  );

  test('reminders that one phone switched off keep the times that the other chose', async () => {
    await a.records.saveProfile(reminderSettings(['09:00']));
    await syncInTurn(a, b);
    await a.records.saveProfile(reminderSettings(['20:00', '07:00']));
    b.clockErrorMs = 1000;
    await b.records.saveProfile(reminderSettings([]));
    await syncInTurn(a, b, a);
    expect(a.reminders).toBeNull();
    expect(b.records.snapshot.get().profile.reminderTimes).toEqual([
      '07:00',
      '20:00',
    ]);
  });

  test('one that lands between a pull and a push is kept too', async () => {
    await b.records.saveProfile({ reminderTime: '20:30' });
    const held = b.holdNextWrite();
    b.sync.syncNow();
    const land = await held;
    a.clockErrorMs = -10_000;
    await a.records.saveProfile({ nickname: 'Zoë' });
    await a.syncNow();
    await land();
    await syncInTurn(b, a);
    expect(await profiles()).toMatchObject(
      Array(3).fill({ nickname: 'Zoë', reminderTime: '20:30' }),
    );
  });

  test('Continue on a stale Setup screen wipes nothing', async () => {
    const hers = {
      nickname: 'Zoë',
      reminderTime: '08:00',
      discreetNotifications: false,
    };
    await a.records.saveProfile(hers);
    await a.syncNow();
    await b.records.saveProfile({});
    await syncInTurn(b, a);
    expect(await profiles()).toMatchObject(Array(3).fill(hers));
  });

  test('a profile that cannot be read on the server opens no Setup, and is never overwritten', async () => {
    await a.records.saveProfile({ nickname: 'Zoë' });
    await a.syncNow();
    await overwriteFields([`users/${uid}/profile/main`], {
      reminderTime: { stringValue: 'noon' },
    });
    await b.syncNow();
    expect(selectFlow(createAppStore(b.app).getState())).toBe('main');
    await b.records.saveProfile({ nickname: 'Other', reminderTime: '09:00' });
    await b.syncNow();
    expect(await serverDocuments(uid, 'profile')).toMatchObject([
      { nickname: 'Zoë', reminderTime: 'noon' },
    ]);
  });

  test("one that is damaged here opens no Setup, and the server's joins what she changes meanwhile", async () => {
    await a.records.saveProfile({ nickname: 'Zoë' });
    await a.syncNow();
    a.disk.contents(`steady-${uid}`).set('profile/main', '{"cut');
    a.network = networks.down;
    await a.relaunch();
    expect(selectFlow(createAppStore(a.app).getState())).toBe('main');
    await a.records.saveProfile({ reminderTime: '09:00' });
    a.network = networks.good;
    await syncInTurn(a, b);
    expect(await profiles()).toMatchObject(
      Array(3).fill({ nickname: 'Zoë', reminderTime: '09:00' }),
    );
  });
});
