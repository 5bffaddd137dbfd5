import { execFile } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { promisify } from 'node:util';

/** For `export`. Left to itself, Metro uses one of two cores. */
export const ON_ALL_CORES = ['--max-workers', String(Math.min(8, availableParallelism()))];

/** Runs Expo's command line with no network and no telemetry, and answers with its output. */
export async function expo(args: string[], { cwd = '.', env = {} } = {}): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...args],
    {
      cwd,
      env: {
        ...process.env,
        NODE_ENV: 'production',
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...env,
      },
      maxBuffer: 2 ** 26,
    },
  );
  return stdout;
}
