import { useEffect, useSyncExternalStore } from 'react';

/** Clears the tab bar and the bars of buttons. */
const USUAL_LIFT = 88;
/** Clears a toolbar that stands on the tab bar. */
const HIGH_LIFT = 132;

const listeners = new Set<() => void>();
let toolbars = 0;

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function countToolbars(change: number): void {
  toolbars += change;
  for (const listener of listeners) listener();
}

/** Keeps the toasts off a toolbar, for as long as the caller is mounted. */
export function useToastsAbove(): void {
  useEffect(() => {
    countToolbars(1);
    return () => countToolbars(-1);
  }, []);
}

/** How far above the bottom edge the toasts stand. */
export function useToastLift(): number {
  return useSyncExternalStore(subscribe, () => (toolbars > 0 ? HIGH_LIFT : USUAL_LIFT));
}
