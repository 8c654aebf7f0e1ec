import { dequal } from 'dequal/lite';
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { DEFAULT_PREFERENCES } from '../../src/constants/preferences';
import { DEFAULT_PLAN } from '../../src/constants/routines';
import { withPlan } from '../../src/domain/plan/course';
import { isMonthKey } from '../../src/services/storage/overviewPages';
import { isRefusal } from '../../src/services/sync/remote';
import { cloudPhone, isWrite, networks } from '../cloudPhone';
import { dice } from '../dice';
import { newEmail, serverDocuments } from '../emulatorAdmin';
import { fullRecords } from '../fullRecords';
import { aSession, someCurve, someSamples } from '../testPhone';
import { runSoak } from './runSoak';
import { soakClock } from './wrongClock';

const { routine, plan, fastSet } = fullRecords['sessions/x'];
const STEPS = 30;
const DAY = 86_400_000;
const SETTINGS = {
  nickname: step => `name ${step}`,
  reminderTime: step => `08:${10 + step}`,
  reminderTimes: step => ['08:00', `20:${10 + step}`],
  course: step =>
    withPlan(undefined, { ...DEFAULT_PLAN, weeks: step + 1 }, '2025-01-06'),
  discreetNotifications: step => step % 2 === 0,
};

/** What each phone wrote last. With wrong clocks either may win, so one that only one phone wrote must. */
function lastWrites() {
  const writes = {};
  return {
    add: (what, phone, value) => (writes[what] ??= new Map()).set(phone, value),
    of: what => [...(writes[what]?.values() ?? [])],
    check(what, value, untouched) {
      const rightful = [...(writes[what]?.values() ?? [untouched])];
      assert.ok(
        rightful.some(other => dequal(other, value)),
        `${what} ended as "${value}", not one of ${rightful}`,
      );
    },
  };
}

