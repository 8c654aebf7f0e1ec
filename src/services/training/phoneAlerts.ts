import * as Speech from 'expo-speech';
import { AccessibilityInfo, Platform, Vibration } from 'react-native';
import type { Clock, FailureReporter } from '../../types/system';
import type { Alerts } from '../../types/training';

/** A cue spoken later than this would mislead her. */
const TOO_LATE_MS = 400;

function buzz(times: number): void {
  const waits = Array.from({ length: times }, (_, i) => (i === 0 ? 0 : 150));
  // iOS takes only the waits, counted from the start of each fixed 400 ms buzz.
  Vibration.vibrate(
    Platform.OS === 'ios'
      ? waits.map(wait => wait && wait + 400)
      : waits.flatMap(wait => [wait, times === 1 ? 400 : 150]),
  );
}

export function createPhoneAlerts(
  clock: Clock,
  reporter: FailureReporter,
): Alerts {
  const onError = (error: unknown): void =>
    reporter.report('training.speech', error);
  let engineStarted: Promise<unknown> | undefined;
  let latest = 0;

  async function speak(text: string): Promise<void> {
    const turn = ++latest;
    const askedUptime = clock.uptime();
    // Android queues what it is given while its engine starts, and `stop` leaves that queue.
    await (engineStarted ??= Speech.getAvailableVoicesAsync().catch(onError));
    await Speech.stop();
    if (await AccessibilityInfo.isScreenReaderEnabled()) return;
    if (turn !== latest || clock.uptime() - askedUptime > TOO_LATE_MS) return;
    Speech.speak(text, {
      language: 'en',
      useApplicationAudioSession: false,
      onError,
    });
  }

  return {
    buzz,
    announce: text => AccessibilityInfo.announceForAccessibility(text),
    speak: text => speak(text).catch(onError),
  };
}
