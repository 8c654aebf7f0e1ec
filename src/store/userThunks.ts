import { withPlan } from '../domain/plan/course';
import { idsInWeekOf } from '../domain/progress/checkIns';
import { scoredReps } from '../domain/repOutcome';
import { NOTHING_RECOVERED } from '../services/storage/recovery';
import type { UserServices } from '../services/userServices';
import type {
  CheckInRecord,
  Plan,
  Preferences,
  SessionOverview,
} from '../types/records';
import type { AppThunk } from './appStore';
import { selectCourse } from './selectors';
import { firstPairing, mirrors } from './slices';

/** Makes a thunk of one of the signed-in user's operations. */
function command<Args extends unknown[], Result>(
  pick: (user: UserServices) => (...args: Args) => Result,
): (...args: Args) => AppThunk<Result> {
  return (...args) =>
    (_dispatch, _getState, services) => {
      const user = services.user.get();
      if (!user) throw new Error('Sign in first.');
      return pick(user)(...args);
    };
}

/** For tidying up as a screen closes, which may be because she has signed out. */
function tidyUp(run: (user: UserServices) => void): () => AppThunk<void> {
  return () => (_dispatch, _getState, services) => {
    const user = services.user.get();
    if (user) run(user);
  };
}

export const savePreferences = command(user => user.records.saveProfile);
export const editNote = command(user => user.records.editNote);
export const dismissReplacedNote = command(
  user => user.records.dismissReplacedNote,
);
export const deleteSession = command(user => user.records.deleteSession);
export const saveCheckIn = command(user => user.records.saveCheckIn);
export const deleteCheckIn = command(
  ({ records }) =>
    (checkIn: CheckInRecord) =>
      records.deleteCheckIns(
        idsInWeekOf(checkIn, records.snapshot.get().checkIns),
      ),
);
export const forgetDevice = command(user => user.records.forgetDevice);
export const loadSessionContent = command(
  ({ records }) =>
    async (session: SessionOverview) => {
      const [reps, samples] = await Promise.all([
        records.loadReps(session.id),
        records.loadSamples(session.id),
      ]);
      return { reps: reps && scoredReps({ ...session, reps }), samples };
    },
);
export const sharePdf = command(user => user.pdf.share);
export const syncNow = command(user => user.sync.syncNow);
export const openNotificationSettings = command(
  user => user.reminders.openSettings,
);

export const requestAccess = command(user => user.trainer.requestAccess);
export const recheckAccess = command(user => user.trainer.recheckAccess);
export const openBluetoothSettings = command(user => user.trainer.openSettings);
export const startScan = command(user => user.trainer.startScan);
export const pairWith = command(user => user.trainer.pair);
export const leavePairing = tidyUp(user => user.trainer.leavePairing());
export const connectTrainer = command(user => user.trainer.connect);

export const setSpokenCues = command(user => async (spokenCues: boolean) => {
  await user.phoneSettings.update({ spokenCues });
  // So that she can set the volume before she lies down.
  if (spokenCues) user.alerts.speak('Spoken cues are on');
});
export const savePhoneSettings = command(user => user.phoneSettings.update);
export const tryBuzz = command(user => user.alerts.buzz);
export const startPractice = command(user => user.training.startPractice);
export const stopPractice = tidyUp(user => user.training.stopPractice());
export const startSession = command(user => user.training.start);
export const startAnyway = command(user => user.training.startAnyway);
export const pauseSession = command(user => user.training.pause);
export const resumeSession = command(user => user.training.resume);
export const askToEndSession = command(user => user.training.askToEnd);
export const endSession = command(user => user.training.end);
export const retrySave = command(user => user.training.retrySave);
export const discardSession = command(user => user.training.discard);
export const dismissSession = tidyUp(user => user.training.dismiss());

/** Null removes her plan. */
export const savePlan =
  (plan: Plan | null): AppThunk<Promise<void>> =>
  (dispatch, getState) => {
    const state = getState();
    return dispatch(
      savePreferences({
        course: withPlan(selectCourse(state), plan, state.today),
      }),
    );
  };

export const acknowledgeRecovery = (): AppThunk<unknown> => dispatch =>
  dispatch(mirrors.recovery.changed(NOTHING_RECOVERED));

export const finishSetup =
  (preferences: Partial<Preferences>): AppThunk<Promise<void>> =>
  dispatch => {
    dispatch(firstPairing.actions.due());
    return dispatch(savePreferences(preferences));
  };
