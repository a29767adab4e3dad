export const AUDIO_CACHE_CAP_BYTES = 300_000_000;

/** How long one attempt may go without sound or data. */
export const AUDIO_TIMEOUT_MS = 15_000;

export const AYAHS_FETCHED_AHEAD = 2;
