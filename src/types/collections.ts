import * as v from 'valibot';
import type {
  CheckInRecord,
  Device,
  Profile,
  Session,
  SessionOverview,
  Tombstone,
} from './records';

/** What each collection holds. `COLLECTIONS` must have a row for each. */
export interface Records {
  profile: Profile;
  devices: Device;
  checkIns: CheckInRecord;
  sessions: Session;
}

/** What is kept of each in memory. */
export interface Overviews extends Omit<Records, 'sessions'> {
  sessions: SessionOverview;
}

export type Collection = keyof Records;
/** Both a record's key on the phone and its place under `users/{uid}`. */
export type RecordPath<C extends Collection = Collection> = `${C}/${string}`;
export type StoredRecord<C extends Collection = Collection> =
  Records[C] | Tombstone;

const originSchema = v.object({
  /** Rises with each record that this phone makes, whatever its clock does. */
  order: v.number(),
  /** By the phone's clock. */
  madeAt: v.number(),
  /** The latest `updatedAt` that had been synced by then. */
  notBeforeAt: v.number(),
});

export type Origin = v.InferOutput<typeof originSchema>;

export const entrySchema = v.object({
  record: v.unknown(),
  /** Some version of it is known to have reached the server. */
  onServer: v.boolean(),
  /** `updatedAt` of each version that her unsent edits were made on. */
  seenVersions: v.optional(v.array(v.number())),
  /** A hash of each text in those versions. Two phones can give one time to different texts. */
  seenTexts: v.optional(v.array(v.string())),
  /** Kept until it is first sent. Null once its dates have been put right. */
  origin: v.nullish(originSchema),
});

/** A record, with what only this phone knows about it. */
export type Entry<Held = StoredRecord> = Omit<
  v.InferOutput<typeof entrySchema>,
  'record'
> & { record: Held };

export type ListedEntry<C extends Collection = Collection> = Entry<
  Overviews[C] | Tombstone
>;
