import type { Backup } from '@/core/api';
import { keyFrom, seal } from '@/core/rules/backup/seal';
import type { Indexer } from '../indexing/indexer';
import type { Core } from '../shared/core';
import { stage } from '../shared/steps';
import { mergeBackup } from './merge';
import { readBackup } from './read';
import { writeBackup } from './write';

export function createBackup(core: Core, indexer: Indexer): Backup {
  const { system, notifications } = core.ports;

  const restore: Backup['restore'] = async (file, { onProgress, ...options }) => {
    const read = await readBackup(core, file, { ...options, onProgress: stage(onProgress, 0, 3) });
    if (!read.ok) return read;
    const report = await indexer.withFreshListing(async () => {
      await indexer.hashed(stage(onProgress, 1, 3));
      return mergeBackup(core, read.value, stage(onProgress, 2, 3));
    });
    // A new phone has never been asked, and would keep the restored reminders silent.
    if (report?.reminders && (await notifications.getPermission()) === 'undetermined')
      core.detach(notifications.requestPermission().then(() => core.changes.send(['reminders'])));
    return report ? { ok: true, value: report } : { ok: false, error: 'no_access' };
  };

  return {
    async export(write, { passphrase, onProgress }) {
      core.requirePremium();
      const key = passphrase && (await keyFrom(passphrase, system.randomBytes(16)));
      await indexer.hashed(stage(onProgress, 0, 2));
      const plain = writeBackup(core, stage(onProgress, 1, 2));
      for await (const chunk of key ? seal(plain, key) : plain) await write(chunk);
    },
    async restore(file, options) {
      core.requirePremium();
      return core.alone(() => restore(file, options));
    },
  };
}
