import {
  isWrite,
  networks,
  twoPhones,
  until,
} from '../../../testing/cloudPhone';
import {
  overwriteFields,
  serverDocuments,
} from '../../../testing/emulatorAdmin';
import { perform } from '../../../testing/perform';
import {
  aSession,
  detailsOf,
  someCurve,
  someSamples,
} from '../../../testing/testPhone';
import storedByVersion1 from '../../../testing/storedByVersion1.json';
import { draftSession } from '../../domain/engine/sessionDraft';
import { dayOf } from '../../domain/progress/calendar';
import { testResults } from '../../domain/progress/selfTests';
import { encodeSamples } from '../../domain/sampleBlob';
import { createAppStore } from '../../store/appStore';
import { selectFlow } from '../../store/selectors';
import { WEARER_SCRIPTS } from '../trainer/standIn/wearerScripts';

const MINUTE = 60_000;
const DAY = 86_400_000;
let a, b, uid;

beforeEach(async () => {
  ({ a, b, uid } = await twoPhones());
});
afterEach(() => Promise.all([a.close(), b.close()]));

const save = (phone, id, fields) =>
  phone.records.saveSession(aSession(id, fields), someSamples);

async function syncInTurn(...phones) {
  for (const phone of phones) await phone.syncNow();
}

async function shared(id = 's') {
  await save(a, id);
  await syncInTurn(a, b);
}

async function expectEverywhere(sessions) {
  const onServer = (await serverDocuments(uid, 'sessions')).filter(
    session => !session.deleted,
  );
  const synced = sessions.map(session => ({ ...session, syncState: 'synced' }));
  expect([a.sessions(), b.sessions(), onServer]).toMatchObject([
    synced,
    synced,
    synced,
  ]);
}

test('a session uploaded late reaches the other phone, curve and all', async () => {
  a.clockErrorMs = -50_000;
  await save(a, 'monday');
  a.clockErrorMs = 0;
  await save(b, 'friday');
  await syncInTurn(b, a, b);
  expect(b.sessions().find(session => session.id === 'monday')).toEqual(
    a.sessions().find(session => session.id === 'monday'),
  );
  expect(await b.records.loadSamples('monday')).toEqual(someCurve);
});

test('a deleted session leaves no health data, and an earlier edit does not bring it back', async () => {
  await shared();
  await b.records.editNote('s', 'before the delete');
  a.clockErrorMs = MINUTE;
  await a.records.deleteSession('s');
  await syncInTurn(a, b, a);
  await expectEverywhere([]);
  const [remains] = await serverDocuments(uid, 'sessions');
  expect(Object.keys(remains).sort()).toEqual([
    'deleted',
    'id',
    'schema',
    'syncedAt',
    'updatedAt',
    'userId',
  ]);
  expect(
    [a, b]
      .flatMap(phone => [...phone.disk.contents(`steady-${uid}`)])
      .filter(item => /samples|sessions\/|peak/i.test(item)),
  ).toEqual([]);
});

test.each(['delete', 'note'])(
  'a delete is final against a later note, if the %s syncs first',
  async first => {
    await shared();
    await a.records.deleteSession('s');
    b.clockErrorMs = 30_000;
    await b.records.editNote('s', 'typed later');
    await syncInTurn(...(first === 'delete' ? [a, b, a] : [b, a, b]));
    await expectEverywhere([]);
  },
);

test('a note and a delete go as updates, without the samples', async () => {
  await shared();
  const writes = [];
  a.network = (send, verb) => {
    if (isWrite(verb)) writes.push(verb);
    return send();
  };
  await a.records.editNote('s', 'note');
  await a.syncNow();
  await a.records.deleteSession('s');
  await a.syncNow();
  expect(writes).toEqual(['update', 'update']);
});

test('an edit is sent if she leaves the app straight after it', async () => {
  await save(a, 's');
  a.host.appState.set('background');
  await a.rested();
  expect(await serverDocuments(uid, 'sessions')).toHaveLength(1);
});

