import { unwatchFile, watchFile } from 'node:fs';
import { basename } from 'node:path';
import { watch, type FSWatcher } from 'chokidar';
import { isHidden } from './folder';

/** A file that is being written changes more often than this. */
const QUIET_MS = 200;

function warn(error: unknown): void {
  // What has gone is an ordinary change.
  if (!/ENOENT/.test(String(error)))
    console.error(`Changes may go unnoticed until you reload the page: ${String(error)}`);
}

/** Reports when anything under a folder has changed, or the folder itself has left or returned. */
export function watchFolder(folder: string, onChange: () => void): () => Promise<void> {
  let timer: NodeJS.Timeout | undefined;
  const report = (): void => {
    clearTimeout(timer);
    timer = setTimeout(onChange, QUIET_MS);
  };
  // A directory reports on its files, so 50,000 pictures need no 50,000 watches.
  const start = (): FSWatcher =>
    watch(folder, {
      followSymlinks: false,
      ignorePermissionErrors: true,
      ignored: (path, stats) =>
        Boolean(stats?.isFile()) || (path !== folder && isHidden(basename(path))),
    })
      .on('raw', report)
      .on('all', report)
      .on('error', warn);

  let watcher = start();
  watchFile(folder, { interval: 2000 }, (now, before) => {
    if (now.ino === before.ino && now.dev === before.dev) return;
    void watcher.close();
    watcher = start();
    report();
  });
  return async () => {
    unwatchFile(folder);
    await watcher.close();
    clearTimeout(timer);
  };
}
