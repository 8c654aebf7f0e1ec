// The one description of her records. The types, the reader and the sync code follow from it.
import { isExists } from 'date-fns/isExists';
import * as v from 'valibot';
import {
  CHECK_IN_RANGES,
  NICKNAME_MAX_LENGTH,
  NOTE_MAX_LENGTH,
  PLAN_RANGES,
} from '../constants/limits';

/** Milliseconds since 1970 on the phone, and a timestamp on the server. */
export const timeSchema = v.pipe(
  v.number(),
  v.minValue(Date.UTC(1900, 0)),
  v.maxValue(Date.UTC(9999, 0)),
);

export const daySchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check(day => {
    if (day.slice(8) <= '28') return true;
    const [year, month, date] = day.split('-').map(Number);
    return isExists(year, month - 1, date);
  }),
);

const owned = {
  id: v.string(),
  userId: v.string(),
  updatedAt: timeSchema,
  syncState: v.picklist(['local', 'synced', 'failed']),
};

function wholeNumber([least, most]: readonly [
  number,
  number,
]): v.GenericSchema<number> {
  const message = `must be a whole number from ${least} to ${most}`;
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(least, message),
    v.maxValue(most, message),
  );
}

/** What one session is made of. */
export const sessionPlanSchema = v.object(
  {
    holds: wholeNumber(PLAN_RANGES.holds),
    holdSec: wholeNumber(PLAN_RANGES.holdSec),
    restSec: wholeNumber(PLAN_RANGES.restSec),
    fastLifts: wholeNumber(PLAN_RANGES.fastLifts),
  },
  'a plan needs holds, holdSec, restSec and fastLifts',
);

const positionSchema = v.picklist(['lying', 'sitting', 'standing']);

const planSchema = v.object({
  ...sessionPlanSchema.entries,
  sessionsPerDay: wholeNumber(PLAN_RANGES.sessionsPerDay),
  position: positionSchema,
  /** The longest that she will be offered to make her hold. */
  buildToSec: v.nullable(wholeNumber(PLAN_RANGES.holdSec)),
  weeks: wholeNumber(PLAN_RANGES.weeks),
});

const courseSchema = v.object({
  /** Null once she has removed it. */
  plan: v.nullable(planSchema),
  /** The first day of week 1. */
  startedOn: daySchema,
  /** Sessions a day from each of these days on, so that a change leaves earlier weeks as they were. */
  prescribed: v.record(daySchema, v.number()),
});

const reminderTimeSchema = v.pipe(
  v.string(),
  v.isoTime('A reminder needs a time such as 08:30.'),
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
  /** The day's first reminder, as HH:mm on her own clock. Null switches them all off. */
  reminderTime: v.nullable(reminderTimeSchema),
  /** All of her times, which stay while reminders are off. */
  reminderTimes: v.optional(v.array(reminderTimeSchema)),
  discreetNotifications: v.boolean(),
  course: v.optional(courseSchema),
});

export const profileSchema = v.object({
  ...owned,
  ...preferencesSchema.entries,
  createdAt: timeSchema,
  /** When she last changed each setting. Without one, `updatedAt` stands for it. */
  nicknameEditedAt: v.optional(timeSchema),
  reminderEditedAt: v.optional(timeSchema),
  discreetEditedAt: v.optional(timeSchema),
  reminderTimesEditedAt: v.optional(timeSchema),
  courseEditedAt: v.optional(timeSchema),
});

export const deviceSchema = v.object({
  ...owned,
  bleId: v.string(),
  name: v.string(),
  serial: v.string(),
  firmware: v.string(),
  lastBattery: v.number(),
  pairedAt: timeSchema,
  state: v.picklist(['paired', 'forgotten']),
});

export const repSchema = v.object({
  sessionId: v.string(),
  /** From 0. */
  index: v.number(),
  peakDeg: v.number(),
  holdSec: v.number(),
  correct: v.boolean(),
  fault: v.picklist(['none', 'bearingDown', 'weakHold', 'tooShort']),
  /** When Lift was cued, on the samples' timeline. */
  cueMs: v.number(),
  baselineDeg: v.number(),
  /** From the cue to her first movement. Relax came the planned hold after that. */
  onsetSec: v.optional(v.number()),
  lowDeg: v.optional(v.number()),
  /** What she did not let go in the rest. Absent if the rest was cut short. */
  releaseDeg: v.optional(v.number()),
  /** What she was told. */
  outcome: v.optional(
    v.picklist([
      'correct',
      'small',
      'late',
      'faded',
      'dropped',
      'uneven',
      'short',
      'dipped',
      'slightPush',
      'bearingDown',
      'noLift',
      'stillTense',
    ]),
  ),
  /** Format 2 stored this part of the outcome alone. */
  lapse: v.optional(
    v.picklist(['late', 'faded', 'dropped', 'uneven', 'dipped']),
  ),
});

