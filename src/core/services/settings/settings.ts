import { z } from 'zod';
import type { SettingsStore } from '@/core/api';
import { LANGUAGES } from '@/core/api/model';
import type { Ports } from '@/core/api/ports';
import { loadValue } from '../shared/stored-value';

const schema = z.object({
  language: z.enum([...LANGUAGES, 'system']).catch('system'),
  autoIndex: z.boolean().catch(true),
  weeklyReview: z.boolean().catch(false),
  diagnostics: z.boolean().catch(false),
  appLock: z.boolean().catch(false),
  hideInSwitcher: z.boolean().catch(false),
  extraFolders: z.array(z.string()).catch([]),
  onboarded: z.boolean().catch(false),
});

export async function loadSettings(ports: Ports, onChange: () => void): Promise<SettingsStore> {
  const stored = await loadValue(ports.preferences, 'settings', schema);
  return {
    current: stored.get,
    async update(change) {
      if (await stored.change((settings) => ({ ...settings, ...change }))) onChange();
    },
  };
}
