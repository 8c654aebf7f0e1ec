import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { networks, twoPhones } from '../cloudPhone';
import { dice } from '../dice';
import { serverDocuments } from '../emulatorAdmin';
import { aSession, someSamples } from '../testPhone';
import { runSoak } from './runSoak';

const STEPS = 30;
const DAY = 86_400_000;

/** The notes that each surviving session may end with, worked out from her actions alone. */
function rightfulNotes(actions) {
  const survivors = new Map();
  for (const id of new Set(actions.map(action => action.id))) {
    const its = actions.filter(action => action.id === id);
    const latest = its.filter(action =>
      its.every(other => other.time <= action.time),
    );
    if (!latest.some(action => action.deletes)) {
      survivors.set(
        id,
        latest.map(action => action.notes),
      );
    }
  }
  return survivors;
}

async function soakAccount(seed) {
  const { between, oneOf } = dice(seed);
  const { a, b, uid } = await twoPhones();
  const actions = [];
  const heldBack = [];
  const landingLate = send => networks.down(heldBack.push(send));

  function actOnSession(phone, fields, change) {
    const session = oneOf(phone.sessions());
    if (!session) return;
    actions.push({
      id: session.id,
      time: Math.max(phone.host.clock.now(), session.updatedAt + 1),
      ...fields,
    });
    return change(session.id, fields.notes);
  }
  const save = (phone, step) => {
    actions.push({ id: `s${step}`, time: phone.host.clock.now(), notes: '' });
    return phone.records.saveSession(
      aSession(`s${step}`, { startedAt: step }),
      someSamples,
    );
  };
  const note = (phone, step) =>
    actOnSession(phone, { notes: `note ${step}` }, phone.records.editNote);
  const moves = [
    save,
    note,
    note,
    note,
    phone =>
      actOnSession(phone, { deletes: true }, phone.records.deleteSession),
    phone =>
      (phone.network = oneOf([
        networks.good,
        ...Object.values(networks),
        landingLate,
      ])),
    phone => (phone.clockErrorMs = oneOf([0, DAY, -DAY, 90_000])),
    phone => phone.relaunch(),
    phone => phone.syncNow(),
    () => heldBack.pop()?.(),
  ];

  try {
    await Promise.all([save(a, -1), save(a, -2)]);
    for (const phone of [a, b]) await phone.syncNow();
    for (let step = 0; step < STEPS; step++) {
      await oneOf(moves)(oneOf([a, b]), step);
      const ms = oneOf([0, 0, 1000, 1000, 40_000, 400_000]);
      await Promise.all([
        a.clock.advance(ms),
        b.clock.advance(ms),
        sleep(between(0, 30)),
      ]);
    }
    a.network = b.network = networks.good;
    for (const phone of [a, b]) await phone.syncNow();
    for (const send of heldBack) await send();
    for (const phone of [a, b]) await phone.syncNow();

    const rightful = rightfulNotes(actions);
    const onServer = (await serverDocuments(uid, 'sessions')).filter(
      session => !session.deleted,
    );
    assert.deepEqual(
      onServer.map(session => session.id).sort(),
      [...rightful.keys()].sort(),
    );
    assert.deepEqual(a.sessions(), b.sessions());
    assert.equal(a.sessions().length, onServer.length);
    for (const { id, notes, samples } of onServer) {
      assert.ok(
        rightful.get(id).includes(notes),
        `${id} ended with "${notes}"`,
      );
      assert.equal(
        a.sessions().find(session => session.id === id)?.notes,
        notes,
      );
      for (const bytes of [
        Buffer.from(samples, 'base64'),
        await a.records.readSamples(id),
        await b.records.readSamples(id),
      ]) {
        assert.deepEqual([...bytes], [...someSamples]);
      }
    }
    for (const phone of [a, b]) {
      const { waitingCount, failedCount } = phone.records.snapshot.get();
      assert.equal(waitingCount + failedCount, 0, 'something was never sent');
    }
  } finally {
    await Promise.all([a.close(), b.close()]);
  }
}

runSoak(200, soakAccount, 3);
