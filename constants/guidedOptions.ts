export const recitationSpeeds = [0.5, 0.75, 1, 1.25, 1.5, 2] as const;

/** How often each ayah is read; "untilTimeUp" stays on one ayah for the rest of the session. */
export const ayahRepeatChoices = [1, 3, 5, 10, "untilTimeUp"] as const;

export const highlightTimings = ["even", "wordLength"] as const;

export type HighlightTiming = (typeof highlightTimings)[number];
