import { concatBytes } from '@noble/hashes/utils.js';
import type { Pixels } from '@/core/rules/layout/visual-hash';
import { toUtf8 } from '@/core/rules/text/bytes';

/** One byte a pixel, from black to white. */
export interface Gray {
  width: number;
  height: number;
  data: Uint8Array;
}

/** From the top left corner, up to and not including `right` and `bottom`. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const widthOf = (box: Box): number => box.right - box.left;
export const heightOf = (box: Box): number => box.bottom - box.top;
export const areaOf = (box: Box): number => widthOf(box) * heightOf(box);
/** Negative where they overlap. */
export const gapBetween = (one: Box, other: Box): number =>
  Math.max(one.left, other.left) - Math.min(one.right, other.right);
export const sharedHeight = (one: Box, other: Box): number =>
  Math.min(one.bottom, other.bottom) - Math.max(one.top, other.top);
export const sharedArea = (one: Box, other: Box): number =>
  Math.max(0, -gapBetween(one, other)) * Math.max(0, sharedHeight(one, other));

/** What is transparent is laid on black or white, whichever the rest stands out from. */
function flatten(gray: Uint8Array, rgba: Pixels['data']): void {
  let balance = 0;
  for (let at = 0; at < gray.length; at++) balance += (gray[at]! - 128) * rgba[4 * at + 3]!;
  const ground = balance > 0 ? 0 : 255;
  for (let at = 0; at < gray.length; at++)
    gray[at] = ground + ((gray[at]! - ground) * rgba[4 * at + 3]!) / 255;
}

export function toGray({ width, height, data }: Pixels): Gray {
  const gray = new Uint8Array(width * height);
  const pixels = new Int32Array(data.buffer, data.byteOffset, gray.length);
  let common = -1;
  for (let at = 0; at < gray.length; at++) {
    const pixel = pixels[at]!;
    common &= pixel;
    gray[at] = ((pixel & 255) * 77 + ((pixel >> 8) & 255) * 150 + ((pixel >> 16) & 255) * 29) >> 8;
  }
  if (common >>> 24 !== 255) flatten(gray, data);
  return { width, height, data: gray };
}

/** Scales rows by a triangle filter, and turns the picture on its side, so that twice is a resize. */
function scaleAndTurn({ width, height, data }: Gray, length: number): Gray {
  const turned = new Uint8Array(length * height);
  const step = width / length;
  const reach = Math.max(1, step);
  const weights = new Float32Array(Math.ceil(2 * reach) + 2);
  for (let to = 0; to < length; to++) {
    const centre = (to + 0.5) * step - 0.5;
    const first = Math.max(0, Math.ceil(centre - reach));
    const count = Math.min(width - 1, Math.floor(centre + reach)) - first + 1;
    let total = 0;
    for (let tap = 0; tap < count; tap++)
      total += weights[tap] = 1.001 - Math.abs(first + tap - centre) / reach;
    for (let row = 0; row < height; row++) {
      let sum = 0;
      for (let tap = 0, at = row * width + first; tap < count; tap++)
        sum += data[at + tap]! * weights[tap]!;
      turned[to * height + row] = sum / total + 0.5;
    }
  }
  return { width: height, height: length, data: turned };
}

export function resize(gray: Gray, width: number, height: number): Gray {
  return scaleAndTurn(scaleAndTurn(gray, Math.max(1, Math.round(width))), height);
}

/** Puts a white margin around a picture. */
export function pad(gray: Gray, sides: number, ends: number): Gray {
  const [width, height] = [gray.width + 2 * sides, gray.height + 2 * ends];
  const data = new Uint8Array(width * height).fill(255);
  for (let row = 0; row < gray.height; row++)
    data.set(
      gray.data.subarray(row * gray.width, (row + 1) * gray.width),
      (row + ends) * width + sides,
    );
  return { width, height, data };
}

/** As much of a box, and of a margin around it, as lies within the picture. */
export function cropOf(gray: Gray, box: Box, margin = 0): Gray {
  const [left, top] = [Math.max(0, Math.round(box.left - margin)), Math.max(0, box.top - margin)];
  const width = Math.min(gray.width, Math.round(box.right + margin)) - left;
  const height = Math.min(gray.height, box.bottom + margin) - top;
  const data = new Uint8Array(width * height);
  for (let row = 0, at = top * gray.width + left; row < height; row++, at += gray.width)
    data.set(gray.data.subarray(at, at + width), row * width);
  return { width, height, data };
}

/** As a PGM file, which the engines decode with one copy. */
export function toFile({ width, height, data }: Gray): Uint8Array {
  return concatBytes(toUtf8(`P5\n${width} ${height}\n255\n`), data);
}
