import assert from 'node:assert/strict';
import { WEARER_SCRIPTS } from '../../src/services/trainer/standIn/wearerScripts';
import { dice } from '../dice';
import { testPhone } from '../testPhone';
import { setupOf } from '../traces';
import { roughLink } from './roughLink';
import { runSoak } from './runSoak';

const TROUBLE_ENDS_MS = 600_000;
const GRACE_AND_SMOOTHING_MS = 2000;
const MUST_END_MS = 4_000_000;

/** A rep gains `releaseDeg` after its verdict. */
const verdictOf = rep => ({ ...rep, sessionId: null, releaseDeg: null });

/** Keeps its own account of the holds that she was cued through, and of the verdicts shown. */
function witness({ clock, trainer }, holdMs) {
  const seen = { fullHolds: [], verdicts: [], troubles: [], afterShift: [] };
  let [cue, liftUptime, restDeg] = [null, 0, 0];
  return Object.assign(seen, {
    watch: app =>
      app.training.state.subscribe(state => {
        const next = state?.stage.cue;
        const now = clock.uptime();
        if (
          cue === 'hold' &&
          next !== 'hold' &&
          now - liftUptime >= holdMs * 0.97
        ) {
          seen.fullHolds.push([liftUptime, now]);
        }
        if (next === 'lift' && cue !== 'lift') {
          const angleDeg = trainer.wearer.angleFor(now - 1000);
          seen.afterShift[state.reps.length] = Math.abs(angleDeg - restDeg) > 1;
          [liftUptime, restDeg] = [now, angleDeg];
        }
        cue = next;
        if (!state) return;
        assert.deepEqual(
          state.reps.slice(0, seen.verdicts.length).map(verdictOf),
          seen.verdicts,
          'a verdict changed',
        );
        seen.verdicts = state.reps.map(verdictOf);
      }),
    untroubledHolds: () =>
      seen.fullHolds.filter(([lift, relax]) =>
        seen.troubles.every(
          ([from, to]) => to < lift || from > relax + GRACE_AND_SMOOTHING_MS,
        ),
      ),
  });
}

async function soakSession(seed) {
  const rolls = dice(seed);
  const { chance, between, oneOf } = rolls;
  const phone = testPhone({ seed });
  const { clock, trainer, host } = phone;
  const link = (host.link = roughLink(host.link, clock, rolls));
  const setup = setupOf(oneOf(['quick', 'test', 'standard', 'plan', 'plan']), {
    holds: oneOf([1, 4, 8]),
    holdSec: oneOf([2, 3, 8, 15]),
    restSec: oneOf([4, 6, 20]),
    fastLifts: oneOf([0, 5, 10]),
  });
  const seen = witness(phone, setup.plan.holdSec * 1000);
  // In a shorter rest her shift would fall inside the next hold, where it is a true fault.
  const restless = chance(0.4) && setup.plan.restSec >= 10;
  trainer.wearer.settings = {
    ...WEARER_SCRIPTS.lifelike(between(8, 15)),
    reactionMs: between(-700, 1700),
    shiftDeg: restless ? 8 : 0,
  };
  trainer.clockRate = between(0.98, 1.02);
  let app = await phone.openConnected();
  seen.watch(app);
  Object.assign(link, {
    lossRate: between(0, 0.15),
    damageRate: between(0, 0.02),
  });

  const world = [];
  const awayFor = (ms, source, away) => {
    const usual = source === host.appState ? 'active' : 'ready';
    source.set(away);
    world.push(clock.after(ms, () => source.set(usual)));
  };
  let awayUntil = 0;
  const troubles = [
    ms => trainer.stopFor(ms),
    ms => (link.delayedUntil = clock.uptime() + ms),
    ms => awayFor(ms, host.appState, oneOf(['inactive', 'background'])),
    ms => awayFor(ms, phone.bluetoothState, 'bluetoothOff'),
    ms => {
      link.hangingUntil = clock.uptime() + oneOf([0, ms]);
      link.dropConnection();
    },
    () => trainer.restart(),
    () => {
      trainer.switchOn(false);
      world.push(
        clock.after(between(10_000, oneOf([30_000, 400_000])), () =>
          trainer.switchOn(true),
        ),
      );
    },
    () => {
      app.training.pause();
      awayUntil =
        clock.uptime() +
        (chance(0.1) ? between(100_000, 2_400_000) : between(0, 20_000));
      if (awayUntil - clock.uptime() > 120_000) {
        awayFor(awayUntil - clock.uptime(), host.appState, 'background');
      }
    },
  ];

  /** She never taps to reconnect. */
  function actAsSheWould({ kind, canStartAnyway }) {
    if (host.appState.get() !== 'active' || clock.uptime() < awayUntil) return;
    if (canStartAnyway) app.training.startAnyway();
    if (kind !== 'paused') return;
    if (chance(0.02)) app.training.end();
    else if (app.trainer.connection.get().kind === 'connected') {
      app.training.resume();
    }
  }

  app.training.start(setup);
  const troubleRate = between(0.01, 0.12);
  while (
    ['running', 'paused', 'saving'].includes(
      app.training.state.get()?.stage.kind,
    )
  ) {
    const now = clock.uptime();
    assert.ok(
      now < MUST_END_MS,
      `no way out of ${JSON.stringify([app.training.state.get().stage, app.trainer.connection.get()])}`,
    );
    assert.ok(link.connections.size <= 1, 'two connections at once');
    actAsSheWould(app.training.state.get().stage);
    if (now < TROUBLE_ENDS_MS && chance(troubleRate)) {
      const ms = Math.round(between(50, oneOf([700, 4000, 15_000])));
      seen.troubles.push([now, now + ms + 6000]);
      if (chance(0.03)) break;
      oneOf(troubles)(ms);
    }
    await clock.advance(Math.round(between(100, 2000)));
  }

  phone.disk.cutOff();
  app.stop();
  app = await phone.open();
  const { sessions } = app.records.snapshot.get();
  const reps = (
    await Promise.all(sessions.map(({ id }) => app.records.loadReps(id)))
  ).flat();
  assert.deepEqual(
    reps.slice(0, seen.verdicts.length).map(verdictOf),
    seen.verdicts,
    'the stored reps are not the ones shown',
  );
  assert.ok(reps.length <= seen.fullHolds.length, 'a rep was counted twice');
  assert.ok(
    reps.length >= seen.untroubledHolds().length,
    'a finished rep was lost',
  );
  for (const { status, repsDone, fastSet } of sessions) {
    const isWhole =
      repsDone === setup.plan.holds &&
      Boolean(fastSet) === setup.plan.fastLifts > 0;
    assert.equal(status === 'completed', isWhole, 'the status is wrong');
  }
  // After a shift, a second shift or a stop can hide the release that settles the verdict.
  assert.deepEqual(
    reps.filter(
      rep => !rep.correct && !(restless && seen.afterShift[rep.index]),
    ),
    [],
  );

  app.stop();
  world.forEach(cancel => cancel());
  await clock.advance(0);
  assert.equal(phone.awake, false, 'the screen was left awake');
  const listeners = [host.appState, host.online, phone.bluetoothState].map(
    source => source.listeners.size,
  );
  assert.deepEqual(
    [clock.pendingTimers(), link.connections.size, ...listeners],
    [0, 0, 0, 0, 0],
    'something was left behind',
  );
}

runSoak(1000, soakSession);