async function soakAccount(seed) {
  const { between, oneOf } = dice(seed);
  const phones = [cloudPhone(), cloudPhone()];
  const [a, b] = phones;
  const [written, living, heldBack] = [lastWrites(), new Set(), []];
  const seenNotes = new Set();
  // Her day passes faster than the emulator's, so the server's time is simulated too.
  let trueNow = Date.UTC(2025, 0, 6);
  for (const phone of phones) {
    phone.trueNow = () => trueNow;
    phone.link = networks.good;
    phone.network = (send, verb) =>
      phone.link(
        verb === 'serverTime' ? async () => trueNow : send,
        verb,
        phone,
      );
  }
  const landingLate = (send, verb) =>
    isWrite(verb)
      ? networks.down(
          heldBack.push(() =>
            send().catch(error => assert.ok(isRefusal(error), error)),
          ),
        )
      : send();
  const slow = async (send, _, phone) => {
    const answer = await send();
    await new Promise(resolve =>
      phone.clock.after(6000 * (answer?.copies?.length ?? 0.1), resolve),
    );
    return answer;
  };

  const email = newEmail();
  await a.enter('signUp', email);
  await b.enter('signIn', email);
  const { uid } = a.app.account.state.get();

  const withSession = act => (phone, step) => {
    const session = oneOf(phone.sessions());
    return session && act(phone, session, step);
  };
  const save = (phone, step) => {
    living.add(`s${step}`);
    return phone.records.saveSession(
      aSession(`s${step}`, {
        startedAt: phone.host.clock.now(),
        routine,
        plan,
        fastSet,
      }),
      someSamples,
    );
  };
  const note = withSession(async (phone, { id }, step) => {
    // A damaged session takes no note until the server's copy has come.
    if (!(await phone.records.loadReps(id))) return;
    seenNotes.add(phone.sessions().find(session => session.id === id)?.notes);
    written.add(id, phone, `note ${step}.`);
    return phone.records.editNote(id, `note ${step}.`);
  });
  const changeSetting = (phone, step) => {
    const setting = oneOf(Object.keys(SETTINGS));
    const value = SETTINGS[setting](step);
    if (
      dequal(
        value,
        (phone.records.snapshot.get().profile ?? DEFAULT_PREFERENCES)[setting],
      )
    ) {
      return;
    }
    written.add(setting, phone, value);
    return phone.records.saveProfile({ [setting]: value });
  };
  const damage = withSession((phone, session) => {
    const stored = phone.disk.contents(`steady-${uid}`);
    const { profile } = phone.records.snapshot.get();
    // What was never sent has no other copy.
    const [key, isOnServer] = oneOf([
      [`sessions/${session.id}`, session.syncState === 'synced'],
      [`samples/${session.id}`, session.syncState === 'synced'],
      ['profile/main', profile?.syncState === 'synced'],
      [[...stored.keys()].find(isMonthKey), true],
    ]);
    if (isOnServer && key) stored.set(key, 'AAAA');
    return phone.relaunch();
  });
  const checkInsOn = phone => phone.records.snapshot.get().checkIns;
  const livingCheckIns = new Set();
  async function checkIn(phone, step) {
    const { id } = oneOf([{}, ...checkInsOn(phone)]);
    if (id && oneOf([true, false, false])) {
      livingCheckIns.delete(id);
      return phone.records.deleteCheckIns([id]);
    }
    await phone.records.saveCheckIn(
      { leaks: step, pads: null, discomfort: null },
      id,
    );
    const saved =
      checkInsOn(phone).find(({ leaks }) => leaks === step)?.id ?? id;
    if (saved !== id) livingCheckIns.add(saved);
    written.add(saved, phone, step);
  }
  const moves = [
    checkIn,
    save,
    note,
    note,
    changeSetting,
    changeSetting,
    damage,
    withSession((phone, { id }) => {
      living.delete(id);
      return phone.records.deleteSession(id);
    }),
    phone =>
      (phone.link = oneOf([
        networks.good,
        ...Object.values(networks),
        landingLate,
        slow,
      ])),
    phone =>
      (phone.clockErrorMs = oneOf([0, 3 * DAY, -3 * DAY, DAY / 3, 90_000])),
    phone => phone.relaunch(),
    phone => phone.sync.syncNow(),
    () => heldBack.pop()?.(),
  ];

  async function syncBoth() {
    for (const phone of [a, b, a]) {
      await Promise.all(
        phone
          .sessions()
          .flatMap(({ id }) => [
            phone.records.loadSamples(id),
            phone.records.loadReps(id),
          ]),
      );
      await phone.syncNow();
    }
  }

  try {
    await Promise.all([save(a, -1), save(a, -2), a.records.saveProfile({})]);
    await syncBoth();
    for (let step = 0; step < STEPS; step++) {
      const ms = oneOf([1000, 1000, 1000, 5000, 40_000, 400_000]);
      trueNow += ms;
      await Promise.all([
        a.clock.advance(ms),
        b.clock.advance(ms),
        sleep(between(0, 60)),
      ]);
      await oneOf(moves)(oneOf(phones), step);
    }
    trueNow += 120_000;
    for (const phone of phones) {
      await Object.assign(phone, { link: networks.good }).relaunch();
    }
    await syncBoth();
    for (const send of heldBack) await send();
    await syncBoth();

    const onServer = (await serverDocuments(uid, 'sessions')).filter(
      session => !session.deleted,
    );
    for (const sessions of [onServer, a.sessions(), b.sessions()]) {
      assert.deepEqual(
        sessions.map(({ id }) => id).sort(),
        [...living].sort(),
        'a session was lost, or a deleted one returned',
      );
    }
    const [profile] = await serverDocuments(uid, 'profile');
    for (const phone of phones) {
      const snapshot = phone.records.snapshot.get();
      assert.deepEqual(
        new Set(snapshot.checkIns.map(({ id }) => id)),
        livingCheckIns,
        'a check-in was lost, or a deleted one returned',
      );
      assert.deepEqual(new Set(snapshot.checkIns), new Set(checkInsOn(a)));
      for (const { id, leaks } of snapshot.checkIns) written.check(id, leaks);
      for (const { id, notes, replacedNote = '' } of snapshot.sessions) {
        for (const text of written.of(id)) {
          assert.ok(
            seenNotes.has(text) || (notes + replacedNote).includes(text),
            `"${text}" was replaced unseen, and lost`,
          );
        }
        written.check(id, notes, '');
        assert.equal(notes, onServer.find(session => session.id === id).notes);
        assert.deepEqual(await phone.records.loadSamples(id), someCurve);
        assert.deepEqual(await phone.records.loadReps(id), aSession(id).reps);
      }
      for (const setting of Object.keys(SETTINGS)) {
        written.check(setting, profile[setting], DEFAULT_PREFERENCES[setting]);
        assert.deepEqual(snapshot.profile[setting], profile[setting]);
      }
      assert.equal(
        snapshot.unsentCount + snapshot.unreadableCount,
        0,
        'something was never sent or repaired',
      );
    }
  } finally {
    await Promise.all([a.close(), b.close()]);
  }
}

runSoak(200, seed => soakAccount(seed).then(() => soakClock(seed)), 3);
