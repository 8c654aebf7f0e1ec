import * as v from 'valibot';
import type {
  Collection,
  Overviews,
  RecordPath,
  Records,
  StoredRecord,
} from '../../types/collections';
import {
  checkInSchema,
  deviceSchema,
  profileSchema,
  sessionSchema,
  type Tombstone,
  tombstoneSchema,
} from '../../types/records';
import { wallClock } from '../../utils/timeZone';
import { repStats } from '../progress/repStats';
import { laterCopy, mergeDevices, mergeProfiles, mergeSessions } from './merge';

interface CollectionRules<Whole, Overview> {
  schema: v.GenericSchema<unknown, Whole>;
  canBeDeleted: boolean;
  /** Joins her unsent copy with the server's. It returns `theirs` if nothing is left to send. */
  merge: (
    ours: Whole,
    theirs: Whole,
    hasSeen: (text: string) => boolean,
  ) => Whole;
  /** What she wrote in it, which no merge may drop unseen. */
  texts?: (record: Whole) => string[];
  /** What is sent of a record that the server already has. */
  editableFields: readonly (keyof Whole)[] | 'all';
  overview: (record: Whole) => Overview;
  /** Its place in her history. Null if it has none yet, and so is not ready to be sent. */
  day?: (record: Overview) => string | null;
  /** What each phone keeps for itself, whatever the server's copy says. */
  ownFields?: (record: Whole) => Partial<Whole>;
  /** What has to follow when the record's times are corrected. */
  dateFields?: (record: Whole) => Partial<Whole>;
}

type RulesFor<C extends Collection> = CollectionRules<Records[C], Overviews[C]>;

/** A pass sends, and then fetches, them in the order of these rows. */
export const COLLECTIONS: { [C in Collection]: RulesFor<C> } = {
  profile: {
    schema: profileSchema,
    canBeDeleted: false,
    merge: mergeProfiles,
    editableFields: 'all',
    overview: profile => profile,
  },
  devices: {
    schema: deviceSchema,
    canBeDeleted: false,
    merge: mergeDevices,
    editableFields: 'all',
    overview: device => device,
    // iOS gives each phone its own id for the same trainer.
    ownFields: ({ bleId }) => ({ bleId }),
  },
  checkIns: {
    schema: checkInSchema,
    canBeDeleted: true,
    merge: laterCopy,
    editableFields: ['leaks', 'pads', 'discomfort', 'updatedAt'],
    overview: checkIn => checkIn,
    day: ({ localDate }) => localDate,
    dateFields: ({ createdAt }) => ({ localDate: wallClock(createdAt).day }),
  },
  sessions: {
    schema: sessionSchema,
    canBeDeleted: true,
    merge: mergeSessions,
    texts: ({ notes, replacedNote = '' }) => [notes, replacedNote],
    editableFields: ['notes', 'replacedNote', 'updatedAt'],
    overview: ({ reps, ...session }) => ({
      ...session,
      stats: repStats({ ...session, reps }),
    }),
    day: ({ status, localDate }) => (status === 'recording' ? null : localDate),
    dateFields: ({ startedAt, utcOffsetMin }) => ({
      localDate: wallClock(startedAt, utcOffsetMin).day,
    }),
  },
};

export const PROFILE_PATH: RecordPath<'profile'> = 'profile/main';

export const PASS_ORDER = Object.keys(COLLECTIONS) as Collection[];

export function isIn<C extends Collection>(
  collection: C,
  key: string,
): key is RecordPath<C> {
  return key.startsWith(`${collection}/`);
}

export function isRecordPath(key: string): key is RecordPath {
  return PASS_ORDER.some(collection => isIn(collection, key));
}

export function collectionOf<C extends Collection>(path: RecordPath<C>): C {
  return path.slice(0, path.indexOf('/')) as C;
}

export function rulesFor<C extends Collection>(
  path: RecordPath<C>,
): RulesFor<C> {
  return COLLECTIONS[collectionOf(path)];
}

export function isTombstone(record: object): record is Tombstone {
  return 'deleted' in record && record.deleted === true;
}

/** Null if the fields are damaged. Fields that the schema lacks are left out. */
export function readRecord<C extends Collection>(
  path: RecordPath<C>,
  fields: unknown,
): StoredRecord<C> | null {
  const { schema, canBeDeleted } = rulesFor(path);
  const isDeleted = canBeDeleted && isTombstone(Object(fields));
  const result = v.safeParse<v.GenericSchema<unknown, StoredRecord<C>>>(
    isDeleted ? tombstoneSchema : schema,
    fields,
  );
  return result.success ? result.output : null;
}

/** A copy of a record's fields, with each of its times converted. A time's name ends in `At`. */
export function mapTimes<Fields extends object, Time = number>(
  fields: Fields,
  convert: (time: Time) => unknown,
): Fields {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      name.endsWith('At') ? convert(value) : value,
    ]),
  ) as Fields;
}
