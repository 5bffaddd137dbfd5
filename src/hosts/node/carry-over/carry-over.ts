import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import pLimit from 'p-limit';
import type { OnProgress } from '@/core/api';
import { Fault } from '@/core/api/faults';
import { DATABASE_FILE, type CarryOverCalls, type Offer } from '@/hosts/shared/carry-over';
import { releaseClosedFiles } from '../adapters/database';
import type { WatchedFolder } from '../folders/places';
import { folderOfEarlierId } from './earlier-ids';
import { DELETED_ALL, mergeLibrary, Unverified, type Destination } from './merge-library';
import { receive } from './receive';

export interface CarryOver extends CarryOverCalls {
  /** The app's own, after which a browser's library comes along only if the user says so. */
  deleteAll(): Promise<void>;
}

/** How much of the progress bar the upload takes, in percent. The merge has the rest. */
const UPLOAD_SHARE = 15;

const between =
  (from: number, to: number, onProgress?: OnProgress): OnProgress =>
  (done, total) =>
    onProgress?.(from + ((to - from) * done) / total, 100);

function asDamaged(offer: Offer): Offer {
  const files = offer.files.map((file) =>
    DATABASE_FILE.test(file.name) ? { ...file, name: `damaged-${file.name}` } : file,
  );
  return { ...offer, files };
}

function isOutOfSpace(error: unknown): boolean {
  return ['ENOSPC', 'EDQUOT'].includes((error as NodeJS.ErrnoException).code ?? '');
}

/** Takes in the libraries that earlier versions kept in browsers. */
export async function openCarryOver(
  desktop: Destination,
  folders: () => readonly WatchedFolder[],
): Promise<CarryOver> {
  const { preferences } = desktop.ports;
  const directory = join(desktop.directory, 'upload');
  const clearUpload = (): Promise<void> => rm(directory, { recursive: true, force: true });
  // "Delete all" takes its turn too, so that nothing arrives unasked behind it.
  const inTurn = pLimit(1);

  const take: CarryOver['take'] = async (offer, way, onProgress) => {
    const folder = folderOfEarlierId(folders(), offer.libraryId);
    if (!folder) throw new Fault('not_found');
    if (way === 'bring' && (await preferences.get(DELETED_ALL)))
      return { ok: false, error: 'deleted_since' };
    try {
      const wanted = way === 'set_aside' ? asDamaged(offer) : offer;
      await receive(wanted, directory, between(0, UPLOAD_SHARE, onProgress));
      const report = await mergeLibrary(desktop, {
        directory,
        prefixes: new Map([['', folder.prefix]]),
        onProgress: between(UPLOAD_SHARE, 100, onProgress),
      });
      return { ok: true, value: report };
    } catch (error) {
      if (error instanceof Unverified) return { ok: false, error: 'unverified' };
      throw isOutOfSpace(error) ? new Fault('disk_full', { cause: error }) : error;
    } finally {
      await releaseClosedFiles();
      await clearUpload();
    }
  };

  // A launcher that was stopped midway has left its copy.
  await clearUpload();
  return {
    recognize: async (libraryIds) => libraryIds.filter((id) => folderOfEarlierId(folders(), id)),
    take: (...args) => inTurn(take, ...args),
    deleteAll: () =>
      inTurn(async () => {
        const record = (): Promise<void> => preferences.set(DELETED_ALL, new Date().toISOString());
        // A full disk may have room for the record only after the deletion.
        const [early] = await Promise.allSettled([record()]);
        await (await desktop.app()).deleteAll();
        if (early.status === 'rejected') await record();
      }),
  };
}
