import type { Cancel } from '../../types/system';
import type { BluetoothProblem } from '../../types/trainer';
import { type ChannelListener, openChannel, type LinkContext } from './channel';
import { SCAN_MS } from './trainerLink';

/** Like `openChannel`, for a trainer known only by its serial: tries each one in range. */
export function searchBySerial(
  context: LinkContext,
  listener: ChannelListener,
  onProblem: (problem: BluetoothProblem) => void,
): Cancel {
  const waiting = new Set<string>();
  const strangers = new Set<string>();
  let closeChannel: Cancel | null = null;
  let scanning = true;

  const cancelDeadline = context.clock.after(SCAN_MS, finishScan);
  const stopScan = context.link.scan(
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
    closeChannel = openChannel(context, bleId, {
      ...listener,
      onOpen(details) {
        endScan();
        listener.onOpen(details);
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
