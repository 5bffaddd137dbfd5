import { fileTypeOf, type Format } from './format';

/** A screenshot in under a kilobyte, so that a whole library fits in memory without its text. */
export interface Profile extends Format {
  key: number;
  fileHash: string | null;
  visualHash: string | null;
  /** One number for all of its words, and where they are few, for its visual hash too. */
  digest: number;
  /** A number for each two words that follow each other. */
  features: Int32Array;
}

export interface ProfileSource {
  key: number;
  name: string;
  width: number;
  height: number;
  /** With a space or a bar before each word, and after the last. */
  foldedWords: string;
  fileHash: string | null;
  visualHash: string | null;
}

const MOST_FEATURES = 128;
/** With fewer characters than this, the rows of the visual hash serve as further words. */
const LITTLE_TEXT = 80;

const FNV_PRIME = 0x01000193;
const [SPACE, BAR] = [' '.charCodeAt(0), '|'.charCodeAt(0)];
const HASH_ROW = /.{8}/g;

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
  const all = new Int32Array(features);
  // The lowest numbers are a sample in which a copy keeps the same features as its original.
  return {
    digest,
    features: all.length > MOST_FEATURES ? all.sort().slice(0, MOST_FEATURES) : all,
  };
}

/** The first row is left out, since it holds the status bar. */
function rowsAsWords(visualHash: string | null): string {
  const rows = visualHash?.match(HASH_ROW) ?? [];
  return rows
    .slice(1)
    .map((row) => `${row} `)
    .join('');
}

export function profileOf(source: ProfileSource): Profile {
  const { key, name, width, height, foldedWords, fileHash, visualHash } = source;
  const hashRows = foldedWords.length < LITTLE_TEXT ? rowsAsWords(visualHash) : '';
  const { digest, features } = digestWords(foldedWords + hashRows);
  return { key, width, height, fileType: fileTypeOf(name), fileHash, visualHash, digest, features };
}