const fastSetSchema = v.object({
  lifts: v.number(),
  released: v.number(),
  pushes: v.number(),
  typicalDeg: v.number(),
  /** When its first Lift was cued, on the samples' timeline. */
  cueMs: v.number(),
  baselineDeg: v.number(),
  /** Part of it was not measured, so some lifts may have been missed. */
  hadGap: v.boolean(),
});

export const noteSchema = v.pipe(
  v.string(),
  v.maxLength(
    NOTE_MAX_LENGTH,
    `A note can have ${NOTE_MAX_LENGTH} characters at most.`,
  ),
);

export const sessionSchema = v.object({
  ...owned,
  deleted: v.literal(false),
  deviceId: v.string(),
  type: v.picklist(['training', 'test']),
  routine: v.picklist(['quick', 'standard', 'test', 'plan']),
  plan: v.optional(sessionPlanSchema),
  position: v.optional(positionSchema),
  fastSet: v.optional(fastSetSchema),
  startedAt: timeSchema,
  /** YYYY-MM-DD where she trained. */
  localDate: daySchema,
  /** Minutes ahead of UTC where she trained. */
  utcOffsetMin: v.optional(
    v.pipe(v.number(), v.minValue(-1440), v.maxValue(1440)),
  ),
  status: v.picklist(['recording', 'completed', 'aborted']),
  durationSec: v.number(),
  repsPlanned: v.number(),
  repsDone: v.number(),
  avgPeakDeg: v.number(),
  maxPeakDeg: v.number(),
  bestHoldSec: v.number(),
  correctPct: v.number(),
  notes: noteSchema,
  /** Text that a note from her other phone replaced unseen, until she dismisses it. */
  replacedNote: v.optional(v.string()),
  reps: v.array(repSchema),
});

/** An answer that she left out is null. */
export const checkInAnswersSchema = v.object({
  leaks: v.nullable(wholeNumber(CHECK_IN_RANGES.leaks)),
  pads: v.nullable(wholeNumber(CHECK_IN_RANGES.pads)),
  discomfort: v.nullable(v.boolean()),
});

export const checkInSchema = v.object({
  ...owned,
  ...checkInAnswersSchema.entries,
  deleted: v.literal(false),
  createdAt: timeSchema,
  localDate: daySchema,
});

/** What is left of a deleted record, so that her other phone deletes it too. */
export const tombstoneSchema = v.object({
  ...owned,
  deleted: v.literal(true),
});

export type SessionPlan = v.InferOutput<typeof sessionPlanSchema>;
export type Plan = v.InferOutput<typeof planSchema>;
export type Course = v.InferOutput<typeof courseSchema>;
export type Position = Plan['position'];
export type FastSet = v.InferOutput<typeof fastSetSchema>;
export type Preferences = v.InferOutput<typeof preferencesSchema>;
export type Profile = v.InferOutput<typeof profileSchema>;
/** The record of a trainer that she has paired. */
export type Device = v.InferOutput<typeof deviceSchema>;
export type Rep = v.InferOutput<typeof repSchema>;
export type Session = v.InferOutput<typeof sessionSchema>;
export type CheckInAnswers = v.InferOutput<typeof checkInAnswersSchema>;
export type CheckInRecord = v.InferOutput<typeof checkInSchema>;
export type Tombstone = v.InferOutput<typeof tombstoneSchema>;

/** What lists and charts need from a session's reps. It is worked out on the phone, and never sent. */
export interface RepStats {
  liftCount: number;
  /** Lifts that she kept for the time, at any height. */
  heldCount: number;
  notLetGoCount: number;
  pushCount: number;
  /** Of the lifts. Null if there was none. */
  typicalLiftDeg: number | null;
  typicalHoldSec: number | null;
}

/** A session without its reps. */
export type SessionOverview = Omit<Session, 'reps'> & { stats: RepStats };

export type SyncState = Session['syncState'];
export type Routine = Session['routine'];
export type SessionType = Session['type'];
export type Fault = Rep['fault'];
export type RepOutcome = NonNullable<Rep['outcome']>;
export type ScoredRep = Omit<Rep, 'sessionId' | 'lapse'> & {
  outcome: RepOutcome;
};

/** A record without what storage adds to each one. */
export type Unstamped<T> = T extends unknown
  ? Omit<T, 'userId' | 'updatedAt' | 'syncState'>
  : never;
export type TrainerDetails = Omit<
  Unstamped<Device>,
  'id' | 'pairedAt' | 'state'
>;
/** What training produces. */
export type SessionDraft = Omit<Unstamped<Session>, 'notes' | 'deleted'>;
