// FlashList leaves its recycled rows in any order, and in a browser Tab and screen readers follow it.
import {
  defaultRangeExtractor,
  measureElement,
  observeElementOffset,
  observeElementRect,
  useVirtualizer,
  type Range,
  type VirtualizerOptions,
} from '@tanstack/react-virtual';
import {
  memo,
  useCallback,
  useEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { NEAR_END, type LongListProps } from './long-list-props';

const USUAL_HEIGHT = 120;
const SCROLLER: CSSProperties = { flex: 1, overflow: 'hidden auto', overflowAnchor: 'none' };
const COLUMN: CSSProperties = { display: 'flex', flexDirection: 'column' };

/** A covered screen is not laid out. Its list goes on with what it last saw. */
const WHILE_SHOWN: Partial<VirtualizerOptions<HTMLDivElement, Element>> = {
  observeElementRect: (list, tell) => observeElementRect(list, (rect) => rect.height && tell(rect)),
  observeElementOffset: (list, tell) =>
    observeElementOffset(list, (...seen) => list.scrollElement?.clientHeight && tell(...seen)),
  measureElement: (row, entry, list) =>
    measureElement(row, entry, list) ||
    (list.measurementsCache[list.indexFromElement(row)]?.size ?? USUAL_HEIGHT),
};

/** Tab can outrun scrolling, so its next stop is drawn too. A heading may lie before that. */
function placesToDraw(shown: Range, focused: number | undefined): number[] {
  const ranges = [shown];
  if (focused !== undefined && focused < shown.count)
    ranges.push({ ...shown, startIndex: focused, endIndex: focused, overscan: 2 });
  return [...new Set([0, ...ranges.flatMap(defaultRangeExtractor)])].sort((a, b) => a - b);
}

type CellProps<Item> = Pick<LongListProps<Item>, 'render'> & { item: Item; index: number };

/** Scrolling draws only the rows that it brings. */
const Cell = memo(function Cell({ item, index, render }: CellProps<unknown>): ReactElement {
  return render(item, index);
});

/** Its places count from the header, which is place 0. */
export function LongList<Item>(props: LongListProps<Item>): ReactElement {
  const { items, keyOf, render, subject, header, empty, paddingBottom, onNearEnd } = props;
  const scroller = useRef<HTMLDivElement>(null);
  const [focused, setFocused] = useState<number>();
  // eslint-disable-next-line react-hooks/incompatible-library -- no memoized child is given the list
  const list = useVirtualizer({
    ...WHILE_SHOWN,
    count: items.length + 1,
    getScrollElement: () => scroller.current,
    getItemKey: useCallback((at: number) => (at ? keyOf(items[at - 1]!) : 0), [items, keyOf]),
    estimateSize: () => USUAL_HEIGHT,
    rangeExtractor: useCallback((shown: Range) => placesToDraw(shown, focused), [focused]),
  });
  useEffect(() => {
    if (list.scrollOffset) list.scrollToOffset(0);
  }, [list, subject]);

  const rows = list.getVirtualItems();
  const left = list.getTotalSize() - (list.scrollOffset ?? 0);
  const nearEnd = items.length > 0 && left < (1 + NEAR_END) * (list.scrollRect?.height ?? 0);
  useEffect(() => {
    if (nearEnd) onNearEnd?.();
  }, [nearEnd, left, onNearEnd]);

  return (
    <div ref={scroller} style={SCROLLER}>
      <div style={{ ...COLUMN, minHeight: list.getTotalSize(), paddingBottom }}>
        {rows.map(({ key, index: at, start }, turn) => (
          <div
            key={key}
            ref={list.measureElement}
            data-index={at}
            onFocus={() => setFocused(at)}
            style={{ ...COLUMN, marginTop: start - (rows[turn - 1]?.end ?? 0) }}
          >
            {at === 0 ? header : <Cell item={items[at - 1]} index={at - 1} render={render} />}
          </div>
        ))}
        {items.length === 0 && empty}
      </div>
    </div>
  );
}
