import type { AnyRecord, Device } from '../../types/records';
import { isDeleted, isDevice, isProfile, isSession } from './recordKinds';
import { laterSettings, withSettingStamps } from './settingStamps';

/** Later than the copy that she edited, however slow this phone's clock is. */
export function editTime(
  now: number,
  previous: AnyRecord | null | undefined,
): number {
  return Math.max(now, (previous?.updatedAt ?? 0) + 1);
}

/**
 * What this phone should hold, given the server's copy. It is `theirs` itself
 * unless something of ours is still to be sent. firestore.rules keeps the same order.
 */
export function reconcile(ours: AnyRecord, theirs: AnyRecord): AnyRecord {
  if (ours.syncState === 'synced' || isFinal(theirs)) return theirs;
  if (isFinal(ours)) {
    return { ...ours, updatedAt: editTime(ours.updatedAt, theirs) };
  }
  if (isProfile(ours) && isProfile(theirs)) {
    const later = laterSettings(ours, theirs);
    if (Object.keys(later).length === 0) return theirs;
    return {
      ...withSettingStamps(theirs),
      ...later,
      updatedAt: editTime(ours.updatedAt, theirs),
      syncState: ours.syncState,
    };
  }
  if (ours.updatedAt <= theirs.updatedAt) return theirs;
  if (isSession(ours) && isSession(theirs)) {
    const { notes, updatedAt, syncState } = ours;
    return { ...theirs, notes, updatedAt, syncState };
  }
  return ours;
}

/** A delete or a Forget stands, whatever the times say. */
function isFinal(record: AnyRecord): boolean {
  return (
    isDeleted(record) || (isDevice(record) && record.state === 'forgotten')
  );
}

/** The first is her trainer; any others are to be forgotten. */
export function pairedByPriority(devices: Iterable<Device>): Device[] {
  return [...devices]
    .filter(device => device.state === 'paired')
    .sort((a, b) => b.pairedAt - a.pairedAt || (a.id < b.id ? 1 : -1));
}
