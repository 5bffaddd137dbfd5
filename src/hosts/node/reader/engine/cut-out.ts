import { sumBy } from 'es-toolkit/math/sumBy';
import type { Strip } from './find-lines';
import { cropOf, type Box, type Gray } from './gray';

export interface Cutout {
  box: Box;
  /** The line as Tesseract wants it: black on white, at full contrast, with no margin. */
  ink: Gray;
  /** The share of its ground that is one level. Near 1 in an interface, low in a photo. */
  plainness: number;
}

/** In line heights. */
export const lengthOf = ({ ink }: Pick<Cutout, 'ink'>): number => ink.width / ink.height;

function histogramOf(levels: Uint8Array, flip = 0): Uint32Array {
  const histogram = new Uint32Array(256);
  for (let at = 0; at < levels.length; at++) histogram[levels[at]! ^ flip]!++;
  return histogram;
}

function levelAt(histogram: Uint32Array, count: number): number {
  for (let level = 0, seen = 0; level < 255; level++)
    if ((seen += histogram[level]!) > count) return level;
  return 255;
}

function toInk(line: Gray, dark: boolean, inked: number): Omit<Cutout, 'box'> {
  const flip = dark ? 0 : 255;
  const histogram = histogramOf(line.data, flip);
  const ink = levelAt(histogram, 0.15 * inked);
  const ground = levelAt(histogram, (inked + line.data.length) / 2);
  const contrast = Math.max(1, ground - ink);
  const stretched = new Uint8ClampedArray(256).map(
    (_, level) => (((level ^ flip) - ink) * 270) / contrast,
  );
  const data = new Uint8Array(line.data.length);
  for (let at = 0; at < data.length; at++) data[at] = stretched[line.data[at]!]!;
  const tolerance = Math.max(3, Math.ceil(0.06 * contrast));
  const plain = histogram
    .subarray(Math.max(0, ground - tolerance), ground + tolerance + 1)
    .reduce((pixels, count) => pixels + count, 0);
  return { ink: { ...line, data }, plainness: plain / (data.length - inked) };
}

export function cutOut(gray: Gray, { left, top, right, bottom, dark, marks }: Strip): Cutout {
  const box = { left, top, right, bottom };
  const line = cropOf(gray, box, 1);
  const inked = Math.min(
    0.7 * line.data.length,
    sumBy(marks, (mark) => mark.area),
  );
  return { box, ...toInk(line, dark, inked) };
}

/** The ink of a line that comes with a margin. The margin shows which shade the ground has. */
export function inkWithin(line: Gray): Gray {
  const { width, height, data } = line;
  const all = histogramOf(data);
  const ground = levelAt(
    histogramOf(Uint8Array.of(...data.subarray(0, width), ...data.subarray(-width))),
    width,
  );
  const dark =
    ground - levelAt(all, 0.03 * data.length) > levelAt(all, 0.97 * data.length) - ground;
  const { ink } = toInk(line, dark, 0.15 * data.length);
  const isInked = (row: number): boolean =>
    ink.data.subarray(row * width, (row + 1) * width).some((level) => level < 128);
  let [top, bottom] = [Math.floor(0.35 * height), Math.ceil(0.65 * height)];
  while (top > 0.08 * height && isInked(top - 1)) top--;
  while (bottom < 0.92 * height && isInked(bottom)) bottom++;
  return cropOf(ink, { left: 0, right: width, top, bottom }, 1);
}
