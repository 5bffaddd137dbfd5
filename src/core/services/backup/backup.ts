import type { Backup } from '@/core/api';
import type { Clock, System } from '@/core/api/ports';
import { keyFrom, seal } from '@/core/rules/backup/seal';
import { writeBackup } from '@/core/store/backup/write';
import type { Indexer } from '../indexing/indexer';
import type { PremiumGate } from '../premium/entitlement';
import type { ReminderKeeper } from '../reminders/reminders';
import type { Background } from '../shared/background';
import { stage } from '../shared/steps';
import { mergeBackup, type MergeDeps } from './merge';
import { readBackup } from './read';

interface BackupDeps extends MergeDeps {
  clock: Clock;
  system: Pick<System, 'randomBytes'>;
  gate: PremiumGate;
  indexer: Pick<Indexer, 'hashed' | 'withFreshListing'>;
  reminders: Pick<ReminderKeeper, 'askPermissionOnce'>;
  background: Pick<Background, 'detach'>;
}

export function createBackup(deps: BackupDeps): Backup {
  const { store, steps, breathe, clock, system, gate, indexer, reminders, background } = deps;

  const restore: Backup['restore'] = async (file, { onProgress, ...options }) => {
    const read = await readBackup(
      file,
      { ...options, onProgress: stage(onProgress, 0, 3) },
      breathe,
    );
    if (!read.ok) return read;
    const report = await indexer.withFreshListing(async () => {
      await indexer.hashed(stage(onProgress, 1, 3));
      return mergeBackup(deps, read.value, stage(onProgress, 2, 3));
    });
    // A new phone has never been asked, and would keep the restored reminders silent.
    if (report?.reminders) background.detach(reminders.askPermissionOnce());
    return report ? { ok: true, value: report } : { ok: false, error: 'no_access' };
  };

  return {
    async export(write, { passphrase, onProgress }) {
      gate.requirePremium();
      const key = passphrase && (await keyFrom(passphrase, system.randomBytes(16)));
      await indexer.hashed(stage(onProgress, 0, 2));
      const plain = writeBackup(store.db, {
        now: clock.now(),
        breathe,
        onProgress: stage(onProgress, 1, 2),
      });
      for await (const chunk of key ? seal(plain, key) : plain) await write(chunk);
    },
    async restore(file, options) {
      gate.requirePremium();
      return steps.alone(() => restore(file, options));
    },
  };
}
