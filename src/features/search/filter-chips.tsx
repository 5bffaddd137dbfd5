import { memo, useState, type ReactElement } from 'react';
import type { Filter } from '@/core/api';
import { CategoryChoices } from '@/features/shared/organizing/category-choices';
import { useI18n } from '@/i18n';
import { Chip, ChipRow } from '@/ui/chip';
import { Sheet } from '@/ui/sheet';
import { describeAmount, describePeriod } from './describe-filter';
import { PeriodSheet } from './period-sheet';

export const FilterChips = memo(function FilterChips({
  filter,
  onChange,
}: {
  filter: Filter;
  onChange(filter: Filter): void;
}): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const [sheet, setSheet] = useState<'category' | 'period' | null>(null);
  const { category, period, hasReminder, amount } = filter;
  const amountText = amount && describeAmount(amount, i18n);
  const change = (part: Filter): void => {
    setSheet(null);
    onChange({ ...filter, ...part });
  };
  return (
    <>
      <ChipRow label={t('filter.title')}>
        {amountText && (
          <Chip
            state="on"
            text={amountText}
            label={t('search.dropFilter', { name: amountText })}
            trailing="close"
            onPress={() => change({ amount: undefined })}
          />
        )}
        <Chip
          state={category ? 'on' : 'off'}
          text={t(`category.${category ?? 'title'}`)}
          trailing="down"
          onPress={() => setSheet('category')}
        />
        <Chip
          state={period ? 'on' : 'off'}
          text={period ? describePeriod(period, i18n) : t('filter.date')}
          trailing="down"
          onPress={() => setSheet('period')}
        />
        <Chip
          role="checkbox"
          state={hasReminder ? 'on' : 'off'}
          icon="bell"
          text={t('shot.hasReminder')}
          onPress={() => change({ hasReminder: hasReminder ? undefined : true })}
        />
      </ChipRow>
      {sheet === 'category' && (
        <Sheet title={t('category.title')} onClose={() => setSheet(null)}>
          <CategoryChoices
            none={{ title: t('category.all') }}
            chosen={category ?? null}
            onChoose={(chosen) => change({ category: chosen ?? undefined })}
          />
        </Sheet>
      )}
      {sheet === 'period' && (
        <PeriodSheet
          period={period}
          onChoose={(chosen) => change({ period: chosen })}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
});
