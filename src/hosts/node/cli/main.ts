import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import envPaths from 'env-paths';
import { name } from '../../../../package.json';
import { chooseLibrary, hasLibrary } from '../libraries/choose-library';
import { find } from './find';
import type { Locations } from './locations';
import { findFolders } from './named-folders';
import { EXIT, opensTheApp, readCommandLine } from './options';
import { exit, tolerateClosedPipes, warn } from './terminal';

// A search must start quickly, so whatever it does not need is imported only when it is used.

const { data, config } = envPaths(name, { suffix: '' });
const locations: Locations = {
  catalog: join(data, 'libraries'),
  config,
  built: (path) => fileURLToPath(new URL(path, import.meta.url)),
};

/** Answers with the exit code. */
async function run(): Promise<number> {
  const { folders, options } = readCommandLine(locations.catalog);
  const [first = locations.built('samples'), ...further] = folders;
  const named = await findFolders(first, further, options.leave);

  const asksForChange = options.index || options.premium || options.leave || further.length > 0;
  // A search in the wrong place must leave no library behind.
  if (options.find !== undefined && !asksForChange)
    if (!(await hasLibrary(locations.catalog, named.first)))
      return find(null, options.find, options);

  const { library, isChanged } = await chooseLibrary(locations.catalog, named);
  if (opensTheApp(options)) await (await import('./launch')).launch(library, locations, options);
  else if (options.index || options.premium || isChanged || library.joining.length > 0)
    await (await import('./update')).update(library, locations, options);
  return options.find === undefined ? EXIT.done : find(library, options.find, options);
}

async function fail(error: unknown): Promise<number> {
  const { explain } = await import('./explain');
  for (const line of explain(error, locations.catalog)) warn(line);
  return EXIT.error;
}

tolerateClosedPipes();
// Node's own code for a crash is 1, which here means that nothing matched.
process.once('uncaughtException', (error) => void fail(error).then(exit));
void run().catch(fail).then(exit);
