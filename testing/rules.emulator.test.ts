import { readFileSync } from 'node:fs';
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import {
  Bytes,
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  setLogLevel,
  Timestamp,
  where,
} from 'firebase/firestore';
import { PLAN_RANGES } from '../src/constants/limits';
import { fullRecords } from './fullRecords';
import storedByVersion1 from './storedByVersion1.json';
import { settings } from './emulatorAdmin';

const at = Timestamp.fromMillis;
const hoursAhead = hours => at(Date.now() + hours * 3_600_000);
const common = {
  id: 'x',
  userId: 'her',
  schema: 1,
  updatedAt: at(1000),
  syncedAt: serverTimestamp(),
};
const deleted = { ...common, deleted: true };
// Each is shaped as in format 1, with no optional field.
const session = {
  ...JSON.parse(storedByVersion1['sessions/s']).record,
  ...common,
  startedAt: at(0),
  notes: '',
  syncState: 'synced',
  deleted: false,
  samples: Bytes.fromBase64String('AQ=='),
};
const profile = {
  ...common,
  nickname: null,
  reminderTime: null,
  discreetNotifications: true,
  createdAt: at(0),
};
const device = {
  ...common,
  bleId: 'b',
  name: 'n',
  serial: 's',
  firmware: 'f',
  lastBattery: 50,
  pairedAt: at(0),
  state: 'paired',
};
const checkIn = {
  ...common,
  deleted: false,
  createdAt: at(0),
  localDate: '2025-01-06',
  leaks: null,
  pads: null,
  discomfort: null,
};
const [SESSION, PROFILE, DEVICE, CHECK_IN] = [
  'sessions/x',
  'profile/main',
  'devices/x',
  'checkIns/x',
].map(path => `users/her/${path}`);
const valid = {
  [SESSION]: session,
  [PROFILE]: profile,
  [DEVICE]: device,
  [CHECK_IN]: checkIn,
};
const [rep] = session.reps;

let environment, her, stranger, nobody;
const write = (path, data, client = her) => setDoc(doc(client, path), data);

const asServer = (path, data) =>
  environment.withSecurityRulesDisabled(server =>
    write(path, data, server.firestore()),
  );

async function expectOnlySecond(refused, allowed) {
  await assertFails(refused());
  await assertSucceeds(allowed());
}

beforeAll(async () => {
  setLogLevel('silent');
  const { host, firestore: port } = settings.emulators;
  environment = await initializeTestEnvironment({
    projectId: 'demo-steady-rules',
    firestore: { host, port, rules: readFileSync('firestore.rules', 'utf8') },
  });
  her = environment.authenticatedContext('her').firestore();
  stranger = environment.authenticatedContext('stranger').firestore();
  nobody = environment.unauthenticatedContext().firestore();
});
beforeEach(() => environment.clearFirestore());
afterAll(() => environment.cleanup());

describe.each(Object.entries(valid))('%s', (path, data) => {
  test.each([
    ['write', client => write(path, data, client)],
    ['get', client => getDoc(doc(client, path))],
    ['list', client => getDocs(doc(client, path).parent)],
  ])('only she can %s', async (_, request) => {
    await assertFails(request(nobody));
    await expectOnlySecond(
      () => request(stranger),
      () => request(her),
    );
  });

  test.each([
    { userId: 'stranger' },
    { role: 'admin' },
    { tier: 'paid' },
    { extra: 1 },
    { schema: 2 },
    { updatedAt: 1000 },
    { updatedAt: at(-1) },
    { updatedAt: hoursAhead(25) },
    { syncedAt: at(0) },
    { id: 7 },
  ])('refuses %j', wrong =>
    expectOnlySecond(
      () => write(path, { ...data, ...wrong }),
      () => write(path, data),
    ),
  );

  test('needs every field', async () => {
    for (const missing of Object.keys(data)) {
      await assertFails(
        write(
          path,
          Object.fromEntries(
            Object.entries(data).filter(([field]) => field !== missing),
          ),
        ),
      );
    }
    await assertSucceeds(write(path, data));
  });

  test('needs its own id', () =>
    expectOnlySecond(
      () => write(`${path}2`, data),
      () => write(path, data),
    ));

  test('takes only a later update', async () => {
    await write(path, data);
    await assertFails(write(path, { ...data, updatedAt: at(999) }));
    await expectOnlySecond(
      () => write(path, data),
      () => write(path, { ...data, updatedAt: at(1001) }),
    );
  });

  test('takes a true time after one that format 1 left in the future', async () => {
    await asServer(path, { ...data, updatedAt: hoursAhead(1000) });
    await expectOnlySecond(
      () => write(path, data),
      () => write(path, { ...data, updatedAt: at(Date.now() + 1000) }),
    );
  });

  test('keeps a field that the server added', async () => {
    await asServer(path, { ...data, tier: 'free' });
    const later = { ...data, updatedAt: at(1001) };
    await assertFails(write(path, later));
    await expectOnlySecond(
      () => write(path, { ...later, tier: 'paid' }),
      () => write(path, { ...later, tier: 'free' }),
    );
    await assertFails(
      write(path, {
        ...later,
        updatedAt: at(1002),
        tier: 'free',
        role: 'admin',
      }),
    );
  });

  test('takes no write once the account is deleted', async () => {
    await assertSucceeds(write(path, data));
    await asServer('deletedAccounts/her', {});
    await assertFails(deleteDoc(doc(her, 'deletedAccounts/her')));
    await assertFails(write(path, { ...data, updatedAt: at(1001) }));
  });
});

