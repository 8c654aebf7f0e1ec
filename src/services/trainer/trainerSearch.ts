import { CONNECT_ATTEMPTS } from '../../constants/limits';
import type { Cancel } from '../../types/system';
import type { BluetoothProblem } from '../../types/trainer';
import { cancelSlot } from '../../utils/cancelSlot';
import type { ChannelEnd, LinkContext } from './channel';
import { SCAN_LIMIT_MS } from './scanLimits';

/** Android demotes a scan that runs for long, so it is started afresh this often. */
const RESCAN_MS = 240_000;
const BLIND_TRY_MS = 3000;
export const RETRY_WAIT_MS = 1000;

interface Search {
  /** Where this phone last found her trainer. */
  ownBleId: string;
  /** Connecting can raise a pairing prompt, so other addresses are tried only if she asked. */
  asksOthers: boolean;
  /** Replaces any attempt under way. On success the caller ends the search. */
  tryAddress: (bleId: string, onFailure: (end: ChannelEnd) => void) => void;
  onProblem: (problem: BluetoothProblem) => void;
}

/** Listens for her trainer until it is cancelled, and tries each address that could be it. */
export function searchForTrainer(
  { link, clock }: LinkContext,
  { ownBleId, asksOthers, tryAddress, onProblem }: Search,
): Cancel {
  const triesLeft = new Map<string, number>();
  const [scan, rescan, blindTry, retry] = [
    cancelSlot(),
    cancelSlot(),
    cancelSlot(),
    cancelSlot(),
  ];
  let trying: string | null = null;

  function consider(bleId: string): void {
    const left = triesLeft.get(bleId) ?? CONNECT_ATTEMPTS;
    const worthTrying =
      bleId === ownBleId
        ? trying !== ownBleId
        : asksOthers && trying === null && left > 0;
    if (!worthTrying) return;
    trying = bleId;
    retry.cancel();
    tryAddress(bleId, end => {
      triesLeft.set(bleId, end === 'stranger' ? 0 : left - 1);
      retry.replace(clock.after(RETRY_WAIT_MS, () => (trying = null)));
    });
  }

  /** Connecting to a known address needs no scan, nor Location. */
  function tryBlind(): void {
    blindTry.replace(
      clock.after(BLIND_TRY_MS, () => {
        tryBlind();
        consider(ownBleId);
      }),
    );
  }

  function onRefused(problem: BluetoothProblem | null): void {
    scan.cancel();
    rescan.replace(clock.after(SCAN_LIMIT_MS, startScan));
    tryBlind();
    if (problem && asksOthers) onProblem(problem);
  }

  function startScan(): void {
    scan.cancel();
    blindTry.cancel();
    rescan.replace(clock.after(RESCAN_MS, startScan));
    scan.replace(link.scan(({ bleId }) => consider(bleId), onRefused));
  }

  startScan();
  return () => [scan, rescan, blindTry, retry].forEach(slot => slot.cancel());
}
