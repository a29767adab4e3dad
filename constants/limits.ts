export const MAX_SAVED_WORDS = 5_000;
export const MAX_BOOKMARKS = 1_000;
/** In code points. */
export const MAX_NOTE_LENGTH = 200;
export const MAX_BACKUP_MEGABYTES = 64;

export const PACE_RANGE = { min: 40, max: 300, step: 5 };
export const MINUTES_RANGE = { min: 1, max: 60, step: 1 };
export const ARABIC_SIZE_RANGE = { min: 20, max: 48, step: 2 };
