import { fork, type ChildProcess } from 'node:child_process';
import type { Endpoint } from 'comlink';
import nodeEndpoint, { type NodeEndpoint } from 'comlink/dist/umd/node-adapter';
import type { Recognition } from '@/core/api/model';
import type { Render } from '../pictures/renderings';

// A reader is a process, and not a thread: each thread that ends leaves 100 MB with the allocator.

/** What a reader exposes. It loads each model when it first needs it. */
export interface ReaderApi {
  ready(): void;
  read(file: string, locale: string): Promise<Recognition>;
  render: Render;
}

/** The message by which a reader shows that it is getting on. */
export const STEP = 'step';

/** `script` calls `serveReadings`. What its libraries print is kept out of the user's terminal. */
export function forkReader(script: string, execArgv: string[] = []): ChildProcess {
  return fork(script, {
    execArgv,
    // Otherwise glibc keeps large freed blocks, which comes to 100 MB in each reader.
    env: { MALLOC_MMAP_THRESHOLD_: '131072', ...process.env },
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
}

/** From either side. A message to a process that has ended is dropped, since its end is noticed anyway. */
export function endpointOf(side: ChildProcess | NodeJS.Process): Endpoint {
  const channel = side as ChildProcess;
  return nodeEndpoint({
    postMessage: (message) => channel.send(message, () => undefined),
    on: channel.on.bind(channel),
    off: channel.off.bind(channel),
  } as NodeEndpoint);
}
