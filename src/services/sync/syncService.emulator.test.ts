import { networks, until } from '../../../testing/cloudPhone';
import { serverDocuments } from '../../../testing/emulatorAdmin';
import {
  a,
  b,
  DAY,
  expectEverywhere,
  MINUTE,
  save,
  syncInTurn,
  uid,
} from '../../../testing/syncedPhones';
import { detailsOf } from '../../../testing/testPhone';
import { setupOf } from '../../../testing/traces';
import { PASS_ORDER } from '../../domain/records/collections';

test('an edit is sent if she leaves the app straight after it', async () => {
  await save(a, 's');
  a.host.appState.set('background');
  await a.rested();
  expect(await serverDocuments(uid, 'sessions')).toHaveLength(1);
});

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

test('a phone left open pulls every 5 min, and not in the background', async () => {
  const countAfter5Min = async id => {
    await save(b, id).then(b.syncNow);
    await a.wait(5 * MINUTE);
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
  await a.wait(1000);
  const requests = [];
  a.network = (send, verb) => send(requests.push(verb));
  a.app.user.get().training.start(setupOf('standard'));
  await a.clock.advance(303_000);
  expect(requests).toEqual([]);
  await a.wait(2000);
  expect(requests).toEqual([
    'isAccountDeleted',
    'serverTime',
    'send',
    ...PASS_ORDER.map(() => 'page'),
  ]);
});

test('when the network returns, a new pass does not wait behind a hung request', async () => {
  await save(a, 's');
  const held = a.holdNextWrite();
  a.sync.syncNow();
  await held;
  a.host.online.set(false);
  a.host.online.set(true);
  await until(a.records.snapshot, ({ unsentCount }) => unsentCount === 0);
  expect([
    a.clock.uptime(),
    (await serverDocuments(uid, 'sessions')).length,
  ]).toEqual([0, 1]);
});

test('being offline is not listed as a failure, and a fault of the server is', async () => {
  const requests = jest
    .spyOn(global, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));
  expect([(await a.syncNow()).problem, a.failures()]).toEqual(['network', []]);
  requests.mockResolvedValue(Response.json({ error: {} }, { status: 503 }));
  await a.syncNow();
  requests.mockRestore();
  expect(a.failures()).toEqual(['sync.pass unavailable']);
});
