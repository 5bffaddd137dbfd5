import type { Instant, Language, Money } from '@/core/api/model';
import { minorDigits } from '@/core/rules/details/money';

const DATE_STYLES = {
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  fullDate: { weekday: 'short', year: 'numeric', month: 'short', day: 'numeric' },
  dayAndMonth: { month: 'short', day: 'numeric' },
  dateTime: { year: 'numeric', month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' },
  time: { hour: 'numeric', minute: '2-digit' },
  monthAndYear: { year: 'numeric', month: 'long' },
  month: { month: 'short' },
  weekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** None of these throws: what they are given comes from pictures, files and backups. */
export interface Formats {
  locale: string;
  number(value: number): string;
  money(money: Money, options?: { rounded: boolean }): string;
  instant(time: Instant, style: keyof typeof DATE_STYLES): string;
}

const CURRENCY_CODE = /^[a-z]{3}$/i;

function isWellFormed(locale: string): boolean {
  try {
    return Intl.getCanonicalLocales(locale).length > 0;
  } catch {
    return false;
  }
}

/** The device's own locale where it speaks the language, so that en-GB keeps its day before its month. */
function localeFor(language: Language, deviceLocales: readonly string[]): string {
  const own = deviceLocales.find((locale) => locale.split('-')[0] === language);
  return own && isWellFormed(own) ? own : language;
}

/** Formatters are slow to make on a phone, so each is made once. */
function remembering<Value>(): (key: string, make: () => Value) => Value {
  const made = new Map<string, Value>();
  return (key, make) => {
    const value = made.get(key) ?? make();
    made.set(key, value);
    return value;
  };
}

export function createFormats(language: Language, deviceLocales: readonly string[]): Formats {
  const locale = localeFor(language, deviceLocales);
  const numbers = remembering<Intl.NumberFormat>();
  const dates = remembering<Intl.DateTimeFormat>();
  const number = (value: number): string =>
    numbers('plain', () => new Intl.NumberFormat(locale)).format(value);
  return {
    locale,
    number,
    money({ minor, currency }, options) {
      const units = minor / 10 ** minorDigits(currency);
      if (!CURRENCY_CODE.test(currency)) return `${number(units)} ${currency}`;
      const digits = options?.rounded ? 0 : minorDigits(currency);
      const style = {
        style: 'currency',
        currency,
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      } as const;
      const format = numbers(`${currency} ${digits}`, () => new Intl.NumberFormat(locale, style));
      return format.format(units);
    },
    instant(time, style) {
      const zoneOffset = new Date(time).getTimezoneOffset();
      if (Number.isNaN(zoneOffset)) return '';
      // A formatter keeps the zone that it was made in, and a traveller's phone changes zone.
      const key = `${style} ${zoneOffset}`;
      return dates(key, () => new Intl.DateTimeFormat(locale, DATE_STYLES[style])).format(time);
    },
  };
}
