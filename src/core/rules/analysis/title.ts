import { maxBy } from 'es-toolkit/array/maxBy';
import type { Detail, PlacedLine, Span } from '@/core/api/model';
import { inAllLanguages, lazy } from '../languages';
import { upperMedian } from '../lists';
import { fold } from '../text/fold';
import { spanOf } from '../text/spans';

const LONGEST = 60;
const LINES_TRIED = 40;
const CLOCK = /\d{1,2}[:.]\d\d(?: ?[ap]m)?/gi;
const NOT_LETTERS = /[^A-Za-zÀ-ɏ\u0370-\u1fff\u3041-\ud7a3]+/g;

const chrome = lazy(
  () =>
    new Set(
      inAllLanguages(
        (words) => `${words.buttons}, ${words.dates.relativeDays.replaceAll('|', ',')}`,
      ),
    ),
);

/** How much a line says, in Latin letters. Nothing for a clock or a button's label. */
export function substanceOf(line: string): number {
  const words = line.replace(CLOCK, '').replace(NOT_LETTERS, ' ').trim();
  if (words.length < 40) {
    const folded = fold(words);
    if (chrome().has(folded) || folded.split(' ').every((word) => chrome().has(word))) return 0;
  }
  return words.replace(/[\u3041-\ud7a3]/g, '..').length;
}

export function shorten(line: string, longest: number): string {
  if (line.length <= longest) return line;
  const space = line.lastIndexOf(' ', longest - 1);
  return `${line.slice(0, space > longest / 2 ? space : longest - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

/** The line that is large, early, and made of words. `masked` is the text without its secrets. */
export function chooseTitle(
  masked: string,
  placed: readonly PlacedLine[],
  details: readonly Detail[],
): string | null {
  const lines: (Span & Partial<PlacedLine>)[] =
    placed.length > 0 ? [...placed] : [...masked.matchAll(/.+/g)].map(spanOf);
  const usual = upperMedian(placed.map((line) => line.frame.height)) || 1;
  const candidates = lines.slice(0, LINES_TRIED).flatMap(({ start, end, frame }, place) => {
    const text = masked.slice(start, end).trim();
    const substance = substanceOf(text);
    if (substance < 3 || text.includes('•••')) return [];
    const isDetail = details.some(
      (detail) => Math.min(end, detail.end) - Math.max(start, detail.start) > text.length / 2,
    );
    const size = Math.min((frame?.height ?? usual) / usual, 2);
    const wordiness = Math.min(1, substance / text.length) * Math.min(1, 0.5 + substance / 16);
    const flaws = Number(isDetail) + Number(text.length > LONGEST) + Number(/^[a-z]/.test(text));
    return [{ text, score: (size * wordiness * 0.65 ** flaws) / (1 + place / 12) }];
  });
  const best = maxBy(candidates, ({ score }) => score);
  return best ? shorten(best.text.replace(/^[<‹←•·\s]+|[>›:\s]+$/g, ''), LONGEST) : null;
}
