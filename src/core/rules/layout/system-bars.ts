import type { RecognizedLine } from '@/core/api/model';
import { middleOf } from './rows';

/** No phone is squarer than this, so a squarer picture was cropped. */
const PHONE_SHAPE = 1.6;
/** The bar's text lies above this share of the width, even beside a camera cut-out. */
const BAR_DEPTH = 0.1;
const CLOCK = /(?<!\d)[0-2]?\d[:.][0-5]\d(?: ?[AP]M)?/i;
const INDICATORS = /\d{1,3} ?%|\b(?:[345]G|LTE|VoLTE|Wi-?Fi|VPN|[KM]B\/s)\b/gi;
/** Room for a carrier's name, and for icons that were read as letters. */
const MOST_OTHER_LETTERS = 14;

/** How far down a status bar may reach. Zero for a picture that cannot have one. */
export function statusBarDepth({ width, height }: { width: number; height: number }): number {
  return height < PHONE_SHAPE * width ? 0 : BAR_DEPTH * width;
}

function isStatusBar(
  row: readonly RecognizedLine[],
  picture: { width: number; height: number },
): boolean {
  if (row.some((line) => middleOf(line.frame) > statusBarDepth(picture))) return false;
  const text = row.map((line) => line.text).join(' ');
  if (/[$€£¥₩] ?\d+[.,]\d\d/.test(text)) return false;
  const rest = text.replace(CLOCK, '').replace(INDICATORS, '');
  return rest !== text && (rest.match(/\p{L}{3,}/gu) ?? []).join('').length <= MOST_OTHER_LETTERS;
}

/** The status bar, or the icons of either bar, which come out as stray letters at the very edge. */
export function isSystemBar(
  row: readonly RecognizedLine[],
  picture: { width: number; height: number },
): boolean {
  const edge = 0.75 * statusBarDepth(picture);
  const isIcon = ({ text, frame }: RecognizedLine): boolean =>
    middleOf(frame) < edge
      ? /^\d{3,6}$|^\W*\w{0,2}\W*$/.test(text) && !/[\u3041-\ud7a3]{2}|[$€£¥₩]/.test(text)
      : edge > 0 &&
        middleOf(frame) > picture.height - edge &&
        /^[<>@©]?[A-Za-z04]{1,2}$/.test(text);
  return row.every(isIcon) || isStatusBar(row, picture);
}
