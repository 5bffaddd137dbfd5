import { parentPort } from 'node:worker_threads';
import { expose } from 'comlink';
import nodeEndpoint from 'comlink/dist/umd/node-adapter';
import { decodeHeicHere } from '../pictures/heic';
import { readPicture } from './engine/engine';
import type { LoadFile } from './engine/files';
import { createModels } from './engine/models';
import type { ReaderApi } from './pool';
import { decodeFile } from './read-file';

/** Makes this worker thread answer the pool. */
export function serveReadings(loadFile: LoadFile): void {
  // The HEIC decoder prints its complaints, which would land in the user's terminal.
  console.log = () => undefined;
  const models = createModels(loadFile);
  const api: ReaderApi = {
    ready: () => undefined,
    read: async (path, locale, onProgress) =>
      readPicture(await decodeFile(path), models, locale, onProgress),
    decodeHeic: decodeHeicHere,
  };

  expose(api, nodeEndpoint(parentPort!));
}
