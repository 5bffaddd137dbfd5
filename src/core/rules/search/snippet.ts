import { maxBy } from 'es-toolkit/array/maxBy';
import type { Snippet } from '@/core/api';
import type { Secret, Span } from '@/core/api/model';
import { maskNote, maskSecrets } from '../secrets';
import { highlightsIn } from './highlights';
import { NOTE_MARK } from './searched-words';

export interface Searched {
  text: string;
  note: string;
  words: string;
  secrets: readonly Secret[];
}

const LEAD = 24;
const LENGTH = 140;
const PLACES_TRIED = 12;

/** The matches around the place at which the most terms stand closest together. */
function bestPlace(found: readonly Span[][]): Span[] {
  const reach = LENGTH - LEAD;
  const tried = found.flatMap((spans) => spans.slice(0, found.length > 1 ? PLACES_TRIED : 1));
  const anchor = maxBy(tried, ({ start }) => {
    let score = 0;
    for (const spans of found) {
      const distance = (spans.find((span) => span.start >= start)?.start ?? Infinity) - start;
      if (distance < reach) score += 2 * reach - distance;
    }
    return score;
  });
  const from = anchor?.start ?? 0;
  return found.flat().filter(({ start }) => start >= from - LEAD && start < from + reach);
}

function cut(text: string, highlights: readonly Span[]): Omit<Snippet, 'source'> {
  const first = highlights[0] ?? { start: 0, end: 0 };
  let from = text.lastIndexOf('\n', first.start) + 1;
  let lead = '';
  if (first.start - from > LEAD) {
    const space = text.indexOf(' ', first.start - LEAD);
    from = space >= 0 && space < first.start ? space + 1 : first.start - LEAD / 2;
    lead = '…';
  }
  const to = Math.max(from + LENGTH, first.end);
  const shift = lead.length - from;
  return {
    text: lead + text.slice(from, to).replaceAll('\n', ' ') + (to < text.length ? '…' : ''),
    highlights: highlights
      .filter(({ start }) => start < to)
      .map(({ start, end }) => ({ start: start + shift, end: Math.min(end, to) + shift })),
  };
}

export function textHighlights({ text, words }: Searched, spans: readonly Span[]): Span[] {
  const mark = words.indexOf(NOTE_MARK);
  return highlightsIn(
    text,
    words,
    spans.filter((span) => span.start < mark),
  );
}

export function snippetOf(searched: Searched, found: readonly Span[][]): Snippet {
  const { text, note, words, secrets } = searched;
  const spans = bestPlace(found);
  const inText = textHighlights(searched, spans);
  if (inText.length > 0 || !note)
    return { ...cut(maskSecrets(text, secrets), inText), source: 'text' };
  const shift = words.indexOf(NOTE_MARK) + 1;
  const inNote = spans.map(({ start, end }) => ({ start: start - shift, end: end - shift }));
  const highlights = highlightsIn(note, words.slice(shift), inNote);
  return { ...cut(maskNote(note, searched), highlights), source: 'note' };
}
