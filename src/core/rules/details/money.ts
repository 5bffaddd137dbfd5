import type { Money } from '@/core/api/model';

const codes = (list: string): Set<string> => new Set(list.split(' '));

// ISO 4217. Engines' own tables differ from it and from each other, and stored amounts must not.
const WITHOUT_MINOR = codes('BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF');
const WITH_THREE = codes('BHD IQD JOD KWD LYD OMR TND');
const WITH_TWO = codes(
  'AED AFN ALL AMD AOA ARS AUD AZN BAM BBD BDT BGN BMD BND BOB BRL BSD BWP BYN BZD CAD CDF CHF CNY ' +
    'COP CRC CUP CVE CZK DKK DOP DZD EGP ETB EUR FJD GBP GEL GHS GTQ HKD HNL HTG HUF IDR ILS INR IRR ' +
    'JMD KES KGS KHR KZT LAK LBP LKR MAD MDL MGA MKD MMK MNT MOP MUR MVR MXN MYR MZN NAD NGN NIO NOK ' +
    'NPR NZD PAB PEN PGK PHP PKR PLN QAR RON RSD RUB SAR SCR SEK SGD THB TRY TTD TWD TZS UAH USD UYU ' +
    'UZS VES XCD ZAR ZMW',
);

export function isCurrency(code: string): boolean {
  return WITH_TWO.has(code) || WITHOUT_MINOR.has(code) || WITH_THREE.has(code);
}

export function minorDigits(currency: string): number {
  if (WITHOUT_MINOR.has(currency)) return 0;
  return WITH_THREE.has(currency) ? 3 : 2;
}

/** As `42.50 USD`. */
export function formatMoney({ minor, currency }: Money): string {
  const digits = minorDigits(currency);
  return `${(minor / 10 ** digits).toFixed(digits)} ${currency}`;
}

/** Reads what `formatMoney` wrote. */
export function parseMoney(normalized: string): Money {
  const [units, currency = ''] = normalized.split(' ');
  return { minor: Math.round(Number(units) * 10 ** minorDigits(currency)), currency };
}

const GROUPED = /^([1-9]\d{0,2}([.,' ])(?:\d{2,3}\2){0,4}\d{3})(?:(?!\2)[.,](\d{1,4}))?$/;
const UNGROUPED = /^(\d{0,15})()(?:[.,](\d{1,4}))?$/;

/**
 * An amount in any country's notation, in the currency's smallest unit. Three digits after the only
 * mark are thousands, unless the currency has three decimals.
 */
export function parseAmount(written: string, currency: string, power = 0): number | null {
  const text = written.normalize('NFKC').trim();
  const digits = minorDigits(currency);
  const [first, second] = digits === 3 ? [UNGROUPED, GROUPED] : [GROUPED, UNGROUPED];
  const [, whole = '', , fraction = ''] = first.exec(text) ?? second.exec(text) ?? [];
  if (!whole && !fraction) return null;
  const minor = Math.round(Number(`0${whole.replace(/\D/g, '')}.${fraction}0e${digits + power}`));
  return minor < 1e15 ? minor : null;
}
