import type { WEARER_SCRIPTS } from '../src/services/trainer/standIn/wearerScripts';
import { type Observable, observable } from '../src/utils/observable';

const STORAGE_KEY = 'preview';

const DEFAULTS = {
  script: 'good' as keyof typeof WEARER_SCRIPTS,
  strengthDeg: 8,
  historyDeg: 3,
  battery: 86,
  advertising: true,
  switchedOn: true,
  patchy: false,
  stranger: false,
  bluetoothOn: true,
  bluetoothAsked: false,
  bluetoothDenied: false,
  notificationsDenied: false,
  airplane: false,
  storageFull: false,
  storageUnreadable: false,
};

export type Switches = typeof DEFAULTS;

/** What the panel sets. Like a phone's own settings, they outlast a reload. */
export const switches = observable<Switches>({
  ...DEFAULTS,
  ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
});

export function flip(changes: Partial<Switches>): void {
  switches.set({ ...switches.get(), ...changes });
  localStorage.setItem(STORAGE_KEY, JSON.stringify(switches.get()));
}

export function switched<T>(read: (now: Switches) => T): Observable<T> {
  const value = observable(read(switches.get()));
  switches.subscribe(now => value.set(read(now)));
  return value;
}
