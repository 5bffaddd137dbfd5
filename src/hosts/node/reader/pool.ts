import { once } from 'node:events';
import type { Worker } from 'node:worker_threads';
import { wrap, type Remote } from 'comlink';
import nodeEndpoint from 'comlink/dist/umd/node-adapter';
import { Fault, RecognitionFailure, revive } from '@/core/api/faults';
import type { Recognition } from '@/core/api/model';
import type { DecodeHeic } from '../pictures/heic';

/** What a reading thread exposes. It loads each model when it first needs it. */
export interface ReaderApi {
  ready(): void;
  read(file: string, locale: string, onProgress: () => void): Promise<Recognition>;
  decodeHeic: DecodeHeic;
}

export interface Pool {
  /** Gives the work a thread to itself, which `signal` ends. The caller limits how many run at once. */
  run<Value>(work: (api: Remote<ReaderApi>) => Promise<Value>, signal: AbortSignal): Promise<Value>;
  /** Ends the threads that have no work. */
  release(): Promise<void>;
}

interface Thread {
  worker: Worker;
  api: Remote<ReaderApi>;
}

/** A thread holds its models, about 300 MB, so none is kept for long without work. */
const IDLE_MS = 20_000;

/** Settles as the work does, unless the thread ends first, or `signal` gives up on it. */
async function whileAlive<Value>(
  worker: Worker,
  work: Promise<Value>,
  signal: AbortSignal,
  errorFor: (cause: unknown) => Error,
): Promise<Value> {
  const done = new AbortController();
  const fail = (cause: unknown): Promise<never> => Promise.reject(errorFor(cause));
  const ends = [once(worker, 'exit', done), signal.aborted || once(signal, 'abort', done)];
  try {
    return await Promise.race([work.catch(revive), Promise.race(ends).then(fail, fail)]);
  } finally {
    done.abort();
  }
}

// A thread that cannot even start is no fault of the picture.
const unavailable = (cause: unknown): Error => new Fault('recognizer_unavailable', { cause });
const crashed = (cause: unknown): Error => new RecognitionFailure('crashed', { cause });

export function createPool(startThread: () => Worker): Pool {
  /** Each with the timer that ends it. */
  const idle = new Map<Thread, NodeJS.Timeout>();

  function takeOut(thread: Thread): Thread {
    clearTimeout(idle.get(thread));
    idle.delete(thread);
    return thread;
  }
  const end = (thread: Thread): Promise<number> => takeOut(thread).worker.terminate();

  function start(): Thread {
    const worker = startThread();
    const thread = { worker, api: wrap<ReaderApi>(nodeEndpoint(worker)) };
    for (const event of ['error', 'exit']) worker.on(event, () => takeOut(thread));
    return thread;
  }

  return {
    async run(work, signal) {
      // The one used last, so that the others can run out of time.
      const thread = takeOut([...idle.keys()].at(-1) ?? start());
      let healthy = true;
      try {
        await whileAlive(thread.worker, thread.api.ready(), signal, unavailable);
        return await whileAlive(thread.worker, work(thread.api), signal, crashed);
      } catch (error) {
        healthy = error instanceof RecognitionFailure && error.code !== 'crashed';
        // What would kill native code only makes WebAssembly throw this.
        throw (error as Error).name === 'RuntimeError' ? crashed(error) : error;
      } finally {
        if (healthy) idle.set(thread, setTimeout(end, IDLE_MS, thread));
        else void end(thread);
      }
    },
    release: async () => void (await Promise.all([...idle.keys()].map(end))),
  };
}
