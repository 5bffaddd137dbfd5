import { suggestFilters } from '@/core/rules/search/suggest-filters';

const now = new Date(2027, 0, 6, 12).getTime();
const month = (year, number) => ({
  from: new Date(year, number - 1).getTime(),
  to: new Date(year, number).getTime(),
});
const suggest = (query, language = 'en') =>
  suggestFilters(query, { language, locale: 'en-US', now });

test.each([
  ['en', 'receipts last month', 'travel in March', 'over $50', 'USD'],
  ['es', 'recibos del mes pasado', 'viajes en marzo', 'más de 50 €', 'EUR'],
  ['fr', 'reçus du mois dernier', 'voyages en mars', 'plus de 50 €', 'EUR'],
  ['de', 'Belege vom letzten Monat', 'Reisen im März', 'über 50 €', 'EUR'],
  ['it', 'scontrini del mese scorso', 'viaggi a marzo', 'oltre 50 euro', 'EUR'],
  ['pt', 'recibos do mês passado', 'viagens em março', 'acima de R$ 50', 'BRL'],
  ['ja', '先月のレシート', '3月の旅行', '50円以上', 'JPY'],
  ['zh', '上個月的收據', '三月的旅行', '超过50元', 'CNY'],
  ['ko', '지난달 영수증', '3월 여행', '50원 이상', 'KRW'],
])('understands %s', (language, receipts, travel, amount, currency) => {
  expect(suggest(receipts, language)[0]).toEqual({
    filter: { category: 'receipt', period: month(2026, 12) },
    rest: '',
  });
  expect(suggest(travel, language)[0]).toEqual({
    filter: { category: 'travel', period: month(2026, 3) },
    rest: '',
  });
  expect(suggest(amount, language)).toEqual([
    { filter: { amount: { min: 50, currency } }, rest: '' },
  ]);
});

test('leaves the other words as the query, and offers each filter alone too', () => {
  expect(suggest('coffee receipts under 10').map(({ rest }) => rest)).toEqual([
    'coffee',
    'coffee under 10',
    'coffee receipts',
  ]);
});

test.each(['gate 22', 'network', 'mar', '$50', 'game over'])('sees no filter in %j', (query) => {
  expect(suggest(query)).toEqual([]);
});
