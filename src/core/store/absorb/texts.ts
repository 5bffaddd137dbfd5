import { sql } from 'kysely';
import { isEdited } from '@/core/rules/listing/listed';
import { insertRows, listOf, updateRows } from '../bulk';
import type { Db } from '../schema';
import type { KnownPicture } from '../screenshots/fingerprints';
import { keysWhere } from '../screenshots/shots';
import { updateSearchIndex } from '../search-index/search-index';
import { EDITED, markEdited, markTextGiven } from '../states';

/** One screenshot, as each of the two libraries has it. */
export interface Twins {
  theirs: KnownPicture;
  own: KnownPicture;
}

const FROM_A_READING = [
  'width',
  'height',
  'rules_version',
  'language',
  'auto_category',
  'title',
  'sensitive',
  'total',
] as const;

/** A removed screenshot has no text, but its look and its blur stay with it. */
async function copyLooks(tx: Db, other: Db, all: readonly Twins[]): Promise<void> {
  const unread = all.filter(({ own }) => !own.digest);
  await updateRows(
    tx,
    'fingerprints',
    unread.map(({ own, theirs: { digest, sketch } }) => ({ key: own.key, digest, sketch })),
  );
  const theirKeys = listOf(unread.map(({ theirs }) => theirs.key));
  const blurred = await keysWhere(other, sql`s.key in ${theirKeys} and s.sensitive`);
  await updateRows(
    tx,
    'screenshots',
    unread
      .filter(({ theirs }) => blurred.includes(theirs.key))
      .map(({ own }) => ({ key: own.key, sensitive: 1 })),
  );
}

/** Gives unread screenshots the other library's text. With its analysis, so that it can be found at once. */
export async function absorbTexts(tx: Db, other: Db, all: readonly Twins[]): Promise<void> {
  await copyLooks(tx, other, all);
  const byTheirKey = new Map(all.map((twins) => [twins.theirs.key, twins]));
  const twinsOf = ({ key }: { key: number }): Twins => byTheirKey.get(key) as Twins;
  const ownKeyOf = (row: { key: number }): number => twinsOf(row).own.key;

  const offered = await other
    .selectFrom('pages')
    .selectAll()
    .where('key', 'in', listOf([...byTheirKey.keys()]))
    .execute();
  const ownKeys = await markTextGiven(tx, offered.map(ownKeyOf));
  const pages = offered.filter((page) => ownKeys.includes(ownKeyOf(page)));
  const theirKeys = listOf(pages.map(({ key }) => key));
  const details = await other
    .selectFrom('details')
    .selectAll()
    .where('key', 'in', theirKeys)
    .execute();
  const computed = await other
    .selectFrom('screenshots')
    .select(['key', ...FROM_A_READING])
    .where('key', 'in', theirKeys)
    .execute();
  for (const row of computed) {
    const { theirs, own } = twinsOf(row);
    // "Tomorrow" in the text may mean another day here. The oldest rules' version has it analysed again.
    if (theirs.createdAt !== own.createdAt) row.rules_version = Math.min(row.rules_version, 1);
  }

  const moved = <Row extends { key: number }>(row: Row): Row => ({ ...row, key: ownKeyOf(row) });
  await updateRows(tx, 'screenshots', computed.map(moved));
  await insertRows(tx, 'pages', pages.map(moved));
  await insertRows(tx, 'details', details.map(moved));
  await updateSearchIndex(tx, ownKeys);

  const editedThere = await keysWhere(other, sql`s.key in ${theirKeys} and ${EDITED}`);
  const outdated = pages
    .map(twinsOf)
    .filter(({ theirs, own }) => editedThere.includes(theirs.key) || isEdited(theirs, own));
  await markEdited(
    tx,
    outdated.map(({ own }) => own.key),
  );
}

/** Which of two identical files was there first decides whether one is the other's move. */
export async function absorbFirstSight(tx: Db, twins: readonly Twins[]): Promise<void> {
  const times = twins.map(({ own, theirs }) => ({
    key: own.key,
    seen_at: Math.min(own.seenAt, theirs.seenAt),
  }));
  await updateRows(tx, 'fingerprints', times);
}
