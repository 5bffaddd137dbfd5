import { DateTime } from 'luxon';
import { useState, type ReactElement } from 'react';
import type { Instant, Period } from '@/core/api/model';
import { useI18n } from '@/i18n';
import { Button } from '@/ui/button';
import { DateField } from '@/ui/date-field';
import { Inline, Stack } from '@/ui/layout';
import { Group, Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';

/** The whole local days from one instant to the other, in either order. */
function daysBetween(one: Instant, other: Instant): Period {
  return {
    from: DateTime.fromMillis(Math.min(one, other)).startOf('day').toMillis(),
    to: DateTime.fromMillis(Math.max(one, other)).endOf('day').toMillis() + 1,
  };
}

interface Props {
  period: Period | undefined;
  onChoose(period: Period | undefined): void;
  onClose(): void;
}

export function PeriodSheet({ period, onChoose, onClose }: Props): ReactElement {
  const { t, format } = useI18n();
  const now = DateTime.now();
  const since = (start: DateTime): Period => daysBetween(start.toMillis(), now.toMillis());
  const presets = [
    ['anyTime', undefined],
    ['today', since(now)],
    ['week', since(now.minus({ days: 6 }))],
    ['month', since(now.minus({ days: 29 }))],
    ['year', daysBetween(now.startOf('year').toMillis(), now.endOf('year').toMillis())],
  ] as const;
  const [days, setDays] = useState({
    from: period?.from ?? now.minus({ months: 1 }).toMillis(),
    to: period ? period.to - 1 : now.toMillis(),
  });
  return (
    <Sheet title={t('filter.date')} onClose={onClose}>
      <Group choices={t('filter.date')}>
        {presets.map(([name, preset]) => (
          <Row
            key={name}
            title={t(`filter.${name}`)}
            choice={{
              role: 'radio',
              checked: preset?.from === period?.from && preset?.to === period?.to,
            }}
            onPress={() => onChoose(preset)}
          />
        ))}
      </Group>
      <Inline gap="md">
        {(['from', 'to'] as const).map((end) => (
          <Stack grow key={end}>
            <DateField
              mode="date"
              label={t(`filter.${end}`)}
              value={days[end]}
              display={format.instant(days[end], 'date')}
              locale={format.locale}
              onChange={(time) => setDays({ ...days, [end]: time })}
            />
          </Stack>
        ))}
      </Inline>
      <Button
        kind="soft"
        label={t('filter.apply')}
        onPress={() => onChoose(daysBetween(days.from, days.to))}
      />
    </Sheet>
  );
}
