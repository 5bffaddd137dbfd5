import { existsSync } from 'node:fs';
import type { LibraryRecord } from '../libraries/catalog';
import { warn } from './terminal';

export function warnOfMissingFolders(library: LibraryRecord): void {
  for (const { path } of library.folders)
    if (!existsSync(path))
      warn(`${path} is not there. Reconnect it, name its new place, or take it out with --leave.`);
}
