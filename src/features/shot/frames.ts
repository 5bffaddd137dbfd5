import type { Frame, Page, PlacedLine, Span } from '@/core/api/model';

const WIDE = /[\u1100-\u11ff\u2e80-\ud7a3\uff01-\uff60]/;
const NARROW = /[\s!'(),./:;Ifijlrt|]/;
const BROAD = /[%@A-HJ-Zmw]/;

/** Roughly how wide a text is set, in ems: recognisers place lines, not letters. */
function advance(text: string): number {
  let width = 0;
  for (const letter of text) {
    width += WIDE.test(letter) ? 1 : NARROW.test(letter) ? 0.3 : BROAD.test(letter) ? 0.72 : 0.57;
  }
  return width;
}

export function overlaps(one: Span, other: Span): boolean {
  return one.start < other.end && other.start < one.end;
}

/** Where stretches of the text stand on the picture: a frame for each line that they touch. */
export function framesOf(
  { text, lines }: Pick<Page, 'text' | 'lines'>,
  spans: readonly Span[],
): Frame[] {
  return spans.flatMap((span) =>
    lines
      .filter((line) => overlaps(line, span))
      .map(({ start, end, frame }) => {
        const scale = frame.width / advance(text.slice(start, end));
        const from = Math.max(start, span.start);
        return {
          ...frame,
          x: frame.x + scale * advance(text.slice(start, from)),
          width: scale * advance(text.slice(from, Math.min(end, span.end))),
        };
      }),
  );
}

/** The line nearest to a point of the picture, if one is within reach of it. */
export function lineAt(
  lines: readonly PlacedLine[],
  point: { x: number; y: number },
  reach: number,
): PlacedLine | null {
  let nearest: PlacedLine | null = null;
  let least = reach;
  for (const line of lines) {
    const { x, y, width, height } = line.frame;
    const distance = Math.hypot(
      Math.max(x - point.x, 0, point.x - x - width),
      Math.max(y - point.y, 0, point.y - y - height),
    );
    if (distance < least) [nearest, least] = [line, distance];
  }
  return nearest;
}
