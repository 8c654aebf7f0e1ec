import * as v from 'valibot';
import { NICKNAME_MAX_LENGTH, NOTE_MAX_LENGTH } from '../../constants/limits';
import type { AnyRecord, Collection, RecordPath } from '../../types/records';

export const SCHEMA_VERSION = 1;
export const PROFILE_PATH: RecordPath = 'profile/main';

export const noteSchema = v.pipe(
  v.string(),
  v.maxLength(
    NOTE_MAX_LENGTH,
    `A note can have ${NOTE_MAX_LENGTH} characters at most.`,
  ),
);

export const preferencesSchema = v.object({
  nickname: v.nullable(
    v.pipe(
      v.string(),
      v.maxLength(
        NICKNAME_MAX_LENGTH,
        `A nickname can have ${NICKNAME_MAX_LENGTH} characters at most.`,
      ),
    ),
  ),
  reminderTime: v.nullable(
    v.pipe(v.string(), v.isoTime('A reminder needs a time such as 08:30.')),
  ),
  discreetNotifications: v.boolean(),
});

const owned = {
  id: v.string(),
  userId: v.string(),
  updatedAt: v.number(),
  syncState: v.picklist(['local', 'synced', 'failed']),
};

const repSchema = v.object({
  sessionId: v.string(),
  index: v.number(),
  peakDeg: v.number(),
  holdSec: v.number(),
  correct: v.boolean(),
  fault: v.picklist(['none', 'bearingDown', 'weakHold', 'tooShort']),
  cueMs: v.number(),
  baselineDeg: v.number(),
});

const sessionContent = {
  deviceId: v.string(),
  type: v.picklist(['training', 'test']),
  routine: v.picklist(['quick', 'standard', 'test']),
  startedAt: v.number(),
  localDate: v.pipe(v.string(), v.isoDate()),
  status: v.picklist(['recording', 'completed', 'aborted']),
  durationSec: v.number(),
  repsPlanned: v.number(),
  repsDone: v.number(),
  avgPeakDeg: v.number(),
  maxPeakDeg: v.number(),
  bestHoldSec: v.number(),
  correctPct: v.number(),
  notes: noteSchema,
  reps: v.array(repSchema),
};

export const SESSION_CONTENT_FIELDS = Object.keys(sessionContent);

const schemas: Record<Collection, v.GenericSchema<unknown, AnyRecord>> = {
  profile: v.object({
    ...owned,
    ...preferencesSchema.entries,
    createdAt: v.number(),
  }),
  devices: v.object({
    ...owned,
    bleId: v.string(),
    name: v.string(),
    serial: v.string(),
    firmware: v.string(),
    lastBattery: v.number(),
    pairedAt: v.number(),
    state: v.picklist(['paired', 'forgotten']),
  }),
  sessions: v.variant('deleted', [
    v.object({ ...owned, deleted: v.literal(false), ...sessionContent }),
    v.object({ ...owned, deleted: v.literal(true) }),
  ]),
};

export const COLLECTIONS = Object.keys(schemas) as Collection[];

export function isRecordPath(key: string): key is RecordPath {
  return COLLECTIONS.some(collection => key.startsWith(`${collection}/`));
}

/** Null if the fields are damaged, or were written under another schema. */
export function readRecord(
  path: RecordPath,
  schema: unknown,
  fields: unknown,
): AnyRecord | null {
  if (schema !== SCHEMA_VERSION) return null;
  const result = v.safeParse(schemas[path.split('/')[0] as Collection], fields);
  return result.success ? result.output : null;
}
