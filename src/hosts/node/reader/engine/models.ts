import { blake3 } from '@noble/hashes/blake3.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { LRUCache } from 'lru-cache';
import { Fault } from '@/core/api/faults';
import { toText } from '@/core/rules/text/bytes';
import { loadBarcodeReader } from './barcodes';
import type { EngineFile, LoadFile, Model } from './files';
import { toFile, type Gray } from './gray';
import { loadOnnx, type Network } from './onnx';
import { createPaddle, type AskPaddle } from './paddle';
import { loadTesseract, type ReadLine } from './tesseract';

/** Each is loaded when first asked for. */
export interface Models {
  tesseract(model: Model): Promise<ReadLine>;
  paddle(): Promise<AskPaddle>;
  detector(): Promise<Network>;
  barcodes(): ReturnType<typeof loadBarcodeReader>;
}

/** An app's labels and icons come again pixel for pixel, within a picture and across pictures. */
function remembering<Result extends object>(read: (line: Gray) => Result): typeof read {
  const results = new LRUCache<string, Result, Gray>({
    max: 5000,
    memoMethod: (_key, _stale, { context }) => read(context),
  });
  return (line) => results.memo(bytesToHex(blake3(toFile(line))), { context: line });
}

export function createModels(load: LoadFile): Models {
  const loaded = new Map<string, unknown>();

  async function once<Value>(name: string, create: () => Promise<Value>): Promise<Value> {
    if (!loaded.has(name)) {
      // A model that does not load is no fault of the picture in hand.
      const value = await create().catch((cause: unknown) => {
        throw cause instanceof Fault ? cause : new Fault('recognizer_unavailable', { cause });
      });
      loaded.set(name, value);
    }
    return loaded.get(name) as Value;
  }

  const network = async (file: EngineFile): Promise<Network> =>
    (await once('onnx', () => loadOnnx(load)))(file);

  return {
    tesseract: (model) =>
      once(model, async () =>
        remembering(await (await once('tesseract', () => loadTesseract(load)))(model)),
      ),
    paddle: () =>
      once('paddle', async () =>
        remembering(
          createPaddle(await network('paddle.onnx'), toText(await load('paddle-characters.txt'))),
        ),
      ),
    detector: () => once('detector', () => network('detector.onnx')),
    barcodes: () => once('barcodes', () => loadBarcodeReader(load)),
  };
}
