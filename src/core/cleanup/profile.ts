import { captureStampOf, fileTypeOf } from './copy-names';
import type { Format } from './format';
import { CELLS_A_HASH_ROW, hashBelowStatusBar } from './likeness';

/** A screenshot in under a kilobyte, so that a whole library fits in memory without its text. */
export interface Profile extends Format {
  key: number;
  /** One number for all of its words, and where they are few, for its visual hash too. */
  digest: number;
  /** The date and time, or the running number, in its file's name. */
  capture: string | undefined;
  /** A number for each two words that follow each other, in rising order. */
  features: Int32Array;
}

export interface ProfileSource {
  key: number;
  name: string;
  width: number;
  height: number;
  /** With a space or a bar before each word, and after the last. */
  foldedWords: string;
  hash: string | null;
}

const MOST_FEATURES = 128;
/** With fewer characters than this, the rows of the visual hash serve as further words. */
const LITTLE_TEXT = 80;

const FNV_PRIME = 0x01000193;
const [SPACE, BAR] = [' '.charCodeAt(0), '|'.charCodeAt(0)];
const HASH_ROW = new RegExp(`.{${CELLS_A_HASH_ROW}}`, 'g');

/** One plain loop, since it runs over every character of the library and a phone has no JIT. */
function digestWords(words: string): Pick<Profile, 'digest' | 'features'> {
  const { imul } = Math;
  const features: number[] = [];
  let digest = 0;
  let previousWord = 0;
  let word = 0;
  for (let at = 1; at < words.length; at++) {
    const code = words.charCodeAt(at);
    if (code !== SPACE && code !== BAR) {
      word = imul(word ^ code, FNV_PRIME);
      continue;
    }
    features.push(imul(previousWord, FNV_PRIME) ^ word);
    digest = imul(digest, FNV_PRIME) ^ word;
    previousWord = word;
    word = 0;
  }
  return { digest, features: new Int32Array(features).sort().slice(0, MOST_FEATURES) };
}

export function profileOf({ key, name, width, height, foldedWords, hash }: ProfileSource): Profile {
  const hashRows =
    foldedWords.length < LITTLE_TEXT ? hashBelowStatusBar(hash).replace(HASH_ROW, '$& ') : '';
  const { digest, features } = digestWords(foldedWords + hashRows);
  const [fileType, capture] = [fileTypeOf(name), captureStampOf(name)];
  return { key, width, height, fileType, capture, digest, features };
}
