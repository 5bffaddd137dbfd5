import type { Entrance } from '@/hosts/shared/protocol';
import { tryWriterLock, type LibraryRecord } from '../libraries/catalog';
import { loadKey } from '../libraries/keys';
import { patiently } from '../libraries/lock';
import { explain } from './explain';
import { takePremium } from './free-cap';
import type { Locations } from './locations';
import { warnOfMissingFolders } from './missing-folders';
import { openBrowser } from './open-browser';
import type { Options } from './options';
import { callWriter, handOverFolders, unlessStopped } from './reach-writer';
import { say, warn } from './terminal';
import { becomeWriter } from './writer';

/** Runs the app until it is stopped. Where it runs already, shows the way there and returns. */
export async function launch(
  library: LibraryRecord,
  locations: Locations,
  { port, open, premium }: Options,
): Promise<void> {
  const { directory } = library;
  const key = await loadKey(locations.config, library.seed);
  let runsHere = false;

  async function startHere(): Promise<Entrance | null> {
    const lock = tryWriterLock(directory);
    if (!lock) return null;
    runsHere = true;
    const writer = await becomeWriter(lock, { directory, key, locations, isApp: true, port });
    await handOverFolders(writer).catch(async (error: unknown) => {
      await writer.close();
      throw error;
    });
    try {
      const app = await writer.desktop.app();
      if (premium) await takePremium(app);
    } catch (error) {
      // The launcher serves all the same: its page offers the way out.
      for (const line of explain(error, locations.catalog)) warn(line);
    }
    return writer.welcomeLaunch();
  }

  async function askTheWriter(): Promise<Entrance | null> {
    const client = await callWriter(directory, key);
    if (!client) return null;
    try {
      await handOverFolders(client.calls.commandLine);
      if (premium) await takePremium(client.calls);
      return await client.calls.commandLine.welcomeLaunch();
    } catch (error) {
      return unlessStopped(error);
    } finally {
      client.close();
    }
  }

  const entrance = await patiently(async () => (await startHere()) ?? askTheWriter());
  const folders = library.folders.map(({ path }) => path);
  warnOfMissingFolders(library);
  say(`Screenshot Search is ${runsHere ? '' : 'already '}reading ${folders.join(', ')}`);
  say(`Open ${entrance.address}`);
  if (runsHere) say('Press Ctrl+C to stop.');
  if (open) await openBrowser(entrance.singleUse);
  if (runsHere) await new Promise(() => undefined);
}
