import type {
  AnyRecord,
  DeletedSession,
  Device,
  Session,
} from '../../types/records';

export function isDeleted(record: AnyRecord): record is DeletedSession {
  return 'deleted' in record && record.deleted;
}

export function isSession(record: AnyRecord | undefined): record is Session {
  return record !== undefined && 'reps' in record;
}

export function isDevice(record: AnyRecord | undefined): record is Device {
  return record !== undefined && 'serial' in record;
}

/** Later than the copy that she edited, however slow this phone's clock is. */
export function editTime(
  now: number,
  previous: AnyRecord | null | undefined,
): number {
  return Math.max(now, (previous?.updatedAt ?? 0) + 1);
}

/** firestore.rules decides in the same way. */
export function beatsServerCopy(ours: AnyRecord, theirs: AnyRecord): boolean {
  if (ours.updatedAt !== theirs.updatedAt) {
    return ours.updatedAt > theirs.updatedAt;
  }
  return isDeleted(ours) && !isDeleted(theirs);
}

/** The first is her trainer; any others are to be forgotten. */
export function pairedByPriority(devices: Iterable<Device>): Device[] {
  return [...devices]
    .filter(device => device.state === 'paired')
    .sort((a, b) => b.pairedAt - a.pairedAt || (a.id < b.id ? 1 : -1));
}
