import { foldWords } from '../text/words';

/** Parts the text's words from the note's, so that no match runs from one into the other. */
export const NOTE_MARK = '\n';

/** All that a screenshot can be found by, folded. Null where it has neither text nor note. */
export function searchedWords(text: string | null, note: string | null): string | null {
  return text || note ? foldWords(text ?? '') + NOTE_MARK + foldWords(note ?? '') : null;
}
