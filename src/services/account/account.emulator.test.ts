import { connectFunctionsEmulator, httpsCallable } from 'firebase/functions';
import { claimPorts } from '../../../scripts/lib/ports';
import { networks, twoPhones, until } from '../../../testing/cloudPhone';
import {
  manageAccounts,
  newEmail,
  PASSWORD,
  serverDocuments,
  settings,
  uidOf,
} from '../../../testing/emulatorAdmin';
import { aSession, detailsOf, someSamples } from '../../../testing/testPhone';

let a, b, uid, email;
const closed = phone => until(phone.app.user, user => !user);

beforeEach(async () => {
  ({ a, b, uid, email } = await twoPhones());
  await a.records.saveProfile({ reminderTime: '08:00' });
  await a.records.saveSession(aSession('hers'), someSamples);
});
afterEach(() => Promise.all([a.close(), b.close()]));

async function expireToken(phone) {
  await manageAccounts('accounts:update', { localId: uid, disableUser: true });
  await expect(
    phone.backend.auth.currentUser.getIdToken(true),
  ).rejects.toThrow();
  await until(phone.app.account.state, state => state.expired);
  await manageAccounts('accounts:update', { localId: uid, disableUser: false });
}

test('refusals are explained, without telling who has an account', async () => {
  const { signIn, signUp, resetPassword } = b.app.account;
  await expect(signIn(email, 'not her password')).rejects.toThrow(
    'do not match an account',
  );
  await expect(signIn(newEmail(), PASSWORD)).rejects.toThrow(
    'do not match an account',
  );
  await expect(signUp(email, PASSWORD)).rejects.toThrow('Sign in instead');
  await Promise.all([resetPassword(newEmail()), resetPassword(email)]);
  const { host, auth } = settings.emulators;
  const outbox = await fetch(
    `http://${host}:${auth}/emulator/v1/projects/${settings.projectId}/oobCodes`,
  );
  expect((await outbox.json()).oobCodes).toContainEqual(
    expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
  );
});

test('an expired token erases nothing, and her sessions go up when she is back', async () => {
  await expireToken(a);
  await closed(a);
  expect(await serverDocuments(uid, 'sessions')).toEqual([]);
  await a.enter('signIn', email);
  expect(await serverDocuments(uid, 'sessions')).toMatchObject([
    { id: 'hers' },
  ]);
});

test('a running session finishes before an expired token takes effect', async () => {
  a.network = networks.down;
  await a.records.pairDevice(detailsOf(a.trainer));
  await a.clock.advance(500);
  const { training } = a.app.user.get();
  training.start('test');
  await expireToken(a);
  await a.clock.advance(43_000);
  expect(training.state.get().stage.kind).toBe('saved');
  training.dismiss();
  await closed(a);
});

test('a token that the server finds stale is renewed, whatever the clock says', async () => {
  const getToken = jest.spyOn(a.backend.auth.currentUser, 'getIdToken');
  const requests = jest
    .spyOn(global, 'fetch')
    .mockResolvedValueOnce(Response.json({ error: {} }, { status: 401 }));
  await a.syncNow();
  expect(getToken).toHaveBeenCalledWith(true);
  expect(a.records.snapshot.get()).toMatchObject({
    waitingCount: 0,
    failedCount: 0,
  });
  requests.mockRestore();
});

test('a second account on the phone sees and sends nothing of hers', async () => {
  const inFlight = new Promise(
    resolve => (a.network = send => new Promise(() => resolve(send))),
  );
  a.sync.syncNow();
  const send = await inFlight;
  await a.app.signOut();
  await closed(a);
  expect(a.reminders).toBeNull();

  a.network = networks.good;
  await a.enter('signUp', newEmail());
  await expect(send()).rejects.toThrow('Not signed in');
  expect([
    a.sessions(),
    await serverDocuments(a.app.account.state.get().uid, 'sessions'),
  ]).toEqual([[], []]);

  await a.app.signOut();
  await closed(a);
  await a.enter('signIn', email);
  expect(a.sessions()).toMatchObject([{ id: 'hers', syncState: 'synced' }]);
});

test("a fresh install throws away an earlier install's token", async () => {
  a.disk.contents('steady').clear();
  await a.relaunch();
  await a.clock.advance(0);
  expect([a.app.account.state.get().kind, a.backend.auth.currentUser]).toEqual([
    'signedOut',
    null,
  ]);
});

test('Delete account removes everything of hers alone, and her other phone cannot put it back', async () => {
  const other = await twoPhones();
  await other.a.records.saveSession(aSession('theirs'), someSamples);
  await Promise.all([a.syncNow(), other.a.syncNow()]);
  await a.app.deleteAccount();

  await b.records.saveSession(aSession('afterwards'), someSamples);
  await b.syncNow();
  expect([
    await serverDocuments(uid, 'sessions'),
    await serverDocuments(uid, 'profile'),
    await uidOf(email),
  ]).toEqual([[], [], undefined]);
  expect([
    a.disk.contents(`steady-${uid}`).size,
    a.disk.contents('steady').size,
    a.reminders,
  ]).toEqual([0, 0, null]);

  await httpsCallable(b.backend.functions, 'deleteAccount')({ uid: other.uid });
  await expect(
    httpsCallable(a.backend.functions, 'deleteAccount')({ uid: other.uid }),
  ).rejects.toMatchObject({ code: 'functions/unauthenticated' });
  expect(await serverDocuments(other.uid, 'sessions')).toHaveLength(1);
  await Promise.all([other.a.close(), other.b.close()]);
});

test('Delete account removes nothing if the server cannot be reached', async () => {
  const { unused } = await claimPorts({ unused: 0 });
  connectFunctionsEmulator(a.backend.functions, '127.0.0.1', unused);
  await expect(a.app.deleteAccount()).rejects.toThrow('nothing was removed');
  await a.relaunch();
  expect(a.sessions()).toHaveLength(1);
});
