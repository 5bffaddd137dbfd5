import type { PictureView } from '@/core/api/ports';
import type { OpenPicture } from './decode';

const THUMBNAIL = { width: 400, height: 880 };

/** JPEG's weights for red, green and blue. It keeps this sum sharp, and blurs the colours. */
const LUMA: [number, number, number] = [0.299, 0.587, 0.114];

/** A JPEG. Of a long capture it shows the top. */
export function thumbnailOf({ width, height, render }: OpenPicture): Promise<Buffer<ArrayBuffer>> {
  const isLong = height * THUMBNAIL.width > width * THUMBNAIL.height;
  return render((picture) =>
    picture
      .resize(THUMBNAIL.width, isLong ? THUMBNAIL.height : null, { position: 'top' })
      .flatten({ background: '#c8c8c8' })
      .jpeg({ quality: 82 }),
  );
}

/** It only goes to a browser on this machine, so time counts for more than size. */
export function pngOf({ render }: OpenPicture): Promise<Buffer<ArrayBuffer>> {
  return render((picture) => picture.png({ compressionLevel: 1 }));
}

/** Null for a view that would enlarge, so that the limit on a picture's pixels also holds for the answer. */
export async function greyPixelsOf(
  { width, height, render }: OpenPicture,
  view: PictureView,
): Promise<Uint8Array | null> {
  if (view.width > width || view.height > height) return null;
  const { x: left, y: top, ...extent } = view.region;
  const pixels = await render((picture) =>
    picture
      .flatten({ background: 'white' })
      .resize(view.width, view.height, { fit: 'fill', fastShrinkOnLoad: false })
      .extract({ left, top, ...extent })
      .recomb([LUMA, LUMA, LUMA])
      .extractChannel(0)
      .raw(),
  );
  return new Uint8Array(pixels);
}
