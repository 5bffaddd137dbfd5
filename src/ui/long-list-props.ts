import type { ReactElement } from 'react';

/** A list that fills its parent, and draws only the rows near its window. */
export interface LongListProps<Item> {
  items: readonly Item[];
  keyOf(item: Item): string;
  /** A phone uses a row again for another item of its type. */
  typeOf?(item: Item): string;
  render(item: Item, index: number): ReactElement;
  /** When this changes the list answers another question, and goes back to its top. */
  subject?: string;
  header: ReactElement;
  empty: ReactElement | null;
  paddingBottom: number;
  onNearEnd?(): void;
}

/** How many windows before its end a list asks for more. */
export const NEAR_END = 1.5;
