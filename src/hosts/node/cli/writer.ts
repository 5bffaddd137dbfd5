import { once } from 'es-toolkit';
import pLimit from 'p-limit';
import { routeOf } from '@/core/rules/routes';
import type { CommandLineCalls } from '@/hosts/shared/protocol';
import { releaseClosedFiles } from '../adapters/database';
import { openDesktop, type Desktop } from '../desktop/desktop';
import { withRecord } from '../libraries/finish-joins';
import type { Lock } from '../libraries/lock';
import { publishOrigin, withdrawOrigin } from '../libraries/writer-origin';
import { createSystemTray } from '../notifications/for-this-system';
import { forkReader } from '../reader/channel';
import { startServer } from '../server/server';
import { explain } from './explain';
import { followRecord } from './follow-record';
import type { Locations } from './locations';
import { openBrowser } from './open-browser';
import { closeOnSignal } from './stop-signals';

export interface WriterOptions {
  directory: string;
  key: string;
  locations: Locations;
  /** The app stays until it is stopped. A mere command gives the library up to a launch. */
  isApp: boolean;
  port?: number;
}

/** This process, as a library's one writer. Others work through its server. */
export interface Writer extends CommandLineCalls {
  desktop: Desktop;
  origin: string;
  close(): Promise<void>;
}

export async function becomeWriter(lock: Lock, options: WriterOptions): Promise<Writer> {
  const { directory, key, locations, isApp, port } = options;
  await withdrawOrigin(directory);
  const desktop = await openDesktop({
    directory,
    folders: await withRecord(directory, async (library) => library.folders),
    systemTray: createSystemTray(locations.built('web/icon.png')),
    startReader: () => forkReader(locations.built('reader.mjs')),
    openInBrowser: (target): void => void openBrowser(server.singleUseAddress(routeOf(target))),
  });

  const close = once(async (): Promise<void> => {
    await withdrawOrigin(directory);
    await server.close();
    await desktop.close();
    // The last connection to close folds the log into the database.
    await releaseClosedFiles();
    lock.release();
    stopListening();
  });

  const inTurn = pLimit(1);
  const commandLine: CommandLineCalls = {
    followRecord: () =>
      inTurn(followRecord, desktop).then(
        () => [],
        (error: unknown) => explain(error, locations.catalog),
      ),
    async welcomeLaunch() {
      if (isApp) return { address: server.address, singleUse: server.singleUseAddress() };
      await close();
      return null;
    },
  };

  const app = locations.built('web');
  const server = await startServer({ desktop, commandLine, key, port, app });
  const stopListening = closeOnSignal(close, options);
  const { origin } = new URL(server.address);
  await publishOrigin(directory, origin);
  return { ...commandLine, desktop, origin, close };
}
