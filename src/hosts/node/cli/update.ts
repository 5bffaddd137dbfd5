import { setTimeout } from 'node:timers/promises';
import type { Calls } from '@/hosts/shared/protocol';
import { tryWriterLock, type LibraryRecord } from '../libraries/catalog';
import { loadKey } from '../libraries/keys';
import { patiently } from '../libraries/lock';
import { takePremium } from './free-cap';
import type { Locations } from './locations';
import { warnOfMissingFolders } from './missing-folders';
import type { Options } from './options';
import { callWriter, handOverFolders, unlessStopped } from './reach-writer';
import { readWhatWaits } from './read-what-waits';
import { say, warn } from './terminal';
import { becomeWriter } from './writer';

/** The head start of a launch for which this process has given the library up. */
const GIVE_WAY_MS = 1_000;

/**
 * Does a command's work through the library's writer: the app, another command, or else this process.
 * If that writer closes meanwhile, the work starts again through the next.
 */
async function throughTheWriter(
  { directory, seed }: LibraryRecord,
  locations: Locations,
  work: (calls: Calls) => Promise<void>,
): Promise<void> {
  const key = await loadKey(locations.config, seed);
  await patiently(async () => {
    const lock = tryWriterLock(directory);
    const own =
      lock && (await becomeWriter(lock, { directory, key, locations, isApp: false, port: 0 }));
    const client = await callWriter(directory, key);
    const outcome = await Promise.resolve(client && work(client.calls))
      .catch(unlessStopped)
      .finally(client?.close)
      .finally(own?.close);
    if (own && outcome === null) await setTimeout(GIVE_WAY_MS);
    return outcome;
  });
}

/** Whatever a command line asks to have changed, short of opening the app. */
export function update(
  library: LibraryRecord,
  locations: Locations,
  options: Options,
): Promise<void> {
  // Where there are matches to print, stdout is theirs alone.
  const tell = options.find === undefined ? say : warn;
  warnOfMissingFolders(library);
  return throughTheWriter(library, locations, async (calls) => {
    await handOverFolders(calls.commandLine);
    if (options.leave) tell(`${options.leave} has left the library.`);
    if (options.premium) {
      await takePremium(calls);
      tell('Premium is on, at no charge.');
    }
    if (options.index) await readWhatWaits(calls, library, tell);
    // A search must see the folders as they are after a move or a join.
    else await calls.indexing.refresh();
  });
}
