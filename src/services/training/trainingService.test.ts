import { aSession, someSamples, testPhone } from '../../../testing/testPhone';
import { setupOf } from '../../../testing/traces';
import { coachingFor } from '../../domain/coaching';
import { latestFeedback } from '../../domain/repFeedback';
import { WEARER_SCRIPTS } from '../trainer/standIn/wearerScripts';

let phone, clock, app;
const stage = () => app.training.state.get().stage;
const sessions = () => app.records.snapshot.get().sessions;
const cueOfRep = rep => 3050 + (rep - 1) * 15_000;

beforeEach(async () => {
  phone = testPhone();
  clock = phone.clock;
  app = await phone.openConnected();
});

async function trainFor(ms) {
  app.training.start(setupOf('quick'));
  await clock.advance(ms);
}

async function killAndRelaunch() {
  phone.disk.cutOff();
  app.stop();
  app = await phone.open();
}

test('a Quick routine is saved whole, with the screen awake until it is put away', async () => {
  await trainFor(154_000);
  expect(sessions()).toMatchObject([
    {
      id: stage().sessionId,
      status: 'completed',
      correctPct: 100,
      durationSec: 153,
      bestHoldSec: 5,
      syncState: 'local',
    },
  ]);
  expect(
    (await app.records.loadSamples(stage().sessionId)).length,
  ).toBeGreaterThanOrEqual(3060);
  expect(phone.awake).toBe(true);
  app.training.dismiss();
  expect(phone.awake).toBe(false);
});

test.each([
  ['good', 'Correct lift'],
  ['weak', 'Right way'],
  ['short', 'Stopped early'],
  ['still', 'No lift'],
  ['bearingDown', 'Bearing down'],
])('the %s script is told "%s", until the next cue', async (script, words) => {
  phone.trainer.wearer.settings = WEARER_SCRIPTS[script]();
  await trainFor(12_000);
  expect(latestFeedback(app.training.state.get()).headline).toBe(words);
  await clock.advance(9000);
  expect(latestFeedback(app.training.state.get())).toBeNull();
});

test('frames stop while connected: a grey gauge at 0.5 s, a pause after 5 s, each felt', async () => {
  await trainFor(10_000);
  phone.trainer.stopFor(10_000);
  await clock.advance(450);
  expect(app.training.signal.get().liftDeg).toBe(0);
  await clock.advance(50);
  expect(app.training.signal.get().liftDeg).toBeNull();
  await clock.advance(4450);
  expect(stage().kind).toBe('running');
  await clock.advance(51);
  expect(stage()).toEqual({ kind: 'paused', reason: 'silence' });
  expect(phone.felt).toEqual([
    'Keep still',
    1,
    'Lift',
    'Hold',
    2,
    'Relax',
    'Correct lift. 8°, held 5 s.',
    3,
    'Paused',
  ]);
});

test('a call during rep 4 pauses, keeps 3 reps and repeats the fourth', async () => {
  await trainFor(cueOfRep(4) + 2000);
  phone.host.appState.set('inactive');
  phone.host.appState.set('background');
  await clock.advance(120_000);
  phone.host.appState.set('active');
  await clock.advance(1000);
  expect(stage()).toEqual({ kind: 'paused', reason: 'leftApp' });
  expect(app.training.state.get().reps).toHaveLength(3);
  app.training.resume();
  await clock.advance(cueOfRep(8) + 100);
  expect(sessions()).toMatchObject([
    { repsDone: 10, correctPct: 100, durationSec: 158 },
  ]);
});

test.each([
  [7, 'aborted'],
  [10, 'completed'],
])(
  'killed after rep %d, the session is found at launch as %s',
  async (repsDone, status) => {
    await trainFor(cueOfRep(repsDone) + 7000);
    expect(sessions()).toEqual([]);
    await killAndRelaunch();
    expect(app.recovery.get().sessions).toHaveLength(1);
    expect(sessions()).toMatchObject([{ repsDone, status }]);
  },
);

test('killed while a verdict waits for her release, the rep is kept', async () => {
  await trainFor(11_000);
  phone.trainer.extraLiftDeg = 6;
  await clock.advance(cueOfRep(2) + 7000 - 11_000);
  expect(app.training.state.get().reps).toHaveLength(1);
  await killAndRelaunch();
  expect(sessions()).toMatchObject([
    { repsDone: 2, correctPct: 100, maxPeakDeg: 8 },
  ]);
});

test('she is asked to let go while she stays up, and the next cue is on time', async () => {
  const coachingAfter = async ms => {
    await clock.advance(ms);
    return coachingFor(app.training.state.get());
  };
  await trainFor(8000);
  phone.trainer.extraLiftDeg = 1.6;
  expect(await coachingAfter(2000)).toBeNull();
  expect(await coachingAfter(3000)).toBe('Let go a little more.');
  phone.trainer.extraLiftDeg = 1.5;
  expect(await coachingAfter(2000)).toBeNull();
  await clock.advance(3100);
  expect(stage().cue).toBe('lift');
});

test('cues are spoken only once she asks, and this phone remembers', async () => {
  await trainFor(10_000);
  expect(phone.heard).toEqual([]);
  await app.phoneSettings.update({ spokenCues: true });
  await killAndRelaunch();
  await clock.advance(500);
  await trainFor(10_000);
  expect(phone.heard).toEqual([
    'Keep still',
    'Lift',
    'Hold',
    'Relax',
    'Correct lift',
  ]);
});

