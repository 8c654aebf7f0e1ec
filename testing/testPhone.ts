import { encodeSamples } from '../src/domain/sampleBlob';
import { createFailureReporter } from '../src/services/system/failureReporter';
import { createStandInLink } from '../src/services/trainer/standIn/standInLink';
import { StandInTrainer } from '../src/services/trainer/standIn/standInTrainer';
import { openUserServices } from '../src/services/userServices';
import { observable } from '../src/utils/observable';
import { memoryDisk } from './memoryDisk';
import { simulatedClock } from './simulatedClock';
import { goodLift, sessionOf, traceOf } from './traces';

const offline = () => Promise.reject(new Error('No network.'));
export const offlineRemote = {
  send: offline,
  get: offline,
  page: offline,
  isAccountDeleted: offline,
  serverTime: offline,
};

const twoReps = sessionOf(traceOf([goodLift, goodLift]));
export const someCurve = [{ tMs: 0, angleTenths: 300 }];
export const someSamples = encodeSamples(someCurve);
export const aSession = (id, fields = {}) => ({
  ...twoReps,
  id,
  startedAt: Date.UTC(2025, 0, 6),
  ...fields,
});

export const detailsOf = ({ bleId, name, serial, firmware, battery }) => ({
  bleId,
  name,
  serial,
  firmware,
  lastBattery: battery,
});

function counting(value) {
  const source = observable(value);
  const listeners = new Set();
  return {
    ...source,
    listeners,
    subscribe(listener) {
      listeners.add(listener);
      const unsubscribe = source.subscribe(listener);
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
  };
}

/** A Host whose clock, disk, Bluetooth and system answers a test controls. */
export function testPhone({ clock = simulatedClock(), seed = 1 } = {}) {
  const trainer = new StandInTrainer(clock, seed);
  const phone = {
    clock,
    trainer,
    trainers: [trainer],
    disk: memoryDisk(),
    bluetoothState: counting('ready'),
    permission: 'granted',
    notificationsAllowed: true,
    reminders: null,
    awake: false,
    felt: [],
    heard: [],
    failures: () =>
      phone.host.reporter.failures
        .get()
        .map(({ place, code }) => `${place} ${code}`),
    open: (uid = 'her') => openUserServices(phone.host, uid, offlineRemote),
    async openConnected() {
      const app = await phone.open();
      await app.records.pairDevice(detailsOf(trainer));
      await clock.advance(500);
      return app;
    },
  };
  phone.host = {
    clock,
    appState: counting('active'),
    online: counting(true),
    openStorage: phone.disk.open,
    reporter: createFailureReporter(clock, phone.disk.open),
    link: createStandInLink(clock, phone.trainers, phone.bluetoothState),
    permissions: {
      check: async () => phone.permission,
      request: async () => phone.permission,
    },
    notifier: {
      isAllowed: async () => phone.notificationsAllowed,
      schedule: async plan => (phone.reminders = plan),
      cancelAll: async () => (phone.reminders = null),
    },
    alerts: {
      buzz: times => phone.felt.push(times),
      speak: text => phone.heard.push(text),
      announce: words => phone.felt.push(words),
    },
    pdf: { removeFiles: async () => {} },
    keepAwake: awake => (phone.awake = awake),
    onPrompt: prompt => trainer.follow(prompt),
  };
  return phone;
}
