/** Returns the time for an edit: later than `previousTimestamp` even when the clock is slow. */
export function createEditTimestamp(nowMs: number, previousTimestamp?: string | null): string {
  const earliestMs = previousTimestamp ? Date.parse(previousTimestamp) + 1 : nowMs;
  return new Date(Math.max(nowMs, earliestMs)).toISOString();
}

export function getLaterTimestamp(timestamp: string, otherTimestamp?: string | null): string {
  const isOtherLater = otherTimestamp && Date.parse(otherTimestamp) > Date.parse(timestamp);
  return isOtherLater ? otherTimestamp : timestamp;
}
