import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export interface RunningLauncher {
  address: URL;
  stop(): Promise<void>;
}

/** Runs the built launcher as a user would, with `home` for its secret. */
export async function runLauncher(
  folder: string,
  home: string,
  port = '0',
): Promise<RunningLauncher> {
  const child = spawn(
    process.execPath,
    ['dist/launcher.mjs', folder, '--port', port, '--no-open'],
    {
      env: { ...process.env, HOME: home, XDG_CONFIG_HOME: home, APPDATA: home },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exited = once(child, 'exit');
  for await (const line of createInterface(child.stdout)) {
    const address = /http:\S+/.exec(line)?.[0];
    if (address)
      return { address: new URL(address), stop: async () => void (child.kill() && (await exited)) };
  }
  throw new Error('The launcher printed no address.');
}
