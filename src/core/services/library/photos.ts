import type { PhotoLibrary, System } from '@/core/api/ports';
import { picturesOf } from '@/core/store/screenshots/fingerprints';
import { forget, type PurgeDeps } from '../indexing/purge';

export interface DeletionDeps extends PurgeDeps {
  photos: Pick<PhotoLibrary, 'deleteAssets'>;
  system: Pick<System, 'clearCaches'>;
}

/** `rescue` runs once the user has agreed, and before anything that is stored of them goes. */
export async function deleteFromPhotos(
  deps: DeletionDeps,
  ids: readonly string[],
  rescue?: () => Promise<unknown>,
): Promise<boolean> {
  const { store, photos, system } = deps;
  const assetIds = (await picturesOf(store.db, ids)).map(({ id }) => id);
  if (!(await photos.deleteAssets?.(assetIds))) return false;
  await rescue?.();
  await forget(deps, { kind: 'deleted', ids });
  await system.clearCaches();
  return true;
}
