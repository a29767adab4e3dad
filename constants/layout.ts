export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radius = { small: 12, control: 16, card: 22, pill: 999 } as const;

export const GUTTER = space.lg;
export const TOUCH_TARGET = 44;
export const COLUMN_WIDTH = 640;

/** The one centred column that content keeps to on a wide screen. */
export const column = { width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center" } as const;
