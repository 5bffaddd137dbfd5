import { maxBy } from 'es-toolkit/array/maxBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { Language } from '@/core/api/model';
import { groupBy } from '../lists';
import { entriesOf, lazy, VOCABULARIES } from '.';

const LATIN = ['en', 'es', 'fr', 'de', 'it', 'pt'] as const;

/** Letters and endings that one language has, and the others hardly. */
const SPELLINGS: Partial<Record<Language, RegExp>> = {
  es: /[ñ¿¡]|ión|ía\b/gi,
  fr: /[œëîû]|è[a-z]|ée|eaux?\b/gi,
  de: /[äöüß]|ung\b|ungen\b/gi,
  it: /[òì]|zion[ei]\b|tà/gi,
  pt: /[ãõ]|ência/gi,
};
/** One character of these scripts says as much as this many Latin letters. */
const LETTERS_A_CHARACTER = 8;

/** Each single word of the vocabularies, with the languages that have it. */
const speakers = lazy(() => {
  const uses = LATIN.flatMap((language) => {
    const { common, dates, buttons, categories, labels, money } = VOCABULARIES[language];
    const lists = [
      dates.months,
      dates.weekdays,
      dates.relativeDays,
      buttons,
      labels.order,
      labels.phone,
      money.total,
    ];
    const topical = [
      ...lists,
      ...Object.values(categories).flatMap(({ sure, hints }) => [sure, hints]),
    ];
    const long = entriesOf(topical.join().replace(/[| ]/g, ',')).filter((word) => word.length > 3);
    return [...new Set([...entriesOf(common), ...long])].map((word) => ({ word, language }));
  });
  return groupBy(uses, ({ word }) => word);
});

const countOf = (text: string, pattern: RegExp): number =>
  text.length - text.replace(pattern, '').length;

function latinLanguage(plain: string, lower: string, own: Language | undefined): Language {
  const scores = new Map<Language, number>();
  for (const word of new Set(lower.match(/[a-z]+/g))) {
    for (const { language } of speakers().get(word) ?? [])
      scores.set(language, (scores.get(language) ?? 0) + Math.min(1, word.length / 3));
  }
  const accented = /[^\0-\x7f]|ung|zion|eau/.test(plain);
  const scoreOf = (language: Language): number => {
    const spellings =
      accented && SPELLINGS[language] ? (plain.match(SPELLINGS[language])?.length ?? 0) : 0;
    return (scores.get(language) ?? 0) + Math.min(spellings, 4) + (language === own ? 0.7 : 0);
  };
  return maxBy(LATIN, scoreOf) ?? 'en';
}

function hanLanguage(plain: string, own: Language | undefined): Language {
  const scoreOf = (language: Language): number =>
    sumBy(VOCABULARIES[language].common.split(', '), (word) => Number(plain.includes(word))) +
    (language === own ? 0.5 : 0);
  return scoreOf('ja') > scoreOf('zh') ? 'ja' : 'zh';
}

/** By script, then by words and spelling. The phone's own language settles a tie. */
export function detectLanguage(plain: string, lower: string, own: Language | undefined): Language {
  if (!/[\u3041-\ud7a3]/.test(plain)) return latinLanguage(plain, lower, own);
  const hangul = countOf(plain, /[가-힣]+/g);
  const kana = countOf(plain, /[ぁ-ゖァ-ヺ]+/g);
  const han = countOf(plain, /[\u3400-\u9fff]+/g);
  if ((hangul + kana + han) * LETTERS_A_CHARACTER < countOf(lower, /[a-z]+/g))
    return latinLanguage(plain, lower, own);
  if (hangul > kana && hangul * 2 > han) return 'ko';
  return kana * 12 > han ? 'ja' : hanLanguage(plain, own);
}
