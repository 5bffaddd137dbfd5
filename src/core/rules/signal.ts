import type { Unsubscribe } from '@/core/api/ports';

export interface Signal<Value = void> {
  listen(listener: (value: Value) => void): Unsubscribe;
  send(value: Value): void;
}

/** A signal for one listener. The last value that was sent before anybody listened waits for them. */
export function createMailbox<Value>(): Signal<Value> {
  let recipient: ((value: Value) => void) | undefined;
  let waiting: Value | undefined;
  return {
    listen(listener) {
      recipient = listener;
      if (waiting) listener(waiting);
      waiting = undefined;
      return () => (recipient = undefined);
    },
    send(value) {
      if (recipient) recipient(value);
      else waiting = value;
    },
  };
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
