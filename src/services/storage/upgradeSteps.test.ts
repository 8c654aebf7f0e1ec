import storedByVersion1 from '../../../testing/storedByVersion1.json';
import storedByVersion2 from '../../../testing/storedByVersion2.json';
import storedByVersion3 from '../../../testing/storedByVersion3.json';
import { someCurve, testPhone } from '../../../testing/testPhone';
import { isRecordPath } from '../../domain/records/collections';
import { openJournal } from '../sync/syncJournal';
import { userDatabase } from './userDatabase';

const FORMAT_1_JOURNAL =
  '{"cursors":{"sessions":{"micros":1799053200000000,"movedAt":1799053200000,"settled":false}},"lastSyncedAt":1799053200000,"skipped":[]}';

function phoneWith(sample) {
  const phone = testPhone();
  phone.trainer.switchOn(false);
  const stored = phone.disk.contents('steady-her');
  Object.entries(sample).forEach(([key, text]) => stored.set(key, text));
  return Object.assign(phone, { stored });
}

async function expectWhole({ records }, sample) {
  const { profile, device, sessions, checkIns } = records.snapshot.get();
  const whole = await Promise.all(
    sessions.map(async session => ({
      ...session,
      stats: undefined,
      reps: await records.loadReps(session.id),
    })),
  );
  const written = Object.keys(sample)
    .filter(isRecordPath)
    .map(key => JSON.parse(sample[key]).record);
  expect(new Set([profile, device, ...whole, ...checkIns])).toEqual(
    new Set(written),
  );
  expect(await records.loadSamples(sessions[0].id)).toEqual(someCurve);
}

test.each([
  [1, storedByVersion1],
  [2, storedByVersion2],
  [3, storedByVersion3],
])(
  'what format %d stored opens whole, also on a full disk',
  async (_, sample) => {
    const phone = phoneWith(sample);
    for (const full of [true, false, false]) {
      phone.disk.full = full;
      await expectWhole(await phone.open(), sample);
    }
  },
);

test.each(['kill', 'full disk'])(
  'the upgrade from format 1 loses nothing to a %s at any write',
  async mishap => {
    let write = 1;
    for (; ; write++) {
      const phone = phoneWith({
        ...storedByVersion1,
        'sync/1': FORMAT_1_JOURNAL,
      });
      if (!(await phone.disk.interrupt(phone.open, mishap, write))) break;
      const app = await phone.open();
      await expectWhole(app, storedByVersion1);
      expect(app.sync.status.get()).toMatchObject({
        restored: true,
        lastSyncedAt: 1799053200000,
      });
      expect([phone.stored.get('format'), phone.stored.has('sync/1')]).toEqual([
        '3',
        false,
      ]);
    }
    expect(write).toBeGreaterThan(3);
  },
);

test("a note that only format 2's page held is kept", async () => {
  const phone = phoneWith({ ...storedByVersion2, 'sessions/s': '{"cut' });
  const { records } = await phone.open();
  expect(records.snapshot.get()).toMatchObject({
    unsentCount: 1,
    sessions: [{ notes: 'Easier\ntoday', maxPeakDeg: 3 }],
  });
  expect(phone.stored.has('overviews/0')).toBe(false);
});

test('an unsent note of format 2 still knows the copy that it was made on', async () => {
  const phone = phoneWith(storedByVersion2);
  await phone.open();
  expect(JSON.parse(phone.stored.get('sessions/s')).seenVersions).toEqual([
    1799053200000,
  ]);
});

test.each([
  [1, { ...storedByVersion1, 'sync/1': FORMAT_1_JOURNAL }],
  [2, storedByVersion2],
])('after format %d, everything is pulled again', async (_, sample) => {
  const phone = phoneWith(sample);
  await phone.open();
  const journal = await openJournal(
    userDatabase(phone.disk.open('steady-her')),
  );
  const { restored, pulledUpTo } = journal.get();
  expect([restored, pulledUpTo]).toEqual([true, {}]);
});
