import fc from 'fast-check';
import { MAX_TEXT_LENGTH } from '@/core/api/limits';
import { analyze } from '@/core/rules/analysis/analyze';
import { composePage } from '@/core/rules/layout/compose-page';
import { analysisOf, casesOf, TAKEN_AT } from '@test/support/analysis';

test.each(
  casesOf(`
    Thanks for your order ⇒ en
    Gracias por tu compra ⇒ es
    Votre commande est prête ⇒ fr
    Bordkarte ⇒ de
    Il treno è in ritardo ⇒ it
    Seu pedido não chegou ⇒ pt
    ご注文ありがとうございます ⇒ ja
    東京駅 14:00発 ⇒ ja
    您的订单已发货 ⇒ zh
    這是我們的訂單 ⇒ zh
    iPhone 주문이 완료되었습니다 ⇒ ko
  `),
)('the language of %j', (text, locale, [expected]) => {
  expect(analysisOf(text, locale).language).toBe(expected);
});

test.each(
  casesOf(`
    Card 4111 1111 1111 1111 ⇒ 4111 1111 1111 1111
    3782 822463 10005 ⇒ 3782 822463 10005
    Password: hunter ⇒ hunter
    The wifi password is Sunny2027 ⇒ Sunny2027
    Passwort⏎k9!xTz44 ⇒ k9!xTz44
    パスワードはsakura88です ⇒ sakura88
    密碼：abc12345 ⇒ abc12345
    Your verification code is 482913 ⇒ 482913
    731 204 is your login code ⇒ 731 204
    Tu código de verificación: 5521 ⇒ 5521
    인증번호 [884213]를 입력하세요 ⇒ 884213
    4111 1111 1111 1112 ⇒
    Visa •••• 4421 ⇒
    Forgot password? Reset it ⇒
    Your password is incorrect ⇒
    Password: ******** ⇒
    Enter the verification code ⇒
  `),
)('the secrets of %j', (text, locale, expected) => {
  expect(analysisOf(text, locale).secrets.map(({ start, end }) => text.slice(start, end))).toEqual(
    expected,
  );
});

function analysisOfPicture(lines, barcodes = []) {
  const placed = lines.map(([text, height], row) => ({
    text,
    frame: { x: 0, y: 300 + 150 * row, width: 500, height },
  }));
  const codes = barcodes.map((value) => ({ value, frame: null }));
  const page = composePage(
    { width: 1080, height: 2400, lines: placed, barcodes: codes, visualHash: null },
    TAKEN_AT,
  );
  return analyze(page, { locale: 'en-US', takenAt: TAKEN_AT });
}

describe('the title', () => {
  test('is the large line, and never a clock or a button', () => {
    const lines = [
      ['10:42', 140],
      ['Cancel', 90],
      ['Sponsored post', 30],
      ['Harbour Bakery', 70],
      ['Open until late', 30],
    ];
    expect(analysisOfPicture(lines).title).toBe('Harbour Bakery');
  });

  test('holds no secret', () => {
    expect(analysisOf('Your verification code is 482913').title).toBeNull();
  });
});

describe('the summary', () => {
  const receipt =
    'Harbour Bakery\nBack\nRye loaf $6.00\nAlmond croissant $4.50\nFilter coffee $3.00\nTax $1.10\nTotal $14.60\nPaid on January 4, 2027\nShare';

  test('takes the name, the total and the date of a receipt', () => {
    expect(analysisOf(receipt).summary).toBe(
      'Harbour Bakery\nTotal $14.60\nPaid on January 4, 2027',
    );
  });

  test('is left out under twenty words', () => {
    const words = (count) => Array.from({ length: count }, (_, at) => `word${at}`).join(' ');
    expect(analysisOf(words(19)).summary).toBeNull();
    expect(analysisOf(words(20)).summary).not.toBeNull();
  });

  test('counts Japanese by characters, and has three sentences at most', () => {
    const text =
      '来月から営業時間が変わります。平日は朝八時に開店します。土曜日は昼までの営業です。日曜日は休みになります。';
    expect(analysisOf(text).summary.split('\n')).toHaveLength(3);
  });
});

describe('barcodes', () => {
  const detailsOf = (payload) =>
    analysisOfPicture([], [payload]).details.map(({ kind, normalized }) => `${kind} ${normalized}`);

  test('a link becomes a link', () => {
    expect(detailsOf('https://example.com/menu')).toEqual(['link https://example.com/menu']);
  });

  test('Wi-Fi gives its password, as a secret', () => {
    const payload = String.raw`WIFI:T:WPA;S:Cafe\;Guest;P:tea\:time;;`;
    expect(detailsOf(payload)).toEqual(['wifi tea:time']);
    expect(analysisOfPicture([], [payload]).secrets).toHaveLength(1);
  });

  test('a boarding pass gives its flight and date', () => {
    const payload = 'M1PASSENGER/SAMPLE    EQX7K2P LHRJFKBA 0117 045Y012A0001 100';
    expect(detailsOf(payload)).toEqual(['flight BA117', 'date 2027-02-14']);
    expect(analysisOfPicture([], [payload]).category).toBe('travel');
  });

  test('other schemes are no links', () => {
    expect(detailsOf('javascript:alert(1)')).toEqual([]);
  });
});

describe('any text', () => {
  const PIECES = [
    ...'0123456789 \n.,:/-+()#$€¥年月日号円원区市路😀İß\ud83d',
    ...'12 2027 00 Jan March de Order Total Tel http:// www. example.com Rue Calle Main Street straße password tomorrow pm'.split(
      ' ',
    ),
  ];
  const texts = fc
    .array(fc.constantFrom(...PIECES, ' ', ' ', ' '), { maxLength: 80, size: 'max' })
    .map((pieces) => pieces.join(''));

  test('gives details that are the text between their offsets, in order and apart', () => {
    const anything = fc.oneof(texts, texts, fc.string({ unit: 'binary' }));
    const locales = fc.constantFrom('en-US', 'de-DE', 'ja-JP', 'zh-Hant-TW', 'es-419', 'x');
    fc.assert(
      fc.property(anything, locales, (text, locale) => {
        let free = 0;
        for (const { raw, start, end, normalized } of analysisOf(text, locale).details) {
          expect(raw).toBe(text.slice(start, end));
          expect(start).toBeGreaterThanOrEqual(free);
          expect(end).toBeGreaterThan(start);
          expect(normalized).not.toMatch(/NaN|undefined/);
          free = end;
        }
      }),
      { seed: 1, numRuns: 4000 },
    );
  });

  // An expression that backtracks badly would take hours on these, and the test would time out.
  test('is analysed at the greatest length, however it repeats itself', () => {
    const units = fc.sample(fc.array(fc.constantFrom(...PIECES), { minLength: 1, maxLength: 3 }), {
      seed: 2,
      numRuns: 25,
    });
    for (const unit of [
      ...units.map((pieces) => pieces.join('')),
      '1',
      'a',
      'a.',
      'Aa ',
      '1 ',
      '市',
      '$1 ',
    ]) {
      const text = unit.repeat(MAX_TEXT_LENGTH / unit.length);
      expect(analysisOf(text).details.every(({ end }) => end <= text.length)).toBe(true);
    }
  });
});
