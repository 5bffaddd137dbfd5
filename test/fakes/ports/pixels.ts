import type { Frame, Recognition, RecognizedLine } from '@/core/api/model';
import type { PictureView } from '@/core/api/ports';

const BITS = 8;
const WHITE = 255;

/** A character is a column of bars, one for each set bit of its code. */
function barsOf({ text, frame }: RecognizedLine): Frame[] {
  const [width, height] = [frame.width / text.length, frame.height / BITS];
  const bars: Frame[] = [];
  for (let place = 0; place < text.length; place++)
    for (let bit = 0; bit < BITS; bit++)
      if (text.charCodeAt(place) & (1 << bit))
        bars.push({ x: frame.x + place * width, y: frame.y + bit * height, width, height });
  return bars;
}

/** How much of a pixel lies between two edges. */
function shareOf(pixel: number, from: number, to: number): number {
  return Math.min(pixel + 1, to) - Math.max(pixel, from);
}

/** Prints lines in black on white, with no need for a font. */
export function printLines(
  { lines, width, height }: Pick<Recognition, 'lines' | 'width' | 'height'>,
  view: PictureView,
): Uint8Array {
  const { region } = view;
  const [across, down] = [view.width / width, view.height / height];
  const pixels = new Uint8ClampedArray(region.width * region.height).fill(WHITE);
  for (const bar of lines.flatMap(barsOf)) {
    const [left, top] = [bar.x * across - region.x, bar.y * down - region.y];
    const [right, bottom] = [left + bar.width * across, top + bar.height * down];
    for (let y = Math.max(0, Math.floor(top)); y < Math.min(bottom, region.height); y++)
      for (let x = Math.max(0, Math.floor(left)); x < Math.min(right, region.width); x++) {
        const at = y * region.width + x;
        pixels[at] = (pixels[at] ?? 0) - WHITE * shareOf(x, left, right) * shareOf(y, top, bottom);
      }
  }
  return new Uint8Array(pixels.buffer);
}
