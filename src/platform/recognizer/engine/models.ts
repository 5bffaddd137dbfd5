import { Fault } from '@/core/faults';
import { toText } from '@/core/text/bytes';
import { loadBarcodeReader } from './barcodes';
import type { EngineFile, LoadFile, Model } from './files';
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
      once(model, async () => (await once('tesseract', () => loadTesseract(load)))(model)),
    paddle: () =>
      once('paddle', async () =>
        createPaddle(await network('paddle.onnx'), toText(await load('paddle-characters.txt'))),
      ),
    detector: () => once('detector', () => network('detector.onnx')),
    barcodes: () => once('barcodes', () => loadBarcodeReader(load)),
  };
}
