import { sql } from 'kysely';
import { Fault } from '@/core/api/faults';
import { listOf, rowsOf } from '@/core/store/bulk';
import type { Db } from '@/core/store/schema';
import { PRESENT } from '@/core/store/states';
import { forget } from '../indexing/purge';
import type { Core } from '../shared/core';

/** An absent screenshot's last place may hold another picture by now, so all must be present. */
export async function assetIdsOf(db: Db, ids: readonly string[]): Promise<string[]> {
  const rows = await rowsOf<{ assetId: string }>(
    db,
    sql`select asset_id as assetId from screenshots as s where s.id in ${listOf(ids)} and +${PRESENT}`,
  );
  if (rows.length < ids.length) throw new Fault('not_found');
  return rows.map(({ assetId }) => assetId);
}

/** `rescue` runs once the user has agreed, and before anything that is stored of them goes. */
export async function deleteFromPhotos(
  core: Core,
  ids: readonly string[],
  rescue?: () => Promise<unknown>,
): Promise<boolean> {
  if (!(await core.ports.photos.deleteAssets?.(await assetIdsOf(core.db, ids)))) return false;
  await rescue?.();
  await core.alone(() => forget(core, sql`s.id in ${listOf(ids)}`));
  await core.ports.files.clearCaches();
  return true;
}
