import { isWrite, networks } from '../../../testing/cloudPhone';
import { overwriteFields } from '../../../testing/emulatorAdmin';
import {
  a,
  b,
  DAY,
  expectEverywhere,
  MINUTE,
  save,
  shared,
  syncInTurn,
  uid,
} from '../../../testing/syncedPhones';
import { dayOf } from '../../domain/progress/calendar';
import { testResults } from '../../domain/progress/selfTests';

const HOUR = 60 * MINUTE;
const YEAR = 365 * DAY;

function saveTest(phone, maxPeakDeg) {
  const startedAt = phone.host.clock.now();
  return save(phone, `t${maxPeakDeg}`, {
    type: 'test',
    status: 'completed',
    maxPeakDeg,
    startedAt,
    localDate: dayOf(startedAt),
  });
}

/** One test a day, offline, the last of them an hour ago. Returns their true days and peaks. */
async function testDaily(clockErrors) {
  const made = [];
  for (const [i, errorMs] of clockErrors.entries()) {
    const agoMs = (clockErrors.length - 1 - i) * DAY + HOUR;
    a.clockErrorMs = errorMs - agoMs;
    await saveTest(a, i + 2);
    made.unshift([dayOf(Date.now() - agoMs), i + 2]);
  }
  return made;
}

const trendOn = phone =>
  testResults(phone.sessions()).map(test => [test.localDate, test.maxPeakDeg]);

test.each([
  ['3 days ahead', Array(7).fill(3 * DAY), 3 * DAY],
  ['3 days ahead, then put right', Array(7).fill(3 * DAY), 0],
  ['a year ahead, then put right', Array(8).fill(YEAR), 0],
  ['a year ahead for a while', [0, 0, YEAR, YEAR, YEAR, 0], 0],
  ['100 days behind', [-100 * DAY], -100 * DAY],
  ['years behind for a while', [0, -20 * YEAR, -20 * YEAR, 0], 0],
  ['3 days behind, then put right', [0, ...Array(6).fill(-3 * DAY)], 0],
])(
  'with a clock %s, her tests end on their true days',
  async (_, errors, errorAtSync) => {
    const made = await testDaily(errors);
    a.clockErrorMs = errorAtSync;
    await syncInTurn(a, b);
    await a.relaunch();
    expect([trendOn(a), trendOn(b)]).toEqual([made, made]);
    expect((await a.rested()).clockIsWrong).toBe(errorAtSync !== 0);
  },
);

test('a session from before the clock went wrong stays, however many passes it takes', async () => {
  const made = await testDaily([0, ...Array(4).fill(-3 * DAY)]);
  a.clockErrorMs = -3 * DAY;
  a.network = (send, verb) => (isWrite(verb) ? networks.down() : send());
  await a.syncNow();
  a.network = networks.good;
  await syncInTurn(a, b);
  expect(trendOn(b)).toEqual(made);
});

test('sessions are moved once, however many passes it takes to send them', async () => {
  const made = await testDaily([-2 * DAY, -2 * DAY]);
  a.clockErrorMs = -2 * DAY;
  a.network = (send, verb) => (isWrite(verb) ? networks.down() : send());
  await a.syncNow();
  // Three days later.
  a.clockErrorMs = DAY;
  a.network = async (send, verb) =>
    verb === 'serverTime' ? Date.now() + 3 * DAY : send();
  await a.syncNow();
  expect(trendOn(a)).toEqual(made);
});

test.each([8 * HOUR, -23 * HOUR, 23 * HOUR])(
  'an error of %d ms moves no session',
  async errorMs => {
    a.clockErrorMs = errorMs;
    await saveTest(a, 6);
    const [{ startedAt, localDate }] = a.sessions();
    await syncInTurn(a, b, a);
    expect([...a.sessions(), ...b.sessions()]).toMatchObject(
      Array(2).fill({ startedAt, localDate, syncState: 'synced' }),
    );
    expect(a.sync.status.get().clockIsWrong).toBe(false);
  },
);

test.each([9 * HOUR, 2 * DAY])(
  "the server's time is not used if the phone slept %d ms while it asked",
  async sleptMs => {
    a.clockErrorMs = 3000;
    await saveTest(a, 6);
    const [{ startedAt }] = a.sessions();
    a.network = async (send, verb) => {
      const answer = await send();
      if (verb === 'serverTime') a.clockErrorMs += sleptMs;
      return answer;
    };
    expect(await a.syncNow()).toMatchObject({
      activity: 'retrying',
      clockIsWrong: false,
    });
    expect(a.sessions()).toMatchObject([{ startedAt }]);
  },
);

test('the date is not called wrong once that can no longer be checked', async () => {
  a.clockErrorMs = YEAR;
  expect((await a.syncNow()).clockIsWrong).toBe(true);
  a.network = networks.down;
  expect((await a.syncNow()).clockIsWrong).toBe(false);
});

test.each([20 * HOUR, -20 * HOUR, YEAR, -YEAR])(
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

test('a setting changed under a clock a year ahead is kept, and can be changed again', async () => {
  await a.records.saveProfile({ nickname: 'First' }).then(a.syncNow);
  a.clockErrorMs = YEAR;
  await a.records.saveProfile({ nickname: 'Second' });
  await syncInTurn(a, b);
  expect(b.records.snapshot.get().profile.nickname).toBe('Second');
  await b.records.saveProfile({ nickname: 'Third' });
  await syncInTurn(b, a);
  expect(a.records.snapshot.get().profile.nickname).toBe('Third');
});

test('a session that format 1 left in the future is dated by its arrival, and can be edited', async () => {
  await saveTest(a, 6).then(a.syncNow);
  const futureAt = Date.now() + 3 * YEAR;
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
        .replace('"pulledUpTo"', '"cursors"'),
    ),
  );
  await a.relaunch();
  await syncInTurn(a, b);
  expect([a, b].map(trendOn)).toEqual(
    Array(2).fill([[dayOf(Date.now() - DAY), 6]]),
  );
  await b.records.editNote('t6', 'kept');
  await syncInTurn(b, a);
  await expectEverywhere([{ notes: 'kept' }]);
});
