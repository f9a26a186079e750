export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 };

export type Spacing = keyof typeof spacing;

export const radius = { sm: 10, md: 14, lg: 18, xl: 26, pill: 999 };

export const GUTTER = spacing.lg;
export const TOUCH_TARGET = 44;
export const PRESSED_OPACITY = 0.85;
export const DISABLED_OPACITY = 0.45;
/** Keeps lines readable on a tablet. */
const MAXIMUM_CONTENT_WIDTH = 640;

export const motion = {
  quick: { duration: 180 },
  slow: { duration: 650 },
  spring: { damping: 20, stiffness: 240, mass: 0.8 },
};

/** Centres content and limits its width. */
export const contentColumn = {
  width: '100%',
  maxWidth: MAXIMUM_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;
