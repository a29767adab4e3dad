// Measures of Amiri Quran, in ems.

/** Ink reaches 1.815 above the baseline and 0.921 below it; a lower box clips marks. */
export const WORD_BOX_HEIGHT = 3.05;

/** From one row of an ayah to the next. Their boxes overlap by the rest. */
export const ROW_PITCH = 2.3;

/** The widest word, in 4:75, with a space on either side and some air. */
const WIDEST_BOX = 5.2;

/** The largest font size at which every word of the Quran fits a width. */
export const loneWordSize = (width: number) => Math.floor(width / WIDEST_BOX);

/** Ink overhangs a word by up to 0.2 em, which Android clips at the edge of a text. */
export const padded = (arabic: string) => `\u00A0${arabic}\u00A0`;
