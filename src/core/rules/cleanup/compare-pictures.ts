import type { PhotoLibrary, PictureView } from '@/core/api/ports';
import type { ComparedPicture } from './likeness';
import { isSameFormat, type PictureFormat } from './picture-format';
import { areSamePixels, REACH } from './same-pixels';
import { disputedLines, linesIn, type SteadyLine } from './steady-lines';
import { tolerancesFor } from './tolerances';

export type PixelSource = Pick<PhotoLibrary, 'greyPixels' | 'affordablePixels'>;

export type Comparison = 'same' | 'different' | 'unavailable';

/** Bounds how long a phone's screen stands still. */
const PIXELS_A_BAND = 200_000;

function wholeOf(size: PictureFormat, mostPixels: number): PictureView {
  const scale = Math.min(1, Math.sqrt(mostPixels / (size.width * size.height)));
  const [width, height] = [Math.ceil(size.width * scale), Math.ceil(size.height * scale)];
  return { width, height, region: { x: 0, y: 0, width, height } };
}

/** They overlap by their rims. Those with the most disputed lines come first, to end early. */
function bandsOf({ width, height }: PictureFormat, disputed: readonly SteadyLine[]): PictureView[] {
  const step = Math.ceil(PIXELS_A_BAND / width);
  const bands = Array.from({ length: Math.ceil(height / step) }, (_, index) => {
    const y = index * step;
    const end = Math.min(height, y + step + 2 * REACH);
    const disputes = linesIn({ top: y / height, bottom: end / height }, disputed).length;
    return { region: { x: 0, y, width, height: end - y }, disputes };
  });
  return bands
    .sort((one, other) => other.disputes - one.disputes)
    .map(({ region }) => ({ width, height, region }));
}

/** A shrunken whole shows a changed letter only where nothing else differs, as within one format. */
function viewsOf(
  one: ComparedPicture,
  other: ComparedPicture,
  affordablePixels: number,
): PictureView[] {
  const smaller = {
    ...one,
    width: Math.min(one.width, other.width),
    height: Math.min(one.height, other.height),
  };
  const whole = wholeOf(smaller, affordablePixels);
  if (whole.width === smaller.width || isSameFormat(one, other)) return [whole];
  return [whole, ...bandsOf(smaller, disputedLines(one.lines, other.lines))];
}

/** Lays two pictures of one shape over each other, at the size of the smaller. */
export async function comparePictures(
  photos: PixelSource,
  one: ComparedPicture,
  other: ComparedPicture,
): Promise<Comparison> {
  const stretchesOf = tolerancesFor(one, other);
  let isBlank = true;
  for (const view of viewsOf(one, other, photos.affordablePixels)) {
    const { height, region } = view;
    const [ofOne, ofOther] = await Promise.all(
      [one, other].map(({ id, stamp }) => photos.greyPixels({ id, stamp }, view)),
    );
    const expected = region.width * region.height;
    if (ofOne?.length !== expected || ofOther?.length !== expected) return 'unavailable';

    const overlay = { one: ofOne, other: ofOther, width: region.width };
    if (!areSamePixels(overlay, (row) => stretchesOf(region.y + row, height))) return 'different';
    isBlank &&= ofOne.every((pixel) => pixel === ofOne[0]);
  }
  // White text on a transparent ground vanishes when it is laid on white.
  return isBlank && one.lines.length > 0 ? 'unavailable' : 'same';
}
