import * as v from 'valibot';
import {
  type WholeRecord,
  type Collection,
  deletedSessionSchema,
  deviceSchema,
  profileSchema,
  type RecordPath,
  sessionSchema,
} from '../../types/records';

export const PROFILE_PATH: RecordPath = 'profile/main';

const schemas = {
  profile: profileSchema,
  devices: deviceSchema,
  sessions: v.variant('deleted', [sessionSchema, deletedSessionSchema]),
};

export const COLLECTIONS = Object.keys(schemas) as Collection[];

const RECORD_PATH = new RegExp(`^(${COLLECTIONS.join('|')})/`);

export function isRecordPath(key: string): key is RecordPath {
  return RECORD_PATH.test(key);
}

/** Null if the fields are damaged. Fields that the schema lacks are left out. */
export function readRecord(
  path: RecordPath,
  fields: unknown,
): WholeRecord | null {
  const result = v.safeParse(schemas[path.split('/')[0] as Collection], fields);
  return result.success ? result.output : null;
}
