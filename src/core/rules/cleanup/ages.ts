import type { Language } from '@/core/api/model';

/** Days are left out: "1 day ago" and "8 days ago" may be two payments of a weekly fee. */
const UNIT =
  '(?:s|se[cgk][a-z]*|m|mn|min[a-z]*|h|hrs?|hours?|horas?|heures?|std|stunden?|or[ae])\\b\\.?';
const LENGTH_OF_TIME = `(?:\\d\\d? ?|(?:an?|un[ae]?|uma?|einer) )${UNIT}`;

/** Patterns, in which `#` stands for a length of time. */
const AGES: Record<Language, string> = {
  en: '\\b# ago\\b|\\bjust now\\b',
  es: '\\bhace #|\\bhace un momento\\b',
  fr: "\\bil ?y ?a #|à l['’]instant\\b",
  de: '\\bvor #|\\bgerade eben\\b',
  it: '\\b# fa\\b|\\bpoco fa\\b',
  pt: '\\bh[áa] #|\\b# atr[áa]s\\b|\\bagora mesmo\\b',
  ja: '\\b\\d\\d? ?(?:秒|分|時間) ?前|たった今',
  zh: '\\b\\d\\d? ?(?:分[钟鐘]|小[时時]) ?前|刚刚|剛剛',
  ko: '\\b\\d\\d? ?(?:초|분|시간) ?전|방금(?: ?전)?',
};
const AGE = new RegExp(Object.values(AGES).join('|').replaceAll('#', LENGTH_OF_TIME), 'gi');

/** "5 min ago" changes by itself between two captures of one screen, so every age becomes one word. */
export function withoutAges(text: string): string {
  return text.replace(AGE, 'lately');
}
