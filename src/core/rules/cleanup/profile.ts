import { fileTypeOf, type PictureFormat } from './picture-format';

/** A screenshot in under a kilobyte, so that a whole library fits in memory without its text. */
export interface Profile extends PictureFormat {
  key: number;
  fileHash: string | null;
  visualHash: string | null;
  /** One number for all of its words, and where they are few, for its visual hash too. */
  digest: number;
  wordCount: number;
  /** Each is a number for two words that follow each other. */
  features: number[];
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

/** After this many, a text's features are those with a number, and one in four of the others. */
const ENOUGH_FEATURES = 16;
const MOST_FEATURES = 128;
/** With fewer characters than this, the rows of the visual hash serve as further words. */
const LITTLE_TEXT = 80;

const FNV_PRIME = 0x01000193;
const [SPACE, BAR, NINE] = [' '.charCodeAt(0), '|'.charCodeAt(0), '9'.charCodeAt(0)];
const HASH_ROW = /.{8}/g;

/** One plain loop, since it runs over every character of the library and a phone has no JIT. */
function digestWords(words: string): Pick<Profile, 'digest' | 'wordCount' | 'features'> {
  const { imul } = Math;
  const { length } = words;
  const features: number[] = [];
  let [digest, wordCount, word, previousWord] = [0, 0, 0, 0];
  let followsNumber = false;
  for (let at = 1; at < length; at++) {
    const code = words.charCodeAt(at);
    if (code !== SPACE && code !== BAR) {
      word = imul(word ^ code, FNV_PRIME);
      continue;
    }
    const feature = imul(previousWord, FNV_PRIME) ^ word;
    const isNumber = words.charCodeAt(at - 1) <= NINE;
    // Chosen by their own bits, so that a copy keeps the same features as its original.
    if ((feature & 3) === 0 || isNumber || followsNumber || wordCount < ENOUGH_FEATURES)
      features.push(feature);
    digest = imul(digest, FNV_PRIME) ^ word;
    wordCount++;
    followsNumber = isNumber;
    previousWord = word;
    word = 0;
  }
  if (features.length > MOST_FEATURES) features.sort((one, other) => one - other);
  return { digest, wordCount, features: features.slice(0, MOST_FEATURES) };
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
  const { digest, wordCount, features } = digestWords(foldedWords + hashRows);
  return {
    key,
    width,
    height,
    fileType: fileTypeOf(name),
    fileHash,
    visualHash,
    digest,
    wordCount,
    features,
  };
}
