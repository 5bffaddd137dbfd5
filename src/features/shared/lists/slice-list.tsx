import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '@/ui/layout';
import { LongList } from '@/ui/long-list';
import type { LongListProps } from '@/ui/long-list-props';
import { size, space } from '@/ui/theme';
import type { Slices } from '../data/use-data';
import { Part } from '../frame/boundaries';
import { Awaiting } from '../frame/fault-state';

export interface SliceListProps<Item> extends Pick<
  LongListProps<Item>,
  'keyOf' | 'typeOf' | 'subject' | 'empty'
> {
  slices: Pick<Slices<Item>, 'items' | 'error' | 'refetch' | 'loadMore'>;
  render(item: Item, index: number): ReactNode;
  fullWidth?: boolean;
  header?: ReactNode;
}

const NOTHING: never[] = [];

/** Calls `draw` as a component, which is where a boundary can catch what it throws. */
function Drawn({ draw }: { draw(): ReactNode }): ReactNode {
  return draw();
}

/** Every long list: more on scrolling, and its empty, loading and failed states. */
export function SliceList<Item>(props: SliceListProps<Item>): ReactElement {
  const { slices, render, fullWidth, header, empty, ...list } = props;
  const width = [layout.gutter, !fullWidth && layout.column];
  const items = slices.error ? undefined : slices.items;
  return (
    <LongList
      {...list}
      items={items ?? NOTHING}
      render={(item, index) => (
        <View style={[width, styles.cell]}>
          <Part subject={item}>
            <Drawn draw={() => render(item, index)} />
          </Part>
        </View>
      )}
      header={
        <View style={[width, styles.header]}>
          <Part>{header}</Part>
        </View>
      }
      empty={items ? empty : <Awaiting query={slices} />}
      onNearEnd={slices.loadMore}
      paddingBottom={useSafeAreaInsets().bottom + size.toastRoom}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingVertical: space.xs },
  cell: { paddingVertical: space.xs },
});
