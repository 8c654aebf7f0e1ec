import { dequal } from 'dequal/lite';
import uuid from 'react-native-uuid';
import * as v from 'valibot';
import { DEFAULT_PREFERENCES } from '../../constants/preferences';
import { finalStatus } from '../../domain/engine/sessionDraft';
import { dayOf } from '../../domain/progress/calendar';
import { isTombstone, PROFILE_PATH } from '../../domain/records/collections';
import { editTime, pairedByPriority } from '../../domain/records/merge';
import { havingSeen } from '../../domain/records/reconcile';
import { changeSettings } from '../../domain/records/settingStamps';
import { decodeSamples } from '../../domain/sampleBlob';
import type {
  Collection,
  RecordPath,
  Records,
  StoredRecord,
} from '../../types/collections';
import {
  type CheckInAnswers,
  checkInAnswersSchema,
  noteSchema,
  type Preferences,
  preferencesSchema,
  type Profile,
  type Rep,
  type SessionDraft,
  type SessionOverview,
  type TrainerDetails,
  type Unstamped,
} from '../../types/records';
import type { Sample } from '../../types/training';
import { CodedError } from '../../utils/errors';
import type { Observable } from '../../utils/observable';
import type { Host } from '../host';
import type { RecordSnapshot } from './recordIndex';
import type { Change, RecordTable } from './recordTable';

/** Stamps a change 1 ms after the last, so that it cannot undo her edit on another phone. */
const JUST_AFTER = 0;

/** One user's data on this phone. A call resolves once its change is stored. */
export interface RecordService {
  snapshot: Observable<RecordSnapshot>;
  /** Creates the profile if there is none, discreet and without a reminder. */
  saveProfile: (changes: Partial<Preferences>) => Promise<void>;
  /** Forgets the trainer that was paired before. */
  pairDevice: (details: TrainerDetails) => Promise<void>;
  /** Does nothing once that trainer has been forgotten. */
  updateDevice: (id: string, changes: Partial<TrainerDetails>) => Promise<void>;
  forgetDevice: () => Promise<void>;
  /** Two phones may each have paired one. The later pairing stays. */
  forgetRivalDevices: () => Promise<void>;
  saveSession: (draft: SessionDraft, samples: Uint8Array) => Promise<void>;
  discardRecording: (id: string) => Promise<void>;
  /** Sessions that are running, or were when the app was killed. */
  recordings: () => SessionOverview[];
  closeRecording: (id: string) => Promise<void>;
  editNote: (id: string, notes: string) => Promise<void>;
  dismissReplacedNote: (id: string) => Promise<void>;
  deleteSession: (id: string) => Promise<void>;
  /** Makes a new one, unless `id` is given. */
  saveCheckIn: (
    answers: CheckInAnswers,
    id?: string,
    createdAt?: number,
  ) => Promise<void>;
  deleteCheckIns: (ids: string[]) => Promise<void>;
  /** Each is null if it cannot be read. Sync then fetches the server's copy. */
  loadReps: (id: string) => Promise<Rep[] | null>;
  loadSamples: (id: string) => Promise<Sample[] | null>;
}

