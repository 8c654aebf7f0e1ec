import { createSelector } from '@reduxjs/toolkit';
import { activeUid } from '../domain/activeUser';
import { batteryVerdict } from '../domain/battery';
import { usualLiftDeg } from '../domain/charts/liftRange';
import { countThisWeek } from '../domain/progress/periods';
import { testResults, daysUntilTest } from '../domain/progress/selfTests';
import type { Device, Profile, Routine, Session } from '../types/records';
import type { RootState } from './slices';

const NO_SESSIONS: readonly Session[] = [];

export const selectToday = (state: RootState): string => state.today;
export const selectProfile = (state: RootState): Profile | null =>
  state.records?.profile ?? null;
export const selectDevice = (state: RootState): Device | null =>
  state.records?.device ?? null;
export const selectSessions = (state: RootState): readonly Session[] =>
  state.records?.sessions ?? NO_SESSIONS;
export const selectEmail = ({ account }: RootState): string =>
  account.kind === 'signedIn' ? account.email : '';

/** Null unless the trainer is connected. */
export const selectBattery = ({ connection }: RootState): number | null =>
  connection.kind === 'connected' ? connection.battery : null;

export function selectCanStart(state: RootState): boolean {
  const battery = selectBattery(state);
  return battery !== null && batteryVerdict(battery) !== 'block';
}

export const selectUsualRoutine = (state: RootState): Routine =>
  selectSessions(state).find(session => session.type === 'training')?.routine ??
  'quick';

export const selectIsUnreachable = ({ sync }: RootState): boolean =>
  sync.activity === 'retrying' || sync.activity === 'failed';

/** The server may hold sessions that this phone has not seen yet. */
export const selectIsRestoring = ({ account, sync }: RootState): boolean =>
  account.kind === 'signedIn' && !account.isNew && sync.lastSyncedAt === null;

export const selectUsualLift = createSelector(selectSessions, usualLiftDeg);
export const selectTests = createSelector(selectSessions, testResults);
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
}: RootState): Flow {
  if (account.kind === 'starting') return 'loading';
  if (activeUid(account, training !== null) === null) return 'signIn';
  if (!records) return openError === null ? 'loading' : 'opening';
  if (records.profile) return firstPairing ? 'firstPairing' : 'main';
  const isNew = account.kind === 'signedIn' && account.isNew;
  return isNew || sync.profileChecked ? 'setup' : 'opening';
}
