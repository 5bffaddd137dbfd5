import type BarcodeScanning from '@react-native-ml-kit/barcode-scanning';
import type TextRecognition from '@react-native-ml-kit/text-recognition';
import type { ImageManipulatorContext, ImageRef } from 'expo-image-manipulator';
import { encode } from 'jpeg-js';
import type { RecognizedLine } from '@/core/api/model';
import type { PictureView } from '@/core/api/ports';
import type { Tile } from '@/core/rules/layout/tiles';
import { MINIATURE, type ScreenshotReader } from '@/hosts/phone/adapters/screenshot-reader';
import { printLines } from '../ports/pixels';
import { coded, phone, type Picture } from './state';
import { cache } from './storage';

const GREY = Array<number>(MINIATURE.width * MINIATURE.height * 4).fill(200);
/** An engine shrinks a taller picture until its text is lost. */
const TALLEST_LEGIBLE = 5000;
/** Only ML Kit reads a copy of more pixels, and its fake needs none. */
const LARGEST_DRAWN = 500_000;

function open(id: string): Picture {
  const picture = phone.pictures.get(id);
  if (!picture) throw coded('ERR_UNREADABLE');
  phone.opened.add(id);
  return picture;
}

function linesIn({ lines }: Picture, { top, height }: Tile): RecognizedLine[] {
  return lines
    .filter(
      ({ frame }) =>
        height <= TALLEST_LEGIBLE && frame.y >= top && frame.y + frame.height <= top + height,
    )
    .map(({ text, frame }) => ({ text, frame: { ...frame, y: frame.y - top } }));
}

export const screenshotReader: ScreenshotReader = {
  async readBand(identifier, top, height) {
    const picture = open(`ph://${identifier}`);
    if (picture.inCloud) throw coded('ERR_IN_CLOUD');
    return {
      lines: linesIn(picture, { top, height }).map(({ text, frame }) => ({
        text,
        box: [
          frame.x / picture.width,
          1 - (frame.y + frame.height) / height,
          frame.width / picture.width,
          frame.height / height,
        ],
      })),
      barcodes: picture.barcodes.map((value) => ({ text: value ?? '', box: [0.4, 0.4, 0.2, 0.1] })),
      miniature: GREY,
    };
  },
  excludeFromBackup: async (uri) => void phone.events.push({ excludedFromBackup: uri }),
};

const copies = new Map<string, [Picture, Tile]>();

function viewOf(uri: string): [Picture, Tile] {
  return copies.get(uri) ?? [open(uri), { top: 0, height: open(uri).height }];
}

function jpegOf(picture: Picture, view: PictureView): Uint8Array {
  const grey = printLines(picture, view);
  const data = new Uint8Array(4 * grey.length).map((_, at) => grey[at >> 2] ?? 0);
  return encode({ ...view.region, data }, 95).data;
}

export function manipulate(id: string): ImageManipulatorContext {
  const picture = open(id);
  const viewAt = ({ width, height }: Pick<Picture, 'width' | 'height'>): PictureView => ({
    width,
    height,
    region: { x: 0, y: 0, width, height },
  });
  let view = viewAt(picture);
  const image: Pick<ImageRef, 'saveAsync' | 'release'> = {
    async saveAsync() {
      const { y: top, width, height } = view.region;
      const { uri } = await cache(
        'ImageManipulator',
        jpegOf(picture, width * height > LARGEST_DRAWN ? viewAt(MINIATURE) : view),
      );
      copies.set(uri, [picture, { top, height }]);
      return { uri, width, height };
    },
    release: () => undefined,
  };
  const context = {
    crop({ originX: x, originY: y, width, height }) {
      if (x + width > view.width || y + height > view.height) throw coded('ERR_IMAGE_INVALID_CROP');
      view = { ...view, region: { x, y, width, height } };
      return context;
    },
    resize({ width, height }) {
      const before = view;
      view = viewAt({ width: width ?? view.width, height: height ?? view.height });
      phone.shrinkings.push(before.width / view.width);
      return context;
    },
    renderAsync: async () => image,
    release(): void {},
  } as ImageManipulatorContext;
  return context;
}

/** Each model passes over the other scripts in silence. The Japanese one lacks simplified characters. */
const UNKNOWN = {
  Latin: /[\u3041-\ud7a3]/g,
  Devanagari: /[\u3041-\ud7a3]/g,
  Japanese: /[가-힣订单发]/g,
  Chinese: /[ぁ-ヿ가-힣]/g,
  Korean: /[\u3041-\u9fff]/g,
};

export const mlKit: {
  TextRecognition: typeof TextRecognition;
  BarcodeScanning: typeof BarcodeScanning;
} = {
  TextRecognition: {
    async recognize(uri, script) {
      const lines = linesIn(...viewOf(uri)).map(({ text, frame }) => ({
        text: text.replace(UNKNOWN[script ?? 'Latin'], ''),
        frame: { left: frame.x, top: frame.y, width: frame.width, height: frame.height },
        elements: [],
        recognizedLanguages: [],
      }));
      return {
        text: lines.map(({ text }) => text).join('\n'),
        blocks: lines.map((line) => ({ ...line, lines: [line] })),
      };
    },
  },
  BarcodeScanning: {
    scan: async (uri) =>
      viewOf(uri)[0].barcodes.map((value) => ({ format: 256, value: value as string })),
  },
};
