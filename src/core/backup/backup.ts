import type { Backup, OnProgress } from '../api';
import { isoDay } from '../calendar';
import type { Core } from '../core';
import type { Indexer } from '../indexing/indexer';
import { mergeBackup } from './merge';
import { readBackup } from './read';
import { seal } from './seal';
import { writeBackup } from './write';

/** Reports one of two stages as its half of the whole. */
function half(onProgress: OnProgress | undefined, stage: 0 | 1): OnProgress {
  return (done, total) => onProgress?.(stage * total + done, 2 * total);
}

export function createBackup(core: Core, indexer: Indexer): Backup {
  const { files, clock, notifications } = core.ports;
  return {
    async export({ passphrase, onProgress }) {
      core.requirePremium();
      const plain = await writeBackup(core, passphrase ? half(onProgress, 0) : onProgress);
      const chunks = passphrase
        ? await seal(core, plain, { passphrase, onProgress: half(onProgress, 1) })
        : plain;
      await files.save(`screenshot-search-${isoDay(clock.now())}.json`, 'application/json', chunks);
    },
    async pick() {
      core.requirePremium();
      return files.pick();
    },
    async restore(file, { passphrase, onProgress }) {
      core.requirePremium();
      const read = await readBackup(core, file, { passphrase, onProgress: half(onProgress, 0) });
      if (!read.ok) return read;
      const report = await indexer.withFreshListing(() =>
        mergeBackup(core, read.value, half(onProgress, 1)),
      );
      // A new phone has never been asked, and would keep the restored reminders silent.
      if (report?.reminders && (await notifications.getPermission()) === 'undetermined')
        core.detach(notifications.requestPermission().then(() => core.changes.send(['reminders'])));
      return report ? { ok: true, value: report } : { ok: false, error: 'no_access' };
    },
  };
}
