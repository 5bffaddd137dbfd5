/** The same region of two pictures, as brightness from 0 to 255, row by row. */
export interface Overlay {
  one: Uint8Array;
  other: Uint8Array;
  width: number;
}

/** How far the brightness of a spot may differ. */
export interface Tolerance {
  anywhere: number;
  /** Added for each step between the darkest and the brightest pixel around the spot. */
  byContrast: number;
}

/** A part of a row that must agree. Its ends are shares of the width. */
export interface Stretch {
  left: number;
  right: number;
  tolerance: Tolerance;
}

/** A spot is judged with the pixels this far around it, so a region's rim is not judged. */
export const REACH = 2;

/** Weighted 1-2-1 both ways. JPEG's ripples cancel out in it, and a stroke or a dot does not. */
function meanAround(pixels: Uint8Array, at: number, width: number): number {
  const rowAt = (middle: number): number =>
    (pixels[middle - 1] ?? 0) + 2 * (pixels[middle] ?? 0) + (pixels[middle + 1] ?? 0);
  return (rowAt(at - width) + 2 * rowAt(at) + rowAt(at + width)) / 16;
}

function contrastAround(pixels: Uint8Array, at: number, width: number): number {
  let darkest = 255;
  let brightest = 0;
  for (let down = -REACH; down <= REACH; down++)
    for (let across = -REACH; across <= REACH; across++) {
      const pixel = pixels[at + down * width + across] ?? 0;
      if (pixel < darkest) darkest = pixel;
      if (pixel > brightest) brightest = pixel;
    }
  return brightest - darkest;
}

function differsAt({ one, other, width }: Overlay, at: number, tolerance: Tolerance): boolean {
  const difference = Math.abs(meanAround(one, at, width) - meanAround(other, at, width));
  if (difference <= tolerance.anywhere) return false;
  const contrast = Math.max(contrastAround(one, at, width), contrastAround(other, at, width));
  return difference > tolerance.anywhere + tolerance.byContrast * contrast;
}

function differsIn(overlay: Overlay, row: number, { left, right, tolerance }: Stretch): boolean {
  const { one, other, width } = overlay;
  const { anywhere } = tolerance;
  const start = row * width + Math.max(REACH, Math.floor(left * width));
  const end = row * width + Math.min(width - REACH, Math.ceil(right * width));
  for (let at = start; at < end; at++) {
    // Nearly every pixel ends here, without a call. A phone has no JIT.
    const difference = (one[at] ?? 0) - (other[at] ?? 0);
    if (difference <= anywhere && difference >= -anywhere) continue;
    if (differsAt(overlay, at, tolerance)) return true;
  }
  return false;
}

/** One spot decides, since a decimal point would be lost in any average over the picture. */
export function areSamePixels(overlay: Overlay, stretchesOf: (row: number) => Stretch[]): boolean {
  for (let row = REACH; row < overlay.one.length / overlay.width - REACH; row++)
    if (stretchesOf(row).some((stretch) => differsIn(overlay, row, stretch))) return false;
  return true;
}