test.each([
  [SESSION, 'notes', 'x'.repeat(501), 'x'.repeat(500)],
  [SESSION, 'notes', `${'🌿'.repeat(250)}x`, '🌿'.repeat(250)],
  [SESSION, 'status', 'recording', 'aborted'],
  [SESSION, 'correctPct', 101, 100],
  [SESSION, 'avgPeakDeg', '8', 8],
  [SESSION, 'maxPeakDeg', NaN, 0],
  [SESSION, 'repsDone', 11, 10],
  [SESSION, 'localDate', '2023-13-01', '2023-12-01'],
  [SESSION, 'localDate', '2023-02-29', '2024-02-29'],
  [SESSION, 'localDate', '2023-09-31', '2023-09-08'],
  [SESSION, 'localDate', '9999-01-01', '2023-09-08'],
  [SESSION, 'localDate', '1900-01-01', '1970-01-01'],
  [SESSION, 'startedAt', hoursAhead(25), hoursAhead(23)],
  [PROFILE, 'createdAt', hoursAhead(25), hoursAhead(23)],
  [PROFILE, 'nicknameEditedAt', hoursAhead(25), hoursAhead(23)],
  [DEVICE, 'pairedAt', hoursAhead(25), hoursAhead(23)],
  [
    SESSION,
    'samples',
    ...[300_001, 300_000].map(size =>
      Bytes.fromUint8Array(new Uint8Array(size)),
    ),
  ],
  [SESSION, 'utcOffsetMin', -1441, -300],
  [SESSION, 'samples', 'AQ==', session.samples],
  [SESSION, 'reps', Array(21).fill(rep), Array(20).fill(rep)],
  [SESSION, 'reps', [rep, { ...rep, role: 'admin' }], [rep, rep]],
  [
    SESSION,
    'reps',
    [{ ...rep, fault: 'other' }],
    [{ ...rep, fault: 'tooShort' }],
  ],
  ...[
    ['onsetSec', 2.1, 2],
    ['lowDeg', 0.1, -4],
    ['releaseDeg', -0.1, 4],
    ['lapse', 'other', 'dipped'],
    ['outcome', 'smaller', 'small'],
  ].map(([field, wrong, right]) => [
    SESSION,
    'reps',
    [{ ...rep, [field]: wrong }],
    [{ ...rep, [field]: right }],
  ]),
  [SESSION, 'deleted', true, false],
  [PROFILE, 'nickname', 'x'.repeat(41), 'x'.repeat(40)],
  [PROFILE, 'reminderTime', '24:00', '23:59'],
  [PROFILE, 'reminderTimes', ['08:00', '24:00'], ['08:00', '23:59']],
  [PROFILE, 'reminderTimes', Array(7).fill('08:00'), Array(6).fill('08:00')],
  [SESSION, 'routine', 'plan', 'standard'],
  [PROFILE, 'discreetNotifications', 'no', false],
  [CHECK_IN, 'leaks', -1, 0],
  [CHECK_IN, 'leaks', 100, 99],
  [CHECK_IN, 'leaks', 1.5, 1],
  [CHECK_IN, 'pads', -1, 0],
  [CHECK_IN, 'pads', 11, 10],
  [CHECK_IN, 'discomfort', 'yes', true],
  [CHECK_IN, 'createdAt', hoursAhead(25), hoursAhead(23)],
  [CHECK_IN, 'localDate', '2023-02-29', '2024-02-29'],
  [DEVICE, 'lastBattery', 101, 100],
  [DEVICE, 'state', 'lost', 'forgotten'],
])('%s checks its %s', (path, field, wrong, right) =>
  expectOnlySecond(
    () => write(path, { ...valid[path], [field]: wrong }),
    () => write(path, { ...valid[path], [field]: right }),
  ),
);