test('a note that ends in half an emoji still syncs', async () => {
  await shared();
  await a.records.editNote('s', 'cut 🌿'.slice(0, -1));
  await syncInTurn(a, b);
  await expectEverywhere([{ notes: expect.stringMatching(/^cut /) }]);
});

test('an edit during an upload is not marked as sent', async () => {
  await save(a, 's');
  a.network = async (send, verb) => {
    if (isWrite(verb)) await a.records.editNote('s', 'typed meanwhile');
    return send();
  };
  await a.syncNow();
  expect(a.sessions()).toMatchObject([
    { notes: 'typed meanwhile', syncState: 'local' },
  ]);
  await a.clock.advance(1000);
  await a.rested();
  await b.syncNow();
  await expectEverywhere([{ notes: 'typed meanwhile' }]);
});

test('a write that lands but whose answer is lost ends as synced', async () => {
  await save(a, 's');
  a.network = networks.losingAnswers;
  await syncInTurn(a, b);
  expect([a.sessions()[0].syncState, b.sessions().length]).toEqual([
    'local',
    1,
  ]);
  a.network = networks.good;
  await a.syncNow();
  await expectEverywhere([{ id: 's' }]);
});

test.each([DAY, -DAY])(
  'with a clock %d ms out, each edit beats the copy that it was made on',
  async errorMs => {
    b.clockErrorMs = errorMs;
    await shared();
    await b.records.editNote('s', 'from b');
    await syncInTurn(b, a);
    await expectEverywhere([{ notes: 'from b' }]);
    await a.records.editNote('s', 'from a');
    await syncInTurn(a, b);
    await expectEverywhere([{ notes: 'from a' }]);
  },
);

test('a hanging request is given up after 15 s, and its late write undoes nothing', async () => {
  await save(a, 's');
  const lateSend = a.holdNextWrite();
  a.sync.syncNow();
  const send = await lateSend;
  await a.clock.advance(14_999);
  expect(a.sync.status.get().activity).toBe('syncing');
  await a.clock.advance(1);
  expect(a.sync.status.get().activity).toBe('retrying');
  a.network = networks.good;
  await a.records.deleteSession('s');
  await a.syncNow();
  await send();
  await syncInTurn(a, b);
  await expectEverywhere([]);
});

test('offline it retries after 30 s, 2 min and 10 min, fails, and recovers with the network', async () => {
  const tries = [];
  a.host.online.set(false);
  a.network = () => networks.down(tries.push(a.clock.uptime() / 1000));
  await save(a, 's');
  await a.syncNow();
  await a.clock.advance(749_000);
  expect(a.sessions()[0].syncState).toBe('local');
  await a.clock.advance(DAY);
  expect([tries, a.sessions()[0].syncState]).toEqual([
    [0, 30, 150, 750],
    'failed',
  ]);
  a.network = networks.good;
  a.host.online.set(true);
  await a.rested();
  expect(a.sessions()[0].syncState).toBe('synced');
});

test('a refused record fails alone, and is not written to any log', async () => {
  const logs = ['log', 'info', 'warn', 'error'].map(level =>
    jest.spyOn(global.console, level),
  );
  const { lastSyncedAt } = a.sync.status.get();
  await save(a, 'impossible', { correctPct: 140, startedAt: 0 });
  await shared('sound');
  expect(a.sessions().map(session => session.syncState)).toEqual([
    'synced',
    'failed',
  ]);
  expect(a.sync.status.get()).toMatchObject({
    activity: 'failed',
    problem: 'refused',
    lastSyncedAt,
  });
  expect(a.records.snapshot.get().phoneOnlyCount).toBe(1);
  expect(logs.flatMap(log => log.mock.calls)).toEqual([]);
});

