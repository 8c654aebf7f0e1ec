import { createClock } from '@sinonjs/fake-timers';

/** A Clock that moves only through `advance`, which lets promises settle between timers. */
export function simulatedClock(startAt = Date.UTC(2027, 0, 4, 9)) {
  const timers = createClock(startAt, Infinity);
  return {
    now: () => timers.now,
    uptime: () => timers.now - startAt,
    after(ms, run) {
      const timer = timers.setTimeout(run, ms);
      return () => timers.clearTimeout(timer);
    },
    advance: ms => timers.tickAsync(ms),
    pendingTimers: () => timers.countTimers(),
  };
}
