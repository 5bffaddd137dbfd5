import type { ChildProcess } from 'node:child_process';
import { join } from 'node:path';
import type { Asset, Recognition } from '@/core/api/model';
import { forkReader } from '@/hosts/node/reader/channel';
import { createFileRecognizer } from '@/hosts/node/reader/file-reader';

/** A reader that needs no build. */
export const startReaderFromSource = (): ChildProcess =>
  forkReader(join(__dirname, 'main.ts'), ['--require', 'tsx/cjs']);

export interface FileReader {
  concurrency: number;
  read(path: string, locale: string): Promise<Recognition>;
  close(): Promise<void>;
}

/** The desktop's recogniser, on any file. */
export function createFileReader(): FileReader {
  const { concurrency, recognize, release } = createFileRecognizer(
    startReaderFromSource,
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
