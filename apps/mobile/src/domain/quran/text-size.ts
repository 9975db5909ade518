/** The reader's Arabic font size. At the maximum, the longest word still fits a 320 dp screen. */
export const MIN_TEXT_SIZE = 20;
export const MAX_TEXT_SIZE = 44;
export const DEFAULT_TEXT_SIZE = 28;
