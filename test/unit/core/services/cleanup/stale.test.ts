import { analyze } from '@/core/rules/analysis/analyze';
import { whyStale } from '@/core/rules/cleanup/stale-rules';
import { DAY, many, openWorld, START } from '@test/support/world';

const CODE = '482913';
const SIGN_IN = `Your verification code is ${CODE}.`;
const FLIGHT = 'Flight BA117 on January 15, 2027.';

/**
 * The verdict a month after a capture on 13 January 2027. The analysis is taken at its worst: it
 * calls every code a one-time code, and everything without one travel.
 */
function verdictOn(text, { days = 30, ...more } = {}) {
  const page = { text, lines: [], codes: [] };
  const { language, details } = analyze(page, { locale: 'en-US', takenAt: START });
  const start = text.indexOf(CODE);
  const secrets = start < 0 ? [] : [{ kind: 'code', start, end: start + CODE.length }];
  const category = start < 0 ? 'travel' : 'other';
  return whyStale(
    { text, language, category, takenAt: START, details, secrets, hasBarcode: false, ...more },
    START + days * DAY,
  );
}

test.each([
  SIGN_IN,
  `Your code is ${CODE}. It expires in 10 minutes.`,
  `Tu código de verificación es ${CODE}. Caduca en 5 minutos.`,
  `Votre code de vérification est ${CODE}. Il est valable\n10 min.`,
  `Dein Bestätigungscode lautet ${CODE}.`,
  `Il tuo codice di verifica è ${CODE}.`,
  `Seu código de verificação é ${CODE}.`,
  `認証コード：${CODE}\n有効期限は10分です。`,
  `您的验证码是${CODE}，5分钟内有效。`,
  `您的驗證碼是${CODE}`,
  `인증번호 [${CODE}]를 입력해 주세요.`,
])('an old sign-in code is suggested: %s', (text) => {
  expect(verdictOn(text)).toBe('old_code');
  expect(verdictOn(text, { days: 0.5 })).toBeNull();
});

const TRIPS = {
  en: [FLIGHT, 'Travel credit', 'Rebook for up to one year'],
  es: ['Vuelo IB3166, 15 de enero de 2027.', 'Tu bono de viaje', 'Úsalo durante doce meses'],
  fr: ['Vol AF1680 le 15 janvier 2027.', 'Votre avoir', 'À utiliser pendant un an'],
  de: ['Hinflug LH400 am 15.01.2027.', 'Ihr Reisegutschein', 'Drei Jahre nutzbar'],
  it: ['Volo AZ610 del 15 gennaio 2027.', 'Il tuo buono', 'Utilizzabile per 18 mesi'],
  pt: ['Voo TP1350 em 15 de janeiro de 2027.', 'Seu vale-viagem', 'Use por um ano'],
  ja: ['搭乗日 2027年1月15日。', 'バウチャー', '1年間ご利用いただけます'],
  zh: ['航班 CA1501 2027年1月15日。', '代金券', '一年内可用'],
  ko: ['항공편 KE703 2027년 1월 15일.', '여행 상품권', '12개월 동안 사용 가능'],
};

test.each(Object.values(TRIPS))(
  '%s is a past trip, but not with "%s" or "%s"',
  (trip, worth, duration) => {
    expect(verdictOn(trip)).toBe('past_trip');
    expect(verdictOn(trip, { days: 8 })).toBeNull();
    expect(verdictOn(`${trip}\n${worth}`)).toBeNull();
    expect(verdictOn(`${trip}\n${duration}`)).toBeNull();
  },
);

