import { useEffect } from 'react';
import type { KeyHandlers, KeyOptions } from './use-keys';

export function useKeys(handlers: KeyHandlers | null, { repeatable }: KeyOptions = {}): void {
  useEffect(() => {
    if (!handlers) return;
    const listener = (event: KeyboardEvent): void => {
      const busy = document.querySelector('input:focus, textarea:focus, [aria-modal="true"]');
      const handler = handlers[event.key];
      if (busy || !handler || event.ctrlKey || event.metaKey || event.altKey) return;
      event.preventDefault();
      if (repeatable || !event.repeat) handler();
    };
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, [handlers, repeatable]);
}
