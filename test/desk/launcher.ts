import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export interface RunningLauncher {
  address: URL;
  pid: number;
  /** Calls one of those in `controls.cjs`. */
  control(name: string, value?: unknown): Promise<void>;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Keeps a launcher's files in `home`, and its notifications off the tester's own desktop. */
export function environmentIn(home: string): NodeJS.ProcessEnv {
  const places = ['HOME', 'XDG_CONFIG_HOME', 'XDG_DATA_HOME', 'APPDATA', 'LOCALAPPDATA'];
  return {
    ...process.env,
    ...Object.fromEntries(places.map((name) => [name, home])),
    DBUS_SESSION_BUS_ADDRESS: '',
  };
}

/** Runs the built launcher as a user would. */
export async function runLauncher(
  args: readonly string[],
  env: NodeJS.ProcessEnv,
): Promise<RunningLauncher> {
  const child = spawn(
    process.execPath,
    ['--require', './test/desk/controls.cjs', 'dist/launcher.mjs', ...args, '--no-open'],
    { env, stdio: ['ignore', 'pipe', 'inherit', 'ipc'] },
  );
  const exited = once(child, 'exit');
  for await (const line of createInterface(child.stdout!)) {
    const address = /http:\S+/.exec(line)?.[0];
    if (!address) continue;
    return {
      address: new URL(address),
      pid: child.pid!,
      async control(name, value) {
        child.send([name, value]);
        await once(child, 'message');
      },
      stop: async (signal) => void (child.kill(signal) && (await exited)),
    };
  }
  throw new Error('The launcher printed no address.');
}
