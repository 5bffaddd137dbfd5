import type { Asset, Fingerprint, Instant, Look } from '@/core/api/model';
import { secondOf } from '../calendar';
import { hashDistance } from '../layout/visual-hash';
import { sharedWords, wordSet } from '../text/similarity';
import { foldWords } from '../text/words';

/** Fewer words than this say nothing about a picture. */
const FEWEST_WORDS = 3;
const SKETCH_BINS = 32;
const EMPTY_BIN = 255;
/** Unrelated pictures still agree in most cells of their visual hashes. */
const CELL_WEIGHT = 4;

/** FNV-1a, with a last stir. Nothing here needs to resist an attack, and phones have no JIT. */
function hash32(text: string, multiplier = 0x01000193): number {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), multiplier);
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  return (hash ^ (hash >>> 13)) >>> 0;
}

const hex = (value: number, digits: number): string => value.toString(16).padStart(digits, '0');

export function shortHash(text: string): string {
  return hex(hash32(text), 8) + hex(hash32(text, 0x5bd1e995), 8);
}

/** A file's hash starts with its size, so most files can be ruled out unread. */
export const sizeIn = (hash: string): number => parseInt(hash, 10);

export function stampOf(asset: Asset): string {
  return asset.file?.stamp ?? `${asset.createdAt} ${asset.modifiedAt}`;
}

/** A phone uses its ids again after a reset, but not for a picture of the same second. */
export function originOnPhone(assetId: string, createdAt: Instant): string {
  return shortHash(`${assetId} ${secondOf(createdAt)}`);
}

/** What a listing tells of a picture. */
export function fingerprintOf(asset: Asset): Fingerprint {
  const { id: assetId, name, createdAt, modifiedAt, width, height, file } = asset;
  const origin = file ? file.serial && shortHash(file.serial) : originOnPhone(assetId, createdAt);
  const unknown = { hash: null, digest: null, sketch: null };
  return { assetId, name, createdAt, modifiedAt, width, height, origin, ...unknown };
}

/**
 * Each word's hash falls into one bin, and a bin keeps the top byte of its lowest hash. Two texts
 * agree in about the same share of bins as of words. All words with digits go into one last byte,
 * which is too little to tell a code or an amount from.
 */
function sketchOf(text: string): string | null {
  const all = [...wordSet(foldWords(text))];
  const words = all.filter((word) => !/\d/.test(word));
  if (words.length < FEWEST_WORDS) return null;
  const bins = Array<number>(SKETCH_BINS).fill(EMPTY_BIN);
  for (const word of words) {
    const hash = hash32(word);
    bins[hash % SKETCH_BINS] = Math.min(hash >>> 24, bins[hash % SKETCH_BINS] ?? EMPTY_BIN);
  }
  const numbers = hash32(all.filter((word) => /\d/.test(word)).join()) >>> 24;
  return [...bins, numbers].map((byte) => hex(byte, 2)).join('');
}

/** The bins of two sketches of words, side by side, without those that both leave empty. */
function binsOf(one: string, other: string): [number, number][] {
  const binAt = (sketch: string, at: number): number =>
    parseInt(sketch.slice(2 * at, 2 * at + 2), 16);
  return Array.from({ length: SKETCH_BINS }, (_, at): [number, number] => [
    binAt(one, at),
    binAt(other, at),
  ]).filter((pair) => Math.min(...pair) < EMPTY_BIN);
}

const isOfWords = (sketch: string | null): sketch is string =>
  sketch?.length === 2 * SKETCH_BINS + 2;

export interface Shown {
  width: number;
  height: number;
  text: string;
  visualHash: string | null;
}

export function lookOf({ width, height, text, visualHash }: Shown): Look {
  return {
    digest: text || visualHash ? shortHash(`${width} ${height} ${visualHash} ${text}`) : null,
    // A picture without words is sketched by its brightness.
    sketch: sketchOf(text) ?? visualHash,
  };
}

/** About the share of their words that two pictures have in common. Undefined where that cannot be told. */
export function likenessOf({ sketch: one }: Look, { sketch: other }: Look): number | undefined {
  if (!one || one.length !== other?.length) return undefined;
  if (!isOfWords(one)) return 1 - CELL_WEIGHT * hashDistance(one, other);
  const bins = binsOf(one, other);
  return bins.filter(([bin, otherBin]) => bin === otherBin).length / bins.length;
}

/**
 * A mark-up adds words and a crop takes some away, but neither swaps one for another. So a pass
 * with "URGENT" written on it is an edit, and the same pass with another name is not.
 */
export function isEditOf(text: string, otherText: string): boolean {
  const [words, otherWords] = [wordSet(foldWords(text)), wordSet(foldWords(otherText))];
  const shared = sharedWords(words, otherWords);
  return (
    shared >= FEWEST_WORDS &&
    shared === Math.min(words.size, otherWords.size) &&
    shared >= Math.max(words.size, otherWords.size) / 2
  );
}

/** The same test, where the text is erased. Added words can only lower a bin, and the numbers must be the same. */
export function seemsEditOf(one: Look, other: Look): boolean {
  if (!isOfWords(one.sketch) || !isOfWords(other.sketch)) return false;
  const bins = binsOf(one.sketch, other.sketch);
  return (
    one.sketch.slice(-2) === other.sketch.slice(-2) &&
    (likenessOf(one, other) ?? 0) >= 1 / 2 &&
    (bins.every(([bin, otherBin]) => bin <= otherBin) ||
      bins.every(([bin, otherBin]) => bin >= otherBin))
  );
}
