import type { Clock, Unsubscribe } from '@/core/api/ports';
import { periodAround } from '@/core/rules/calendar';
import type { Announce } from '@/core/store/store';

interface Midnights {
  /** After the clock or the zone may have changed. */
  restart(): void;
  close(): void;
}

/** Announces each new day. */
export function announceMidnights(clock: Clock, announce: Announce): Midnights {
  let cancel: Unsubscribe | undefined;

  function restart(): void {
    cancel?.();
    const now = clock.now();
    cancel = clock.after(periodAround(now, 'day').to - now, () => {
      restart();
      announce(['day']);
    });
  }

  restart();
  return { restart, close: () => cancel?.() };
}
