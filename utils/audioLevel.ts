const QUIET_ROOM_DB = -55;
const LOUD_SPEECH_DB = -8;
/** Above 1, it keeps background noise low while speech stands out. */
const CONTRAST_EXPONENT = 1.6;

/** Maps decibels relative to full scale to a meter's height, from 0 to 1. */
export function convertDbToLevel(levelDb: number): number {
  const share = (levelDb - QUIET_ROOM_DB) / (LOUD_SPEECH_DB - QUIET_ROOM_DB);
  return Math.min(Math.max(share, 0), 1) ** CONTRAST_EXPONENT;
}
