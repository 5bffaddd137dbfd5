import { realpath, stat } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Worker } from 'node:worker_threads';
import { InvalidArgumentError, program } from 'commander';
import envPaths from 'env-paths';
import open from 'open';
import { routeOf } from '@/core/rules/routes';
import { description, name, version } from '../../../../package.json';
import { openDesktop } from '../desktop/desktop';
import { loadKeys } from '../libraries/keys';
import { createSystemTray } from '../notifications/for-this-system';
import { startServer } from '../server/server';

/** Fixed, because the browser keeps a library for each address. */
const DEFAULT_PORT = 4747;

const besideThis = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65535)
    throw new InvalidArgumentError('A port is a number from 0 to 65535.');
  return Number(text);
}

async function findFolder(given: string | undefined): Promise<string> {
  // npm runs a script in the package's directory, and not where the user typed the path.
  const here = (process.env.npm_lifecycle_event === 'start' && process.env.INIT_CWD) || '.';
  const path = given === undefined ? besideThis('samples') : resolve(here, given);
  const found = await stat(path).catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      error.code === 'ENOENT'
        ? `The folder ${path} does not exist.`
        : `The folder ${path} cannot be read (${error.code}).`,
    );
  });
  if (!found.isDirectory())
    throw new Error(`${path} is a file. Name the folder that holds your screenshots.`);
  return realpath(path);
}

async function launch(
  given: string | undefined,
  options: { port: number; open: boolean },
): Promise<void> {
  const folder = await findFolder(given);
  const keys = await loadKeys(envPaths(name, { suffix: '' }).config, folder);
  const desktop = await openDesktop({
    directory: join(envPaths(name, { suffix: '' }).data, 'libraries', keys.libraryId),
    folders: [{ path: folder, prefix: '' }],
    systemTray: createSystemTray(besideThis('web/icon.png')),
    startReadingThread: () => new Worker(besideThis('reader.mjs')),
    openInBrowser: (target): void => void open(server.singleUseAddress(routeOf(target))),
  });
  const server = await startServer({
    desktop,
    key: keys.key,
    port: options.port,
    app: besideThis('web'),
  });
  // A page says why it did not open.
  await Promise.allSettled([desktop.app()]);
  console.log(
    `Screenshot Search is reading ${folder}\nOpen ${server.address}\nPress Ctrl+C to stop.`,
  );
  if (options.open) await open(server.singleUseAddress());
}

program
  .name(name)
  .description(description)
  .version(version)
  .argument('[folder]', 'the folder to watch, with its subfolders (default: a dozen samples)')
  .option('--port <number>', 'the port on 127.0.0.1', parsePort, DEFAULT_PORT)
  .option('--no-open', 'print the address, and open no browser')
  .action(launch)
  .parseAsync()
  .catch((error: Error) => program.error(error.message));
