import { networks, twoPhones } from '../../../testing/cloudPhone';
import {
  overwriteFields,
  serverDocuments,
} from '../../../testing/emulatorAdmin';
import { aSession, detailsOf, someSamples } from '../../../testing/testPhone';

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

test('a session uploaded days late reaches the other phone, curve and all', async () => {
  await save(a, 'monday');
  b.clockErrorMs = a.clockErrorMs = 4 * DAY;
  await save(b, 'friday');
  await syncInTurn(b, a, b);
  expect(b.sessions().find(session => session.id === 'monday')).toEqual(
    a.sessions().find(session => session.id === 'monday'),
  );
  expect([...(await b.records.readSamples('monday'))]).toEqual([
    ...someSamples,
  ]);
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
    [a, b].flatMap(phone => [...phone.disk.contents(`steady-${uid}`).keys()]),
  ).toEqual(['sync/1', 'sync/1']);
});

test('a session edited after its delete comes back whole', async () => {
  await shared();
  await a.records.deleteSession('s');
  b.clockErrorMs = MINUTE;
  await b.records.editNote('s', 'keep this');
  await syncInTurn(a, b, a);
  await expectEverywhere([{ notes: 'keep this', repsDone: 2 }]);
  expect([...(await a.records.readSamples('s'))]).toEqual([...someSamples]);
});

test('a note and a delete go as updates, without the samples', async () => {
  await shared();
  const writes = [];
  a.network = (send, verb) => {
    if (verb !== 'page') writes.push(verb);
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
  a.network = async send => {
    await a.records.editNote('s', 'typed meanwhile');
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
  const lateSend = new Promise(
    resolve => (a.network = send => new Promise(() => resolve(send))),
  );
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
  await save(a, 'impossible', { correctPct: 140, startedAt: 0 });
  await shared('sound');
  expect(a.sessions().map(session => session.syncState)).toEqual([
    'synced',
    'failed',
  ]);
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
  b.network = send => (b.sessions().length ? networks.down() : send());
  await b.syncNow();
  expect(b.sessions()).toHaveLength(100);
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
  await b.clock.advance(5 * MINUTE);
  await b.syncNow();
  expect(b.sessions()).toHaveLength(2);

  const pages = [];
  b.network = async send => pages[pages.push(await send()) - 1];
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
  b.clockErrorMs = MINUTE;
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
  await b.syncNow();
  expect(b.sessions()).toEqual([]);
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
