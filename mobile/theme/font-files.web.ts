/** The page loads Inter itself, cut down to Latin and ₹: 40 kB in place of 690. */
export const FONT_FILES = {};
