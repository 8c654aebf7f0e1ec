import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { createAppServices } from '../src/services/appServices';
import { connectBackend } from '../src/services/backend/backend';
import { firestoreRemote } from '../src/services/sync/remote';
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

/** What can become of a request. */
export const networks = {
  good: send => send(),
  down: () => Promise.reject(new Error('No network.')),
  losingAnswers: send => send().then(networks.down),
};

/** The app's services on the emulators. Time is simulated; the requests are real. */
export function cloudPhone() {
  const backend = connectBackend(
    settings,
    inMemoryPersistence,
    crypto.randomUUID(),
  );
  const phone = Object.assign(testPhone(), {
    network: networks.good,
    clockErrorMs: 0,
  });
  const { clock } = phone;
  phone.host.clock = { ...clock, now: () => clock.now() + phone.clockErrorMs };

  const remoteFor = (_, uid) =>
    Object.fromEntries(
      Object.entries(firestoreRemote(backend, uid)).map(([verb, request]) => [
        verb,
        (...args) => phone.network(() => request(...args), verb),
      ]),
    );
  const launch = () =>
    (phone.app = createAppServices(phone.host, backend, remoteFor));
  const opened = async () => {
    const { records, sync } = await until(phone.app.user, Boolean);
    Object.assign(phone, { records, sync });
  };
  launch();

  return Object.assign(phone, {
    backend,
    sessions: () => phone.records.snapshot.get().sessions,
    rested: () =>
      until(phone.sync.status, status => status.activity !== 'syncing'),
    syncNow() {
      phone.sync.syncNow();
      return phone.rested();
    },
    async enter(how, email) {
      await phone.app.account[how](email, PASSWORD);
      await opened();
      await phone.rested();
    },
    async relaunch() {
      phone.disk.cutOff();
      phone.app.stop();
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
