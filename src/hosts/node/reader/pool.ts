import { proxy, wrap, type Endpoint } from 'comlink';
import { Fault, RecognitionFailure, revive } from '@/core/api/faults';
import type { Recognition } from '@/core/api/model';
import type { RecognizeOptions } from '@/core/api/ports';

/** What a reading worker exposes. `source` is the picture's address or path. */
export interface ReaderApi {
  ready(): void;
  read(source: string, locale: string, onProgress: () => void): Promise<Recognition>;
}

export interface Thread {
  endpoint: Endpoint;
  /** Resolves when the thread dies by itself. */
  died: Promise<unknown>;
  terminate(): void;
}

export interface Pool {
  /** The caller limits how many run at once. */
  read(source: string, options: RecognizeOptions): Promise<Recognition>;
  release(): Promise<void>;
}

/** Each worker holds its models, about 300 MB, so none is kept for long without work. */
const IDLE_MS = 60_000;

export function createPool(spawn: () => Thread): Pool {
  const start = (thread = spawn()) => ({ ...thread, api: wrap<ReaderApi>(thread.endpoint) });
  const idle: ReturnType<typeof start>[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function release(): Promise<void> {
    clearTimeout(timer);
    for (const worker of idle.splice(0)) worker.terminate();
  }

  async function read(
    source: string,
    { locale, signal, onProgress }: RecognizeOptions,
  ): Promise<Recognition> {
    const worker = idle.pop() ?? start();
    const ended = Promise.race([
      worker.died,
      new Promise((resolve) => signal.addEventListener('abort', resolve)),
    ]);
    const unlessEnded = <Value>(work: Promise<Value>, error: Error): Promise<Value> =>
      Promise.race([work.catch(revive), ended.then(() => Promise.reject(error))]);
    let healthy = true;
    try {
      // A worker that cannot even start is no fault of the picture.
      await unlessEnded(worker.api.ready(), new Fault('recognizer_unavailable'));
      return await unlessEnded(
        worker.api.read(source, locale, proxy(onProgress)),
        new RecognitionFailure('crashed'),
      );
    } catch (error) {
      healthy = error instanceof RecognitionFailure && error.code !== 'crashed';
      throw healthy || error instanceof Fault
        ? error
        : new RecognitionFailure('crashed', { cause: error });
    } finally {
      if (healthy) idle.push(worker);
      else worker.terminate();
      clearTimeout(timer);
      if (idle.length > 0) timer = setTimeout(() => void release(), IDLE_MS);
    }
  }

  return { read, release };
}