test('a trial lift shows from wherever she settles, and stores nothing', async () => {
  const shownAfter = async (extraLiftDeg, ms) => {
    phone.trainer.extraLiftDeg = extraLiftDeg;
    await clock.advance(ms);
    return app.training.signal.get().liftDeg;
  };
  const stored = new Map(phone.disk.contents('steady-her'));
  app.training.startPractice();
  expect([
    await shownAfter(0, 1500),
    await shownAfter(50, 1500),
    await shownAfter(53, 5000),
    await shownAfter(48, 500),
    await shownAfter(44, 11_000),
    await shownAfter(45.5, 6000),
  ]).toEqual([0, 0, 3, -2, 0, 1.5]);
  phone.trainer.stopFor(2000);
  expect(await shownAfter(0, 600)).toBeNull();
  expect(phone.disk.contents('steady-her')).toEqual(stored);
});

test('the phone buzzes when the session ends, and when it waits for Start anyway', async () => {
  app.training.start(setupOf('test'));
  for (let second = 0; second < 16; second++) {
    phone.trainer.extraLiftDeg += 2;
    await clock.advance(1000);
  }
  expect(phone.felt.slice(1)).toEqual([
    3,
    expect.stringContaining('Start anyway'),
  ]);
  await clock.advance(50_000);
  expect(phone.felt.slice(-2)).toEqual([3, 'Done']);
});

test('each fast lift buzzes once, and a pause repeats the set', async () => {
  app.training.start(
    setupOf('plan', { holds: 1, holdSec: 3, restSec: 4, fastLifts: 3 }),
  );
  await clock.advance(14_500);
  expect(stage()).toMatchObject({ cue: 'fastLetGo', beat: 2 });
  app.training.pause();
  app.training.resume();
  phone.felt.length = 0;
  await clock.advance(17_000);
  expect(phone.felt.filter(Number.isInteger)).toEqual([1, 1, 1, 3]);
  expect(sessions()).toMatchObject([
    { status: 'completed', fastSet: { lifts: 3, released: 3 } },
  ]);
});

test('during a hold the signal says when she sags or pushes, and when the next is due', async () => {
  async function troubleAfter(extraLiftDeg, ms) {
    phone.trainer.extraLiftDeg = extraLiftDeg;
    await clock.advance(ms);
    return app.training.signal.get().trouble;
  }
  await trainFor(4000);
  expect([
    await troubleAfter(-2.4, 700),
    await troubleAfter(-2.5, 700),
    await troubleAfter(-12, 1300),
  ]).toEqual([null, 'sagging', 'pushing']);
  expect(app.training.signal.get().holds.at(-1)).toEqual({
    fromMs: 18_000,
    toMs: 23_000,
  });
});

test('a paused session lets the screen sleep after 2 min, and ends after 30', async () => {
  await trainFor(30_000);
  app.training.pause();
  await clock.advance(119_999);
  expect(phone.awake).toBe(true);
  await clock.advance(1);
  expect(phone.awake).toBe(false);
  app.training.resume();
  expect(phone.awake).toBe(true);

  phone.host.appState.set('background');
  await clock.advance(30 * 60_000 - 1);
  expect(stage().kind).toBe('paused');
  await clock.advance(1);
  expect(app.training.state.get()).toMatchObject({
    stage: { kind: 'saved' },
    abandoned: true,
  });
});

test('a test paused on Monday has ended by Thursday, though no timer ran while the phone slept', async () => {
  app.training.start(setupOf('test'));
  await clock.advance(10_000);
  phone.host.appState.set('background');
  const { now } = clock;
  clock.now = () => now() + 3 * 86_400_000;
  phone.host.appState.set('active');
  app.training.resume();
  await clock.advance(60_000);
  expect(sessions()).toMatchObject([{ status: 'aborted', repsDone: 1 }]);
});

test('on a full disk her history opens, and a session that was cut off joins it once there is room', async () => {
  await app.records.saveSession(aSession('earlier'), someSamples);
  await trainFor(30_000);
  phone.disk.full = true;
  await killAndRelaunch();
  expect([sessions().length, app.recovery.get().needsSpace]).toEqual([1, true]);
  phone.host.appState.set('background');
  phone.disk.full = false;
  phone.host.appState.set('active');
  await clock.advance(0);
  expect([sessions().length, app.recovery.get().needsSpace]).toEqual([
    2,
    false,
  ]);
});

test('a session without a rep is not saved', async () => {
  await trainFor(7000);
  app.training.end();
  await clock.advance(0);
  expect([stage(), sessions()]).toEqual([{ kind: 'empty' }, []]);
});

test('a discarded session leaves nothing to recover', async () => {
  await trainFor(30_000);
  await app.training.discard();
  const stored = phone.disk.contents('steady-her');
  expect([...stored.keys()]).toEqual([
    'format',
    'pages/undated',
    expect.stringMatching(/^devices\//),
    'phone',
  ]);
  expect(stored.get('pages/undated')).not.toContain('sessions/');
});

test('on a full disk the session waits in memory, and Retry saves it', async () => {
  phone.disk.full = true;
  await trainFor(30_000);
  expect(app.training.state.get()).toMatchObject({
    stage: { kind: 'running' },
    storageError: 'The disk is full.',
  });
  app.training.end();
  await clock.advance(0);
  app.training.dismiss();
  expect(stage()).toEqual({ kind: 'saveFailed', message: 'The disk is full.' });
  phone.disk.full = false;
  app.training.retrySave();
  await clock.advance(0);
  expect(sessions()).toMatchObject([{ id: stage().sessionId, repsDone: 2 }]);
});

test('a flat battery blocks a new session, and not a running one', async () => {
  await trainFor(1000);
  phone.trainer.battery = 4;
  await clock.advance(153_000);
  expect(stage().kind).toBe('saved');
  app.training.dismiss();
  expect(() => app.training.start(setupOf('test'))).toThrow(
    'Charge the trainer',
  );
});
