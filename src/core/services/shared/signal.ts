import type { Unsubscribe } from '@/core/api/ports';

export interface Signal<Value = void> {
  listen(listener: (value: Value) => void): Unsubscribe;
  send(value: Value): void;
}

export function createSignal<Value = void>(): Signal<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    listen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    send(value) {
      for (const listener of [...listeners]) listener(value);
    },
  };
}
