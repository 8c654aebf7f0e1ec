import type {
  AnyRecord,
  DeletedSession,
  Device,
  Profile,
  Session,
  SessionOverview,
  WholeRecord,
} from '../../types/records';

type Either = AnyRecord | WholeRecord;

export function isDeleted(record: Either): record is DeletedSession {
  return 'deleted' in record && record.deleted;
}

export function isSession(
  record: Either | undefined,
): record is Session | SessionOverview {
  return record !== undefined && 'repsDone' in record;
}

export function isDevice(record: Either | undefined): record is Device {
  return record !== undefined && 'serial' in record;
}

export function isProfile(record: Either | undefined): record is Profile {
  return record !== undefined && 'nickname' in record;
}

export function isRecording(record: AnyRecord): boolean {
  return isSession(record) && record.status === 'recording';
}
