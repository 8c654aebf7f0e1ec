import {
  aSession,
  detailsOf,
  someSamples,
  testPhone,
} from '../../../testing/testPhone';
import storedByVersion1 from '../../../testing/storedByVersion1.json';

let phone, records, stored;
const ids = () => records.snapshot.get().sessions.map(session => session.id);
const reopen = async uid => ({ records } = await phone.open(uid));

beforeEach(async () => {
  phone = testPhone();
  stored = phone.disk.contents('steady-her');
  await reopen();
  for (const [id, startedAt] of Object.entries({ b: 2, c: 3, a: 1 })) {
    await records.saveSession(aSession(id, { startedAt }), someSamples);
  }
});

test('sessions are listed newest first, and launch reads no blob', async () => {
  expect(ids()).toEqual(['c', 'b', 'a']);
  for (const [key, text] of stored) {
    stored.set(key, text.replace('"local"', '"synced"'));
  }
  phone.disk.keysRead.length = 0;
  await reopen();
  expect(ids()).toEqual(['c', 'b', 'a']);
  expect(phone.disk.keysRead.filter(key => key.startsWith('samples/'))).toEqual(
    [],
  );
});

test('a save writes its own two keys, and a note only one', async () => {
  phone.disk.keysWritten.length = 0;
  await records.saveSession(aSession('d'), someSamples);
  await records.editNote('a', 'fine');
  expect(phone.disk.keysWritten).toEqual([
    'sessions/d',
    'samples/d',
    'sessions/a',
  ]);
});

test('a delete leaves no health data while it waits to be sent', async () => {
  await records.deleteSession('b');
  expect(ids()).toEqual(['c', 'a']);
  expect(stored.get('samples/b')).toBe('');
  expect(
    Object.keys(JSON.parse(stored.get('sessions/b')).record).sort(),
  ).toEqual(['deleted', 'id', 'syncState', 'updatedAt', 'userId']);
});

test('cut records and impossible dates are skipped, kept and counted', async () => {
  stored.set('sessions/a', stored.get('sessions/a').slice(0, 50));
  stored.set(
    'sessions/b',
    stored
      .get('sessions/b')
      .replace(/"localDate":"[^"]*"/, '"localDate":"2027-02-30"'),
  );
  stored.set('samples/c', '?!');
  const before = new Map(stored);
  await reopen();
  expect([ids(), records.snapshot.get().unreadableCount]).toEqual([['c'], 2]);
  expect(await records.loadSamples('c')).toBeNull();
  expect(stored).toEqual(before);
});

test('a time that no calendar has is damage too', async () => {
  stored.set(
    'sessions/a',
    stored.get('sessions/a').replace('"startedAt":1', '"startedAt":1e20'),
  );
  await reopen();
  expect(ids()).toEqual(['c', 'b']);
});

test('launch reads every record, however many', async () => {
  for (let i = 0; i < 2000; i++) {
    stored.set(
      `sessions/n${i}`,
      stored.get('sessions/a').replace('"id":"a"', `"id":"n${i}"`),
    );
  }
  await reopen();
  expect(new Set(ids()).size).toBe(2003);
});

test('nothing is written once her data has been erased', async () => {
  const app = await phone.open();
  await Promise.all([
    app.erase(),
    app.records.saveSession(aSession('late'), someSamples),
  ]);
  await app.records.editNote('a', 'later');
  expect(stored.size).toBe(0);
});

test('a refused change names its cause and alters nothing', async () => {
  await expect(records.editNote('a', 'x'.repeat(501))).rejects.toThrow(
    '500 characters',
  );
  await expect(records.saveProfile({ reminderTime: '25:00' })).rejects.toThrow(
    'time such as',
  );
  phone.disk.full = true;
  await expect(records.deleteSession('a')).rejects.toThrow('full');
  expect(records.snapshot.get()).toMatchObject({
    profile: null,
    sessions: Array(3).fill({ notes: '' }),
  });
});

test('another account sees nothing of hers', async () => {
  await records.pairDevice(detailsOf(phone.trainer));
  await reopen('someone-else');
  expect(records.snapshot.get()).toMatchObject({ sessions: [], device: null });
});

test('what format 1 stored opens whole', async () => {
  Object.entries(storedByVersion1).forEach(([key, text]) =>
    phone.disk.contents('steady-v1').set(key, text),
  );
  await reopen('v1');
  const { profile, device, sessions } = records.snapshot.get();
  expect([profile, device, ...sessions]).toEqual(
    Object.values(storedByVersion1)
      .filter(text => text.startsWith('{'))
      .map(text => JSON.parse(text).record),
  );
  expect(await records.loadSamples(sessions[0].id)).toEqual([
    { tMs: 0, angleTenths: 300 },
  ]);
});
