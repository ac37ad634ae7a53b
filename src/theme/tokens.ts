export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { badge: 8, control: 12, card: 18, sheet: 24, pill: 999 } as const;

export const TOUCH_TARGET = 48;
export const MAIN_ACTION_HEIGHT = 56;
export const TAB_BAR_HEIGHT = 60;
export const TRANSITION_MS = 200;

/** For controls that float over the map or a list. */
export const FLOATING_SHADOW = { boxShadow: '0 2px 10px rgba(11, 22, 34, 0.22)' } as const;
