import { air } from '../../../testing/fakeBleModule';
import { NativeModules, Platform } from 'react-native';
import { BleManager, ScanMode } from 'react-native-ble-plx';
import { detailsOf, testPhone } from '../../../testing/testPhone';
import { createBleLink } from './bleLink';
import { StandInTrainer } from './standIn/standInTrainer';

let phone, clock, trainer, neighbour, app;

beforeEach(() => {
  Platform.OS = 'android';
  phone = testPhone();
  ({ clock, trainer } = phone);
  neighbour = Object.assign(new StandInTrainer(clock, 2), {
    advertising: false,
    battery: 33,
  });
  air.reset(clock, [neighbour, trainer]);
  phone.host.link = createBleLink(clock, phone.host.reporter);
});

afterEach(async () => {
  app.stop();
  await clock.advance(2000);
  const leftBehind = [
    clock.pendingTimers(),
    air.connections.size,
    ...air.listeners(),
  ];
  await new BleManager().destroy();
  expect(leftBehind).toEqual([0, 0, 0, 0, 0]);
});

async function scanFor(ms) {
  app = await phone.open();
  app.trainer.startScan();
  await clock.advance(ms);
}

test('without permission Bluetooth is never touched; granted in Settings, the scan starts', async () => {
  phone.permission = 'denied';
  await scanFor(1000);
  expect([app.trainer.access.get(), air.managersMade, air.scans]).toEqual([
    'denied',
    0,
    0,
  ]);
  phone.host.appState.set('background');
  phone.permission = 'granted';
  phone.host.appState.set('active');
  await clock.advance(1000);
  expect(app.trainer.pairing.get().found).toHaveLength(1);
});

test('Bluetooth that is Unknown for 2 s starts the scan when it is on, without an error', async () => {
  air.state = 'Unknown';
  await scanFor(2000);
  expect([app.trainer.access.get(), air.scans]).toEqual(['checking', 0]);
  air.setState('PoweredOn');
  await clock.advance(19_999);
  expect(app.trainer.pairing.get()).toMatchObject({
    kind: 'scanning',
    found: [{ bleId: trainer.bleId }],
  });
  await clock.advance(1);
  expect(app.trainer.pairing.get().kind).toBe('scanned');
});

test('Location off is named, and the scan goes on once it is back', async () => {
  air.scanErrorCode = 601;
  await scanFor(30_000);
  expect([app.trainer.access.get(), app.trainer.pairing.get().kind]).toEqual([
    'locationOff',
    'scanning',
  ]);
  air.scanErrorCode = null;
  await app.trainer.recheckAccess();
  await clock.advance(1000);
  expect(app.trainer.pairing.get().found).toHaveLength(1);
});

test("Android's scan throttle asks her to wait", async () => {
  air.scanErrorCode = 600;
  await scanFor(1000);
  expect(app.trainer.pairing.get().message).toContain('Wait half a minute');
});

test('the list keeps the order in which trainers were first heard', async () => {
  await scanFor(1000);
  neighbour.advertising = true;
  await clock.advance(1000);
  expect(app.trainer.pairing.get().found.map(found => found.bleId)).toEqual([
    trainer.bleId,
    neighbour.bleId,
  ]);
});

test('a new trainer replaces the old one only at its first valid frame', async () => {
  app = await phone.openConnected();
  Object.assign(neighbour, { advertising: true, battery: 101 });
  app.trainer.pair(neighbour);
  await clock.advance(45_000);
  expect(app.trainer.pairing.get().kind).toBe('pairFailed');
  expect(app.records.snapshot.get().device.serial).toBe('STAND-IN-1');

  neighbour.battery = 33;
  app.trainer.pair(neighbour);
  await clock.advance(1000);
  expect(app.records.snapshot.get().device).toMatchObject(detailsOf(neighbour));
  expect(app.trainer.connection.get()).toMatchObject({
    kind: 'connected',
    battery: 33,
  });
});

test.each(['connect', 'discover', 'read'])(
  'a %s that never answers fails at the deadline and is cancelled',
  async step => {
    air.hangsAt = step;
    await scanFor(1000);
    app.trainer.pair(trainer);
    await clock.advance(44_999);
    expect([app.trainer.pairing.get().kind, air.connections.size]).toEqual([
      'pairing',
      1,
    ]);
    await clock.advance(1);
    expect([app.trainer.pairing.get().kind, air.connections.size]).toEqual([
      'pairFailed',
      0,
    ]);
    expect(phone.failures()).toContain(`bluetooth.${step} timeout`);
  },
);

