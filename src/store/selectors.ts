import { createSelector } from '@reduxjs/toolkit';
import { batteryVerdict } from '../domain/battery';
import { countThisWeek } from '../domain/progress/periods';
import { completedTests, daysUntilTest } from '../domain/progress/selfTests';
import type { Device, Profile, Routine, Session } from '../types/records';
import type { StoreState } from './slices';

const NO_SESSIONS: readonly Session[] = [];

export const selectToday = (state: StoreState): string => state.today;
export const selectProfile = (state: StoreState): Profile | null =>
  state.records?.profile ?? null;
export const selectDevice = (state: StoreState): Device | null =>
  state.records?.device ?? null;
export const selectSessions = (state: StoreState): readonly Session[] =>
  state.records?.sessions ?? NO_SESSIONS;
export const selectEmail = ({ account }: StoreState): string =>
  account.kind === 'signedIn' ? account.email : '';

/** Null unless the trainer is connected. */
export const selectBattery = ({ connection }: StoreState): number | null =>
  connection.kind === 'connected' ? connection.battery : null;

export function selectCanStart(state: StoreState): boolean {
  const battery = selectBattery(state);
  return battery !== null && batteryVerdict(battery) !== 'block';
}

export const selectUsualRoutine = (state: StoreState): Routine =>
  selectSessions(state).find(session => session.type === 'training')?.routine ??
  'quick';

export const selectIsUnreachable = ({ sync }: StoreState): boolean =>
  sync.activity === 'retrying' || sync.activity === 'failed';

/** The server may hold sessions that this phone has not seen yet. */
export const selectIsRestoring = ({ account, sync }: StoreState): boolean =>
  account.kind === 'signedIn' && !account.isNew && sync.lastSyncedAt === null;

export const selectTests = createSelector(selectSessions, completedTests);
export const selectWeekCount = createSelector(
  selectSessions,
  selectToday,
  countThisWeek,
);
export const selectDaysUntilTest = createSelector(
  selectTests,
  selectToday,
  daysUntilTest,
);

export type Flow =
  'loading' | 'signIn' | 'opening' | 'setup' | 'firstPairing' | 'main';

export function selectFlow({
  account,
  records,
  sync,
  training,
  firstPairing,
  openError,
}: StoreState): Flow {
  if (account.kind === 'starting') return 'loading';
  if (account.kind === 'signedOut' || (account.expired && !training)) {
    return 'signIn';
  }
  if (!records) return openError === null ? 'loading' : 'opening';
  if (records.profile) return firstPairing ? 'firstPairing' : 'main';
  return account.isNew || sync.profileChecked ? 'setup' : 'opening';
}
