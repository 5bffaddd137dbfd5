import type { Span } from '@/core/api/model';
import { keysInAllLanguages, lazy } from '../languages';
import type { Finding, Scan } from '../languages/scan';
import { lexiconOf, type Found } from '../text/lexicon';
import { lineBefore, matchAt, skipBack, skipOn, spanOf } from '../text/spans';
import { canMean, currencyMarks, resolveCurrency } from './currency';
import { formatMoney, isCurrency, parseAmount } from './money';

interface Amount extends Span {
  written: string;
  power: number;
}

const NUMBER = /(?<=\$)\.\d\d|\d+(?:[.,']\d+){0,6}/g;
const SPACED_NUMBER = /[1-9]\d{0,2}(?: \d{3}){1,4}(?:[.,]\d{1,2})?(?![\d.,]\d|\d)/y;
const MYRIADS = /(?:\d[\d,.]{0,8} ?[千천百백]?[亿억万만千천] ?){1,3}(?:\d[\d,]{0,4})?/y;
const MYRIAD_PART = /([\d,.]+) ?([千천百백]?)([亿억万만]?)/g;
const FACTORS: Record<string, number> = {
  百: 100,
  백: 100,
  千: 1e3,
  천: 1e3,
  万: 1e4,
  만: 1e4,
  亿: 1e8,
  억: 1e8,
};
/** Codes that are also words or abbreviations. They need an amount with decimals or thousands. */
const ALSO_WORDS =
  /^(ALL|AMD|BAM|BOB|BSD|COP|CUP|CVE|CRC|GEL|MAD|MOP|NAD|NPR|PEN|PHP|RON|RUB|SAR|SCR|TRY)$/;
const ALSO_LOWER_CASE = /^(usd|eur|gbp|chf|jpy|cny|krw|brl|mxn|cad|aud|nzd|hkd|sgd|inr)$/;
/** Words that only start like a currency's name, and a sign that opens a formula or a variable. */
const NO_MONEY = /元[旦素宵气年月件]|圆[形周]|원[인래칙형문격자]|엔[진터딩]|\$[a-z{(]/y;
/** These stand before an amount as well as after it. Other names only follow. */
const LEADING_NAME = /[^a-z\u3000-\ud7ff]|^(rs|rp|kr|rmb|sfr|euro|人民币|新台币|台币|港币|美金)$/;

const scales = lazy(() => lexiconOf(keysInAllLanguages((words) => words.money.scales)));

function myriadsOf(written: string): number {
  let [sum, pending] = [0, 0];
  for (const [, digits = '', small = '', large = ''] of written.matchAll(MYRIAD_PART)) {
    pending += Number(digits.replaceAll(',', '')) * (FACTORS[small] ?? 1);
    if (large) [sum, pending] = [sum + pending * (FACTORS[large] ?? 1), 0];
  }
  return Math.round(sum + pending);
}

function amountAt({ text, lower, language }: Scan, number: Span): Amount {
  const { start } = number;
  const myriads = matchAt(MYRIADS, lower, start)?.[0].trimEnd();
  if (myriads)
    return { start, end: start + myriads.length, written: String(myriadsOf(myriads)), power: 0 };
  // An ordinary space parts thousands only in languages that write them so.
  const mayBeSpaced = text[number.end] !== ' ' || /fr|es|de|pt|it/.test(language);
  const written =
    (mayBeSpaced && matchAt(SPACED_NUMBER, lower, start)?.[0]) || lower.slice(start, number.end);
  const end = start + written.length;
  const scale = scales().at(lower, skipOn(lower, end, ' '));
  // A single letter scales only the number that it touches: $5m, but not "$5 m".
  if (scale && (scale.start === end || scale.end - scale.start > 1))
    return { start, end: scale.end, written, power: Number(scale.value) };
  return {
    start,
    end: end + (matchAt(/[.,]--?/y, lower, end)?.[0].length ?? 0),
    written,
    power: 0,
  };
}

function codeAt({ plain }: Scan, start: number, amount: Amount): Found<string> | undefined {
  const word = start >= 0 && matchAt(/(?<![A-Za-z])[A-Za-z]{3}(?![A-Za-z])/y, plain, start)?.[0];
  if (!word) return undefined;
  const value = ALSO_LOWER_CASE.test(word.toLowerCase()) ? word.toUpperCase() : word;
  const doubtful = ALSO_WORDS.test(value) && !/[.,]\d\d/.test(amount.written);
  return isCurrency(value) && !doubtful ? { start, end: start + 3, value } : undefined;
}

function markBefore(scan: Scan, amount: Amount): Found<string> | undefined {
  const { lower } = scan;
  const end = skipBack(lower, amount.start, ' ');
  const sign = currencyMarks().before(
    lower,
    lower[end - 1] === '-' ? skipBack(lower, end - 1, ' ') : end,
  );
  if (!sign) return codeAt(scan, end - 3, amount);
  if (!LEADING_NAME.test(lower.slice(sign.start, sign.end))) return undefined;
  // "Euro 2028" is a tournament.
  if (lower.startsWith('euro', sign.start) && !/[.,]/.test(amount.written)) return undefined;
  const code = codeAt(scan, skipBack(lower, sign.start, ' ') - 3, amount);
  return code && canMean(sign.value, code.value) ? { ...code, end: sign.end } : sign;
}

function markAfter(scan: Scan, amount: Amount): Found<string> | undefined {
  const { lower } = scan;
  const link = amount.power > 0 ? matchAt(/ (?:de |di |d')/y, lower, amount.end)?.[0] : undefined;
  const start = link ? amount.end + link.length : skipOn(lower, amount.end, ' ');
  const sign = currencyMarks().at(lower, start);
  if (!sign) return codeAt(scan, start, amount);
  if (matchAt(NO_MONEY, lower, sign.end - 1)) return undefined;
  const code = codeAt(scan, skipOn(lower, sign.end, ' '), amount);
  return code && canMean(sign.value, code.value) ? { ...code, start } : sign;
}

/** In "2 $5.00" the sign is the second number's. In "2 € 5 €" it is the first's. */
function leadsNextNumber(scan: Scan, amount: Amount, mark: Span): boolean {
  const { lower } = scan;
  const next = matchAt(/ ?\d+(?:[.,]\d+){0,4}/y, lower, mark.end);
  if (!next || !LEADING_NAME.test(lower.slice(mark.start, mark.end))) return false;
  if (mark.start === amount.end) return /^\d+[.,]/.test(next[0]);
  if (!next[0].startsWith(' ')) return true;
  const written = next[0].trim();
  return (
    !/[.,]/.test(amount.written) &&
    /[.,]/.test(written) &&
    !markAfter(scan, { ...spanOf(next), written, power: 0 })
  );
}

function priceOf(
  scan: Scan,
  amount: Amount,
  free: number,
): (Amount & { mark: string }) | undefined {
  const { lower } = scan;
  const leading = markBefore(scan, amount);
  const trailing = markAfter(scan, amount);
  const after = trailing && !leadsNextNumber(scan, amount, trailing) ? trailing : undefined;
  if (leading && leading.start >= free && !matchAt(/ ?%|:\d/y, lower, amount.end)) {
    const narrows =
      after &&
      after.value !== leading.value &&
      (canMean(leading.value, after.value) || after.value === '元');
    const mark =
      narrows && (isCurrency(after.value) || !isCurrency(leading.value))
        ? after.value
        : leading.value;
    return { ...amount, start: leading.start, end: narrows ? after.end : amount.end, mark };
  }
  if (!after || /[a-z]$|\d[:/]$/.test(lineBefore(lower, amount.start, 2))) return undefined;
  const cents =
    after.value === 'EUR' &&
    /^\d+$/.test(amount.written) &&
    matchAt(/\d\d(?!\d)/y, lower, after.end)?.[0];
  if (cents)
    return { ...amount, written: `${amount.written}.${cents}`, end: after.end + 2, mark: 'EUR' };
  return { ...amount, end: after.end, mark: after.value };
}

/** Amounts with a currency's sign, code or name. */
export function findPrices(scan: Scan): Finding[] {
  const prices: (Amount & { mark: string })[] = [];
  let free = 0;
  for (const match of scan.lower.matchAll(NUMBER)) {
    const price = match.index >= free && priceOf(scan, amountAt(scan, spanOf(match)), free);
    if (!price) continue;
    prices.push(price);
    free = price.end;
  }
  if (prices.length === 0) return [];
  const named = new Set([
    ...prices.map((price) => price.mark),
    ...(scan.plain.match(/\b[A-Z]{3}\b/g) ?? []),
  ]);
  return prices.flatMap(({ start, end, written, power, mark }) => {
    const currency = resolveCurrency(mark, named, scan);
    const minor = parseAmount(written, currency, power);
    return minor === null
      ? []
      : [{ kind: 'price', start, end, normalized: formatMoney({ minor, currency }) }];
  });
}
