import type { Category } from '@/core/api/model';
import type { SecretWords } from './secrets/types';

/**
 * Words and phrases parted by commas. Case and accents do not matter, and Chinese needs one script
 * only. Among category words, a leading `*` also matches the end of a compound.
 */
export type Words = string;

export interface CategoryWords {
  /** One is enough, in a text of any language: so none may mean something else in another. */
  sure: Words;
  /** Several are needed, and they count in their own language only. English ones always count. */
  hints: Words;
}

export type PeriodName =
  | 'today'
  | 'yesterday'
  | 'thisWeek'
  | 'lastWeek'
  | 'thisMonth'
  | 'lastMonth'
  | 'thisYear'
  | 'lastYear';

/** All that the rules know of one language. */
export interface Vocabulary {
  /** Frequent words, by which the language is told. */
  common: Words;
  dates: {
    /** January to December, parted by `|`. Empty where months are numbered. */
    months: string;
    /** Monday to Sunday, parted by `|`. */
    weekdays: string;
    /** Days of the month in words, from the first, parted by `|`. */
    spelledDays: string;
    /** From the day before yesterday to the day after tomorrow, parted by `|`. */
    relativeDays: string;
    /** Phrases in which one of those words names no day. */
    notDays: Words;
    /** Beside a weekday, these make it the coming one. */
    coming: Words;
    /** Before a weekday, these put it in the next calendar week. */
    nextWeek: Words;
    /** These announce a date. */
    leads: Words;
    /** Between a date and its time. */
    at: Words;
    /** After these, numbers with dots or slashes are no date. */
    counters: Words;
  };
  money: {
    /** By ISO code, or by the sign that several currencies share. */
    names: Record<string, Words>;
    /** By the power of ten. */
    scales: Record<number, Words>;
    /** The amount to pay, beyond doubt. */
    grandTotal: Words;
    total: Words;
    notTotal: Words;
  };
  labels: {
    order: Words;
    /** "Number", as it follows or precedes a label. */
    number: Words;
    phone: Words;
    /** Long numbers that are no phones. */
    otherNumber: Words;
  };
  secrets: SecretWords;
  /** Kinds of street, by where they stand. */
  streets: { afterName?: Words; afterNumber?: Words; beforeName?: Words; endOfName?: Words };
  /** Labels of an app's controls, which make no title. */
  buttons: Words;
  categories: Record<Exclude<Category, 'other'>, CategoryWords>;
  /** Words that hold one of the category words, and mean something else. */
  lookalikes?: Words;
  /** What people type to mean a filter. */
  query: {
    categories: Record<Exclude<Category, 'other'>, Words>;
    periods: Record<PeriodName, Words>;
    over: Words;
    under: Words;
    reminder: Words;
    /** Small words that go with a filter's words. */
    fillers: Words;
  };
}
