import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from './layout';
import { Text } from './text';
import { radius, space, useColors, type ColorName } from './theme';

export interface Bar {
  key: number;
  /** Under the bar. */
  name: string;
  /** Over the bar. */
  figure: string;
  /** What a screen reader says for the whole bar. */
  label: string;
  parts: { color: ColorName; value: number }[];
}

const HEIGHT = 96;

export function BarChart({ bars }: { bars: readonly Bar[] }): ReactElement {
  const colors = useColors();
  const tallest = Math.max(
    1,
    ...bars.map((bar) => bar.parts.reduce((sum, part) => sum + part.value, 0)),
  );
  return (
    <View style={styles.chart}>
      {bars.map((bar) => (
        <Stack
          key={bar.key}
          grow
          gap="xs"
          accessible
          role="img"
          aria-label={bar.label}
          style={styles.column}
        >
          <Text variant="caption" numberOfLines={1}>
            {bar.figure}
          </Text>
          <View style={[styles.bar, { backgroundColor: colors.line }]}>
            {bar.parts.map(({ color, value }) => (
              <View
                key={color}
                style={{
                  height: (HEIGHT * Math.max(0, value)) / tallest,
                  backgroundColor: colors[color],
                }}
              />
            ))}
          </View>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {bar.name}
          </Text>
        </Stack>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { minHeight: HEIGHT + 40, flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  column: { alignItems: 'center' },
  bar: {
    width: '64%',
    maxWidth: 40,
    minHeight: 3,
    flexDirection: 'column-reverse',
    borderRadius: radius.mark,
    overflow: 'hidden',
  },
});
