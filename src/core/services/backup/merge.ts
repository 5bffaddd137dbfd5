import type { OnProgress, RestoreReport } from '@/core/api';
import type { CheckedBackup } from '@/core/rules/backup/check';
import { choicesIn } from '@/core/rules/backup/contents';
import type { Breathe } from '@/core/rules/breathe';
import { AT_A_RESTORE } from '@/core/rules/identity/criteria';
import { matchPictures, type Sought } from '@/core/rules/identity/match';
import { isDatedLate } from '@/core/rules/identity/succession';
import { mergeCollections } from '@/core/store/backup/merge-collections';
import { mergeEntries, type BackupEntry } from '@/core/store/backup/merge-entries';
import { allKnownPictures, type KnownPicture } from '@/core/store/screenshots/fingerprints';
import type { Store } from '@/core/store/store';
import { ROWS_A_STEP, type Steps } from '../shared/steps';

export interface MergeDeps {
  store: Store;
  steps: Steps;
  breathe: Breathe;
}

function countUnread(waiting: readonly Sought[], free: readonly KnownPicture[]): number {
  const unread = free.filter(({ present, removed, digest }) => present && !removed && !digest);
  const names = new Set(unread.map(({ name }) => name));
  return waiting.filter(({ name }) => names.has(name)).length;
}

/** Merges a backup in short steps. One that is cut short has lost nothing, and can be run again. */
export async function mergeBackup(
  { store, steps, breathe }: MergeDeps,
  backup: CheckedBackup,
  onProgress?: OnProgress,
): Promise<RestoreReport> {
  const { pictures } = backup;
  const here = await allKnownPictures(store.db, breathe);
  const pairs = await matchPictures(pictures, here, AT_A_RESTORE, breathe);
  const erasures = [...pairs].filter(
    ([saved, own]) => own.digest && (saved.removed || isDatedLate(own, saved)),
  ).length;

  await steps.run({ erasures }, async (step) => {
    const idsHere = await store.write([], (tx) => mergeCollections(tx, backup.collections));
    const choicesOf = choicesIn(backup, idsHere);
    const entries: BackupEntry[] = [];
    let done = 0;
    for await (const saved of backup.screenshots()) {
      const fingerprint = pictures[done++] as Sought;
      entries.push({
        saved,
        fingerprint,
        choices: choicesOf(saved),
        ownerId: pairs.get(fingerprint)?.id,
      });
      if (entries.length < ROWS_A_STEP && done < pictures.length) continue;
      await step((tx) => mergeEntries(tx, entries.splice(0)));
      onProgress?.(done, pictures.length);
    }
  });

  const matched = new Set(pairs.values());
  return {
    matched: pairs.size,
    total: pictures.length,
    unread: countUnread(
      pictures.filter((picture) => !pairs.has(picture)),
      here.filter((picture) => !matched.has(picture)),
    ),
    reminders: backup.reminders.length,
  };
}
