import BarcodeScanning from '@react-native-ml-kit/barcode-scanning';
import TextRecognition, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';
import { Asset } from 'expo-media-library';
import { decode } from 'jpeg-js';
import { RecognitionFailure } from '@/core/api/faults';
import { MAX_PIXELS } from '@/core/api/limits';
import type { Recognition, RecognizedLine } from '@/core/api/model';
import type { RecognizeOptions, Recognizer } from '@/core/api/ports';
import { scriptOf } from '@/core/rules/layout/repair';
import { readInTiles, type Sighting } from '@/core/rules/layout/tiles';
import { visualHash } from '@/core/rules/layout/visual-hash';
import { withCopy } from './picture-copies';
import { MINIATURE } from './screenshot-reader';

const { LATIN, JAPANESE, CHINESE, KOREAN } = TextRecognitionScript;

async function readAs(uri: string, script: TextRecognitionScript): Promise<RecognizedLine[]> {
  const { blocks } = await TextRecognition.recognize(uri, script);
  return blocks
    .flatMap((block) => block.lines)
    .flatMap(({ text, frame }) =>
      frame
        ? { text, frame: { x: frame.left, y: frame.top, width: frame.width, height: frame.height } }
        : [],
    );
}

const textOf = (lines: RecognizedLine[]): string => lines.map((line) => line.text).join('\n');
/** In runs of two or more, since an icon often passes for one character. */
const countRuns = (lines: RecognizedLine[], runs: RegExp): number =>
  textOf(lines).match(runs)?.join('').length ?? 0;

/** ML Kit reads one script a call and passes over the others in silence, so each has to be tried. */
async function readAnyScript(uri: string): Promise<RecognizedLine[]> {
  const [japanese, korean] = await Promise.all([readAs(uri, JAPANESE), readAs(uri, KOREAN)]);
  const hangul = countRuns(korean, /[가-힣]{2,}/g);
  const hanOrKana = countRuns(japanese, /[ぁ-ヿ\u3400-\u9fff]{2,}/g);
  if (hangul + hanOrKana === 0) return readAs(uri, LATIN);
  if (hangul >= hanOrKana) return korean;
  return scriptOf(textOf(japanese)) === 'japanese' ? japanese : readAs(uri, CHINESE);
}

async function look(uri: string): Promise<Sighting> {
  const lines = await readAnyScript(uri);
  // A binary payload has no value, whatever the library's type says.
  const codes = (await BarcodeScanning.scan(uri)).filter((code) => code.value);
  return { lines, barcodes: codes.map(({ value }) => ({ value, frame: null })) };
}

async function read(id: string, { signal, onProgress }: RecognizeOptions): Promise<Recognition> {
  // A listing may lack the size. Asking for it reads the file's header.
  const size = await new Asset(id).getShape();
  if (!size) throw new RecognitionFailure('unreadable');
  if (size.width * size.height > MAX_PIXELS) throw new RecognitionFailure('too_large');
  const sighting = await readInTiles(size, ({ top, height }) => {
    if (signal.aborted) throw new RecognitionFailure('timeout');
    const band = { originX: 0, originY: top, width: size.width, height };
    return (
      height === size.height
        ? look(id)
        : withCopy(
            id,
            (picture) => picture.crop(band),
            ({ uri }) => look(uri),
          )
    ).finally(onProgress);
  });
  const miniature = await withCopy(
    id,
    (picture) => picture.resize(MINIATURE),
    (file) => file.bytes(),
  );
  return { ...size, ...sighting, visualHash: visualHash(decode(miniature, { useTArray: true })) };
}

export const mlKitRecognizer: Recognizer = {
  concurrency: 2,
  recognize: ({ id }, options) =>
    read(id, options).catch((cause: unknown) => {
      throw cause instanceof RecognitionFailure
        ? cause
        : new RecognitionFailure('unreadable', { cause });
    }),
  // The library offers no way to close ML Kit.
  release: async () => undefined,
};
