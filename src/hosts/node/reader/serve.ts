import { expose } from 'comlink';
import { renderHere } from '../pictures/renderings';
import { endpointOf, STEP, type ReaderApi } from './channel';
import { readPicture } from './engine/engine';
import type { LoadFile } from './engine/files';
import { createModels } from './engine/models';
import { decodeFile } from './read-file';

/** Makes this process answer the pool that started it. */
export function serveReadings(loadFile: LoadFile): void {
  // Ctrl+C reaches a reader too, and would look like a picture's crash. It ends with its launcher.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => undefined);
  process.on('disconnect', () => process.exit());

  const launcher = endpointOf(process);
  const models = createModels(loadFile);
  const api: ReaderApi = {
    ready: () => undefined,
    read: async (file, locale) =>
      readPicture(await decodeFile(file), models, locale, () => launcher.postMessage(STEP)),
    render: renderHere,
  };
  expose(api, launcher);
}
