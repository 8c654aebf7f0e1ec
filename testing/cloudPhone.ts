import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { deletionServer } from '../src/services/account/deletionServer';
import { createAppServices } from '../src/services/appServices';
import { connectBackend } from '../src/services/backend/backend';
import { firestoreRemote } from '../src/services/sync/remote';
import { createFailureReporter } from '../src/services/system/failureReporter';
import { newEmail, PASSWORD, settings } from './emulatorAdmin';
import { testPhone } from './testPhone';

export const until = (source, holds) =>
  new Promise(resolve => {
    const check = value => {
      if (!holds(value)) return;
      unsubscribe();
      resolve(value);
    };
    const unsubscribe = source.subscribe(check);
    check(source.get());
  });

export const isWrite = verb => ['send', 'deleteAccount'].includes(verb);

/** What can become of a request. */
export const networks = {
  good: send => send(),
  down: () => Promise.reject(new Error('No network.')),
  losingAnswers: (send, verb) =>
    isWrite(verb) ? send().then(networks.down) : send(),
};

/** The app's services on the emulators. Timers are simulated; the requests and the date are real. */
export function cloudPhone() {
  const backend = connectBackend(
    settings,
    inMemoryPersistence,
    crypto.randomUUID(),
  );
  const phone = Object.assign(testPhone(), {
    network: networks.good,
    clockErrorMs: 0,
    trueNow: Date.now,
  });
  const { clock } = phone;
  phone.host.clock = {
    ...clock,
    now: () => phone.trueNow() + phone.clockErrorMs,
  };

  const onTheWire = new Set();
  function track(reply) {
    const settled = Promise.allSettled([reply]).then(() =>
      onTheWire.delete(settled),
    );
    onTheWire.add(settled);
    return reply;
  }
  async function answered() {
    do await Promise.all(onTheWire).then(() => clock.advance(0));
    while (onTheWire.size > 0);
  }

  const overNetwork = server =>
    Object.fromEntries(
      Object.entries(server).map(([verb, request]) => [
        verb,
        (...args) =>
          phone.network(() => track(request(...args)), verb, ...args),
      ]),
    );
  const remoteFor = (_, uid) => overNetwork(firestoreRemote(backend, uid));
  const launch = () =>
    (phone.app = createAppServices(
      phone.host,
      backend,
      remoteFor,
      overNetwork(deletionServer(backend)),
    ));
  const opened = async () => {
    const { records, sync } = await until(phone.app.user, Boolean);
    await until(records.snapshot, ({ isWhole }) => isWhole);
    Object.assign(phone, { records, sync });
  };
  launch();

  return Object.assign(phone, {
    backend,
    sessions: () => phone.records.snapshot.get().sessions,
    /** Time stands still while the emulator works, so that a slow machine misses no deadline. */
    async wait(ms) {
      await answered();
      for (let leftMs = ms; leftMs > 0; leftMs -= 1000) {
        await clock.advance(Math.min(leftMs, 1000)).then(answered);
      }
    },
    rested: () =>
      until(phone.sync.status, status => status.activity !== 'syncing'),
    syncNow() {
      phone.sync.syncNow();
      return phone.rested();
    },
    /** The next write hangs. Resolves with a function that lets it land. */
    holdNextWrite: () =>
      new Promise(held => {
        phone.network = (send, verb) => {
          if (!isWrite(verb)) return send();
          phone.network = networks.good;
          return new Promise(answer =>
            held(() => {
              const reply = send();
              answer(reply);
              return reply;
            }),
          );
        };
      }),
    async enter(how, email) {
      await phone.app.account[how](email, PASSWORD);
      await opened();
      await phone.rested();
    },
    async relaunch() {
      phone.disk.cutOff();
      phone.app.stop();
      phone.host.reporter = createFailureReporter(clock, phone.disk.open);
      const { kind } = await until(
        launch().account.state,
        state => state.kind !== 'starting',
      );
      if (kind === 'signedIn') await opened();
    },
    close() {
      phone.app.stop();
      return deleteApp(backend.auth.app);
    },
  });
}

export async function twoPhones() {
  const [a, b, email] = [cloudPhone(), cloudPhone(), newEmail()];
  await a.enter('signUp', email);
  await b.enter('signIn', email);
  return { a, b, email, uid: a.app.account.state.get().uid };
}
