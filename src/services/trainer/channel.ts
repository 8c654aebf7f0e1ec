import { decodeFrame } from '../../domain/protocol';
import type { TrainerDetails } from '../../types/records';
import type { Cancel, Clock, FailureReporter } from '../../types/system';
import type { Frame } from '../../types/trainer';
import { CodedError } from '../../utils/errors';
import {
  ATTEMPT_MS,
  type LinkStep,
  PROMPTED_ATTEMPT_MS,
  type TrainerIdentity,
  type TrainerLink,
} from './trainerLink';

export interface LinkContext {
  link: TrainerLink;
  clock: Clock;
  reporter: FailureReporter;
}

/** `dropped` follows `onOpen`; the others come in its place. */
export type ChannelEnd = 'unreachable' | 'stranger' | 'dropped';

export interface ChannelListener {
  /** With a serial, any other trainer is turned away before its first frame. */
  serial?: string;
  /** The system may ask her to confirm the pairing, so the attempt waits longer. */
  mayPrompt: boolean;
  onOpen: (details: Omit<TrainerDetails, 'name'>) => void;
  /** Null stands for a damaged frame. */
  onFrame?: (frame: Frame | null) => void;
  onEnd: (end: ChannelEnd) => void;
}

/** One attempt to reach a trainer. It is open from its first valid frame. */
export function openChannel(
  { link, clock, reporter }: LinkContext,
  bleId: string,
  listener: ChannelListener,
): Cancel {
  let identity: TrainerIdentity;
  let opened = false;
  let step: LinkStep = 'connect';

  const cancelDeadline = clock.after(
    listener.mayPrompt ? PROMPTED_ATTEMPT_MS : ATTEMPT_MS,
    () => {
      reporter.report(
        `bluetooth.${step}`,
        new CodedError('timeout', 'No frame came in time.'),
      );
      end('unreachable');
    },
  );
  const disconnect = link.connect(bleId, {
    onStep: next => (step = next),
    onIdentity(heard) {
      identity = heard;
      if (listener.serial && heard.serial !== listener.serial) {
        end('stranger');
      }
    },
    onPacket(bytes) {
      const frame = decodeFrame(bytes);
      if (frame && !opened) {
        opened = true;
        cancelDeadline();
        listener.onOpen({
          bleId,
          serial: identity.serial,
          firmware: identity.firmware,
          lastBattery: frame.battery,
        });
      }
      listener.onFrame?.(frame);
    },
    onLost(error) {
      reporter.report(`bluetooth.${step}`, error);
      end(opened ? 'dropped' : 'unreachable');
    },
  });

  function close(): void {
    cancelDeadline();
    disconnect();
  }

  function end(reason: ChannelEnd): void {
    close();
    listener.onEnd(reason);
  }

  return close;
}
