export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const GUTTER = 16;
export const RADIUS = { badge: 8, iconSquare: 10, control: 12, button: 14, card: 16, sheet: 24 };
export const TOUCH_TARGET = 44;
