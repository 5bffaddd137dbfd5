import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter, join, resolve } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { connectToLauncher } from '@/hosts/node/rpc/client';
import { environmentIn } from '@test/desk/launcher';
import { atTheEnd, temporaryHome, writeFiles } from '@test/support/desktop';
import { librariesOf } from '@test/support/libraries';

export const LAUNCHER = resolve('dist/launcher.mjs');

/** Without the project's own Node, so that commands run on the machine's, which may be as old as 20. */
export const USERS_PATH = process.env.PATH.split(delimiter)
  .filter((directory) => !directory.includes('node_modules'))
  .join(delimiter);

const DATA_FOLDERS = {
  darwin: 'Library/Application Support/screenshot-search',
  win32: 'screenshot-search/Data',
};

export async function until(condition) {
  while (!(await condition())) await setTimeout(25);
}

/** Someone with a new home that holds these files, who types commands there. */
export function userWith(files, program = ['node', LAUNCHER]) {
  const home = temporaryHome(files);
  const data = join(home, DATA_FOLDERS[process.platform] ?? 'screenshot-search');
  const env = { ...environmentIn(home), PATH: USERS_PATH };

  function spawnHere(command, ...args) {
    const child = spawn(command, args, { cwd: home, env });
    const output = { stdout: '', stderr: '' };
    for (const name of Object.keys(output))
      child[name].setEncoding('utf8').on('data', (text) => (output[name] += text));
    let isOver = false;
    const ended = once(child, 'close').then(([code]) => ((isOver = true), { code, ...output }));
    const stop = (signal) => (child.kill(signal), ended);
    atTheEnd(() => stop('SIGKILL'));
    async function printed(pattern) {
      const match = () => pattern.exec(output.stdout + output.stderr)?.[0];
      await until(() => match() || isOver);
      if (!match()) throw new Error(`It ended without ${pattern}: ${JSON.stringify(output)}`);
      return match();
    }
    return { ended, stop, printed };
  }

  const start = (...args) => spawnHere(...program, ...args);

  /** Starts the app, and calls it as a page would. */
  async function launch(...args) {
    const app = start('--port', '0', '--no-open', ...args);
    const address = new URL(await app.printed(/http:\S+/));
    const { calls, close } = await connectToLauncher(address.origin, address.hash.split('=')[1]);
    atTheEnd(close);
    return { ...app, address, calls };
  }

  const run = (...args) => start(...args).ended;

  return {
    home,
    data,
    env,
    at: (path) => join(home, path),
    write: (more) => writeFiles(home, more),
    libraries: librariesOf(home, join(data, 'libraries')),
    spawnHere,
    start,
    run,
    launch,
    /** The paths, from the home, that a search prints. */
    async found(folder, query) {
      const { stdout } = await run(folder, '--find', query, '--json');
      return JSON.parse(stdout).map(({ path }) => path.slice(home.length + 1));
    },
  };
}
