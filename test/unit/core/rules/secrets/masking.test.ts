import fc from 'fast-check';
import { MAX_TEXT_LENGTH } from '@/core/api/limits';
import { maskSecrets } from '@/core/rules/secrets';
import { analysisOf, casesOf } from '@test/support/analysis';
import { openWorld } from '@test/support/world';

test.each(
  casesOf(`
    Your verification code is 482913 ⇒ code
    The door code is 4821 ⇒ pin
    Your parcel is in the locker. Verification code: 482913 ⇒ pin
    Your one-time code is 482913. Give it to the courier. ⇒ pin
    Password: hunter22 ⇒ password
    4111 1111 1111 1111 CVV 123 ⇒ card | card
    Backup verification codes⏎482913⏎771204 ⇒ recovery | recovery
    API key: 0a1b2c3d4e5f6a7b8c9d ⇒ key
    Your login code is 482913⏎Your password is hunter22 ⇒ code | password
  `),
)('the kinds of secret in %j', (text, locale, expected) => {
  expect(analysisOf(text, locale).secrets.map(({ kind }) => kind)).toEqual(expected);
});

describe('a secret that occurs again', () => {
  const filler = 'We talked about the weather for a while, and then about lunch.\n'.repeat(6);

  test.each(
    casesOf(`
      Your verification code is 482913 ⇒ I typed 482913 twice | I typed •••••• twice
      Your verification code is 482913 ⇒ so 482 913, or 48-29-13 | so •••••••, or ••••••••
      認証コード：482913 ⇒ ４８２９１３です | ••••••です
      Door code: 4821# ⇒ was it 4821? | was it ••••?
      Password: Tulip22 ⇒ TULIP22 again | ••••••• again
      Card 4111111111111111 ⇒ ref 4111 1111 1111 1111 | ref •••••••••••••••••••
      Door code: 4821 ⇒ invoice 9948213 | invoice 9948213
      Password: rain ⇒ take the train | take the train
      Your PIN is 2027 ⇒ see you on 4 March 2027 | see you on 4 March 2027
    `),
  )('after %j', (statement, locale, [again, expected]) => {
    const text = `${statement}\n${filler}${again}`;
    expect(maskSecrets(text, analysisOf(text, locale).secrets).split('\n').at(-1)).toBe(expected);
  });

  test('is in neither the title nor the summary', () => {
    const { title, summary } = analysisOf(
      `Remember Marmalade for the weekend\n${filler}The wifi password is marmalade`,
    );
    expect(summary).toContain('weather');
    expect(`${title} ${summary}`).not.toMatch(/marmalade/i);
  });
});

test.each([
  ['that its screenshot holds', 'cabin: 48 21, round the back', 'cabin: •••••, round the back'],
  ['that it states', 'cabin wifi password is tulip22', 'cabin wifi password is •••••••'],
])("a note's snippet hides a secret %s", async (_, note, expected) => {
  const { app } = await openWorld({ a: 'The door code is 4821' });
  const [shot] = (await app.library.list('library', {}, { limit: 1 })).items;
  await app.library.setNote(shot.id, note);
  const { items } = await app.search.find('cabin', {}, { limit: 1 });
  expect(items[0].snippet).toEqual({
    source: 'note',
    text: expected,
    highlights: [{ start: 0, end: 5 }],
  });
});

describe('any text', () => {
  const PIECES = [
    ...' \n:="-#/?😀は',
    ...'password,PIN ,code , is ,密码,wifi ,door ,backup codes,seed ,API_KEY=,token,CVV'.split(','),
    ...'4821,482913,4111 ,a1b2c3,Tulip22!,river ,1. ,sk-,https://example.com/'.split(','),
    '-----BEGIN PRIVATE KEY-----',
  ];

  test('gives secrets that are in order, apart and within it', () => {
    const texts = fc
      .array(fc.constantFrom(...PIECES), { maxLength: 40, size: 'max' })
      .map((pieces) => pieces.join(''));
    const property = fc.property(texts, (text) => {
      const { secrets } = analysisOf(text);
      const edges = secrets.flatMap(({ start, end }) => [start, end]);
      expect(edges).toEqual([...edges].sort((a, b) => a - b));
      expect(maskSecrets(text, secrets)).toHaveLength(text.length);
    });
    fc.assert(property, { seed: 1, numRuns: 3000 });
  });

  // Work that grew with the square of the length would make these time out.
  test.each([...PIECES, 'PIN 4821 ', 'password: a1 ', 'a a '])(
    'has its last secret found after the greatest length of %j',
    (unit) => {
      const text = `${unit.repeat(MAX_TEXT_LENGTH / unit.length)}\nPassword: Orchid77`;
      expect(maskSecrets(text, analysisOf(text).secrets).slice(-8)).toBe('••••••••');
    },
  );
});
