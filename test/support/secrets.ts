import { maskSecrets } from '@/core/rules/secrets';
import { analysisOf } from './analysis';

/** Reads a table with a text on each line. `⏎` is a line break, and `⟦…⟧` marks a secret. */
function textsOf(table: string): string[] {
  const lines = table.split('\n').map((line) => line.trim());
  return lines.filter(Boolean).map((line) => line.replaceAll('⏎', '\n'));
}

/** Expects all that is marked to be hidden, and nothing else. Answers with the kinds found. */
function kindsHiddenIn(marked: string): string[] {
  const text = marked.replace(/[⟦⟧]/g, '');
  const { secrets } = analysisOf(text);
  const shown = maskSecrets(text, secrets).replace(/[•\s]/g, '');
  expect(shown).toBe(marked.replace(/⟦[^⟧]*⟧|[•\s]/g, ''));
  return [...new Set(secrets.map(({ kind }) => kind))];
}

export function testSecrets(table: string): void {
  test.each(textsOf(table))('is hidden in %j', (marked) => void kindsHiddenIn(marked));
}

export function testOneTimeCodes(table: string): void {
  test.each(textsOf(table))('is hidden, and short-lived, in %j', (marked) => {
    expect(kindsHiddenIn(marked)).toEqual(['code']);
  });
}

export function testLastingSecrets(table: string): void {
  test.each(textsOf(table))('is hidden, and lasting, in %j', (marked) => {
    expect(kindsHiddenIn(marked)).not.toContain('code');
  });
}

export function testLookAlikes(table: string): void {
  test.each(textsOf(table))('is left alone in %j', (text) => {
    expect(maskSecrets(text, analysisOf(text).secrets)).toBe(text);
  });
}
