import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import type { Asset, Recognition } from '@/core/api/model';
import { createFileRecognizer } from '@/hosts/node/reader/file-reader';

/** A reading thread that needs no build. */
export const startThreadFromSource = (): Worker =>
  new Worker(join(__dirname, 'thread.ts'), { execArgv: ['--require', 'tsx/cjs'] });

export interface FileReader {
  concurrency: number;
  read(path: string, locale: string): Promise<Recognition>;
  close(): Promise<void>;
}

/** The desktop's recogniser, on any file. */
export function createFileReader(): FileReader {
  const { concurrency, recognize, release } = createFileRecognizer(
    startThreadFromSource,
    async (path) => path,
  );
  return {
    concurrency,
    read: (path, locale) =>
      recognize({ id: path } as Asset, {
        locale,
        signal: new AbortController().signal,
        onProgress: () => undefined,
      }),
    close: release,
  };
}
