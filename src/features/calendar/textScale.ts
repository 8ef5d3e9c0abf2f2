/** The bars under the grid take their height from it, so their text grows less than a page's. */
export const MAX_TEXT_SCALE = 1.3;
