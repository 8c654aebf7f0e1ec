import {
  type ActionCreatorWithPayload,
  combineReducers,
  createAction,
  createSlice,
  type Reducer,
} from '@reduxjs/toolkit';
import { DEFAULT_PHONE_SETTINGS } from '../services/storage/phoneSettings';
import type { RecordSnapshot } from '../services/storage/recordIndex';
import { NOTHING_RECOVERED } from '../services/storage/recovery';
import type {
  AccountState,
  Deletion,
  SignedOutAccount,
} from '../types/account';
import type { ReminderStatus } from '../types/reminders';
import type { SyncStatus } from '../types/sync';
import type { Failure } from '../types/system';
import type { Connection, Pairing, BluetoothAccess } from '../types/trainer';
import type { TrainingState } from '../types/training';

/** A slice that holds the latest value of something that a service owns. */
export interface Mirror<T> {
  changed: ActionCreatorWithPayload<T>;
  reducer: Reducer<T>;
}

export const userClosed = createAction('user/closed');

function mirror<T>(
  name: string,
  initial: T,
  lifetime: 'app' | 'user' = 'user',
): Mirror<T> {
  const changed = createAction<T>(
    `${name}/changed`,
  ) as ActionCreatorWithPayload<T>;
  return {
    changed,
    reducer(state = initial, action) {
      if (changed.match(action)) return action.payload;
      return lifetime === 'user' && userClosed.match(action) ? initial : state;
    },
  };
}

export const mirrors = {
  today: mirror('today', '', 'app'),
  account: mirror<AccountState>('account', { kind: 'starting' }, 'app'),
  deletion: mirror<Deletion>('deletion', 'none', 'app'),
  signedOutAccounts: mirror<readonly SignedOutAccount[]>(
    'signedOutAccounts',
    [],
    'app',
  ),
  openProgress: mirror<number | null>('openProgress', null, 'app'),
  openError: mirror<string | null>('openError', null, 'app'),
  failures: mirror<readonly Failure[]>('failures', [], 'app'),
  /** Null until her storage is open. */
  records: mirror<RecordSnapshot | null>('records', null),
  phoneSettings: mirror('phoneSettings', DEFAULT_PHONE_SETTINGS),
  recovery: mirror('recovery', NOTHING_RECOVERED),
  sync: mirror<SyncStatus>('sync', {
    activity: 'idle',
    lastSyncedAt: null,
    problem: null,
    restored: false,
    serverProfile: 'unknown',
    skippedCount: 0,
    clockIsWrong: false,
  }),
  access: mirror<BluetoothAccess>('access', 'checking'),
  connection: mirror<Connection>('connection', { kind: 'idle' }),
  pairing: mirror<Pairing>('pairing', { kind: 'idle' }),
  training: mirror<TrainingState | null>('training', null),
  reminders: mirror<ReminderStatus>('reminders', 'off'),
  nextReminderAt: mirror<number | null>('nextReminderAt', null),
};

export const firstPairing = createSlice({
  name: 'firstPairing',
  initialState: false,
  reducers: { due: () => true, passed: () => false },
  extraReducers: builder => builder.addCase(userClosed, () => false),
});

/** From Share View on, the phone may be in another's hands. */
export const notesHidden = createSlice({
  name: 'notesHidden',
  initialState: false,
  reducers: { hide: () => true, show: () => false },
  extraReducers: builder => builder.addCase(userClosed, () => false),
});

type MirrorReducers = {
  [Name in keyof typeof mirrors]: (typeof mirrors)[Name]['reducer'];
};

export const rootReducer = combineReducers({
  ...(Object.fromEntries(
    Object.entries(mirrors).map(([name, { reducer }]) => [name, reducer]),
  ) as MirrorReducers),
  firstPairing: firstPairing.reducer,
  notesHidden: notesHidden.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
