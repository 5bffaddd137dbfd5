// A tap often changes what lies under the finger: a sheet closes, or the next row moves up. The
// second half of a double tap would then act on something that the user has not seen. So the spot
// of each tap takes no other for a moment, while the rest of the screen stays live.
import type { GestureResponderEvent } from 'react-native';

/** Longer than a double tap, and shorter than it takes to look at something new and decide. */
export const GUARD_MS = 400;
/** How far a second tap may stray from the first, in points. */
export const GUARD_REACH = 22;

export interface Tap {
  x: number;
  y: number;
  /** By the system's clock for input, which is right however late the tap is handled. */
  time: number;
}

const listeners = new Set<() => void>();
let lastTap: Tap | null = null;
let guarded: Tap | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

/** Null for a press by keyboard or screen reader, which names its control and cannot miss. */
function tapOf(event: GestureResponderEvent | undefined): Tap | null {
  const native: Partial<Record<'pageX' | 'pageY' | 'timestamp' | 'detail', number>> =
    event?.nativeEvent ?? {};
  const { pageX: x, pageY: y, timestamp, detail: clicks } = native;
  if (!event || x === undefined || y === undefined || clicks === 0) return null;
  return { x, y, time: timestamp ?? event.timeStamp };
}

function isSecondHalf(tap: Tap, first: Tap): boolean {
  const distance = Math.max(Math.abs(tap.x - first.x), Math.abs(tap.y - first.y));
  return distance < GUARD_REACH && Math.abs(tap.time - first.time) < GUARD_MS;
}

function guard(tap: Tap | null): void {
  clearTimeout(timer);
  if (tap) timer = setTimeout(() => guard(null), GUARD_MS);
  guarded = tap;
  for (const listener of listeners) listener();
}

/** Whether a press counts. One that is `repeatable` leaves its spot open to the next. */
export function acceptPress(event: GestureResponderEvent, repeatable = false): boolean {
  const tap = tapOf(event);
  if (tap && lastTap && isSecondHalf(tap, lastTap)) return false;
  lastTap = repeatable ? null : tap;
  guard(lastTap);
  return true;
}

/** For a change that comes some time after its tap, when an impatient finger may be tapping again. */
export function guardLastTap(): void {
  guard(lastTap);
}

export function guardedTap(): Tap | null {
  return guarded;
}

export function onGuardChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
