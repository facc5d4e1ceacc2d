export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { field: 12, card: 18, sheet: 24, full: 999 } as const;

export const MAXIMUM_CONTENT_WIDTH = 560;

export const MINIMUM_TOUCH_SIZE = 44;

/** Space between the caret and the keyboard, which keeps a field's error message visible. */
export const KEYBOARD_OFFSET = 64;
