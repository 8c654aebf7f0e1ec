import { dayOf } from '../../domain/progress/calendar';
import type { Clock, AppStatus, Stoppable } from '../../types/system';
import { cancelSlot } from '../../utils/cancelSlot';
import { type Observable, observable } from '../../utils/observable';

const MINUTE_MS = 60_000;

/** Her calendar day. Looking each minute catches midnight and a new time zone alike. */
export function watchToday(
  clock: Clock,
  appState: Observable<AppStatus>,
): Observable<string> & Stoppable {
  const today = observable('');
  const timer = cancelSlot();

  function look(): void {
    today.set(dayOf(clock.now()));
    timer.replace(clock.after(MINUTE_MS - (clock.now() % MINUTE_MS), look));
  }
  const unsubscribe = appState.subscribe(look);
  look();

  return {
    ...today,
    stop() {
      timer.cancel();
      unsubscribe();
    },
  };
}
