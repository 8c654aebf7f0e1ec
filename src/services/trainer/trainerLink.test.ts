import { air } from '../../../testing/fakeBleModule';
import { Platform } from 'react-native';
import { memoryDisk } from '../../../testing/memoryDisk';
import { simulatedClock } from '../../../testing/simulatedClock';
import { decodeFrame } from '../../domain/protocol';
import { observable } from '../../utils/observable';
import { createFailureReporter } from '../system/failureReporter';
import { createBleLink } from './bleLink';
import { createStandInLink } from './standIn/standInLink';
import { StandInTrainer } from './standIn/standInTrainer';

const blePlxOn = os => (clock, trainer) => {
  Platform.OS = os;
  air.reset(clock, [trainer]);
  return [
    createBleLink(clock, createFailureReporter(clock, memoryDisk().open)),
    () => air.setState('PoweredOff'),
  ];
};

function standIn(clock, trainer) {
  const bluetooth = observable('ready');
  return [
    createStandInLink(clock, [trainer], bluetooth),
    () => bluetooth.set('bluetoothOff'),
  ];
}

describe.each([
  ['the stand-in link', standIn],
  ['ble-plx on iOS', blePlxOn('ios')],
  ['ble-plx on Android', blePlxOn('android')],
])('%s', (_, build) => {
  let clock, trainer, link, switchOff, listener;

  beforeEach(() => {
    clock = simulatedClock();
    trainer = new StandInTrainer(clock);
    [link, switchOff] = build(clock, trainer);
    listener = {
      onStep: jest.fn(),
      onIdentity: jest.fn(),
      onPacket: jest.fn(),
      onLost: jest.fn(),
    };
  });

  async function during(ms, cancel) {
    await clock.advance(ms);
    cancel();
    await clock.advance(2000);
    expect(clock.pendingTimers()).toBe(0);
  }

  test('reports Bluetooth now, and when it changes', async () => {
    const states = [];
    const cancel = link.watchBluetooth(state => states.push(state));
    expect(states).toEqual([]);
    clock.after(100, switchOff);
    await during(200, cancel);
    expect(states).toEqual(['ready', 'bluetoothOff']);
  });

  test('finds a trainer only while it advertises', async () => {
    const onFound = jest.fn();
    trainer.advertising = false;
    await during(1000, link.scan(onFound, jest.fn()));
    expect(onFound).not.toHaveBeenCalled();
    trainer.advertising = true;
    await during(1000, link.scan(onFound, jest.fn()));
    expect(onFound).toHaveBeenCalledWith({
      bleId: trainer.bleId,
      name: 'Stand-in trainer',
      rssi: expect.any(Number),
    });
  });

  test('refuses a scan while Bluetooth is off', async () => {
    const onRefused = jest.fn();
    switchOff();
    await during(1000, link.scan(jest.fn(), onRefused));
    expect(onRefused.mock.calls).toEqual([['bluetoothOff']]);
  });

  test('identifies the trainer, streams at 20 Hz, and is quiet once cancelled', async () => {
    trainer.extraLiftDeg = -46;
    await during(1000, link.connect(trainer.bleId, listener));
    expect(listener.onIdentity.mock.calls).toEqual([
      [{ serial: 'STAND-IN-1', firmware: '1.0.0', battery: 86 }],
    ]);
    expect(
      listener.onPacket.mock.calls.map(
        ([bytes]) => decodeFrame(bytes).angleTenths,
      ),
    ).toEqual(Array(20).fill(-40));
    expect(listener.onLost).not.toHaveBeenCalled();
  });

  test('connects again straight after letting go', async () => {
    const cancel = link.connect(trainer.bleId, listener);
    await clock.advance(500);
    cancel();
    await during(520, link.connect(trainer.bleId, listener));
    expect(listener.onPacket).toHaveBeenCalledTimes(20);
    expect(listener.onLost).not.toHaveBeenCalled();
  });

  test('reports a trainer that is stopped or unknown as lost', async () => {
    await during(
      100,
      link.connect('5C1B3A52-0000-4000-8000-1234567890AB', listener),
    );
    trainer.stopFor(10_000);
    await during(100, link.connect(trainer.bleId, listener));
    expect(listener.onLost).toHaveBeenCalledTimes(2);
    expect(listener.onIdentity).not.toHaveBeenCalled();
  });

  test('reports the connection lost when Bluetooth goes off', async () => {
    clock.after(300, switchOff);
    await during(400, link.connect(trainer.bleId, listener));
    expect(listener.onLost).toHaveBeenCalled();
  });

  test('says nothing if cancelled at once', async () => {
    const cancel = link.connect(trainer.bleId, listener);
    cancel();
    await during(1000, cancel);
    expect(Object.values(listener).flatMap(heard => heard.mock.calls)).toEqual(
      [],
    );
  });
});

test.each(['ios', 'android'])(
  'on %s, releasing a trainer that never connected is no failure',
  async os => {
    Platform.OS = os;
    const clock = simulatedClock();
    const reporter = createFailureReporter(clock, memoryDisk().open);
    air.reset(clock, []);
    const onLost = jest.fn();
    const cancel = createBleLink(clock, reporter).connect('C0:FF:EE:00:00:00', {
      onLost,
    });
    await clock.advance(100).then(cancel);
    await clock.advance(2000);
    expect([onLost.mock.calls.length, reporter.failures.get()]).toEqual([
      1,
      [],
    ]);
  },
);
