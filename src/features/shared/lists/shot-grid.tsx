import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Shot } from '@/core/api';
import { useI18n } from '@/i18n';
import { Inline, layout } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space, useWide } from '@/ui/theme';
import { ShotTile } from '../tiles/shot-tile';
import type { Selection } from '../tiles/use-selection';
import { gridRows, type GridRow } from './grid-rows';
import { SliceList, type SliceListProps } from './slice-list';

interface Props extends Pick<SliceListProps<Shot>, 'slices' | 'subject' | 'header' | 'empty'> {
  selection: Selection;
}

export function ShotGrid({ slices, selection, ...list }: Props): ReactElement {
  const { format } = useI18n();
  const columns = Math.max(3, Math.round(useWindowDimensions().width / (useWide() ? 200 : 132)));
  const items = useMemo(
    () => slices.items && gridRows(slices.items, columns),
    [slices.items, columns],
  );
  const render = (row: GridRow): ReactElement =>
    row.kind === 'month' ? (
      <Text role="heading" aria-level={2} variant="heading" style={styles.month}>
        {format.instant(row.time, 'monthAndYear')}
      </Text>
    ) : (
      <Inline>
        {Array.from({ length: columns }, (_, column) => {
          // Keyed by column, so that a recycled row keeps its tiles.
          const shot = row.shots[column];
          return shot ? (
            <ShotTile key={column} shot={shot} selection={selection} />
          ) : (
            <View key={column} style={layout.grow} />
          );
        })}
      </Inline>
    );
  return (
    <SliceList
      {...list}
      fullWidth
      slices={{ ...slices, items }}
      keyOf={(row) => row.key}
      typeOf={(row) => row.kind}
      render={render}
    />
  );
}

const styles = StyleSheet.create({ month: { paddingTop: space.sm } });
