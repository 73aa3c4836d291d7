// The token scale. `tamagui.config.ts` offers each step as `$name`, and plain styles read it here.

/** Gaps, padding and margins. */
export const SPACE = {
  hair: 2,
  badgeY: 3,
  tight: 4,
  dot: 5,
  close: 6,
  near: 8,
  badgeX: 9,
  easy: 10,
  apart: 12,
  inset: 14,
  margin: 16,
  wide: 20,
  label: 22,
  gutter: 24,
  desk: 32,
  far: 48,
};

/** Icons, then widths and heights. */
export const SIZE = {
  iconBadge: 13,
  iconInline: 14,
  iconSmall: 18,
  icon: 20,
  iconMedium: 22,
  iconLarge: 24,
  iconHuge: 32,
  rule: 1,
  thread: 2,
  bar: 4,
  dot: 8,
  band: 10,
  marker: 12,
  knob: 20,
  logo: 32,
  handle: 36,
  avatar: 40,
  touch: 44,
  control: 48,
  button: 50,
  row: 52,
  tabBar: 56,
  amountField: 60,
  bigButton: 64,
  textArea: 72,
  bigLogo: 88,
  qr: 96,
  photo: 108,
  cellXs: 112,
  picture: 120,
  cellSm: 124,
  cellMd: 140,
  cellLg: 144,
  cellXl: 160,
  rail: 208,
  phrase: 220,
  paragraph: 340,
  signIn: 420,
  notice: 480,
  dialog: 560,
  tallDialog: 680,
  column: 720,
  desk: 1200,
};

/** Corners. */
export const RADIUS = {
  bar: 6,
  inner: 10,
  block: 14,
  panel: 22,
  pill: 999,
};

/** Font sizes. */
export const TEXT = {
  tab: 11,
  badge: 12,
  caption: 13,
  small: 14,
  note: 15,
  body: 16,
  heading: 18,
  action: 19,
  figure: 20,
  subtitle: 22,
  plate: 24,
  longAmount: 28,
  title: 30,
  amount: 40,
};

/** Line heights, each named for the text that usually has it. */
export const LEADING = {
  tab: 14,
  caption: 18,
  small: 20,
  body: 22,
  heading: 24,
  figure: 26,
  subtitle: 28,
  plate: 32,
  longAmount: 36,
  title: 38,
  amount: 48,
};

/** From this window width on, the tabs are a side rail and screens have two columns. */
export const DESK_FROM = 1000;
/** How far a card shrinks under a finger. */
export const PRESSED_SCALE = 0.975;
