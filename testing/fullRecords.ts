import { aSession } from './testPhone';

const AT = Date.UTC(2025, 0, 6);
const owned = { id: 'x', userId: 'her', updatedAt: AT, syncState: 'synced' };
const { reps, ...draft } = aSession('x');

/** One record of each kind, with every optional field. A new field goes here too. */
export const fullRecords = {
  'profile/main': {
    ...owned,
    nickname: 'Zoë',
    reminderTime: '08:30',
    discreetNotifications: false,
    createdAt: AT,
    nicknameEditedAt: AT,
    reminderEditedAt: 0,
    discreetEditedAt: AT - 1,
  },
  'devices/x': {
    ...owned,
    bleId: 'C0:FF:EE:00:00:00',
    name: 'Trainer',
    serial: 'A1',
    firmware: '1.0.0',
    lastBattery: 50,
    pairedAt: AT,
    state: 'paired',
  },
  'sessions/x': {
    ...draft,
    ...owned,
    notes: 'Easier today',
    replacedNote: 'Tired',
    deleted: false,
    reps: Array(20).fill({
      ...reps[0],
      onsetSec: 1.2,
      lowDeg: -0.4,
      releaseDeg: 0.3,
      outcome: 'faded',
      lapse: 'faded',
    }),
  },
};
