import { keysInAllLanguages, lazy } from '../languages';
import type { Scan } from '../languages/scan';
import { lexiconOf } from '../text/lexicon';
import { isCurrency } from './money';

function table(pairs: string): Map<string, string> {
  return new Map(pairs.split(', ').map((pair) => pair.split(' ') as [string, string]));
}

const SIGNS = table(
  '$ $, ¥ ¥, kr kr, kr. kr, € EUR, £ GBP, ₩ KRW, ₹ INR, ₽ RUB, ₺ TRY, ₫ VND, ₪ ILS, ₱ PHP, ฿ THB, ' +
    '₴ UAH, ₦ NGN, zl PLN, kc CZK, r$ BRL, us$ USD, u$s USD, $us USD, c$ CAD, ca$ CAD, can$ CAD, ' +
    '$ca CAD, a$ AUD, au$ AUD, nz$ NZD, hk$ HKD, s$ SGD, sg$ SGD, nt$ TWD, mx$ MXN, mex$ MXN, ' +
    'ar$ ARS, cl$ CLP, col$ COP, rd$ DOP, jp¥ JPY, cn¥ CNY, s/ PEN, s/. PEN, rp IDR',
);

/** What a shared sign or name means in each region. The first is the default. */
const SHARED: Record<string, Map<string, string>> = {
  $: table(
    'US USD, CA CAD, AU AUD, NZ NZD, SG SGD, HK HKD, TW TWD, MX MXN, AR ARS, CL CLP, CO COP, UY UYU',
  ),
  peso: table('MX MXN, AR ARS, CL CLP, CO COP, UY UYU, DO DOP, PH PHP'),
  '¥': table('JP JPY, CN CNY'),
  元: table('CN CNY, TW TWD, HK HKD, MO MOP'),
  kr: table('SE SEK, NO NOK, DK DKK, IS ISK'),
};

/** Signs and names, each with its ISO code or its key among the shared ones. */
export const currencyMarks = lazy(() =>
  lexiconOf([...SIGNS, ...keysInAllLanguages((words) => words.money.names)]),
);

export function canMean(mark: string, code: string): boolean {
  return mark === code || [...(SHARED[mark]?.values() ?? [])].includes(code);
}

/** A shared sign follows the text's own signs, then the phone's region. */
export function resolveCurrency(mark: string, named: ReadonlySet<string>, scan: Scan): string {
  if (isCurrency(mark)) return mark;
  const meanings = [...(SHARED[mark]?.values() ?? [])];
  const ownSign = meanings.find((code) => named.has(code));
  const byScript = mark === '¥' && { zh: 'CNY', ja: 'JPY' }[scan.language as string];
  return ownSign ?? (byScript || SHARED[mark]?.get(scan.region)) ?? meanings[0] ?? mark;
}
