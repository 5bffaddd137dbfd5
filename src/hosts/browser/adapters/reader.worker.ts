import { expose } from 'comlink';
import { RecognitionFailure } from '@/core/api/faults';
import { readPicture } from '@/hosts/node/reader/engine/engine';
import { createModels } from '@/hosts/node/reader/engine/models';
import type { ReaderApi } from '@/hosts/node/reader/pool';
import { fetchEngineFile, fetchPicture } from '../launcher/requests';

const models = createModels(fetchEngineFile);

const api: ReaderApi = {
  ready: () => undefined,
  async read(url, locale, onProgress) {
    const file = await fetchPicture(url);
    if (file.size === 0) throw new RecognitionFailure('empty_file');
    const bitmap = await createImageBitmap(file).catch((cause: unknown) => {
      throw new RecognitionFailure('unreadable', { cause });
    });
    const { width, height } = bitmap;
    try {
      return await readPicture(
        {
          width,
          height,
          pixelsOf(tile) {
            const canvas = new OffscreenCanvas(width, tile.height);
            const context = canvas.getContext('2d', { willReadFrequently: true })!;
            context.drawImage(bitmap, 0, -tile.top);
            const pixels = context.getImageData(0, 0, width, tile.height);
            // Frees its memory now, and not when it is collected.
            canvas.width = 0;
            return pixels;
          },
        },
        models,
        locale,
        onProgress,
      );
    } finally {
      bitmap.close();
    }
  },
};

expose(api);
