import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { isoDay } from '@/core/rules/calendar';
import { useCommand } from '@/features/shared/commands/use-command';
import { useApp, useDevice } from '@/features/shared/data/app-context';
import { COLLECTION_TOPICS } from '@/features/shared/data/use-collections';
import { useData } from '@/features/shared/data/use-data';
import { useI18n } from '@/i18n';
import { BarChart, type Bar } from '@/ui/bar-chart';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { Card, Inline, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { size } from '@/ui/theme';

const MONTHS = 6;

export function SpendingCard(): ReactElement | null {
  const { t, format } = useI18n();
  const { spending } = useApp();
  const device = useDevice();
  const { busy, run } = useCommand();
  const [chosen, setChosen] = useState<string>();
  const months = useData(['spending'], COLLECTION_TOPICS, () => spending.months(MONTHS)).data;
  if (!months) return null;
  const sums = months.at(-1)?.sums ?? [];
  const currencies = [
    ...new Set([...months].reverse().flatMap((month) => month.sums.map((sum) => sum.currency))),
  ];
  const currency = currencies.find((candidate) => candidate === chosen) ?? currencies[0];
  const barsIn = (code: string): Bar[] =>
    months.map(({ start, sums: itsSums }, index) => {
      const sum = itsSums.find((candidate) => candidate.currency === code) ?? {
        minor: 0,
        currency: code,
      };
      return {
        key: start,
        name: format.instant(start, 'month'),
        figure: sum.minor === 0 ? '' : format.money(sum, { rounded: true }),
        label: `${format.instant(start, 'monthAndYear')}, ${format.money(sum)}`,
        parts: [{ color: index === MONTHS - 1 ? 'chart1' : 'chart6', value: sum.minor }],
      };
    });
  const headings = {
    date: t('detail.date'),
    title: t('spending.titleColumn'),
    amount: t('spending.amount'),
    currency: t('spending.currency'),
    note: t('shot.note'),
    file: t('spending.fileColumn'),
  };
  const exportCsv = (): unknown =>
    run(() =>
      device.saveFile({
        name: `receipts-${isoDay(Date.now())}.csv`,
        mimeType: 'text/csv',
        fill: (write) => spending.exportCsv(write, headings),
      }),
    );
  return (
    <Card padded gap="md" style={styles.card}>
      <Stack gap="xs">
        <Text variant="label" color="secondary">
          {t('spending.title')}
        </Text>
        <Inline wrap gap="lg" style={styles.sums}>
          {sums.length === 0 && <Text variant="title">{t('spending.none')}</Text>}
          {sums.map((sum) => (
            <Text key={sum.currency} variant="display">
              {format.money(sum)}
            </Text>
          ))}
        </Inline>
      </Stack>
      {currency && <BarChart bars={barsIn(currency)} />}
      {currencies.length > 1 && (
        <Inline wrap role="radiogroup" aria-label={t('spending.currency')}>
          {currencies.map((code) => (
            <Chip
              key={code}
              role="radio"
              text={code}
              state={code === currency ? 'on' : 'off'}
              onPress={() => setChosen(code)}
            />
          ))}
        </Inline>
      )}
      <Button
        compact
        kind="soft"
        icon="download"
        busy={busy}
        label={t('spending.export')}
        onPress={exportCsv}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { maxWidth: size.column },
  sums: { rowGap: 0 },
});
