import { type Credentials, tidyEmail } from '../domain/credentials';
import type { AccountTask } from '../types/account';
import type { AppThunk } from './appStore';

type Pending = AppThunk<Promise<void>>;

export const submitCredentials =
  (task: AccountTask, { email, password }: Credentials): Pending =>
  (_dispatch, _getState, services) =>
    services.account[task](tidyEmail(email), password);

export const signOut =
  (options?: { removeData: boolean }): Pending =>
  (_dispatch, _getState, services) =>
    services.signOut(options);

export const removeData =
  (uid: string): Pending =>
  (_dispatch, _getState, services) =>
    services.removeData(uid);

export const deleteAccount = (): Pending => (_dispatch, _getState, services) =>
  services.deletion.request();

export const recheckDeletion =
  (): Pending => (_dispatch, _getState, services) =>
    services.deletion.recheck();

export const acknowledgeDeletion =
  (): AppThunk<void> => (_dispatch, _getState, services) =>
    services.deletion.acknowledge();

export const retryOpen = (): Pending => (_dispatch, _getState, services) =>
  services.retryOpen();

/** A session cannot go on without its screen, so it ends and keeps its reps. */
export const reportCrash =
  (error: unknown): AppThunk<void> =>
  (_dispatch, _getState, services) => {
    services.reporter.report('screen.render', error);
    services.user.get()?.training.end();
  };