test.each(['🌿'.repeat(250), '漢'.repeat(500), ' שלום\r\n<b>x</b>\t\0 '])(
  'note %# that the app accepts, the rules accept',
  async notes => {
    await shared();
    await a.records.editNote('s', notes);
    await syncInTurn(a, b);
    await expectEverywhere([{ notes }]);
  },
);

test('250 documents with one syncedAt all arrive, though the pull is cut off', async () => {
  const ids = Array.from({ length: 250 }, (_, i) => `s${i}`);
  for (const id of ids) await save(a, id);
  await a.syncNow();
  await overwriteFields(
    ids.map(id => `users/${uid}/sessions/${id}`),
    { syncedAt: { timestampValue: new Date().toISOString() } },
  );
  b.network = send => (b.sessions().length > 100 ? networks.down() : send());
  await b.syncNow();
  expect(b.sessions().length).toBeLessThan(250);
  b.network = networks.good;
  await b.syncNow();
  expect(b.sessions()).toHaveLength(250);
});

test('a write that shows up late is caught by the overlap; after it, a sync reads nothing', async () => {
  await shared();
  await save(a, 'late');
  await a.syncNow();
  await overwriteFields([`users/${uid}/sessions/late`], {
    syncedAt: {
      timestampValue: new Date(Date.now() - 4 * MINUTE).toISOString(),
    },
  });
  await b.syncNow();
  expect(b.sessions()).toHaveLength(2);

  const pages = [];
  b.clockErrorMs = 6 * MINUTE;
  b.network = async (send, verb) => {
    if (verb === 'serverTime') return (await send()) + 6 * MINUTE;
    return verb === 'page' ? pages[pages.push(await send()) - 1] : send();
  };
  await b.syncNow();
  pages.length = 0;
  await b.syncNow();
  expect(pages.map(page => page.copies)).toEqual([[], [], []]);
});

test("a later release's document is counted, and never overwritten", async () => {
  await shared();
  await overwriteFields([`users/${uid}/sessions/s`], {
    schema: { integerValue: 2 },
  });
  await b.records.editNote('s', 'old app');
  expect((await b.syncNow()).skippedCount).toBe(1);
  expect(await serverDocuments(uid, 'sessions')).toMatchObject([
    { schema: 2, notes: '' },
  ]);
  expect(b.sessions()).toMatchObject([
    { notes: 'old app', syncState: 'failed' },
  ]);
});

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

test('a page that could not be stored is pulled again', async () => {
  for (const id of ['old', 'new']) await save(a, id);
  await a.syncNow();
  await overwriteFields([`users/${uid}/sessions/old`], {
    syncedAt: { timestampValue: new Date(Date.now() - DAY).toISOString() },
  });
  // Only the sessions fail to fit: the small write of a cursor would succeed.
  b.disk.beforeWrite = texts => (b.disk.full = 'sessions/old' in texts);
  expect([(await b.syncNow()).problem, b.sessions()]).toEqual(['storage', []]);
  b.disk.beforeWrite = () => (b.disk.full = false);
  await b.syncNow();
  expect(b.sessions()).toHaveLength(2);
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
    expect(a.disk.contents(`steady-${uid}`).get('damaged/profile/main')).toBe(
      '{"cut',
    );
  });
});

