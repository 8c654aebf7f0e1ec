import type { KeyValueStorage } from '../../types/system';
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
}

export async function upgradeStorage(
  storage: KeyValueStorage,
  steps: readonly UpgradeStep[],
): Promise<void> {
  // Format 1 stored no number.
  const format = Number(await readText(storage, FORMAT_KEY)) || 1;
  if (format > Math.max(1, ...steps.map(step => step.toFormat))) {
    throw new CodedError(
      'later-format',
      'A newer version of Steady stored your data. Update Steady to open it.',
    );
  }
  for (const { toFormat, run } of steps) {
    if (toFormat <= format) continue;
    await run(storage);
    await storage.setMany({ [FORMAT_KEY]: String(toFormat) });
  }
}
