import type { Cancel } from '../../types/system';
import type { RadioProblem } from '../../types/trainer';
import { type ChannelListener, openChannel, type Radio } from './channel';
import { SCAN_MS } from './trainerLink';

/** Like `openChannel`, for a trainer known only by its serial: tries each one in range. */
export function searchBySerial(
  radio: Radio,
  listener: ChannelListener,
  onProblem: (problem: RadioProblem) => void,
): Cancel {
  const waiting = new Set<string>();
  const strangers = new Set<string>();
  let closeChannel: Cancel | null = null;
  let scanning = true;

  const cancelDeadline = radio.clock.after(SCAN_MS, finishScan);
  const stopScan = radio.link.scan(
    ({ bleId }) => {
      if (!strangers.has(bleId)) waiting.add(bleId);
      tryNext();
    },
    problem => {
      finishScan();
      if (problem) onProblem(problem);
    },
  );

  function endScan(): void {
    scanning = false;
    waiting.clear();
    cancelDeadline();
    stopScan();
  }

  function finishScan(): void {
    endScan();
    tryNext();
  }

  function tryNext(): void {
    if (closeChannel) return;
    if (!scanning) return listener.onEnd('unreachable');
    const [bleId] = waiting;
    if (bleId === undefined) return;
    closeChannel = openChannel(radio, bleId, {
      ...listener,
      onOpen(facts) {
        endScan();
        listener.onOpen(facts);
      },
      onEnd(end) {
        if (end === 'dropped') return listener.onEnd(end);
        if (end === 'stranger') strangers.add(bleId);
        waiting.delete(bleId);
        closeChannel = null;
        tryNext();
      },
    });
  }

  return () => {
    endScan();
    closeChannel?.();
  };
}
