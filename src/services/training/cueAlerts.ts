import { BUZZES } from '../../constants/buzzes';
import { CUE_LABELS } from '../../constants/labels';
import { coachingFor } from '../../domain/coaching';
import { feedbackDetail, latestFeedback } from '../../domain/repFeedback';
import {
  areFastLiftsNext,
  isHerOwnPause,
  promptOf,
} from '../../domain/trainingState';
import type { Connection } from '../../types/trainer';
import type { Alerts, TrainingState } from '../../types/training';
import type { Observable, Unsubscribe } from '../../utils/observable';
import type { PhoneSettings } from '../storage/phoneSettings';

/** Lets her follow a session without looking at it. */
export function alertOnCues(
  training: Observable<TrainingState | null>,
  connection: Observable<Connection>,
  alerts: Alerts,
  settings: Observable<PhoneSettings>,
): Unsubscribe {
  function tell(headline: string, detail?: string): void {
    alerts.announce(detail ? `${headline}. ${detail}` : headline);
    if (settings.get().spokenCues) alerts.speak(headline);
  }

  /** The phone may be lying beside her. */
  function call(headline: string): void {
    alerts.buzz(BUZZES.attention);
    tell(headline);
  }

  let previous = training.get();
  function onTraining(state: TrainingState | null): void {
    const before = previous;
    previous = state;
    if (!state) return;

    const cue = promptOf(state)?.cue;
    if (cue && cue !== promptOf(before)?.cue) {
      if (cue === 'lift' || cue === 'relax') alerts.buzz(BUZZES[cue]);
      if (cue === 'fastLift') alerts.buzz(BUZZES.lift);
      tell(
        cue === 'stayRelaxed' && areFastLiftsNext(state)
          ? 'Fast lifts next'
          : CUE_LABELS[cue],
      );
    }

    const feedback = latestFeedback(state);
    const coaching = coachingFor(state);
    if (feedback && !before?.lastHold) {
      tell(feedback.headline, coaching ?? feedbackDetail(feedback));
    } else if (coaching && before && coaching !== coachingFor(before)) {
      alerts.announce(coaching);
    }

    if (!promptOf(before)) return;
    if (promptOf(state)?.canStartAnyway && !promptOf(before)?.canStartAnyway) {
      call('Keep still, or tap Start anyway');
    }
    if (state.stage.kind === 'saving') call('Done');
    if (state.stage.kind === 'paused' && !isHerOwnPause(state.stage.reason)) {
      call('Paused');
    }
  }

  let wasLost = false;
  function onConnection({ kind }: Connection): void {
    const stage = training.get()?.stage;
    const reason = stage?.kind === 'paused' ? stage.reason : null;
    if (kind === 'connected' && wasLost && reason) {
      call('Your trainer is back');
    }
    // The quick reconnection after she comes back to the app is no news.
    wasLost =
      kind !== 'connected' &&
      (wasLost || kind === 'failed' || reason !== 'leftApp');
  }

  const subscriptions = [
    training.subscribe(onTraining),
    connection.subscribe(onConnection),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
