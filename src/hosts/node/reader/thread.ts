import { parentPort } from 'node:worker_threads';
import { expose } from 'comlink';
import nodeEndpoint from 'comlink/dist/umd/node-adapter';
import { readPicture } from './engine/engine';
import { createModels } from './engine/models';
import { loadFromPackages } from './engine-files';
import type { ReaderApi } from './pool';
import { decodeFile } from './read-file';

const models = createModels(loadFromPackages);

const api: ReaderApi = {
  ready: () => undefined,
  read: async (path, locale, onProgress) =>
    readPicture(await decodeFile(path), models, locale, onProgress),
};

expose(api, nodeEndpoint(parentPort!));
