import { CUE_LABELS } from '../../constants/labels';
import { coachingFor } from '../../domain/coaching';
import { promptOf } from '../../domain/cues';
import { feedbackDetail, latestFeedback } from '../../domain/repFeedback';
import type { Cue, TrainingState } from '../../types/training';
import type { Observable, Unsubscribe } from '../../utils/observable';

export interface Alerts {
  buzz: (times: number) => void;
  announce: (words: string) => void;
}

// iOS fixes the length of a buzz, so they differ in number.
const BUZZES: Partial<Record<Cue, number>> = { lift: 1, relax: 2 };
const PAUSE_BUZZES = 3;

/** Lets her follow a session without looking at it. */
export function alertOnCues(
  training: Observable<TrainingState | null>,
  alerts: Alerts,
): Unsubscribe {
  let previous = training.get();
  return training.subscribe(state => {
    const before = previous;
    previous = state;
    if (!state) return;

    const cue = promptOf(state)?.cue;
    if (cue && cue !== promptOf(before)?.cue) {
      const buzzes = BUZZES[cue];
      if (buzzes) alerts.buzz(buzzes);
      alerts.announce(CUE_LABELS[cue]);
    }
    const feedback = latestFeedback(state);
    const coaching = coachingFor(state);
    if (feedback && !before?.lastHold) {
      alerts.announce(
        `${feedback.headline}. ${coaching ?? feedbackDetail(feedback)}`,
      );
    } else if (coaching && before && coaching !== coachingFor(before)) {
      alerts.announce(coaching);
    }
    if (
      state.stage.kind === 'paused' &&
      state.stage.reason !== 'asked' &&
      promptOf(before)
    ) {
      alerts.buzz(PAUSE_BUZZES);
      alerts.announce('Paused');
    }
  });
}
