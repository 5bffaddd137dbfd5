import { constants } from 'node:os';
import { setTimeout } from 'node:timers/promises';
import type { Unsubscribe } from '@/core/api/ports';

const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
/** Every write is a transaction, so ending without a clean close loses nothing either. */
const CLOSING_MS = 5_000;

/**
 * Closes, and ends the process, on Ctrl+C, a plain `kill` or a closed terminal. For the app that is
 * the ordinary end. A command was cut short, and exits as a shell would report it.
 */
export function closeOnSignal(
  close: () => Promise<void>,
  { isApp }: { isApp: boolean },
): Unsubscribe {
  function stop(signal: NodeJS.Signals): void {
    const code = isApp ? 0 : 128 + constants.signals[signal];
    void Promise.race([close(), setTimeout(CLOSING_MS)]).finally(() => process.exit(code));
  }
  // Not `once`: under npm a Ctrl+C arrives twice, and the second would end the process outright.
  for (const signal of SIGNALS) process.on(signal, stop);
  return () => SIGNALS.forEach((signal) => process.off(signal, stop));
}
