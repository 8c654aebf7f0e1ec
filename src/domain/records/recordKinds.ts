import type {
  AnyRecord,
  DeletedSession,
  Device,
  Profile,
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

export function isProfile(record: AnyRecord | undefined): record is Profile {
  return record !== undefined && 'nickname' in record;
}
