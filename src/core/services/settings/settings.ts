import { omitBy } from 'es-toolkit/object/omitBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { z } from 'zod';
import type { Settings, SettingsStore } from '@/core/api';
import { LANGUAGES } from '@/core/api/model';
import type { Preferences } from '@/core/api/ports';
import { loadValue } from '../shared/stored-value';

/** For those who only read the settings. */
export interface CurrentSettings {
  current(): Settings;
}

export interface SettingsKeeper extends SettingsStore {
  /** Takes what the user chose in another library, unless they have chosen it here too. */
  absorb(other: Preferences): Promise<void>;
}

const DEFAULTS: Settings = {
  language: 'system',
  autoIndex: true,
  weeklyReview: false,
  diagnostics: false,
  appLock: false,
  hideInSwitcher: false,
  extraFolders: [],
  onboarded: false,
  passedOverSeen: 0,
};

const flag = z.boolean().optional().catch(undefined);

/** Only what the user chose is stored, so that a choice can be told from a default. */
const schema = z
  .object({
    language: z
      .enum([...LANGUAGES, 'system'])
      .optional()
      .catch(undefined),
    autoIndex: flag,
    weeklyReview: flag,
    diagnostics: flag,
    appLock: flag,
    hideInSwitcher: flag,
    extraFolders: z.array(z.string()).optional().catch(undefined),
    onboarded: flag,
    passedOverSeen: z.int().optional().catch(undefined),
  })
  .catch({})
  .transform((read): Partial<Settings> => omitBy(read, (value) => value === undefined));

/** `applySettings` is called once a change has been saved. */
export async function loadSettings(
  preferences: Preferences,
  applySettings: () => void,
): Promise<SettingsKeeper> {
  const chosen = await loadValue(preferences, 'settings', schema);
  return {
    current: () => ({ ...DEFAULTS, ...chosen.get() }),
    async update(change) {
      if (await chosen.change((before) => ({ ...before, ...change }))) applySettings();
    },
    async absorb(other) {
      const stored = (await loadValue(other, 'settings', schema)).get();
      // Version 1.1 and earlier stored the defaults too.
      const theirs = omitBy(stored, (value, name) => isEqual(value, DEFAULTS[name]));
      if (await chosen.change((own) => ({ ...theirs, ...own }))) applySettings();
    },
  };
}
