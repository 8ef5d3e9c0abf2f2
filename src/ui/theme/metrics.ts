/** A 4-point grid. `lg` is the screen margin and `md` the gap between cards. */
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADIUS = { small: 8, control: 12, card: 20, hero: 28, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** From this window width, tabs become a rail and screens have two panes. */
export const TABLET_MIN_WIDTH = 768;

/** The widest that a form, a sheet or a single column of cards becomes. */
export const MAX_COLUMN_WIDTH = 600;

export const MOTION_DURATION_MS = 200;
