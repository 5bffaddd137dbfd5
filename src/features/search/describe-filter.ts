import { DateTime } from 'luxon';
import type { Filter } from '@/core/api';
import type { Period } from '@/core/api/model';
import { minorDigits } from '@/core/rules/details/money';
import type { I18n } from '@/i18n';

export function describePeriod({ from, to }: Period, { t, format }: I18n): string {
  const start = DateTime.fromMillis(from);
  const spans = (unit: 'day' | 'month' | 'year'): boolean =>
    start.startOf(unit).toMillis() === from && start.plus({ [unit]: 1 }).toMillis() === to;
  if (spans('day')) return format.instant(from, 'date');
  if (spans('month')) return format.instant(from, 'monthAndYear');
  if (spans('year')) return String(start.year);
  const sameYear = start.hasSame(DateTime.fromMillis(to - 1), 'year');
  return t('filter.range', {
    from: format.instant(from, sameYear ? 'dayAndMonth' : 'date'),
    to: format.instant(to - 1, 'date'),
  });
}

export function describeAmount(
  { min, max, currency }: NonNullable<Filter['amount']>,
  { t, format }: I18n,
): string {
  const write = (units: number): string =>
    currency
      ? format.money(
          { minor: Math.round(units * 10 ** minorDigits(currency)), currency },
          { rounded: Number.isInteger(units) },
        )
      : format.number(units);
  if (min === undefined) return t('filter.under', { amount: write(max ?? 0) });
  return max === undefined
    ? t('filter.over', { amount: write(min) })
    : t('filter.range', { from: write(min), to: write(max) });
}

/** Empty for a filter that lets everything through. */
export function describeFilter(
  { category, period, amount, hasReminder }: Filter,
  i18n: I18n,
): string {
  return [
    category && i18n.t(`category.${category}`),
    period && describePeriod(period, i18n),
    amount && describeAmount(amount, i18n),
    hasReminder && i18n.t('shot.hasReminder'),
  ]
    .filter(Boolean)
    .join(' · ');
}
