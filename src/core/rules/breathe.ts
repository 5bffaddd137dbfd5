import type { Clock } from '@/core/api/ports';

/** Lets the screen draw in the middle of long work. */
export type Breathe = () => Promise<void>;

export function breathingBy(clock: Clock): Breathe {
  return () => new Promise((resolve) => clock.after(0, resolve));
}
