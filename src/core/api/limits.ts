/** A capture of 1,440 by 20,000 pixels has under a third of this. */
export const MAX_PIXELS = 100_000_000;

/** In characters. A dense capture 20,000 pixels tall holds about a tenth of this. */
export const MAX_TEXT_LENGTH = 200_000;

/** Of what is typed. Notes that were joined may be longer, and are never cut. */
export const MAX_NOTE_LENGTH = 5_000;

/** The most files in one request for hashes. */
export const HASHED_A_STEP = 100;
