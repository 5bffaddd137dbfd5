import fc from 'fast-check';
import { DAY, many, openWorld, START } from '@test/support/world';

async function hitOf(text, query) {
  const { app } = await openWorld({ a: text });
  const [hit] = (await app.search.find(query, {}, { limit: 5 })).items;
  return hit
    ? [
        hit.tier,
        ...hit.snippet.highlights.map(({ start, end }) => hit.snippet.text.slice(start, end)),
      ]
    : [];
}

test.each([
  ['Flight BA117 Gate 22', 'gate 2', ['prefix', 'Gate 22']],
  ['Flight BA117 Gate 22', 'gate 3', []],
  ['Crème brûlée maison', 'CREME mai', ['prefix', 'Crème', 'maison']],
  ['Große Straße', 'strasse', ['prefix', 'Straße']],
  ['Un bœuf entier', 'boeuf', ['prefix', 'bœuf']],
  ['Ｒｏｏｍ ４０２', 'room 402', ['prefix', 'Ｒｏｏｍ ４０２']],
  ['明日は京都駅で会いましょう', '京都', ['prefix', '京都']],
  ['明日は京都駅で会いましょう', '駅', ['prefix', '駅']],
  ['請保留您的發票以便退貨', '发票', ['prefix', '發票']],
  ['请保留您的发票以便退货', '票', ['prefix', '票']],
  ['내일부산역에서 만나요', '부산', ['prefix', '부산']],
  ['내일부산역에서 만나요', '역', ['prefix', '역']],
  ['駅前のバス乗り場', 'パス', []],
  ['Plate KX4821 parked', '4821', ['inside', '4821']],
  ['Ihre Gasrechnung', 'rechnung', ['inside', 'rechnung']],
  ['Call 020 7946 0018 now', '02079460018', ['inside', '020 7946 0018']],
  ['A white apple', 'tea', []],
  ['Dentist appointment', 'apointment', ['near', 'appointment']],
  ['Your c0nfirmation', 'confirmation', ['near', 'c0nfirmation']],
  ['Dentist appointment', '"apointment"', []],
  ['Green tea and black coffee', '"black coffee"', ['prefix', 'black coffee']],
  ['Green tea and black coffee', '"black tea"', []],
])('in "%s", %s finds %j', async (text, query, expected) => {
  expect(await hitOf(text, query)).toEqual(expected);
});

test('tiers come in order, and pages join without gaps or repeats', async () => {
  const { app } = await openWorld({
    twice: 'port ports',
    once: 'port',
    inside: 'airport',
    newer: 'report',
    near: 'pork',
  });
  const ids = [];
  for (let cursor; cursor !== null;) {
    const { items, next } = await app.search.find('port', {}, { cursor, limit: 2 });
    ids.push(...items.map((hit) => hit.shot.id));
    cursor = next;
  }
  expect(ids).toEqual(['twice', 'once', 'newer', 'inside', 'near']);
});

test('filters narrow a search, and list by themselves', async () => {
  const prepare = (ports) => ports.put('old', 'Coffee beans', { createdAt: START - 9 * DAY });
  const world = await openWorld(
    { small: 'Coffee\nTotal $4.00', large: 'Coffee\nTotal $80.00' },
    { prepare },
  );
  await world.remind('small');
  for (const query of ['coffee', '']) {
    expect(await world.find(query, { category: 'receipt' })).toEqual(['large', 'small']);
    expect(await world.find(query, { hasReminder: true })).toEqual(['small']);
    expect(await world.find(query, { amount: { min: 50 } })).toEqual(['large']);
    expect(await world.find(query, { period: { from: 0, to: START - DAY } })).toEqual(['old']);
  }
});

test.each([
  ['Visa card 4111 1111 1111 1111', 'visa', '4111'],
  ['Your verification code is 482913', '482913', '4829'],
  ['Router password: tulip-9-Garden', 'router', 'tulip'],
])('a list shows no secret of "%s"', async (text, query, secret) => {
  const { items } = await (await openWorld({ a: text })).app.search.find(query, {}, { limit: 5 });
  expect(items).toMatchObject([{ shot: { sensitive: true } }]);
  expect(JSON.stringify(items)).not.toMatch(secret);
});

test('any string is a safe query', async () => {
  const world = await openWorld({ a: 'Hello (world) "quoted" 東京 50% NEAR OR' });
  const unit = fc.oneof(
    fc.constantFrom(...'"\'*()-+^:;%_\\{}[]|.$ \0\ud800', ' OR ', ' NEAR', 'hello', '東', '𠮷'),
    fc.string({ unit: 'binary', maxLength: 1 }),
  );
  const property = fc.asyncProperty(fc.string({ unit, maxLength: 30 }), async (query) => {
    expect([[], ['a']]).toContainEqual(await world.find(query));
    for (const { start, end } of await world.app.search.highlights('a', query))
      expect(start).toBeLessThan(end);
  });
  await fc.assert(property, { seed: 1, numRuns: 1000, examples: [['a '.repeat(50_000)]] });
});

test('the first tier agrees with a naive search, in order, after additions and removals', async () => {
  const word = fc.string({ unit: fc.constantFrom(...'aab'), minLength: 1, maxLength: 7 });
  const texts = fc.sample(fc.array(word, { minLength: 3, maxLength: 40, size: 'max' }), {
    seed: 2,
    numRuns: 190,
  });
  const { app } = await openWorld(many(texts.length, (n) => texts[n].join(' ')));
  await app.library.remove(texts.flatMap((_, n) => (n % 7 === 0 ? `p${n}` : [])));
  const property = fc.asyncProperty(
    fc.uniqueArray(word, { minLength: 1, maxLength: 3 }),
    fc.integer({ min: 1, max: 30 }),
    async (terms, limit) => {
      fc.pre(terms.join(' ').length >= 2);
      const naive = texts
        .map((words, n) => ({
          n,
          counts: terms.map((term) => words.filter((one) => one.startsWith(term)).length),
        }))
        .filter(({ n, counts }) => n % 7 !== 0 && !counts.includes(0))
        .map(({ n, counts }) => ({ n, score: counts.reduce((sum, count) => sum + count) }))
        .sort((a, b) => b.score - a.score || b.n - a.n);
      const { items } = await app.search.find(terms.join(' '), {}, { limit });
      expect(items.filter((hit) => hit.tier === 'prefix').map((hit) => hit.shot.id)).toEqual(
        naive.slice(0, limit).map(({ n }) => `p${n}`),
      );
    },
  );
  await fc.assert(property, { seed: 3, numRuns: 400 });
});
