import { spellCode } from '../analysis/codes';
import type { Instant, Page, Recognition, Span } from '../model';
import { isNoise, repairLine, scriptOf } from './repair';
import { buildRows } from './rows';
import { isStatusBar } from './status-bar';

/** A payload with control characters is a signed or packed ticket, and no text. */
const BINARY = /[\0-\x08\x0e-\x1f\x7f-\x9f\ufffd]/;

/** Turns what any engine saw into the text that is stored: rows in reading order, then barcodes. */
export function composePage(recognition: Recognition, takenAt: Instant): Page {
  const script = scriptOf(recognition.lines.map((line) => line.text).join(''));
  const lines = recognition.lines
    .map((line) => ({ ...line, text: repairLine(line.text, script) }))
    .filter((line) => !isNoise(line.text, line.confidence));

  const page: Page = { text: '', lines: [], codes: [] };
  const append = (text: string, separator: string): Span => {
    if (page.text) page.text += separator;
    page.text += text;
    return { start: page.text.length - text.length, end: page.text.length };
  };
  for (const row of buildRows(lines)) {
    if (isStatusBar(row, recognition)) continue;
    row.forEach(({ text, frame }, place) =>
      page.lines.push({ ...append(text, place > 0 ? ' ' : '\n'), frame }),
    );
  }
  for (const { value, frame } of recognition.barcodes) {
    if (!value.trim() || BINARY.test(value) || page.codes.some((code) => code.value === value))
      continue;
    const span = append(spellCode(value, takenAt), '\n');
    page.codes.push({ ...span, value });
    if (frame) page.lines.push({ ...span, frame });
  }
  return page;
}
