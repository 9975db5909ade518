/** An address has no spaces, so larger text breaks it in the middle of a word. */
export const MAX_EMAIL_FONT_SCALE = 1.3;
