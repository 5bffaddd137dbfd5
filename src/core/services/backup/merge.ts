import { sql } from 'kysely';
import type { OnProgress, RestoreReport } from '@/core/api';
import { choicesIn } from '@/core/rules/backup/contents';
import type { SavedScreenshot } from '@/core/rules/backup/format';
import { secondOf } from '@/core/rules/calendar';
import { matchPictures, type Sought } from '@/core/rules/identity/match';
import { AT_A_RESTORE } from '@/core/rules/identity/rules';
import { groupBy } from '@/core/rules/lists';
import { insertRows, listOf, updateRows } from '@/core/store/bulk';
import { knownPictures, manyKnownPictures, type KnownPicture } from '@/core/store/fingerprints';
import type { Db } from '@/core/store/schema';
import { keysWhere } from '@/core/store/shots';
import { markEdited, markTextGiven } from '@/core/store/states';
import { putUnclaimed, type Belongings } from '@/core/store/unclaimed';
import { adopt, isDatedLate } from '../indexing/adopt';
import type { Core } from '../shared/core';
import { ROWS_A_STEP, workInSteps } from '../shared/steps';
import { mergeCollections } from './merge-collections';
import type { CheckedBackup } from './read';

interface Entry extends Belongings {
  saved: SavedScreenshot;
  /** The id of the screenshot here that it was matched with. */
  ownerId: string | undefined;
}

/** Saved text spares a new reading. The indexer then analyses it, as after a change of rules. */
async function giveTexts(
  tx: Db,
  entries: readonly (Entry & { by: KnownPicture })[],
): Promise<void> {
  const offered = entries.flatMap(({ saved, by }) =>
    saved.page && by.present && (!saved.hash || saved.hash === by.hash)
      ? { ...saved, page: saved.page, by }
      : [],
  );
  const keys = await markTextGiven(
    tx,
    offered.map(({ by }) => by.key),
  );
  const taken = offered.filter(({ by }) => keys.includes(by.key));
  await updateRows(
    tx,
    'screenshots',
    taken.map(({ by, width, height, category }) => ({
      key: by.key,
      width,
      height,
      auto_category: category,
    })),
  );
  await insertRows(
    tx,
    'pages',
    taken.map(({ by, page }) => ({
      key: by.key,
      text: page.text,
      lines: JSON.stringify(page.lines),
      codes: JSON.stringify(page.codes),
      visual_hash: page.visualHash,
    })),
  );
  const maybeEdited = taken.filter(
    ({ by, hash, modifiedAt }) => !hash && secondOf(by.modifiedAt) !== secondOf(modifiedAt),
  );
  await markEdited(
    tx,
    maybeEdited.map(({ by }) => by.key),
  );
}

async function mergeEntries(tx: Db, entries: readonly Entry[]): Promise<void> {
  // A sync may have moved or purged a screenshot since it was matched.
  const ids = listOf(entries.flatMap(({ ownerId }) => ownerId ?? []));
  const owners = groupBy(await knownPictures(tx, sql`s.id in ${ids}`), ({ id }): unknown => id);
  const owned = entries.flatMap((entry) =>
    (owners.get(entry.ownerId) ?? []).map((by) => ({ ...entry, by })),
  );
  await giveTexts(tx, owned);
  await adopt(tx, owned);
  await putUnclaimed(
    tx,
    entries
      .filter(({ ownerId }) => !owners.has(ownerId))
      .map((entry) => ({ ...entry, expiresAt: entry.saved.expiresAt })),
  );
}

function countUnread(waiting: readonly Sought[], free: readonly KnownPicture[]): number {
  const unread = free.filter(({ present, removed, digest }) => present && !removed && !digest);
  const names = new Set(unread.map(({ name }) => name));
  return waiting.filter(({ name }) => names.has(name)).length;
}

/** Merges a backup in short steps. One that is cut short has lost nothing, and can be run again. */
export async function mergeBackup(
  core: Core,
  backup: CheckedBackup,
  onProgress?: OnProgress,
): Promise<RestoreReport> {
  const { pictures } = backup;
  const here = await manyKnownPictures(core, await keysWhere(core.db, sql`true`));
  const pairs = await matchPictures(pictures, here, AT_A_RESTORE, core.breathe);
  const erasures = [...pairs].filter(
    ([saved, own]) => own.digest && (saved.removed || isDatedLate(own, saved)),
  ).length;

  await workInSteps(core, { erasures }, async (step) => {
    const idsHere = await core.write([], (tx) => mergeCollections(tx, backup.collections));
    const choicesOf = choicesIn(backup, idsHere);
    const entries: Entry[] = [];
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
