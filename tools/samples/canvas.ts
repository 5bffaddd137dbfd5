import { readFileSync } from 'node:fs';
import { GlobalFonts, loadImage, type Image, type SKRSContext2D } from '@napi-rs/canvas';
import { prepareZXingModule, writeBarcode, type WriterOptions } from 'zxing-wasm/writer';

/** From packages, so that every machine draws the same pictures. */
const FONTS = [
  ['Sample', '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'],
  ['SampleBold', '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'],
  ['SampleJP', '@fontsource/noto-sans-jp/files/noto-sans-jp-japanese-500-normal.woff2'],
  ['SampleSC', '@fontsource/noto-sans-sc/files/noto-sans-sc-chinese-simplified-500-normal.woff2'],
  ['SampleKR', '@fontsource/noto-sans-kr/files/noto-sans-kr-korean-500-normal.woff2'],
] as const;
for (const [family, file] of FONTS) GlobalFonts.registerFromPath(require.resolve(file), family);

prepareZXingModule({
  overrides: {
    wasmBinary: new Uint8Array(readFileSync(require.resolve('zxing-wasm/writer/zxing_writer.wasm')))
      .buffer,
  },
});

export interface Type {
  size: number;
  color: string;
  bold?: boolean;
  align?: 'left' | 'center' | 'right';
}

export function setType(context: SKRSContext2D, { size, color, bold, align = 'left' }: Type): void {
  context.font = `${size}px ${bold ? 'SampleBold' : 'Sample'}, SampleJP, SampleSC, SampleKR`;
  context.fillStyle = color;
  context.textAlign = align;
  context.textBaseline = 'middle';
}

export async function barcodeOf(
  value: string,
  format: WriterOptions['format'] = 'QRCode',
): Promise<Image> {
  const { image, error } = await writeBarcode(value, { format, scale: 8 });
  if (!image) throw new Error(error);
  return loadImage(await image.arrayBuffer());
}
