export const MARGIN = 16;
export const RADIUS = 14;
export const PILL = 999;
export const TOUCH = 44;
export const ROW_HEIGHT = 52;
export const TAB_BAR_HEIGHT = 56;
export const COLUMN_WIDTH = 720;
export const SHEET_WIDTH = 560;
