/** The second half of a double tap must not land on whatever comes next. */
export const DOUBLE_TAP_MS = 400;
