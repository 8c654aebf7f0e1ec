import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { AppServices } from '../services/appServices';
import type { UserServices } from '../services/userServices';
import type { Observable, Unsubscribe } from '../utils/observable';
import {
  type Mirror,
  mirrors,
  rootReducer,
  type RootState,
  userClosed,
} from './slices';

export type AppThunk<Result> = ThunkAction<
  Result,
  RootState,
  AppServices,
  UnknownAction
>;
export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;

export function createAppStore(services: AppServices): Store<RootState> {
  const store = configureStore({
    reducer: rootReducer,
    // A browser extension must not be handed her data.
    devTools: false,
    // Both checks would walk her whole history at every action.
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  function follow<T>(
    source: Observable<T>,
    { changed }: Mirror<T>,
  ): Unsubscribe {
    store.dispatch(changed(source.get()));
    return source.subscribe(value => store.dispatch(changed(value)));
  }

  let following: Unsubscribe[] = [];
  function followUser(user: UserServices | null): void {
    following.splice(0).forEach(unsubscribe => unsubscribe());
    store.dispatch(userClosed());
    if (!user) return;
    following = [
      follow(user.phoneSettings, mirrors.phoneSettings),
      follow(user.sync.status, mirrors.sync),
      follow(user.trainer.access, mirrors.access),
      follow(user.trainer.connection, mirrors.connection),
      follow(user.trainer.pairing, mirrors.pairing),
      follow(user.training.state, mirrors.training),
      follow(user.reminders.status, mirrors.reminders),
      follow(user.reminders.nextAt, mirrors.nextReminderAt),
      follow(user.recovery, mirrors.recovery),
      // Last, because her screens open as soon as her records are there.
      follow(user.records.snapshot, mirrors.records),
    ];
  }

  follow(services.today, mirrors.today);
  follow(services.reporter.failures, mirrors.failures);
  follow(services.account.state, mirrors.account);
  follow(services.deletion.state, mirrors.deletion);
  follow(services.signedOutAccounts, mirrors.signedOutAccounts);
  follow(services.openProgress, mirrors.openProgress);
  follow(services.openError, mirrors.openError);
  followUser(services.user.get());
  services.user.subscribe(followUser);
  return store;
}
