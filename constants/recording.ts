export const MAX_RECORDING_DURATION_MS = 90 * 60_000;
export const WARNING_DURATION_MS = 85 * 60_000;

/** How often the recorder reports its duration and level while the screen is on. */
export const STATUS_INTERVAL_MS = 100;