describe('a wrong clock', () => {
  const YEARS_3 = 1096 * DAY;
  const saveTest = (phone, maxPeakDeg) => {
    const startedAt = phone.host.clock.now();
    return save(phone, `t${maxPeakDeg}`, {
      type: 'test',
      status: 'completed',
      maxPeakDeg,
      startedAt,
      localDate: dayOf(startedAt),
    });
  };
  const trends = () =>
    [a, b].map(phone =>
      testResults(phone.sessions()).map(({ maxPeakDeg, localDate }) => [
        maxPeakDeg,
        localDate <= dayOf(Date.now()),
      ]),
    );
  const RISING = Array(2).fill([
    [12, true],
    [9, true],
    [6, true],
  ]);

  test.each([5 * MINUTE, -5 * MINUTE])(
    'that is %d ms out does not decide which note is later',
    async errorMs => {
      const [first, second] = errorMs > 0 ? [a, b] : [b, a];
      a.clockErrorMs = errorMs;
      await shared();
      await first.records.editNote('s', 'earlier');
      second.clockErrorMs += 5000;
      await second.records.editNote('s', 'later');
      await syncInTurn(a, b, a);
      await expectEverywhere([{ notes: 'later' }]);
    },
  );

  test('that jumps ahead just before an edit does not lose it', async () => {
    await shared();
    a.clockErrorMs = DAY;
    await a.records.editNote('s', 'kept');
    await syncInTurn(a, b);
    await expectEverywhere([{ notes: 'kept' }]);
    expect(b.sessions()[0].updatedAt).toBeLessThan(Date.now());
  });

  test('leaves no test in the future', async () => {
    a.clockErrorMs = YEARS_3;
    await saveTest(a, 6);
    await a.syncNow();
    a.clockErrorMs = 0;
    for (const deg of [9, 12]) await saveTest(a, deg).then(a.syncNow);
    await b.syncNow();
    expect(trends()).toEqual(RISING);
  });

  test('nor one that 0.1.0 has already sent, and which this phone holds as synced', async () => {
    await saveTest(a, 6);
    await a.syncNow();
    const futureAt = Date.now() + YEARS_3;
    const future = { timestampValue: new Date(futureAt).toISOString() };
    await overwriteFields([`users/${uid}/sessions/t6`], {
      startedAt: future,
      updatedAt: future,
      localDate: { stringValue: dayOf(futureAt) },
      syncedAt: { timestampValue: new Date(Date.now() - DAY).toISOString() },
    });
    const stored = a.disk.contents(`steady-${uid}`);
    stored.forEach((text, key) =>
      stored.set(
        key,
        text
          .replaceAll(String(a.sessions()[0].startedAt), String(futureAt))
          .replace(
            /"sessions":\d+/,
            `"sessions":${(Date.now() - MINUTE) * 1000}`,
          ),
      ),
    );
    await a.relaunch();
    for (const deg of [9, 12]) await saveTest(a, deg).then(a.syncNow);
    expect(
      (await serverDocuments(uid, 'sessions')).filter(
        session => Date.parse(session.startedAt) > Date.now(),
      ),
    ).toEqual([]);
    await b.syncNow();
    expect(trends()).toEqual(RISING);
  });
});

test('a phone left open pulls every 5 min, and not in the background', async () => {
  const countAfter5Min = async id => {
    await save(b, id).then(b.syncNow);
    await a.clock.advance(5 * MINUTE).then(a.rested);
    return a.sessions().length;
  };
  expect([await countAfter5Min('one'), await countAfter5Min('two')]).toEqual([
    1, 2,
  ]);
  a.host.appState.set('background');
  expect(await countAfter5Min('three')).toBe(2);
});

test('no pass runs during a session, and one at its end', async () => {
  await a.records.pairDevice(detailsOf(a.trainer));
  await a.clock.advance(1000).then(a.rested);
  const requests = [];
  a.network = (send, verb) => send(requests.push(verb));
  a.app.user.get().training.start('standard');
  await a.clock.advance(303_000);
  expect(requests).toEqual([]);
  await a.clock.advance(2000).then(a.rested);
  expect(requests).toEqual(['isAccountDeleted', 'page', 'page', 'put', 'page']);
});