test("a failed attempt records its step and the library's code", async () => {
  await scanFor(1000);
  trainer.advertising = false;
  app.trainer.pair(trainer);
  await clock.advance(1000);
  expect(phone.failures()).toContain('bluetooth.connect ble-200');
});

test('50 drops leave one listener and one subscription, and deliver each frame once', async () => {
  app = await phone.openConnected();
  const times = [];
  app.trainer.onFrame(frame => times.push(frame.tMs));
  for (let drop = 0; drop < 50; drop++) {
    if (drop % 2) air.disconnect(trainer.bleId);
    else trainer.stopFor(5500);
    await clock.advance(7000);
    expect(app.trainer.connection.get().kind).toBe('connected');
  }
  expect([air.monitors.size, ...air.listeners()]).toEqual([1, 0, 1, 1]);
  expect(times.length).toBeGreaterThan(3000);
  expect(times.every((tMs, i) => i === 0 || tMs > times[i - 1])).toBe(true);
});

test('5 s of silence starts three attempts, a second apart, and then it listens', async () => {
  app = await phone.openConnected();
  const story = [];
  app.trainer.connection.subscribe(({ kind, attempt }) =>
    story.push([attempt ?? kind, Math.floor((clock.uptime() - 500) / 1000)]),
  );
  trainer.stopFor(10_000);
  await clock.advance(60_000);
  expect(story).toEqual([
    [1, 5],
    [2, 6],
    [3, 7],
    ['failed', 7],
    ['connected', 10],
  ]);
});

test("a new phone finds her trainer by serial when she asks, and takes no neighbour's frame", async () => {
  const cancels = jest.spyOn(NativeModules.BlePlx, 'cancelDeviceConnection');
  const iPhoneId = '5C1B3A52-0000-4000-8000-1234567890AB';
  neighbour.advertising = true;
  app = await phone.open();
  const batteries = new Set();
  app.trainer.onFrame(frame => batteries.add(frame.battery));
  await app.records.pairDevice({ ...detailsOf(trainer), bleId: iPhoneId });
  await clock.advance(5000);
  expect([app.trainer.connection.get().kind, cancels.mock.calls]).toEqual([
    'failed',
    [],
  ]);

  trainer.advertising = false;
  app.trainer.connect();
  await clock.advance(46_000);
  expect(app.trainer.connection.get().kind).toBe('failed');

  trainer.advertising = true;
  app.trainer.connect();
  await clock.advance(2000);
  expect(app.records.snapshot.get().device.bleId).toBe(trainer.bleId);
  expect([...batteries]).toEqual([86]);
  expect(cancels).not.toHaveBeenCalledWith(iPhoneId);
});

test('it lets go in the background and on Forget', async () => {
  app = await phone.openConnected();
  const connectionsAfter = async action => {
    await action();
    await clock.advance(500);
    return air.connections.size;
  };
  expect(
    await connectionsAfter(() => phone.host.appState.set('background')),
  ).toBe(0);
  expect(await connectionsAfter(() => phone.host.appState.set('active'))).toBe(
    1,
  );
  expect(await connectionsAfter(app.records.forgetDevice)).toBe(0);
});

test('a scan asks Android for its fast mode', async () => {
  await scanFor(1000);
  expect(air.scanOptions.scanMode).toBe(ScanMode.LowLatency);
});

test('with Location off it cannot scan, and still finds her trainer at its address', async () => {
  air.scanErrorCode = 601;
  trainer.switchOn(false);
  app = await phone.openConnected();
  await clock.advance(100_000);
  trainer.switchOn(true);
  await clock.advance(10_000);
  expect([app.trainer.access.get(), app.trainer.connection.get().kind]).toEqual(
    ['ready', 'connected'],
  );
});

test('damaged frames are dropped and counted', async () => {
  app = await phone.openConnected();
  trainer.battery = 200;
  await clock.advance(150);
  trainer.battery = 80;
  await clock.advance(50);
  expect(app.trainer.connection.get()).toEqual({
    kind: 'connected',
    battery: 80,
    damagedFrames: 3,
  });
});