describe('a plan', () => {
  const { course } = fullRecords['profile/main'];
  const { plan, fastSet } = fullRecords['sessions/x'];
  const inCourse = fields =>
    write(PROFILE, { ...profile, course: { ...course, ...fields } });
  const inPlan = fields => inCourse({ plan: { ...course.plan, ...fields } });
  const inSession = fields =>
    write(SESSION, { ...session, routine: 'plan', plan, fastSet, ...fields });

  test.each(
    Object.entries({ ...PLAN_RANGES, buildToSec: PLAN_RANGES.holdSec }).flatMap(
      ([field, [least, most]]) => [
        [field, least - 1, least],
        [field, most + 1, most],
      ],
    ),
  )('has no %s of %d, but of %d', async (field, wrong, right) => {
    await expectOnlySecond(
      () => inPlan({ [field]: wrong }),
      () => inPlan({ [field]: right }),
    );
    if (!(field in plan)) return;
    const copy = value =>
      write(SESSION, { ...session, plan: { ...plan, [field]: value } });
    await expectOnlySecond(
      () => copy(wrong),
      () => copy(right),
    );
  });

  test.each([
    [{ position: 'kneeling' }, inPlan],
    [{ holds: 1.5 }, inPlan],
    [{ paid: true }, inPlan],
    [{ role: 'prescriber' }, inCourse],
    [{ startedOn: 'Monday' }, inCourse],
    [{ prescribed: { '2025-01-06': 7 } }, inCourse],
    [{ position: 'kneeling' }, inSession],
    [{ fastSet: { ...fastSet, lifts: 11 } }, inSession],
    [{ fastSet: { ...fastSet, released: 10 } }, inSession],
    [{ fastSet: { ...fastSet, pushes: -1 } }, inSession],
  ])('refuses %j', (wrong, writeWith) =>
    expectOnlySecond(
      () => writeWith(wrong),
      () => writeWith({}),
    ),
  );
});

test.each([SESSION, CHECK_IN])(
  '%s is marked as deleted, never removed, and that is final whatever the times',
  async path => {
    await write(path, valid[path]);
    await expectOnlySecond(
      () => deleteDoc(doc(her, path)),
      () => write(path, { ...deleted, updatedAt: at(1) }),
    );
    await expectOnlySecond(
      () => write(path, { ...valid[path], updatedAt: at(1001) }),
      () => write(path, deleted),
    );
  },
);

test.each([
  [DEVICE, { state: 'forgotten' }],
  [SESSION, { samples: Bytes.fromBase64String('Ag==') }],
  [SESSION, { reps: [rep] }],
  [SESSION, { startedAt: at(5) }],
  [SESSION, { maxPeakDeg: 9 }],
])('%s keeps %j once it has it', async (path, fields) => {
  await write(path, { ...valid[path], ...fields });
  const later = { ...valid[path], updatedAt: at(1001) };
  await expectOnlySecond(
    () => write(path, later),
    () => write(path, { ...later, ...fields }),
  );
});

test.each([
  ['nicknameEditedAt', { nickname: 'Zoë' }],
  ['reminderEditedAt', { reminderTime: '08:00' }],
  ['reminderTimesEditedAt', { reminderTimes: ['08:00'] }],
  ['courseEditedAt', { course: fullRecords['profile/main'].course }],
  ['discreetEditedAt', { discreetNotifications: false }],
])('%s guards its own setting', async (stamp, change) => {
  await assertFails(write(PROFILE, { ...profile, [stamp]: 500 }));
  await write(PROFILE, { ...profile, [stamp]: at(500) });
  const later = { ...profile, updatedAt: at(2000) };
  await assertFails(write(PROFILE, { ...later, [stamp]: at(499) }));
  await expectOnlySecond(
    () => write(PROFILE, { ...later, ...change, [stamp]: at(500) }),
    () => write(PROFILE, { ...later, ...change, [stamp]: at(501) }),
  );
});

test('only she can read her deletion marker', async () => {
  await asServer('deletedAccounts/her', {});
  const read = client => getDoc(doc(client, 'deletedAccounts/her'));
  await assertFails(read(nobody));
  await assertFails(getDocs(collection(her, 'deletedAccounts')));
  await expectOnlySecond(
    () => read(stranger),
    () => read(her),
  );
});

test('a deletion receipt can be read by its id alone, and never listed', () =>
  expectOnlySecond(
    () => getDocs(collection(her, 'deletionReceipts')),
    () => getDoc(doc(nobody, 'deletionReceipts/secret')),
  ));

test("a Standard session's update stays within the rules' limit on expressions", async () => {
  const longest = { ...session, reps: Array(20).fill(rep) };
  await write(SESSION, longest);
  await assertSucceeds(write(SESSION, { ...longest, updatedAt: at(1001) }));
});

test('no group query reaches her sessions', () => {
  const hers = where('userId', '==', 'her');
  return expectOnlySecond(
    () => getDocs(query(collectionGroup(stranger, 'sessions'), hers)),
    () => getDocs(query(collection(her, 'users/her/sessions'), hers)),
  );
});

test("a stranger's own userId does not open her folder", () => {
  const theirs = { ...session, userId: 'stranger' };
  return expectOnlySecond(
    () => write(SESSION, theirs, stranger),
    () => write('users/stranger/sessions/x', theirs, stranger),
  );
});

test.each([
  'users/her',
  'users/her/roles/main',
  'deletedAccounts/her',
  'plans/her',
  'deletionReceipts/secret',
])('only the server writes %s', path =>
  expectOnlySecond(
    () => write(path, profile),
    () => write(PROFILE, profile),
  ),
);
