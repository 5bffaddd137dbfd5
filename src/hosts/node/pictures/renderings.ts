import { RecognitionFailure } from '@/core/api/faults';
import type { PictureView } from '@/core/api/ports';
import { openPicture, type OpenPicture } from './decode';

/** A view stands for its grey pixels. */
export type Rendering = 'thumbnail' | 'png' | PictureView;
export type Render = (file: string, rendering: Rendering) => Promise<Uint8Array<ArrayBuffer>>;

const THUMBNAIL = { width: 400, height: 880 };

/** JPEG's weights for red, green and blue. It keeps this sum sharp, and blurs the colours. */
const LUMA: [number, number, number] = [0.299, 0.587, 0.114];

/** A JPEG. Of a long capture it shows the top. */
function thumbnailOf({ width, height, render }: OpenPicture): Promise<Buffer<ArrayBuffer>> {
  const isLong = height * THUMBNAIL.width > width * THUMBNAIL.height;
  return render((picture) =>
    picture
      .resize(THUMBNAIL.width, isLong ? THUMBNAIL.height : null, { position: 'top' })
      .flatten({ background: '#c8c8c8' })
      .jpeg({ quality: 82 }),
  );
}

/** It only goes to a browser on this machine, so time counts for more than size. */
function pngOf({ render }: OpenPicture): Promise<Buffer<ArrayBuffer>> {
  return render((picture) => picture.png({ compressionLevel: 1 }));
}

/** Refuses a view that would enlarge, so that the limit on a picture's pixels also holds for the answer. */
async function greyPixelsOf(
  { width, height, render }: OpenPicture,
  view: PictureView,
): Promise<Buffer<ArrayBuffer>> {
  if (view.width > width || view.height > height) throw new RecognitionFailure('too_large');
  const { x: left, y: top, ...extent } = view.region;
  return render((picture) =>
    picture
      .flatten({ background: 'white' })
      .resize(view.width, view.height, { fit: 'fill', fastShrinkOnLoad: false })
      .extract({ left, top, ...extent })
      .recomb([LUMA, LUMA, LUMA])
      .extractChannel(0)
      .raw(),
  );
}

/** In this process. The launcher leaves that to its readers. */
export const renderHere: Render = async (file, rendering) => {
  const picture = await openPicture(file);
  if (rendering === 'thumbnail') return thumbnailOf(picture);
  return rendering === 'png' ? pngOf(picture) : greyPixelsOf(picture, rendering);
};
