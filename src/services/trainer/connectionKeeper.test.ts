import { air } from '../../../testing/fakeBleModule';
import { Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { perform } from '../../../testing/perform';
import { testPhone } from '../../../testing/testPhone';
import { setupOf } from '../../../testing/traces';
import { createBleLink } from './bleLink';
import { EFFORTS } from './standIn/efforts';
import { StandInTrainer } from './standIn/standInTrainer';
import { WEARER_SCRIPTS } from './standIn/wearerScripts';

describe.each(['the stand-in link', 'ble-plx'])('over %s', linkName => {
  let phone, clock, trainer, stranger, app, scans;
  const connection = () => app.trainer.connection.get();
  const stage = () => app.training.state.get().stage;
  const stored = () => app.records.snapshot.get();

  beforeEach(() => {
    Platform.OS = 'android';
    phone = testPhone();
    ({ clock, trainer } = phone);
    stranger = Object.assign(new StandInTrainer(clock, 2), {
      advertising: false,
      battery: 33,
    });
    phone.trainers.unshift(stranger);
    air.reset(clock, phone.trainers);
    const link =
      linkName === 'ble-plx'
        ? createBleLink(clock, phone.host.reporter)
        : phone.host.link;
    scans = [];
    phone.host.link = {
      ...link,
      scan(...listeners) {
        const [scan, stop] = [
          { uptime: clock.uptime(), running: true },
          link.scan(...listeners),
        ];
        scans.push(scan);
        return () => {
          scan.running = false;
          stop();
        };
      },
    };
  });

  afterEach(async () => {
    app.stop();
    await clock.advance(2000);
    await new BleManager().destroy();
    expect([clock.pendingTimers(), air.connections.size]).toEqual([0, 0]);
  });

  async function train(routine, ms) {
    app = await phone.openConnected();
    app.training.start(setupOf(routine));
    await clock.advance(ms);
  }

  test.each([5000, 600_000])(
    'a trainer switched on %d ms late connects with no tap',
    async lateMs => {
      trainer.switchOn(false);
      app = await phone.openConnected();
      await clock.advance(lateMs);
      trainer.switchOn(true);
      await clock.advance(2000);
      expect(connection().kind).toBe('connected');
    },
  );

  test("back after the third attempt, it buzzes and waits for Resume; a stranger's never feeds her session", async () => {
    await train('quick', 10_000);
    const batteries = new Set();
    app.trainer.onFrame(frame => batteries.add(frame.battery));
    trainer.switchOn(false);
    stranger.advertising = true;
    await clock.advance(30_000);
    app.trainer.connect();
    await clock.advance(60_000);
    expect(connection().kind).toBe('failed');

    phone.felt.length = 0;
    trainer.switchOn(true);
    await clock.advance(3000);
    expect([phone.felt, stage().kind, [...batteries]]).toEqual([
      [3, 'Your trainer is back'],
      'paused',
      [86],
    ]);
    app.training.resume();
    await clock.advance(140_000);
    expect(stored().sessions).toMatchObject([
      { repsDone: 10, correctPct: 100 },
    ]);
  });

  test('it listens only in the foreground, with at most five scans in 30 s', async () => {
    trainer.switchOn(false);
    app = await phone.openConnected();
    for (let visit = 0; visit < 18; visit++) {
      await clock.advance(2500);
      phone.host.appState.set('background');
      await clock.advance(500);
      expect(scans.filter(scan => scan.running)).toEqual([]);
      phone.host.appState.set('active');
    }
    expect(scans.length).toBeGreaterThan(5);
    expect(
      scans
        .slice(5)
        .filter((scan, i) => scan.uptime - scans[i].uptime <= 30_000),
    ).toEqual([]);
    await clock.advance(2500);
    trainer.switchOn(true);
    await clock.advance(4000);
    expect(connection().kind).toBe('connected');
  });

  test.each([0.98, 0.99, 1.02])(
    'a clock that runs at %d brings no pause and changes no verdict',
    async clockRate => {
      const settings = {
        ...WEARER_SCRIPTS.good(),
        reactionMs: 600,
        efforts: Object.keys(EFFORTS),
      };
      const verdicts = reps =>
        reps.map(({ fault, lapse, peakDeg }) => [fault, lapse, peakDeg]);
      Object.assign(trainer, { clockRate }).wearer.settings = settings;
      await train('standard', 312_000);
      expect(stage().kind).toBe('saved');
      expect(verdicts(app.training.state.get().reps)).toEqual(
        verdicts(
          perform({ seed: 1, routine: 'standard', settings }).engine.reps,
        ),
      );
    },
  );

  test("pairing waits while she takes 44 s over the system's prompt", async () => {
    trainer.promptMs = 44_000;
    app = await phone.open();
    app.trainer.pair(trainer);
    await clock.advance(44_500);
    expect([app.trainer.pairing.get().kind, connection().kind]).toEqual([
      'paired',
      'connected',
    ]);
  });

  test('so does the first connection from a new phone, even behind the prompt, and no later one', async () => {
    trainer.promptMs = 44_000;
    app = await phone.openConnected();
    phone.host.appState.set('background');
    await clock.advance(43_000);
    expect(connection()).toEqual({
      kind: 'connecting',
      attempt: 1,
      mayPrompt: true,
    });
    phone.host.appState.set('active');
    await clock.advance(1000);
    expect(connection().kind).toBe('connected');

    app.stop();
    trainer.promptMs = 44_000;
    app = await phone.open();
    await clock.advance(12_000);
    expect(connection()).toEqual({
      kind: 'connecting',
      attempt: 2,
      mayPrompt: false,
    });
  });

  test('a first connection that opens in the background is let go', async () => {
    trainer.promptMs = 5000;
    app = await phone.openConnected();
    phone.host.appState.set('background');
    await clock.advance(6000);
    expect([connection().kind, air.connections.size]).toEqual(['idle', 0]);
  });

  test('a trainer with nothing but frames pairs and trains, and is known by its address alone', async () => {
    for (const bare of phone.trainers) {
      Object.assign(bare, { serial: '', firmware: '' });
    }
    app = await phone.open();
    app.trainer.pair(trainer);
    await clock.advance(1000);
    app.training.start(setupOf('test'));
    await clock.advance(43_000);
    expect(stored()).toMatchObject({
      device: { serial: '', firmware: '', lastBattery: 86 },
      sessions: [{ correctPct: 100 }],
    });

    trainer.switchOn(false);
    stranger.advertising = true;
    await clock.advance(10_000);
    app.trainer.connect();
    await clock.advance(30_000);
    expect(connection().kind).toBe('failed');
  });

  test('the battery last seen is the one at the drop', async () => {
    app = await phone.openConnected();
    trainer.battery = 4;
    await clock.advance(1000);
    trainer.switchOn(false);
    await clock.advance(6000);
    expect(stored().device.lastBattery).toBe(4);
  });

  test('a session outlasts Forget, and a drop after it', async () => {
    await train('test', 10_000);
    await app.records.forgetDevice();
    trainer.stopFor(6000);
    await clock.advance(8000);
    app.training.resume();
    await clock.advance(30_000);
    expect(stored().sessions).toMatchObject([{ status: 'completed' }]);
    app.training.dismiss();
    expect(connection().kind).toBe('idle');
  });
});
