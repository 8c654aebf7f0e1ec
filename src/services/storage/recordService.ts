import uuid from 'react-native-uuid';
import * as v from 'valibot';
import { DEFAULT_PREFERENCES } from '../../constants/preferences';
import { finalStatus } from '../../domain/engine/sessionDraft';
import { repStats } from '../../domain/progress/repStats';
import { editTime } from '../../domain/records/conflict';
import { PROFILE_PATH } from '../../domain/records/readRecord';
import { isSession } from '../../domain/records/recordKinds';
import { changeSettings } from '../../domain/records/settingStamps';
import { decodeSamples } from '../../domain/sampleBlob';
import {
  type AnyRecord,
  noteSchema,
  type Preferences,
  preferencesSchema,
  type Profile,
  type RecordPath,
  type Rep,
  type SessionDraft,
  type SessionOverview,
  type TrainerDetails,
  type Unstamped,
} from '../../types/records';
import type { FailureReporter } from '../../types/system';
import type { Sample } from '../../types/training';
import type { Observable } from '../../utils/observable';
import type { RecordSnapshot } from './recordIndex';
import type { Change, RecordTable } from './recordTable';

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
  deleteSession: (id: string) => Promise<void>;
  /** Each is null if it cannot be read. Sync then fetches the server's copy. */
  loadReps: (id: string) => Promise<Rep[] | null>;
  loadSamples: (id: string) => Promise<Sample[] | null>;
}

export function createRecordService(
  table: RecordTable,
  userId: string,
  /** The time to stamp an edit with. */
  stampNow: () => number,
  reporter: FailureReporter,
): RecordService {
  const { snapshot } = table;

  function edit(
    path: RecordPath,
    fields: Unstamped<AnyRecord>,
    now = stampNow(),
  ): Change {
    const previous = table.get(path);
    const updatedAt = editTime(now, previous?.record);
    return {
      path,
      entry: {
        record: { ...fields, userId, updatedAt, syncState: 'local' },
        onServer: previous?.onServer ?? false,
        baseUpdatedAt:
          previous?.record.syncState === 'synced'
            ? previous.record.updatedAt
            : previous?.baseUpdatedAt,
      },
    };
  }

  /** Does nothing if the session has gone, as when her other phone deleted it. */
  function changeSession(
    id: string,
    plan: (session: SessionOverview, path: RecordPath) => Change[],
  ): Promise<void> {
    return table.change(() => {
      const record = table.get(`sessions/${id}`)?.record;
      return isSession(record) ? plan(record, `sessions/${id}`) : [];
    });
  }

  const forgetPaired = (keep = 0): Change[] =>
    table
      .pairedDevices()
      .slice(keep)
      .map(device =>
        edit(`devices/${device.id}`, { ...device, state: 'forgotten' }),
      );

  return {
    snapshot,

    saveProfile: changes =>
      table.change(() => {
        const profile: Profile = snapshot.get().profile ?? {
          ...DEFAULT_PREFERENCES,
          id: uuid.v4(),
          userId,
          createdAt: stampNow(),
          // A default is older than any choice of hers.
          updatedAt: 0,
          syncState: 'local',
        };
        const next = v.parse(preferencesSchema, { ...profile, ...changes });
        const now = editTime(stampNow(), profile);
        return [edit(PROFILE_PATH, changeSettings(profile, next, now), now)];
      }),

    pairDevice: details =>
      table.change(() => {
        const id = uuid.v4();
        return [
          ...forgetPaired(),
          edit(`devices/${id}`, {
            ...details,
            id,
            pairedAt: stampNow(),
            state: 'paired',
          }),
        ];
      }),

    updateDevice: (id, changes) =>
      table.change(() => {
        const device = table.pairedDevices().find(paired => paired.id === id);
        const fields = Object.keys(changes) as (keyof TrainerDetails)[];
        if (
          !device ||
          fields.every(field => changes[field] === device[field])
        ) {
          return [];
        }
        // A reading is not her edit: 1 ms later cannot undo a Forget on another phone.
        return [
          edit(
            `devices/${device.id}`,
            { ...device, ...changes },
            device.updatedAt,
          ),
        ];
      }),

    forgetDevice: () => table.change(() => forgetPaired()),

    forgetRivalDevices: () => table.change(() => forgetPaired(1)),

    saveSession: ({ reps, ...draft }, samples) =>
      table.change(() => [
        {
          ...edit(`sessions/${draft.id}`, {
            ...draft,
            stats: repStats(reps),
            notes: '',
            deleted: false,
          }),
          reps,
          samples,
        },
      ]),

    discardRecording: id =>
      changeSession(id, (session, path) =>
        session.status === 'recording' ? [{ path, entry: null }] : [],
      ),

    recordings: () => table.recordings(),

    closeRecording: id =>
      changeSession(id, (session, path) => [
        edit(path, { ...session, status: finalStatus(session) }),
      ]),

    editNote: (id, notes) =>
      changeSession(id, (session, path) =>
        notes === session.notes
          ? []
          : [edit(path, { ...session, notes: v.parse(noteSchema, notes) })],
      ),

    deleteSession: id =>
      changeSession(id, (_, path) => [
        { ...edit(path, { id, deleted: true }), samples: new Uint8Array() },
      ]),

    loadReps: id =>
      table.readReps(`sessions/${id}`).catch(error => {
        reporter.report('storage.reps', error);
        return null;
      }),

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
