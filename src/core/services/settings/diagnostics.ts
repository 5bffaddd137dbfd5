import { z } from 'zod';
import type { Diagnostics } from '@/core/api';
import type { FailureCode, FaultCode } from '@/core/api/faults';
import type { Clock, Preferences } from '@/core/api/ports';
import type { StateCounts } from '@/core/store/states';
import { loadValue } from '../shared/stored-value';
import type { CurrentSettings } from './settings';

/** The types admit numbers and fixed codes only, so no text, name or id can reach the log. */
export type DiagnosticEvent =
  | { event: 'listed'; count: number; ms: number }
  | { event: 'read'; count: number; failed: number; ms: number }
  | ({ event: 'totals' } & StateCounts)
  | { event: 'failure'; code: FailureCode }
  | { event: 'fault'; code: FaultCode };

export interface DiagnosticLog extends Diagnostics {
  add(event: DiagnosticEvent): void;
  clear(): Promise<void>;
}

interface DiagnosticsDeps {
  preferences: Preferences;
  clock: Clock;
  settings: CurrentSettings;
}

const MOST_LINES = 300;

export async function loadDiagnostics({
  preferences,
  clock,
  settings,
}: DiagnosticsDeps): Promise<DiagnosticLog> {
  const lines = await loadValue(preferences, 'diagnostics', z.array(z.string()).catch([]));
  return {
    add({ event, ...facts }) {
      if (!settings.current().diagnostics) return;
      const pairs = Object.entries(facts).map((pair) => pair.join('='));
      const line = [new Date(clock.now()).toISOString(), event, ...pairs].join(' ');
      // A log that cannot be written has nowhere to say so.
      lines.change((before) => [...before, line].slice(-MOST_LINES)).catch(() => undefined);
    },
    clear: async () => void (await lines.change(() => [])),
    read: async () => lines.get().join('\n'),
  };
}
