import type { ImageManipulatorContext } from 'expo-image-manipulator';
import { Asset } from 'expo-media-library';
import { decode } from 'jpeg-js';
import { Platform } from 'react-native';
import { MAX_PIXELS } from '@/core/api/limits';
import type { PictureRef } from '@/core/api/model';
import type { PictureView } from '@/core/api/ports';
import { withCopy } from './picture-copies';

/** Pixels reach JavaScript only as a file, which it has to decode without a JIT. */
export const AFFORDABLE_PIXELS = 50_000;

/** Android blends only four pixels into each new one, so a step of more than half skips thin strokes. */
function shrinkByHalves(
  picture: ImageManipulatorContext,
  fullWidth: number,
  { width, height }: { width: number; height: number },
): ImageManipulatorContext {
  const doubled = { width: 2 * width, height: 2 * height };
  const larger = doubled.width < fullWidth ? shrinkByHalves(picture, fullWidth, doubled) : picture;
  return larger.resize({ width, height });
}

/** A JPEG holds brightness as the first of its three channels, until they are turned into colours. */
function brightnessOf(jpeg: Uint8Array): Uint8Array {
  const { data } = decode(jpeg, { useTArray: true, colorTransform: false, formatAsRGBA: false });
  const pixels = new Uint8Array(data.length / 3);
  for (let at = 0; at < pixels.length; at++) pixels[at] = data[3 * at] ?? 0;
  return pixels;
}

async function read(id: string, view: PictureView): Promise<Uint8Array | null> {
  const asset = new Asset(id);
  // The manipulator would download the original, and has no option not to.
  if (Platform.OS === 'ios' && (await asset.getIsInCloud())) return null;
  const size = await asset.getShape();
  if (!size || size.width * size.height > MAX_PIXELS) return null;
  const { x: originX, y: originY, ...extent } = view.region;
  const jpeg = await withCopy(
    id,
    (picture) => shrinkByHalves(picture, size.width, view).crop({ originX, originY, ...extent }),
    (file) => file.bytes(),
  );
  return brightnessOf(jpeg);
}

export function greyPixels({ id }: PictureRef, view: PictureView): Promise<Uint8Array | null> {
  return read(id, view).catch(() => null);
}
