import { LANGUAGES } from '@/core/api/model';
import { suggestFilters } from '@/core/rules/search/suggest-filters';
import { CATALOG } from '@/i18n/catalog';
import { createTranslate } from '@/i18n/translate';

const placeholders = (text) => (text.match(/{{\w+}}/g) ?? []).sort();

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
  const singular = new Intl.PluralRules(language).select(1) === 'one';
  const keys = Object.keys(CATALOG.en).filter((key) => singular || !key.endsWith('_one'));
  const shapeOf = (strings) => keys.map((key) => [key, strings[key] && placeholders(strings[key])]);

  test('has every string, with the same values to fill in', () => {
    expect(shapeOf(CATALOG[language])).toEqual(shapeOf(CATALOG.en));
  });

  test('leaves no sentence in English', () => {
    expect(
      keys.filter(
        (key) => CATALOG.en[key].length > 24 && CATALOG[language][key] === CATALOG.en[key],
      ),
    ).toEqual([]);
  });
});

test.each([
  ['en', 1, '1 screenshot'],
  ['en', 0, '0 screenshots'],
  ['fr', 0, '0 capture'],
  ['es', 1_000_000, '1000000 capturas'],
  ['ja', 1, '1枚'],
])('%s counts %d as "%s"', (language, count, text) => {
  expect(createTranslate(language)('common.screenshots', { count })).toBe(text);
});

test('typed text stays text in a sentence', () => {
  const query = '<b>$t(app.name) {{query}} $&';
  expect(createTranslate('en')('search.none', { query })).toBe(
    `No screenshots contain '${query}'.`,
  );
});

test.each(LANGUAGES)('the search that the %s hint proposes is understood', (language) => {
  const [, example] = /[“«„「‘](.+)[”»“」’]/.exec(CATALOG[language]['search.introHint']);
  const [first] = suggestFilters(example.trim(), {
    language,
    locale: language,
    now: new Date(2027, 2, 9).getTime(),
  });
  expect(first).toMatchObject({
    rest: '',
    filter: { category: 'receipt', period: { from: new Date(2027, 1, 1).getTime() } },
  });
});
