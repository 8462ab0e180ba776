export const RADIUS = { card: 8, sheet: 16, pill: 26 };
export const MIN_TOUCH_SIZE = 48;
export const MAX_COLUMN_WIDTH = 640;
