import uuid from 'react-native-uuid';
import * as v from 'valibot';
import { DEFAULT_PREFERENCES } from '../../constants/preferences';
import { finalStatus } from '../../domain/engine/sessionDraft';
import { dayOf } from '../../domain/progress/calendar';
import { isTombstone, PROFILE_PATH } from '../../domain/records/collections';
import { editTime } from '../../domain/records/merge';
import { changeSettings } from '../../domain/records/settingStamps';
import { decodeSamples } from '../../domain/sampleBlob';
import {
  type CheckInAnswers,
  checkInAnswersSchema,
  type Collection,
  noteSchema,
  type Preferences,
  preferencesSchema,
  type Profile,
  type RecordPath,
  type Rep,
  type Session,
  type SessionDraft,
  type SessionOverview,
  type StoredRecord,
  type TrainerDetails,
  type Unstamped,
} from '../../types/records';
import type { Sample } from '../../types/training';
import { CodedError } from '../../utils/errors';
import type { Observable } from '../../utils/observable';
import type { Host } from '../host';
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
  dismissReplacedNote: (id: string) => Promise<void>;
  deleteSession: (id: string) => Promise<void>;
  /** Makes a new one, unless `id` names one that she has. */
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
  const { index, snapshot } = table;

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
      const seenVersions = [
        ...(previous.seenVersions ?? []),
        previous.record.updatedAt,
      ];
      return { path, entry: { ...previous, record, seenVersions } };
    }
    const origin = {
      order: index.latestOrder + 1,
      madeAt: now,
      notBeforeAt: index.latestSyncedAt,
    };
    return { path, entry: { record, onServer: false, origin } };
  }

  /** Does nothing if the session has gone, as when her other phone deleted it. */
  function changeSession(
    id: string,
    plan: (
      session: Session,
      path: RecordPath,
    ) => Promise<Change> | Change | false,
  ): Promise<void> {
    const path: RecordPath<'sessions'> = `sessions/${id}`;
    return table.change(async () => {
      const session = await readSession(id);
      if (!session && index.damaged.has(path)) {
        throw new CodedError(
          'damaged',
          'This phone’s copy of the session is damaged. Sync, then try again.',
        );
      }
      const change = session && (await plan(session, path));
      return change ? [change] : [];
    });
  }

  async function readSession(id: string): Promise<Session | null> {
    const entry = await table.read<'sessions'>(`sessions/${id}`);
    return !entry || isTombstone(entry.record) ? null : entry.record;
  }

  const deleteRecords = (name: Collection, ids: string[]): Promise<void> =>
    table.change(() =>
      Promise.all(ids.map(id => edit(`${name}/${id}`, { id, deleted: true }))),
    );

  const forgetPaired = (keep = 0): Promise<Change[]> =>
    Promise.all(
      index
        .pairedDevices()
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
      table.change(async () => {
        const device = index.pairedDevices().find(paired => paired.id === id);
        const fields = Object.keys(changes) as (keyof TrainerDetails)[];
        if (
          !device ||
          fields.every(field => changes[field] === device[field])
        ) {
          return [];
        }
        // A reading is not her edit: 1 ms later cannot undo a Forget on another phone.
        return [
          await edit(
            `devices/${device.id}`,
            { ...device, ...changes },
            device.updatedAt,
          ),
        ];
      }),

    forgetDevice: () => table.change(() => forgetPaired()),

    forgetRivalDevices: () => table.change(() => forgetPaired(1)),

    saveSession: (draft, samples) =>
      table.change(async () => {
        const session = { ...draft, notes: '', deleted: false } as const;
        return [{ ...(await edit(`sessions/${draft.id}`, session)), samples }];
      }),

    discardRecording: id =>
      changeSession(
        id,
        (session, path) =>
          session.status === 'recording' && { path, entry: null },
      ),

    recordings: () =>
      index.all('sessions').filter(({ status }) => status === 'recording'),

    closeRecording: id =>
      changeSession(id, (session, path) =>
        edit(path, { ...session, status: finalStatus(session) }),
      ),

    editNote: (id, notes) =>
      changeSession(
        id,
        (session, path) =>
          notes !== session.notes &&
          edit(path, { ...session, notes: v.parse(noteSchema, notes) }),
      ),

    // Stamped 1 ms later, so that it cannot undo a note from her other phone.
    dismissReplacedNote: id =>
      changeSession(id, (session, path) =>
        edit(path, { ...session, replacedNote: '' }, session.updatedAt),
      ),

    deleteSession: id => deleteRecords('sessions', [id]),

    saveCheckIn: (answers, id, createdAt = clock.now()) =>
      table.change(async () => {
        const checkIn = index
          .all('checkIns')
          .find(other => other.id === id) ?? {
          id: uuid.v4(),
          deleted: false,
          createdAt,
          localDate: dayOf(createdAt),
        };
        return [
          await edit(`checkIns/${checkIn.id}`, {
            ...checkIn,
            ...v.parse(checkInAnswersSchema, answers),
          }),
        ];
      }),

    deleteCheckIns: ids => deleteRecords('checkIns', ids),

    async loadReps(id) {
      try {
        return (await readSession(id))?.reps ?? null;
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
