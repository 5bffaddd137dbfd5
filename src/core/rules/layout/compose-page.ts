import type { Instant, Page, Recognition, RecognizedLine, Span } from '@/core/api/model';
import { spellCode } from '../details/codes';
import { isNoise, repairLine, scriptOf } from './repair';
import { buildRows, continuesLink, liesWithin } from './rows';
import { isSystemBar } from './system-bars';

/** A payload with control characters is a signed or packed ticket, and no text. */
const BINARY = /[\0-\x08\x0e-\x1f\x7f-\x9f\ufffd]/;

/** Turns what any engine saw into the text that is stored: rows in reading order, then barcodes. */
export function composePage(recognition: Recognition, takenAt: Instant): Page {
  const script = scriptOf(recognition.lines.map((line) => line.text).join(''));
  const lines = recognition.lines
    .map((line) => ({ ...line, text: repairLine(line.text, script) }))
    .filter((line) => !isNoise(line.text, line.confidence))
    // A barcode's pattern passes for letters.
    .filter(
      (line) => !recognition.barcodes.some(({ frame }) => frame && liesWithin(line.frame, frame)),
    );

  const page: Page = { text: '', lines: [], codes: [] };
  const append = (text: string, separator: string): Span => {
    if (page.text) page.text += separator;
    page.text += text;
    return { start: page.text.length - text.length, end: page.text.length };
  };
  let above: RecognizedLine | undefined;
  for (const all of buildRows(lines)) {
    if (isSystemBar(all, recognition)) continue;
    // With no number in its row, a lone currency sign is an icon.
    const row = all.some(({ text }) => /\d/.test(text))
      ? all
      : all.filter(({ text }) => !/^[$€£¥₩]$/.test(text));
    row.forEach((line, place) => {
      const separator =
        place > 0 ? ' ' : above && continuesLink(page.text, above, line) ? '' : '\n';
      page.lines.push({ ...append(line.text, separator), frame: line.frame });
      above = line;
    });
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
