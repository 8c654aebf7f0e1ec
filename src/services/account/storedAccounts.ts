// async-storage cannot list its databases, so the phone notes each account that has one.
import type { SignedOutAccount } from '../../types/account';
import type { Host } from '../host';
import { openDatabase } from '../storage/keyValue';
import { loadIndex } from '../storage/loadIndex';
import { openUserStorage } from '../userServices';

const PREFIX = 'accounts/';

export function noteAccountInUse(host: Host, uid: string): Promise<void> {
  return openDatabase(host, 'steady')
    .setMany({ [PREFIX + uid]: String(host.clock.now()) })
    .catch(error => host.reporter.report('account.note', error));
}

export function forgetAccount(host: Host, uid: string): Promise<void> {
  return openDatabase(host, 'steady').removeMany([PREFIX + uid]);
}

export async function listStoredAccounts(
  host: Host,
): Promise<SignedOutAccount[]> {
  const storage = openDatabase(host, 'steady');
  const keys = (await storage.getAllKeys()).filter(key =>
    key.startsWith(PREFIX),
  );
  const times = keys.length > 0 ? await storage.getMany(keys) : {};
  return Promise.all(
    keys.map(async key => {
      const uid = key.slice(PREFIX.length);
      const index = await loadIndex(openUserStorage(host, uid), host.reporter);
      return {
        uid,
        lastUsedAt: Number(times[key]) || 0,
        phoneOnlyCount: index.snapshot().phoneOnlyDays.length,
      };
    }),
  );
}