export function createRecordService(
  { clock, reporter }: Pick<Host, 'clock' | 'reporter'>,
  table: RecordTable,
  userId: string,
): RecordService {
  const { snapshot } = table;

  async function edit(
    path: RecordPath,
    fields: Unstamped<StoredRecord>,
    now = clock.now(),
  ): Promise<Change> {
    const previous = await table.read(path);
    const updatedAt = editTime(now, previous?.record);
    const record = {
      ...fields,
      userId,
      updatedAt,
      syncState: 'local',
    } as const;
    if (previous) {
      const seen = havingSeen(path, previous, previous.record);
      return { path, entry: { ...previous, ...seen, record } };
    }
    const origin = {
      order: table.index.latestOrder + 1,
      madeAt: now,
      notBeforeAt: table.index.latestSyncedAt,
    };
    return { path, entry: { record, onServer: false, origin } };
  }

  async function read<C extends Collection>(
    path: RecordPath<C>,
  ): Promise<Records[C] | null> {
    const entry = await table.read(path);
    return !entry || isTombstone(entry.record) ? null : entry.record;
  }

  /** Does nothing if the record has gone, as when her other phone deleted it, or would stay the same. */
  function amend<C extends Collection>(
    path: RecordPath<C>,
    changesTo: (record: Records[C]) => Partial<Records[C]>,
    now?: number,
  ): Promise<void> {
    return table.change(async () => {
      const record = await read(path);
      if (!record && table.index.damaged.has(path)) {
        throw new CodedError(
          'damaged',
          'This phone’s copy is damaged. Sync, then try again.',
        );
      }
      const next = record && { ...record, ...changesTo(record) };
      return !next || dequal(next, record) ? [] : [await edit(path, next, now)];
    });
  }

  const deleteRecords = (name: Collection, ids: string[]): Promise<void> =>
    table.change(() =>
      Promise.all(ids.map(id => edit(`${name}/${id}`, { id, deleted: true }))),
    );

  const forgetPaired = (keep = 0): Promise<Change[]> =>
    Promise.all(
      pairedByPriority(table.index.undated('devices'))
        .slice(keep)
        .map(device =>
          edit(`devices/${device.id}`, { ...device, state: 'forgotten' }),
        ),
    );

  return {
    snapshot,

    saveProfile: changes =>
      table.change(async () => {
        const profile: Profile = snapshot.get().profile ?? {
          ...DEFAULT_PREFERENCES,
          id: uuid.v4(),
          userId,
          createdAt: clock.now(),
          // A default is older than any choice of hers.
          updatedAt: 0,
          syncState: 'local',
        };
        const next = v.parse(preferencesSchema, { ...profile, ...changes });
        const now = editTime(clock.now(), profile);
        return [
          await edit(PROFILE_PATH, changeSettings(profile, next, now), now),
        ];
      }),

    pairDevice: details =>
      table.change(async () => {
        const id = uuid.v4();
        return [
          ...(await forgetPaired()),
          await edit(`devices/${id}`, {
            ...details,
            id,
            pairedAt: clock.now(),
            state: 'paired',
          }),
        ];
      }),

    updateDevice: (id, changes) =>
      amend(
        `devices/${id}`,
        ({ state }) => (state === 'paired' ? changes : {}),
        JUST_AFTER,
      ),

    forgetDevice: () => table.change(() => forgetPaired()),

    forgetRivalDevices: () => table.change(() => forgetPaired(1)),

    saveSession: (draft, samples) =>
      table.change(async () => {
        const session = { ...draft, notes: '', deleted: false } as const;
        return [{ ...(await edit(`sessions/${draft.id}`, session)), samples }];
      }),

    discardRecording: id =>
      table.change(async () => {
        const path = `sessions/${id}` as const;
        return (await read(path))?.status === 'recording'
          ? [{ path, entry: null }]
          : [];
      }),

    recordings: () => table.index.undated('sessions'),

    closeRecording: id =>
      amend(`sessions/${id}`, session => ({ status: finalStatus(session) })),

    editNote: (id, notes) =>
      amend(`sessions/${id}`, () => ({ notes: v.parse(noteSchema, notes) })),

    dismissReplacedNote: id =>
      amend(`sessions/${id}`, () => ({ replacedNote: '' }), JUST_AFTER),

    deleteSession: id => deleteRecords('sessions', [id]),

    saveCheckIn(answers, id, createdAt = clock.now()) {
      const checked = v.parse(checkInAnswersSchema, answers);
      if (id) return amend(`checkIns/${id}`, () => checked);
      const checkIn = {
        ...checked,
        id: uuid.v4(),
        createdAt,
        localDate: dayOf(createdAt),
      };
      return table.change(async () => [
        await edit(`checkIns/${checkIn.id}`, { ...checkIn, deleted: false }),
      ]);
    },

    deleteCheckIns: ids => deleteRecords('checkIns', ids),

    async loadReps(id) {
      try {
        return (await read(`sessions/${id}`))?.reps ?? null;
      } catch (error) {
        reporter.report('storage.reps', error);
        return null;
      }
    },

    async loadSamples(id) {
      try {
        return decodeSamples(
          (await table.readSamples(`sessions/${id}`)) ?? new Uint8Array(),
        );
      } catch (error) {
        reporter.report('storage.samples', error);
        table.reportDamage(`sessions/${id}`);
        return null;
      }
    },
  };
}
