export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const MINUTES_PER_DAY = 24 * 60;
export const DAYS_PER_WEEK = 7;

export const EMERGENCY_PERIOD_MS = 2 * HOUR_MS;
export const SYNC_INTERVAL_MS = 24 * HOUR_MS;
export const MAX_SCREENING_EVENTS = 5000;
export const MAX_BADGE_COUNT = 99;

/** Characters in a dial string or a search query. */
export const MAX_INPUT_LENGTH = 100;