test('at 64 kbit/s a new phone shows sessions within 20 s, and gets all 120', async () => {
  const { engine } = perform({
    seed: 1,
    routine: 'standard',
    settings: WEARER_SCRIPTS.lifelike(),
  });
  const [draft, blob] = [
    draftSession(engine, aSession(crypto.randomUUID())),
    encodeSamples(engine.samples),
  ];
  for (let i = 0; i < 120; i++) {
    await a.records.saveSession({ ...draft, id: `s${i}` }, blob);
  }
  await a.syncNow();

  const realFetch = global.fetch;
  const slowFetch = jest
    .spyOn(global, 'fetch')
    .mockImplementation(async (...request) => {
      const response = await realFetch(...request);
      await b.clock.advance(
        300 + (await response.clone().arrayBuffer()).byteLength / 8,
      );
      return response;
    });
  const firstShown = until(
    b.records.snapshot,
    ({ sessions }) => sessions.length > 0,
  ).then(b.clock.uptime);
  const { activity } = await b.syncNow();
  slowFetch.mockRestore();
  expect([activity, b.sessions().length]).toEqual(['idle', 120]);
  expect(await firstShown).toBeLessThan(20_000);
  expect(b.clock.uptime()).toBeGreaterThan(2 * MINUTE);
});

test("a damaged record or blob is replaced by the server's copy, or removed by its delete", async () => {
  for (const id of ['record', 'blob', 'deleted']) await shared(id);
  await a.records.deleteSession('deleted');
  await a.syncNow();
  await overwriteFields(
    ['record', 'blob', 'deleted'].map(id => `users/${uid}/sessions/${id}`),
    {
      syncedAt: { timestampValue: new Date(Date.now() - 30_000).toISOString() },
    },
  );
  const stored = b.disk.contents(`steady-${uid}`);
  for (const key of ['sessions/record', 'samples/blob', 'sessions/deleted']) {
    stored.set(key, 'AAAA');
  }
  // No pull brings them: they have to be asked for.
  b.network = async (send, verb) =>
    verb === 'page' ? { copies: [], next: null } : send();
  await b.relaunch();
  expect([
    await b.records.loadSamples('blob'),
    await b.records.loadReps('record'),
    await b.records.loadReps('deleted'),
  ]).toEqual([null, null, null]);
  await b.syncNow();
  expect(await b.records.loadSamples('blob')).toEqual(someCurve);
  expect(JSON.parse(stored.get('sessions/record')).record.reps).toHaveLength(2);
  expect([
    stored.has('sessions/deleted'),
    b.records.snapshot.get().unreadableCount,
  ]).toEqual([false, 0]);
});

test('a field that the server added outlasts her edits, and goes with her delete', async () => {
  await a.records.saveProfile({});
  await shared();
  await overwriteFields(
    [`users/${uid}/sessions/s`, `users/${uid}/profile/main`],
    { plan: { stringValue: 'clinic' } },
  );
  await a.records.editNote('s', 'note');
  await a.records.saveProfile({ nickname: 'Zoë' });
  await a.syncNow();
  expect([
    ...(await serverDocuments(uid, 'sessions')),
    ...(await serverDocuments(uid, 'profile')),
  ]).toMatchObject([
    { plan: 'clinic', notes: 'note' },
    { plan: 'clinic', nickname: 'Zoë' },
  ]);
  await a.records.deleteSession('s');
  await a.syncNow();
  expect(
    (await serverDocuments(uid, 'sessions')).map(({ deleted, plan }) => [
      deleted,
      plan,
    ]),
  ).toEqual([[true, undefined]]);
});

test('what 0.1.0 stored is sent, and read by her other phone', async () => {
  const stored = a.disk.contents(`steady-${uid}`);
  stored.clear();
  for (const [key, text] of Object.entries(storedByVersion1)) {
    stored.set(key, text.replace('"v1"', `"${uid}"`));
  }
  await a.relaunch();
  await syncInTurn(a, b);
  const { profile, device, sessions } = b.records.snapshot.get();
  expect([profile, device, ...sessions]).toMatchObject([
    { nickname: 'Zoë 🌿' },
    { serial: 'STAND-IN-1' },
    { notes: 'Easier\ntoday', repsDone: 2 },
  ]);
  expect((await serverDocuments(uid, 'profile'))[0]).not.toHaveProperty(
    'nicknameEditedAt',
  );
});
