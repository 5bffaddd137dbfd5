import { z } from 'zod';
import type { Settings, SettingsStore } from '@/core/api';
import { LANGUAGES } from '@/core/api/model';
import type { Preferences } from '@/core/api/ports';
import { loadValue } from '../shared/stored-value';

/** For those who only read the settings. */
export interface CurrentSettings {
  current(): Settings;
}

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

/** `applySettings` is called once a change has been saved. */
export async function loadSettings(
  preferences: Preferences,
  applySettings: () => void,
): Promise<SettingsStore> {
  const stored = await loadValue(preferences, 'settings', schema);
  return {
    current: stored.get,
    async update(change) {
      if (await stored.change((settings) => ({ ...settings, ...change }))) applySettings();
    },
  };
}
