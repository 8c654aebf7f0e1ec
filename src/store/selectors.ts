import { createSelector } from '@reduxjs/toolkit';
import { activeUid } from '../domain/activeUser';
import { batteryVerdict } from '../domain/battery';
import { usualLiftDeg } from '../domain/charts/liftRange';
import {
  daysBetween,
  daysUntilDue,
  mondayOf,
} from '../domain/progress/calendar';
import { weeklyCheckIns } from '../domain/progress/checkIns';
import { reportOn } from '../domain/progress/periods';
import { testResults } from '../domain/progress/selfTests';
import { trendsOf } from '../domain/progress/trends';
import { reportOnWeek } from '../domain/progress/weeks';
import type {
  CheckInRecord,
  Course,
  Device,
  Plan,
  Position,
  Profile,
  SessionOverview,
} from '../types/records';
import type { RootState } from './slices';

const NONE: readonly never[] = [];

export const selectToday = (state: RootState): string => state.today;
export const selectProfile = (state: RootState): Profile | null =>
  state.records?.profile ?? null;
export const selectDevice = (state: RootState): Device | null =>
  state.records?.device ?? null;
export const selectSessions = (state: RootState): readonly SessionOverview[] =>
  state.records?.sessions ?? NONE;
export const selectAllCheckIns = (state: RootState): readonly CheckInRecord[] =>
  state.records?.checkIns ?? NONE;
export const selectEmail = ({ account }: RootState): string =>
  account.kind === 'signedIn' ? account.email : '';

/** Null unless the trainer is connected. */
export const selectBattery = ({ connection }: RootState): number | null =>
  connection.kind === 'connected' ? connection.battery : null;

/** The last reading of a trainer that has gone silent, if it was low. */
export function selectLowLastBattery(state: RootState): number | null {
  const last = selectDevice(state)?.lastBattery;
  return last !== undefined &&
    selectBattery(state) === null &&
    batteryVerdict(last) !== 'fine'
    ? last
    : null;
}

export function selectCanStart(state: RootState): boolean {
  const battery = selectBattery(state);
  return battery !== null && batteryVerdict(battery) !== 'block';
}

export const selectCourse = (state: RootState): Course | undefined =>
  selectProfile(state)?.course;
export const selectPlan = (state: RootState): Plan | null =>
  selectCourse(state)?.plan ?? null;

/** The server may hold sessions that this phone has not seen yet. */
export const selectIsRestoring = ({ account, sync }: RootState): boolean =>
  account.kind === 'signedIn' && !account.isNew && !sync.restored;

const STRANDED_DAYS = 3;

/** A session has been on this phone alone for days. */
export function selectHasStrandedSessions({
  records,
  today,
}: RootState): boolean {
  const days = records?.isWhole ? records.phoneOnlyDays : NONE;
  return days.some(day => daysBetween(day, today) >= STRANDED_DAYS);
}

export const selectUsualLift = createSelector(
  selectSessions,
  (_: RootState, position: Position) => position,
  usualLiftDeg,
);
export const selectTests = createSelector(selectSessions, testResults);
export const selectThisWeek = createSelector(
  selectSessions,
  selectCourse,
  selectToday,
  (sessions, course, today) =>
    reportOnWeek(sessions, course, mondayOf(today), today),
);
export const selectPeriod = createSelector(
  selectSessions,
  (_: RootState, weeks: number) => weeks,
  selectToday,
  reportOn,
);
export const selectDaysUntilTest = createSelector(
  selectTests,
  selectToday,
  daysUntilDue,
);
export const selectCheckIns = createSelector(selectAllCheckIns, weeklyCheckIns);
export const selectTrends = createSelector(
  selectCheckIns,
  selectTests,
  trendsOf,
);
export const selectDaysUntilCheckIn = createSelector(
  selectCheckIns,
  selectToday,
  daysUntilDue,
);

export type Flow =
  | 'loading'
  | 'deleting'
  | 'signIn'
  | 'opening'
  | 'setup'
  | 'firstPairing'
  | 'main';

export function selectFlow({
  account,
  records,
  sync,
  training,
  firstPairing,
  openError,
  deletion,
}: RootState): Flow {
  if (account.kind === 'starting') return 'loading';
  if (account.kind === 'unreadable') return 'opening';
  if (activeUid(account, training !== null) === null) return 'signIn';
  if (deletion === 'begun') return 'deleting';
  if (!records) return openError === null ? 'loading' : 'opening';
  if (records.profile) return firstPairing ? 'firstPairing' : 'main';
  // A profile that cannot be read is no reason to set up again, nor to keep her from training.
  if (records.profileDamaged || sync.serverProfile === 'unreadable') {
    return 'main';
  }
  const isNew = account.kind === 'signedIn' && account.isNew;
  return isNew || sync.serverProfile === 'checked' ? 'setup' : 'opening';
}
