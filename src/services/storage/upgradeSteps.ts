import type { UpgradeStep } from './upgrade';

/** In order. A step that has been released never changes. */
export const UPGRADE_STEPS: readonly UpgradeStep[] = [];
