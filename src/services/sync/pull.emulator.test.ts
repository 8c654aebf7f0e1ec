import { networks, until } from '../../../testing/cloudPhone';
import {
  overwriteFields,
  serverDocuments,
} from '../../../testing/emulatorAdmin';
import { perform } from '../../../testing/perform';
import {
  a,
  b,
  DAY,
  MINUTE,
  save,
  shared,
  uid,
} from '../../../testing/syncedPhones';
import { aSession } from '../../../testing/testPhone';
import { draftSession } from '../../domain/engine/sessionDraft';
import { encodeSamples } from '../../domain/sampleBlob';
import { WEARER_SCRIPTS } from '../trainer/standIn/wearerScripts';

test('250 documents with one syncedAt all arrive, though the pull is cut off', async () => {
  const ids = Array.from({ length: 250 }, (_, i) => `s${i}`);
  for (const id of ids) await save(a, id);
  await a.syncNow();
  await overwriteFields(
    ids.map(id => `users/${uid}/sessions/${id}`),
    // Outside the overlap, which would fetch them again whatever the cursor said.
    { syncedAt: { timestampValue: new Date(Date.now() - DAY).toISOString() } },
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
  expect(pages.map(page => page.copies)).toEqual([[], [], [], []]);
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

test('a document that was skipped is tried again at launch', async () => {
  await save(a, 's').then(a.syncNow);
  const path = `users/${uid}/sessions/s`;
  await overwriteFields([path], {
    schema: { integerValue: 2 },
    syncedAt: { timestampValue: new Date(Date.now() - DAY).toISOString() },
  });
  expect((await b.syncNow()).skippedCount).toBe(1);
  // As if the app had been updated: the document can be read, and no pull brings it.
  await overwriteFields([path], { schema: { integerValue: 1 } });
  await b.relaunch();
  expect([(await b.rested()).skippedCount, b.sessions().length]).toEqual([
    0, 1,
  ]);
});
