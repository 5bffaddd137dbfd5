import { sumBy } from 'es-toolkit/math/sumBy';
import type { Detail, Span } from '@/core/api/model';
import { overlap, spanOf } from '../text/spans';
import { shorten, substanceOf } from './title';

const MOST_PARTS = 3;
const LONGEST_PART = 160;
const PARTS_TRIED = 80;
/** A long line that the next one continues in lower case, or in Chinese or Japanese, was wrapped. */
const WRAP = /([^\n]{24}[a-zà-ÿ,])\n(?=[a-zà-ÿ])|([\u3041-\u9fff、，]{14})\n(?=[\u3041-\u9fff])/g;
const SENTENCE = /\S.*?(?:[。！？]|(?<=[a-zà-ÿ가-힣]{3}|[)”"])[.!?](?= [^a-z\d])|$)/gm;
const TOPIC_WORD = /[a-zà-ÿ]{5,}|[\u3400-\ud7a3]{2}/g;

interface Material {
  /** The text without its secrets. */
  masked: string;
  title: string | null;
  details: readonly Detail[];
}

/** Up to three sentences or key lines, in the text's order, one a line. */
export function summarize({ masked, title, details }: Material): string | null {
  const flowing = masked.replace(WRAP, '$1$2 ');
  const parts: (Span & { text: string; words: string[] })[] = [];
  const uses = new Map<string, number>();
  for (const match of flowing.matchAll(SENTENCE)) {
    const words = [...new Set(match[0].toLowerCase().match(TOPIC_WORD))];
    for (const word of words) uses.set(word, (uses.get(word) ?? 0) + 1);
    if (parts.push({ ...spanOf(match), text: match[0], words }) === PARTS_TRIED) break;
  }
  // The total, and the first detail of each other kind.
  const key = details.filter(
    (detail) => detail.isTotal || details.find(({ kind }) => kind === detail.kind) === detail,
  );

  const scored = parts.map((part, place) => {
    const substance = substanceOf(part.text);
    const held = key.filter((detail) => overlap(detail, part));
    if (part.text.includes('•••') || (substance < 3 && held.length === 0))
      return { ...part, score: 0 };
    const recurring = sumBy(part.words, (word) => Number((uses.get(word) ?? 0) > 1));
    const score =
      Math.min(substance, 60) / 30 +
      Math.min(recurring, 4) / 4 +
      sumBy(held, (detail) => (detail.isTotal ? 4 : detail.kind === 'price' ? 0.5 : 1.5)) +
      (title && part.text.includes(title) ? 2 : 0) +
      1 / (2 + place);
    return { ...part, score };
  });
  const distinct = new Map<string, Span>();
  for (const part of scored.sort((a, b) => b.score - a.score)) {
    if (part.score > 0 && distinct.size < MOST_PARTS && !distinct.has(part.text))
      distinct.set(part.text, part);
  }
  const chosen = [...distinct].sort(([, a], [, b]) => a.start - b.start);
  return chosen.map(([text]) => shorten(text, LONGEST_PART)).join('\n') || null;
}
