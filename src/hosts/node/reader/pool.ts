import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { wrap, type Remote } from 'comlink';
import { Fault, RecognitionFailure, revive } from '@/core/api/faults';
import { endpointOf, STEP, type ReaderApi } from './channel';

export interface Pool {
  /** Gives the work a reader to itself, which `signal` ends. The caller limits how many run at once. */
  run<Value>(
    work: (api: Remote<ReaderApi>) => Promise<Value>,
    signal: AbortSignal,
    onStep?: () => void,
  ): Promise<Value>;
  /** Ends the readers that have no work. */
  release(): Promise<void>;
}

interface Reader {
  child: ChildProcess;
  api: Remote<ReaderApi>;
}

/** A reader holds its models, about 300 MB, so none is kept for long without work. */
const IDLE_MS = 20_000;

/** Settles as the work does, unless the reader ends first, or `signal` gives up on it. */
async function whileAlive<Value>(
  child: ChildProcess,
  work: Promise<Value>,
  signal: AbortSignal,
  errorFor: (cause: unknown) => Error,
): Promise<Value> {
  const done = new AbortController();
  const fail = (cause: unknown): Promise<never> => Promise.reject(errorFor(cause));
  const ends = [once(child, 'exit', done), signal.aborted || once(signal, 'abort', done)];
  try {
    return await Promise.race([work.catch(revive), Promise.race(ends).then(fail, fail)]);
  } finally {
    done.abort();
  }
}

// A reader that cannot even start is no fault of the picture.
const unavailable = (cause: unknown): Error => new Fault('recognizer_unavailable', { cause });
const crashed = (cause: unknown): Error => new RecognitionFailure('crashed', { cause });

export function createPool(startReader: () => ChildProcess): Pool {
  /** Each with the timer that ends it. */
  const idle = new Map<Reader, NodeJS.Timeout>();

  function takeOut(reader: Reader): Reader {
    clearTimeout(idle.get(reader));
    idle.delete(reader);
    return reader;
  }
  const end = (reader: Reader): void => void takeOut(reader).child.kill('SIGKILL');

  function start(): Reader {
    const child = startReader();
    const reader = { child, api: wrap<ReaderApi>(endpointOf(child)) };
    for (const event of ['error', 'exit']) child.on(event, () => takeOut(reader));
    return reader;
  }

  return {
    async run(work, signal, onStep) {
      // The one used last, so that the others can run out of time.
      const reader = takeOut([...idle.keys()].at(-1) ?? start());
      const onMessage = (message: unknown): void => void (message === STEP && onStep?.());
      reader.child.on('message', onMessage);
      let healthy = true;
      try {
        await whileAlive(reader.child, reader.api.ready(), signal, unavailable);
        return await whileAlive(reader.child, work(reader.api), signal, crashed);
      } catch (error) {
        healthy = error instanceof RecognitionFailure && error.code !== 'crashed';
        // What would kill native code only makes WebAssembly throw this.
        throw (error as Error).name === 'RuntimeError' ? crashed(error) : error;
      } finally {
        reader.child.off('message', onMessage);
        if (healthy) idle.set(reader, setTimeout(end, IDLE_MS, reader));
        else end(reader);
      }
    },
    release: async () => [...idle.keys()].forEach(end),
  };
}
