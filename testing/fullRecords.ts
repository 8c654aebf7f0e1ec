import { DEFAULT_PLAN } from '../src/constants/routines';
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
    reminderTimes: ['08:30', '20:00'],
    reminderTimesEditedAt: AT,
    course: {
      plan: { ...DEFAULT_PLAN, buildToSec: 10 },
      startedOn: '2025-01-06',
      prescribed: { '2025-01-06': 1 },
    },
    courseEditedAt: AT,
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
  'checkIns/x': {
    ...owned,
    deleted: false,
    createdAt: AT,
    localDate: '2025-01-06',
    leaks: 12,
    pads: null,
    discomfort: false,
  },
  'sessions/x': {
    ...draft,
    ...owned,
    routine: 'plan',
    plan: { ...draft.plan, fastLifts: 10 },
    fastSet: {
      lifts: 9,
      released: 8,
      pushes: 0,
      typicalDeg: 4,
      cueMs: 9000,
      baselineDeg: 30,
      hadGap: false,
    },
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
