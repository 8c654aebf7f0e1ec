import {
  aSession,
  detailsOf,
  someSamples,
  testPhone,
} from '../../../testing/testPhone';
import { OVERVIEW_VERSION } from '../../domain/progress/repStats';
import { selectHasStrandedSessions } from '../../store/selectors';
import { isMonthKey } from './overviewPages';

let phone, records, stored;
const ids = () => records.snapshot.get().sessions.map(session => session.id);
const pageKeys = () => [...stored.keys()].filter(isMonthKey);
const losePages = () => pageKeys().forEach(key => stored.delete(key));
const reopen = async uid => ({ records } = await phone.open(uid));

beforeEach(async () => {
  phone = testPhone();
  stored = phone.disk.contents('steady-her');
  await reopen();
  for (const [id, startedAt] of Object.entries({ b: 2, c: 3, a: 1 })) {
    await records.saveSession(aSession(id, { startedAt }), someSamples);
  }
});

test('sessions are listed newest first, and launch reads no blob and no rep', async () => {
  expect(ids()).toEqual(['c', 'b', 'a']);
  for (const [key, text] of stored) {
    stored.set(key, text.replace('"local"', '"synced"'));
  }
  phone.disk.keysRead.length = 0;
  await reopen();
  expect(ids()).toEqual(['c', 'b', 'a']);
  expect(
    phone.disk.keysRead.filter(key => /^(samples|sessions)\//.test(key)),
  ).toEqual([]);
});

test('a save writes its own two keys and one page, and a note no blob', async () => {
  phone.disk.keysWritten.length = 0;
  await records.saveSession(aSession('d'), someSamples);
  await records.editNote('a', 'fine');
  expect(phone.disk.keysWritten).toEqual([
    pageKeys()[0],
    'sessions/d',
    'samples/d',
    pageKeys()[0],
    'sessions/a',
  ]);
});

test('a delete leaves no health data while it waits to be sent', async () => {
  await records.deleteSession('b');
  expect(ids()).toEqual(['c', 'a']);
  expect(stored.get('samples/b')).toBe('');
  expect(stored.get(pageKeys()[0]).match(/maxPeakDeg/g)).toHaveLength(2);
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
  losePages();
  const before = new Map(stored);
  await reopen();
  expect([ids(), records.snapshot.get().unreadableCount]).toEqual([['c'], 2]);
  expect(await records.loadSamples('c')).toBeNull();
  losePages();
  expect(stored).toEqual(before);
});

test('a time that no calendar has is damage too', async () => {
  stored.set(
    'sessions/a',
    stored.get('sessions/a').replace('"startedAt":1', '"startedAt":1e20'),
  );
  losePages();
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
  phone.disk.full = false;
  await records.editNote('b', 'stored');
  await reopen();
  expect(ids()).toEqual(['c', 'b', 'a']);
});

test('another account sees nothing of hers', async () => {
  await records.pairDevice(detailsOf(phone.trainer));
  await reopen('someone-else');
  expect(records.snapshot.get()).toMatchObject({ sessions: [], device: null });
});

test.each([
  [
    'of another version',
    text =>
      text
        .replace(/"version":\d+/, '"version":0')
        .replaceAll('"liftCount":2', '"liftCount":9'),
  ],
  ['cut', text => text.slice(0, 200)],
  [
    'given an impossible date',
    text => text.replace(/"localDate":"[^"]*"/, '"localDate":"2027-02-30"'),
  ],
])('a page that is %s is built again from the records', async (_, damage) => {
  const { sessions } = records.snapshot.get();
  const [key] = pageKeys();
  stored.set(key, damage(stored.get(key)));
  await reopen();
  expect(records.snapshot.get().sessions).toEqual(sessions);
  expect(JSON.parse(stored.get(key))).toMatchObject({
    version: OVERVIEW_VERSION,
    entries: Array(3).fill(expect.any(Array)),
  });
});

test('a lost page costs only its own records', async () => {
  await records.saveSession(
    aSession('later', { localDate: '2025-03-01' }),
    someSamples,
  );
  stored.delete('pages/2025-03');
  phone.disk.keysRead.length = 0;
  await reopen();
  expect([ids().length, pageKeys().length]).toEqual([4, 2]);
  expect(
    phone.disk.keysRead.filter(key => key.startsWith('sessions/')),
  ).toEqual(['sessions/later']);
});

test('a page keeps nothing of a record that has gone', async () => {
  stored.delete('sessions/b');
  await reopen();
  expect([ids(), [...stored.values()].join().includes('"id":"b"')]).toEqual([
    ['c', 'a'],
    false,
  ]);
});

test('no edit lives only in a page, and nothing is copied from one', async () => {
  const [key] = pageKeys();
  stored.set(
    key,
    stored.get(key).replaceAll('"maxPeakDeg":8', '"maxPeakDeg":99'),
  );
  await reopen();
  await records.editNote('a', 'kept');
  await records.deleteSession('b');
  losePages();
  await reopen();
  expect(records.snapshot.get()).toMatchObject({
    unsentCount: 3,
    sessions: [{ id: 'c' }, { notes: 'kept', maxPeakDeg: 8 }],
  });
});

test('a damaged session refuses a note, says why, and can be deleted', async () => {
  stored.set('sessions/a', '{"cut');
  await expect(records.editNote('a', 'note')).rejects.toThrow('damaged');
  expect(stored.get('sessions/a')).toBe('{"cut');
  await records.deleteSession('a');
  expect([ids(), records.snapshot.get().unreadableCount]).toEqual([
    ['c', 'b'],
    0,
  ]);
});

test('launch gives her last weeks first, says so, and holds her edits until it has the rest', async () => {
  const months = ['2027-01-04', '2026-12-28'];
  for (const localDate of months) {
    await records.saveSession(
      aSession(localDate, { localDate, startedAt: Date.parse(localDate) }),
      someSamples,
    );
  }
  await records.saveProfile({ nickname: 'Zoë' });
  let list;
  const listed = new Promise(resolve => (list = resolve));
  phone.host.openStorage = name => {
    const storage = phone.disk.open(name);
    return { ...storage, getAllKeys: () => listed.then(storage.getAllKeys) };
  };
  await reopen();
  expect([ids(), records.snapshot.get()]).toMatchObject([
    months,
    { isWhole: false, profile: { nickname: 'Zoë' } },
  ]);
  await Promise.all([records.editNote('a', 'kept'), list()]);
  expect(records.snapshot.get()).toMatchObject({
    isWhole: true,
    sessions: [{}, {}, {}, {}, { notes: 'kept' }],
  });
});

test('a running session leaves the list as it is, until it ends', async () => {
  const { sessions } = records.snapshot.get();
  const running = aSession('d', { status: 'recording' });
  await records.saveSession(running, someSamples);
  await records.saveSession(running, someSamples);
  expect(records.snapshot.get().sessions).toBe(sessions);
  await records.closeRecording('d');
  expect(ids()).toEqual(['d', 'c', 'b', 'a']);
});

test('the oldest session that was never sent is stranded after three days, until she deletes it', async () => {
  const isStrandedOn = today =>
    selectHasStrandedSessions({ records: records.snapshot.get(), today });
  await reopen('another');
  const days = { recent: '2020-03-03', old: '2020-03-01' };
  for (const [id, localDate] of Object.entries(days)) {
    await records.saveSession(aSession(id, { localDate }), someSamples);
  }
  expect(['2020-03-03', '2020-03-04'].map(isStrandedOn)).toEqual([false, true]);
  await records.deleteSession('old');
  expect(isStrandedOn('2020-03-04')).toBe(false);
});
