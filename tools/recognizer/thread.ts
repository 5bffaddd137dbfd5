import { parentPort } from 'node:worker_threads';
import { expose } from 'comlink';
import nodeEndpoint from 'comlink/dist/umd/node-adapter';
import { readPicture } from '@/platform/recognizer/engine/engine';
import { createModels } from '@/platform/recognizer/engine/models';
import type { ReaderApi } from '@/platform/recognizer/pool';
import { loadFromPackages } from './engine-files';
import { decodeFile } from './read-file';

const models = createModels(loadFromPackages);

const api: ReaderApi = {
  ready: () => undefined,
  read: async (path, locale, onProgress) =>
    readPicture(await decodeFile(path), models, locale, onProgress),
};

expose(api, nodeEndpoint(parentPort!));
