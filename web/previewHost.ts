import type { Host } from '../src/services/host';
import { watchAppState } from '../src/services/system/appState';
import { createFailureReporter } from '../src/services/system/failureReporter';
import { systemClock } from '../src/services/system/systemClock';
import type { Permission } from '../src/services/trainer/trainerLink';
import type { ReminderPlan } from '../src/types/reminders';
import { observable } from '../src/utils/observable';
import { previewPdf } from './previewPdf';
import { openPreviewStorage } from './previewStorage';
import { followPrompt, previewLink } from './previewTrainer';
import { flip, switched, switches } from './switches';

export const scheduledReminders = observable<ReminderPlan | null>(null);
export const lastAnnouncement = observable('');

const online = switched(({ airplane }) => !airplane && navigator.onLine);
for (const event of ['online', 'offline']) {
  window.addEventListener(event, () => flip({}));
}
const realFetch = window.fetch.bind(window);
window.fetch = (input: RequestInfo | URL, init?: RequestInit) =>
  switches.get().airplane
    ? Promise.reject(new TypeError('Failed to fetch'))
    : realFetch(input, init);

const appState = watchAppState();
// On a phone she changes a permission in Settings, and so leaves the app and returns.
switched(now => `${now.bluetoothDenied} ${now.notificationsDenied}`).subscribe(
  () => {
    appState.set('background');
    appState.set('active');
  },
);

async function bluetoothPermission(): Promise<Permission> {
  const { bluetoothAsked, bluetoothDenied } = switches.get();
  if (bluetoothDenied) return 'denied';
  return bluetoothAsked ? 'granted' : 'unasked';
}

async function openSettings(): Promise<void> {
  throw new Error(
    'In this preview, the panel stands in for the phone’s settings.',
  );
}

export const previewHost: Host = {
  clock: systemClock,
  appState,
  online,
  openStorage: openPreviewStorage,
  reporter: createFailureReporter(systemClock, openPreviewStorage),
  link: previewLink,
  permissions: {
    check: bluetoothPermission,
    request() {
      flip({ bluetoothAsked: true });
      return bluetoothPermission();
    },
    openSettings,
  },
  notifier: {
    isAllowed: async () => !switches.get().notificationsDenied,
    schedule: async plan => scheduledReminders.set(plan),
    cancelAll: async () => scheduledReminders.set(null),
    openSettings,
  },
  alerts: {
    buzz: times => navigator.vibrate?.(Array(times * 2 - 1).fill(150)),
    announce: lastAnnouncement.set,
    speak(text) {
      speechSynthesis.cancel();
      speechSynthesis.speak(new SpeechSynthesisUtterance(text));
    },
  },
  pdf: previewPdf,
  onPrompt: followPrompt,
};
