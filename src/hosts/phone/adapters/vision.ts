import { RecognitionFailure } from '@/core/api/faults';
import type { Frame } from '@/core/api/model';
import type { Recognizer } from '@/core/api/ports';
import { readInTiles } from '@/core/rules/layout/tiles';
import { visualHash } from '@/core/rules/layout/visual-hash';
import { MINIATURE, screenshotReader, type VisionFinding } from './screenshot-reader';

export const visionRecognizer: Recognizer = {
  concurrency: 2,
  async recognize({ id, width, height }, { signal, onProgress }) {
    let hash: string | null = null;
    const sighting = await readInTiles({ width, height }, async (tile) => {
      if (signal.aborted) throw new RecognitionFailure('timeout');
      const { lines, barcodes, miniature } = await screenshotReader()
        .readBand(id.replace('ph://', ''), tile.top, tile.height)
        .catch((cause: { code?: string }) => {
          throw new RecognitionFailure(cause.code === 'ERR_IN_CLOUD' ? 'in_cloud' : 'unreadable', {
            cause,
          });
        });
      hash ??= visualHash({ ...MINIATURE, data: Uint8Array.from(miniature) });
      onProgress();
      const frameOf = ([x, y, wide, high]: VisionFinding['box']): Frame => ({
        x: Math.round(x * width),
        y: Math.round((1 - y - high) * tile.height),
        width: Math.round(wide * width),
        height: Math.round(high * tile.height),
      });
      return {
        lines: lines.map(({ text, box }) => ({ text, frame: frameOf(box) })),
        barcodes: barcodes.map(({ text, box }) => ({ value: text, frame: frameOf(box) })),
      };
    });
    return { width, height, ...sighting, visualHash: hash };
  },
  // Vision keeps nothing between requests.
  release: async () => undefined,
};