test.each([
  `2-step verification\nBackup codes\n${CODE}`,
  `Your one-time code for the front door is ${CODE}`,
  `Locker 12, verification code ${CODE}`,
  `Verificación en dos pasos\nCódigo de recuperación ${CODE}`,
  `Código de un solo uso para recoger tu paquete: ${CODE}`,
  `Code de secours à usage unique : ${CODE}`,
  `Code de vérification du casier : ${CODE}`,
  `Einmalcode für die Haustür: ${CODE}`,
  `Verifizierung\nWiederherstellungscode ${CODE}`,
  `Codice monouso per il ritiro: ${CODE}`,
  `Código de uso único da fechadura: ${CODE}`,
  `宅配ロッカーの認証番号 ${CODE}`,
  `バック\nアップ用の確認コード ${CODE}`,
  `備用驗證碼 ${CODE}`,
  `取件验证码 ${CODE}`,
  `공동 현관 인증번호 ${CODE}`,
])('a code that opens or restores something is kept: %s', (text) => {
  expect(verdictOn(text)).toBeNull();
});

test.each([
  ['nothing says what it is for', `Your code is ${CODE}`],
  ['a date lies ahead', `${SIGN_IN} Show it on March 20, 2027.`],
  ['it holds for longer than minutes', `${SIGN_IN} It never expires. We are 5 min away.`],
  ['it names hours', `${SIGN_IN} You have 96 hours.`],
  ['it names days', `${SIGN_IN} You have 90 days.`],
  ['it shows an address', `${SIGN_IN}\n72 Orchard Street, New York, NY 10002`],
  ['it lies over something else', `${SIGN_IN}\n${'Fold the flour into the eggs. '.repeat(9)}`],
  ['it comes with a barcode', SIGN_IN, { hasBarcode: true }],
  ['the secret is a lasting one', SIGN_IN, { secrets: [{ kind: 'password', start: 26, end: 32 }] }],
])('a code is kept when %s', (...[, text, more]) => {
  expect(verdictOn(text, more)).toBeNull();
});

test.each([
  ['the return lies ahead', `${FLIGHT} Return on June 20, 2027.`],
  ['a date without a year may be the coming one', 'Flight BA117 on November 20'],
  ['day and month may be the other way round', 'Flight BA117 on 01/11/2027'],
  ['it names a month without a day', `${FLIGHT} Return in August.`],
  ['it names a year without a day', `${FLIGHT} Rebook up to 2028.`],
  ['it states a validity', `${FLIGHT} The return is valid indefinitely.`],
  ['a claim may be open', `${FLIGHT} Your bag is delayed.`],
  ['it earned a reward', `${FLIGHT} Here are 10,000 miles.`],
  ['it shows an amount', `${FLIGHT} $240.00 towards your next one.`],
  ['only the message is dated', 'Tomorrow at 3 pm I will book our flight for the summer'],
  ['nothing was booked', 'January 15, 2027\nThe best hotel in Lisbon is the Miradouro'],
  ['it holds a secret', FLIGHT, { secrets: [{ kind: 'password', start: 7, end: 12 }] }],
  ['it is filed elsewhere', FLIGHT, { category: 'work' }],
])('a trip is kept when %s', (...[, text, more]) => {
  expect(verdictOn(text, more)).toBeNull();
});

test('the library offers what is stale, but not what lasts, has a note or is archived', async () => {
  const world = await openWorld({
    trip: FLIGHT,
    code: SIGN_IN,
    noted: SIGN_IN,
    archived: SIGN_IN,
    recovery: 'Your recovery code is 48291357',
    door: 'Your access code is 4829. See you on June 20, 2027.',
    locker: 'Your code for locker 12 is 482913. Valid until March 20, 2027.',
    voucher: `${FLIGHT} Your voucher is good for a year.`,
  });
  await world.app.library.setNote('noted', 'For the bank');
  await world.app.library.setReviewState(['archived'], 'archived');
  await world.pass(30 * DAY);
  expect((await world.app.cleanup.stale()).map(({ shot }) => shot.id)).toEqual(['code', 'trip']);
});

test('every stale screenshot is returned, however many there are', async () => {
  const codes = many(520, (n) => `Your verification code is ${482000 + n}`);
  const world = await openWorld(codes, { premium: true });
  await world.pass(2 * DAY);
  expect(await world.app.cleanup.stale()).toHaveLength(520);
});
