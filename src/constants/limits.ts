export const TARGET_DEG = 5;
export const BEARING_DOWN_DEG = -3;
/** A peak under this is no lift at all. */
export const MIN_LIFT_DEG = 1;
/** Breathing can reach this, so a smaller lift counts only if it is held. */
export const CLEAR_LIFT_DEG = 2;
/** A lift counts as held at this share of its peak. */
export const HOLD_LEVEL_PCT = 70;
/** A correct rep is held for this share of the planned time. */
export const CORRECT_HOLD_PCT = 80;
/** Further than this from the baseline is not at rest. */
export const REST_TOLERANCE_DEG = 2;

/** Longer than this between two frames is a gap in the signal. */
export const GAP_MS = 500;
/** Longer than this without a frame is a drop. */
export const SILENCE_MS = 5000;
export const CONNECT_ATTEMPTS = 3;
export const LIVE_WINDOW_MS = 10_000;
/** Moving a picture is cheap and follows every frame. Repainting one is not. */
export const REPAINT_MS = 500;
/** Keeps the samples of a session left running far below a document's 1 MiB. */
export const MAX_SESSION_MS = 3_600_000;

/** A session that has been paused this long ends. */
export const MAX_PAUSE_MS = 30 * 60_000;

export const BATTERY_WARN_PCT = 15;
export const BATTERY_BLOCK_PCT = 5;

/** In UTF-16 units, as both JavaScript and the Firestore rules count. */
export const NOTE_MAX_LENGTH = 500;
export const REPLACED_NOTE_MAX_LENGTH = 2000;
export const NICKNAME_MAX_LENGTH = 40;

export const PLAN_RANGES = {
  holds: [1, 20],
  holdSec: [2, 15],
  restSec: [4, 20],
  fastLifts: [0, 20],
  sessionsPerDay: [1, 6],
  weeks: [1, 52],
} as const;

export const CHECK_IN_RANGES = { leaks: [0, 99], pads: [0, 10] } as const;
