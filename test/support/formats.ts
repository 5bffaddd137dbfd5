import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { drawText } from '@tools/samples/text-picture';

export const FERRY = { text: 'Harbor ferry ticket', width: 900, height: 240 };

/**
 * One picture as many kinds of file, by name, each with its true media type. sharp writes no HEIC,
 * so those two were encoded with libheif. `turned.heic` was taken on 2024-05-06 at 07:08:09 +02:00.
 */
export async function ferryInEveryFormat() {
  const png = await drawText(FERRY.text);
  const frames = [png, await drawText('A later page')];
  const onItsSide = () => sharp(png).rotate(-90).withMetadata({ orientation: 6 });
  const paged = () => sharp(frames, { join: { animated: true } });
  const fixture = (name) => readFileSync(`test/fixtures/pictures/${name}`);
  return {
    'turned.HEIC': ['image/heic', fixture('turned.heic')],
    'ten-bit.heif': ['image/heic', fixture('ten-bit.heic')],
    'really-heic.jpg': ['image/heic', fixture('turned.heic')],
    'turned.avif': ['image/avif', await onItsSide().avif({ effort: 0 }).toBuffer()],
    'turned.webp': ['image/webp', await onItsSide().webp().toBuffer()],
    'turned.tif': ['image/tiff', await onItsSide().tiff().toBuffer()],
    'animated.gif': ['image/gif', await paged().gif().toBuffer()],
    'pages.tiff': ['image/tiff', await paged().tiff().toBuffer()],
    'cmyk.tiff': [
      'image/tiff',
      await sharp(png).toColourspace('cmyk').tiff({ compression: 'lzw' }).toBuffer(),
    ],
    'grey-16-bit.tiff': [
      'image/tiff',
      await sharp(png).toColourspace('grey16').tiff({ compression: 'lzw' }).toBuffer(),
    ],
    '16-bit.png': ['image/png', await sharp(png).toColourspace('rgb16').png().toBuffer()],
    'really-png.heic': ['image/png', png],
  };
}
