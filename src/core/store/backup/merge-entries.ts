import type { SavedScreenshot } from '@/core/rules/backup/backup-format';
import { secondOf } from '@/core/rules/calendar';
import { groupBy } from '@/core/rules/lists';
import { insertRows, updateRows } from '../bulk';
import { adopt } from '../choices/adopt';
import { putUnclaimed, type Belongings } from '../choices/unclaimed';
import type { Db } from '../schema';
import { knownPicturesById, type KnownPicture } from '../screenshots/fingerprints';
import { markEdited, markTextGiven } from '../states';

/** One screenshot of a backup. */
export interface BackupEntry extends Belongings {
  saved: SavedScreenshot;
  /** The id of the screenshot here that it was matched with. */
  ownerId: string | undefined;
}

/** Saved text spares a new reading. The indexer then analyses it, as after a change of rules. */
async function giveTexts(
  tx: Db,
  entries: readonly (BackupEntry & { by: KnownPicture })[],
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

/** Gives each entry to its screenshot. One without any waits among the unclaimed. */
export async function mergeEntries(tx: Db, entries: readonly BackupEntry[]): Promise<void> {
  // A sync may have moved or purged a screenshot since it was matched.
  const ids = entries.flatMap(({ ownerId }) => ownerId ?? []);
  const owners = groupBy(await knownPicturesById(tx, ids), ({ id }): unknown => id);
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
