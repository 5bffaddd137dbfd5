import { sql } from 'kysely';
import { Fault } from '@/core/api/faults';
import type { NamedPicture } from '@/core/api/model';
import { listOf, rowsOf } from '@/core/store/bulk';
import type { Db } from '@/core/store/schema';
import { PRESENT } from '@/core/store/states';
import { forget } from '../indexing/purge';
import type { Core } from '../shared/core';

/** An absent screenshot's last place may hold another picture by now, so all must be present. */
export async function picturesOf(db: Db, ids: readonly string[]): Promise<NamedPicture[]> {
  const pictures = await rowsOf<NamedPicture>(
    db,
    sql`select asset_id as id, stamp, name from screenshots as s where s.id in ${listOf(ids)} and +${PRESENT}`,
  );
  if (pictures.length < ids.length) throw new Fault('not_found');
  return pictures;
}

/** `rescue` runs once the user has agreed, and before anything that is stored of them goes. */
export async function deleteFromPhotos(
  core: Core,
  ids: readonly string[],
  rescue?: () => Promise<unknown>,
): Promise<boolean> {
  const assetIds = (await picturesOf(core.db, ids)).map(({ id }) => id);
  if (!(await core.ports.photos.deleteAssets?.(assetIds))) return false;
  await rescue?.();
  await core.alone(() => forget(core, sql`s.id in ${listOf(ids)}`));
  await core.ports.system.clearCaches();
  return true;
}
