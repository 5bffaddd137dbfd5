import { isEqual } from 'es-toolkit';
import { mergeLibrary } from '../carry-over/merge-library';
import type { Desktop } from '../desktop/desktop';
import type { LibraryRecord } from '../libraries/catalog';
import { finishJoins, withRecord } from '../libraries/finish-joins';

/** Brings an open library in step with its record, which any command line may have changed. */
export async function followRecord(desktop: Desktop): Promise<void> {
  async function watchItsFolders(): Promise<LibraryRecord> {
    const library = await withRecord(desktop.directory, async (record) => record);
    const { folders } = library;
    if (!isEqual(folders, desktop.photos.folders())) await desktop.photos.setFolders(folders);
    return library;
  }
  try {
    await finishJoins(await watchItsFolders(), (source) => mergeLibrary(desktop, source));
  } catch (error) {
    // A join that fails takes its folders out again.
    await watchItsFolders();
    throw error;
  }
}
