import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { NEAR_END, type LongListProps } from './long-list-props';

/** Points beyond each edge. Every row drawn there is drawn again on each keystroke of a search. */
const DRAW_DISTANCE = 150;
/** A screenful in one pass, where FlashList would lay out two rows at a time. */
const FIRST_DRAW = { initialDrawBatchSize: 10 };

export function LongList<Item>(props: LongListProps<Item>): ReactElement {
  const { items, keyOf, typeOf, render, subject, header, empty, paddingBottom, onNearEnd } = props;
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [subject]);
  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={({ item, index }) => render(item, index)}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      onEndReached={onNearEnd}
      onEndReachedThreshold={NEAR_END}
      drawDistance={DRAW_DISTANCE}
      overrideProps={FIRST_DRAW}
      // New screenshots arrive at the top, where they must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
    />
  );
}
