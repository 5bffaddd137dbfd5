import type { Span } from '@/core/api/model';

export function overlap(one: Span, other: Span): boolean {
  return one.start < other.end && other.start < one.end;
}

export function spanOf(match: RegExpExecArray): Span {
  return { start: match.index, end: match.index + match[0].length };
}

/** Up to `reach` characters before an offset, on its line. */
export function lineBefore(text: string, at: number, reach: number): string {
  const before = text.slice(Math.max(0, at - reach), at);
  return before.slice(before.lastIndexOf('\n') + 1);
}

/** Up to `reach` characters from an offset, on its line. */
export function lineAfter(text: string, at: number, reach: number): string {
  return text.slice(at, at + reach).split('\n', 1)[0] ?? '';
}

/** Moves an offset back over a few of these characters. */
export function skipBack(text: string, at: number, characters: string): number {
  let start = at;
  while (start > 0 && at - start < 6 && characters.includes(text.charAt(start - 1))) start--;
  return start;
}

/** Moves an offset on over a few of these characters. */
export function skipOn(text: string, at: number, characters: string): number {
  let end = at;
  while (end < text.length && end - at < 6 && characters.includes(text.charAt(end))) end++;
  return end;
}

/** Matches a sticky expression at an offset. */
export function matchAt(sticky: RegExp, text: string, at: number): RegExpExecArray | null {
  sticky.lastIndex = at;
  return sticky.exec(text);
}

/** Keeps each span that overlaps none before it in the list, and puts them in the text's order. */
export function withoutOverlaps<Item extends Span>(spans: readonly Item[], length: number): Item[] {
  const taken = new Uint8Array(length);
  return spans
    .filter(
      ({ start, end }) => !taken.subarray(start, end).includes(1) && taken.fill(1, start, end),
    )
    .sort((a, b) => a.start - b.start);
}
