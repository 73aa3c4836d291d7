export const MARGIN = 16;
export const RADIUS = 14;
export const PILL = 999;
export const TOUCH = 44;
export const ROW_HEIGHT = 52;
export const TAB_BAR_HEIGHT = 56;
export const COLUMN_WIDTH = 720;
export const SHEET_WIDTH = 560;
/** From this window width on, the tabs are a side rail and screens have two columns. */
export const DESK_FROM = 1000;
export const DESK_WIDTH = 1200;
export const DESK_MARGIN = 32;
export const COLUMN_GAP = 24;
export const RAIL_WIDTH = 208;
/** How far a card shrinks under a finger. */
export const PRESSED_SCALE = 0.975;
