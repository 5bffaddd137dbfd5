import { analyze } from '@/core/rules/analysis/analyze';

/** A Wednesday. */
export const TAKEN_AT = new Date(2027, 0, 6, 12).getTime();

export function analysisOf(text: string, locale = 'en-US') {
  return analyze({ text, lines: [], codes: [] }, { locale, takenAt: TAKEN_AT });
}

/**
 * Reads a table of cases. A line `[de-DE]` sets the phone's locale. A case is `text ⇒ expected`,
 * with `⏎` for a line break and ` | ` between expected values.
 */
export function casesOf(table: string): [text: string, locale: string, expected: string[]][] {
  let locale = 'en-US';
  return table.split('\n').flatMap((line) => {
    locale = /^\s*\[(\w+-\w+)\]$/.exec(line)?.[1] ?? locale;
    const [text, expected] = line.split('⇒').map((part) => part.trim());
    return expected === undefined
      ? []
      : [[text.replaceAll('⏎', '\n'), locale, expected ? expected.split(' | ') : []]];
  });
}

export function testDetails(kind: string, table: string) {
  test.each(casesOf(table))('%j on a phone in %s', (text, locale, expected) => {
    const details = analysisOf(text, locale).details.filter((detail) => detail.kind === kind);
    expect(details.map((detail) => detail.normalized)).toEqual(expected);
  });
}
