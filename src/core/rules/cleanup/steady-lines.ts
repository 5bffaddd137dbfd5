import type { Page } from '@/core/api/model';
import { statusBarDepth } from '../layout/system-bars';
import { withoutAges } from './ages';
import type { PictureFormat } from './picture-format';

/** Runs across a picture. Its edges are shares of the height, so that resizing moves neither. */
export interface Strip {
  top: number;
  bottom: number;
}

export interface SteadyLine extends Strip {
  /** Shares of the width, with room on either side for a sign that was not read. */
  left: number;
  right: number;
  text: string;
  /** Without what changes by itself: the clock, the battery, or an age such as "5 min ago". */
  steadyText: string;
}

/** The share of its height that a tablet's or a desktop's bar takes. */
const MENU_BAR = 0.025;
/** Also a clock that lost a digit, as "9:4", which is why the page still holds it. */
const CLOCK_OR_BATTERY = /\b\d\d?:\d\d?(?: ?[AP]M)?|\b\d{1,3} ?%/g;

function statusBarOf(format: PictureFormat): Strip {
  return { top: 0, bottom: statusBarDepth(format) / format.height || MENU_BAR };
}

export function steadyLinesOf(page: Page, format: PictureFormat): SteadyLine[] {
  const firstBarcode = page.codes[0]?.start ?? Infinity;
  const bar = statusBarOf(format);
  return page.lines
    .filter(({ start }) => start < firstBarcode)
    .map(({ start, end, frame }): SteadyLine => {
      const text = page.text.slice(start, end);
      const [top, bottom] = [frame.y / format.height, (frame.y + frame.height) / format.height];
      const steady = bottom <= bar.bottom ? text.replace(CLOCK_OR_BATTERY, '') : withoutAges(text);
      const left = (frame.x - frame.height) / format.width;
      const right = (frame.x + frame.width + frame.height) / format.width;
      return { text, steadyText: steady.trim(), top, bottom, left, right };
    });
}

export function steadyTextOf(lines: readonly SteadyLine[]): string {
  return lines.flatMap(({ steadyText }) => steadyText || []).join('\n');
}

export function linesIn({ top, bottom }: Strip, lines: readonly SteadyLine[]): SteadyLine[] {
  return lines.filter((line) => line.top < bottom && top < line.bottom);
}

/** The lines that the other page does not have. */
export function disputedLines(
  one: readonly SteadyLine[],
  other: readonly SteadyLine[],
): SteadyLine[] {
  return one.filter((line) => !linesIn(line, other).some(({ text }) => text === line.text));
}

/**
 * Where two captures of one screen may differ: the status bar, and each row whose age has changed,
 * since a longer age moves its neighbours. The rest of such a strip must read the same in both.
 */
export function tickingStrips(
  one: readonly SteadyLine[],
  other: readonly SteadyLine[],
  format: PictureFormat,
): Strip[] {
  const changed = [...disputedLines(one, other), ...disputedLines(other, one)];
  return [
    statusBarOf(format),
    ...changed.filter(({ text, steadyText }) => text !== steadyText),
  ].filter((strip) => steadyTextOf(linesIn(strip, one)) === steadyTextOf(linesIn(strip, other)));
}
