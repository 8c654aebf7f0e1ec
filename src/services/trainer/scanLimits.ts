import type { Host } from '../host';
import type { TrainerLink } from './trainerLink';

// Past this, Android can start a scan that silently finds nothing.
const MAX_SCANS = 5;
export const SCAN_LIMIT_MS = 31_000;

/** A link whose scans stay within Android's limit, and end when she leaves the app. */
export function withScanLimits({
  link,
  clock,
  appState,
}: Pick<Host, 'link' | 'clock' | 'appState'>): TrainerLink {
  let startUptimes: number[] = [];
  return {
    ...link,
    scan(onFound, onRefused) {
      startUptimes = startUptimes.filter(
        uptime => clock.uptime() - uptime < SCAN_LIMIT_MS,
      );
      if (startUptimes.length >= MAX_SCANS || appState.get() === 'background') {
        return clock.after(0, () => onRefused(null));
      }
      startUptimes.push(clock.uptime());
      const stopScan = link.scan(onFound, onRefused);
      const unsubscribe = appState.subscribe(status => {
        if (status !== 'background') return;
        stopScan();
        onRefused(null);
      });
      return () => {
        unsubscribe();
        stopScan();
      };
    },
  };
}
