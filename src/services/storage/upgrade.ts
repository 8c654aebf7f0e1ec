import type { FailureReporter, KeyValueStorage } from '../../types/system';
import { CodedError } from '../../utils/errors';
import { readText } from './keyValue';

const FORMAT_KEY = 'format';

/**
 * Changes one user's storage to the next format. A kill or a full disk can stop it
 * at any write, and then it runs again from its start. So it must accept what it
 * has already converted, and remove a thing only after storing its replacement.
 * Meanwhile the app opens without it, so that a full disk does not lock her out.
 */
export interface UpgradeStep {
  toFormat: number;
  run: (storage: KeyValueStorage) => Promise<void>;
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
    reporter.report('storage.upgrade', error);
  }
}
