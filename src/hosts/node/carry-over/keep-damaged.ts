import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { copyFile, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { DAMAGED_FILE } from '@/hosts/shared/carry-over';
import { syncFile } from './sync-to-disk';

/**
 * Copies the databases that another library set aside to where this one keeps its own, which
 * "Delete all" erases. False if there are none.
 */
export async function keepDamaged(from: string, to: string): Promise<boolean> {
  const names = (await readdir(from)).filter((name) => DAMAGED_FILE.test(name)).sort();
  // Named by their content, so that they replace no others, and a second run adds none.
  const content = createHash('sha256');
  for (const name of names)
    for await (const piece of createReadStream(join(from, name))) content.update(piece);
  const prefix = `damaged-${content.digest('hex').slice(0, 12)}`;

  for (const name of names) {
    const path = join(to, name.replace('damaged', prefix));
    await copyFile(join(from, name), path);
    await syncFile(path);
  }
  return names.length > 0;
}
