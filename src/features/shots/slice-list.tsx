import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '@/ui/layout';
import { space } from '@/ui/theme';
import { Awaiting } from '../shell/fault-state';
import type { Slices } from '../shell/use-data';

export interface SliceListProps<Item> {
  slices: Pick<Slices<Item>, 'items' | 'error' | 'refetch'> &
    Partial<Pick<Slices<Item>, 'loadMore'>>;
  keyOf(item: Item): string;
  typeOf?(item: Item): string;
  render(item: Item, index: number): ReactNode;
  /** When this changes the list answers another question, and goes back to its top. */
  subject?: string;
  fullWidth?: boolean;
  header?: ReactNode;
  empty: ReactElement | null;
}

/** Points beyond each edge. Every row drawn there is drawn again on each keystroke of a search. */
const DRAW_DISTANCE = 150;
/** A screenful in one pass, where FlashList would lay out two rows at a time. */
const FIRST_DRAW = { initialDrawBatchSize: 10 };

/** Every long list: recycled cells, more on scrolling, and its empty, loading and failed states. */
export function SliceList<Item>(props: SliceListProps<Item>): ReactElement {
  const { slices, keyOf, typeOf, render, subject, fullWidth, header, empty } = props;
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [subject]);
  const width = [layout.gutter, !fullWidth && layout.column];
  const items = slices.error ? undefined : slices.items;
  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={({ item, index }) => (
        <View style={[width, styles.cell]}>{render(item, index)}</View>
      )}
      ListHeaderComponent={<View style={[width, styles.header]}>{header}</View>}
      ListEmptyComponent={items ? empty : <Awaiting query={slices} />}
      onEndReached={slices.loadMore}
      onEndReachedThreshold={1.5}
      drawDistance={DRAW_DISTANCE}
      overrideProps={FIRST_DRAW}
      // New screenshots arrive at the top, where they must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: useSafeAreaInsets().bottom + space.lg }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingVertical: space.xs },
  cell: { paddingVertical: space.xs },
});
