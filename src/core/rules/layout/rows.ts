import type { Frame, RecognizedLine } from '@/core/api/model';

export const middleOf = ({ y, height }: Frame): number => y + height / 2;

/** Two lines share a row when the middle of the smaller lies within the taller, and neither covers the other. */
function shareARow(one: Frame, other: Frame): boolean {
  const level =
    Math.abs(middleOf(one) - middleOf(other)) < 0.45 * Math.max(one.height, other.height);
  const covered = Math.min(one.x + one.width, other.x + other.width) - Math.max(one.x, other.x);
  return level && covered < 0.5 * Math.min(one.width, other.width);
}

/** Top to bottom, each from left to right, so that "Total" and its amount come together. */
export function buildRows(lines: readonly RecognizedLine[]): RecognizedLine[][] {
  const rows: RecognizedLine[][] = [];
  for (const line of [...lines].sort((a, b) => middleOf(a.frame) - middleOf(b.frame))) {
    const row = rows[rows.length - 1];
    if (row?.every((other) => shareARow(other.frame, line.frame))) row.push(line);
    else rows.push([line]);
  }
  return rows.map((row) => row.sort((a, b) => a.frame.x - b.frame.x));
}

/** Whether a line is the rest of a link that the line above had no room for. `text` ends with that line. */
export function continuesLink(text: string, above: RecognizedLine, line: RecognizedLine): boolean {
  const [upper, lower] = [above.frame, line.frame];
  const wrapped =
    Math.abs(lower.x - upper.x) < upper.height &&
    lower.y - upper.y < 1.8 * upper.height &&
    lower.width < upper.width + upper.height;
  if (!wrapped || above.text.length < 20 || above.text.slice(-20).includes(' ')) return false;
  const rest = line.text.split(' ')[0] ?? '';
  const isAnother = /:\/\/|^[\w-]+(?:\.[\w-]+)*\.(?:com|org|net|[a-z]{2})(?:\/|$)|^[\d./-]+$/.test(
    rest,
  );
  return (
    /https?:\/\/\S+$/.test(text.slice(-2000)) && /\w[/=?&_%-]|[/=?&_%-]\w/.test(rest) && !isAnother
  );
}

export function liesWithin(inner: Frame, outer: Frame): boolean {
  const beside =
    inner.x < outer.x - inner.height ||
    inner.x + inner.width > outer.x + outer.width + inner.height;
  return !beside && Math.abs(middleOf(inner) - middleOf(outer)) < outer.height / 2;
}
