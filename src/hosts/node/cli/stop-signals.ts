import { constants } from 'node:os';
import { setTimeout } from 'node:timers/promises';

const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
/** Every write is a transaction, so ending without a clean close loses nothing either. */
const CLOSING_MS = 5_000;

/**
 * Closes, and ends the process, on Ctrl+C, a plain `kill` or a closed terminal. For the app that is
 * the ordinary end. A command was cut short, and exits as a shell would report it.
 */
export function closeOnSignal(close: () => Promise<void>, { isApp }: { isApp: boolean }): void {
  for (const signal of SIGNALS)
    // Not `once`: under npm a Ctrl+C arrives twice, and the second would end the process outright.
    process.on(signal, () => {
      const code = isApp ? 0 : 128 + constants.signals[signal];
      void Promise.race([close(), setTimeout(CLOSING_MS)]).finally(() => process.exit(code));
    });
}
