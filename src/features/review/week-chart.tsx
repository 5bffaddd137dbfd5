import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Week } from '@/core/api';
import { CATEGORIES } from '@/core/api/model';
import { CATEGORY_LOOKS } from '@/features/shared/tiles/categories';
import { useI18n } from '@/i18n';
import { BarChart, type Bar } from '@/ui/bar-chart';
import { Card, Inline } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, space, useColors } from '@/ui/theme';

export function WeekChart({ week }: { week: Week }): ReactElement {
  const { t, format } = useI18n();
  const colors = useColors();
  const bars = week.days.map(({ start, counts }): Bar => {
    const present = CATEGORIES.filter((category) => counts[category] > 0);
    const count = present.reduce((sum, category) => sum + counts[category], 0);
    const shares = present.map(
      (category) => `${t(`category.${category}`)} ${format.number(counts[category])}`,
    );
    return {
      key: start,
      name: format.instant(start, 'weekday'),
      figure: count > 0 ? format.number(count) : '',
      label: [
        format.instant(start, 'fullDate'),
        t('common.screenshots', { count }),
        ...shares,
      ].join(', '),
      parts: present.map((category) => ({
        color: CATEGORY_LOOKS[category].color,
        value: counts[category],
      })),
    };
  });
  return (
    <Card padded gap="lg">
      <BarChart bars={bars} />
      <Inline wrap style={styles.legend}>
        {week.total === 0 && (
          <Text variant="small" color="secondary">
            {t('review.none')}
          </Text>
        )}
        {week.groups.map(({ category }) => (
          <Inline key={category} gap="xs">
            <View
              style={[styles.swatch, { backgroundColor: colors[CATEGORY_LOOKS[category].color] }]}
            />
            <Text variant="caption" color="secondary">
              {t(`category.${category}`)}
            </Text>
          </Inline>
        ))}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', columnGap: space.md },
  swatch: { width: 10, height: 10, borderRadius: radius.mark },
});
