import type { FailureReporter, KeyValueStorage } from '../../types/system';
import { CodedError } from '../../utils/errors';
import { readText } from './keyValue';

const FORMAT_KEY = 'format';

/**
 * Changes one user's storage to the next format. A kill or a full disk can stop it
 * at any write, and then it runs again from its start. So it must accept what it
 * has already converted, and remove a thing only after storing its replacement.
 */
export interface UpgradeStep {
  toFormat: number;
  run: (storage: KeyValueStorage) => Promise<void>;
  /** The app can read her data without it, so a full disk need not lock her out. */
  canWait?: boolean;
}

export async function upgradeStorage(
  storage: KeyValueStorage,
  steps: readonly UpgradeStep[],
  reporter: FailureReporter,
): Promise<void> {
  // Format 1 stored no number.
  const format = Number(await readText(storage, FORMAT_KEY)) || 1;
  if (format > Math.max(1, ...steps.map(step => step.toFormat))) {
    throw new CodedError(
      'later-format',
      'A newer version of Steady stored your data. Update Steady to open it.',
    );
  }
  const due = steps.filter(step => step.toFormat > format);
  try {
    for (const { toFormat, run } of due) {
      await run(storage);
      await storage.setMany({ [FORMAT_KEY]: String(toFormat) });
    }
  } catch (error) {
    if (!due.every(step => step.canWait)) throw error;
    reporter.report('storage.upgrade', error);
  }
}
