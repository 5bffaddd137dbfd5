/** A capture of 1,440 by 20,000 pixels has under a third of this. */
export const MAX_PIXELS = 100_000_000;

/** In characters. A dense capture 20,000 pixels tall holds about a tenth of this. */
export const MAX_TEXT_LENGTH = 200_000;

export const MAX_NOTE_LENGTH = 5_000;

/** In bytes: about 100,000 screenshots. */
export const MAX_BACKUP_SIZE = 250_000_000;
