// Two phones on one new account, made afresh for each test of the file that imports this.
import { twoPhones } from './cloudPhone';
import { serverDocuments } from './emulatorAdmin';
import { aSession, someSamples } from './testPhone';

export const MINUTE = 60_000;
export const DAY = 86_400_000;
export let a, b, uid;

beforeEach(async () => {
  ({ a, b, uid } = await twoPhones());
});
afterEach(() => Promise.all([a.close(), b.close()]));

export const save = (phone, id, fields) =>
  phone.records.saveSession(aSession(id, fields), someSamples);

export async function syncInTurn(...phones) {
  for (const phone of phones) await phone.syncNow();
}

export async function shared(id = 's') {
  await save(a, id);
  await syncInTurn(a, b);
}

export async function expectEverywhere(sessions) {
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
