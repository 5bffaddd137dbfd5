import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';

type Change = (picture: ImageManipulatorContext) => ImageManipulatorContext;

/** Writes a library picture into the cache, for what takes only files. */
export async function copyOf(
  id: string,
  format: SaveFormat,
  change: Change = (picture) => picture,
): Promise<File> {
  const context = ImageManipulator.manipulate(id);
  try {
    const image = await change(context).renderAsync();
    const { uri } = await image
      .saveAsync({ format, compress: 0.95 })
      .finally(() => image.release());
    return new File(uri);
  } finally {
    context.release();
  }
}

export async function withCopy<Value>(
  id: string,
  change: Change,
  work: (file: File) => Promise<Value>,
): Promise<Value> {
  const file = await copyOf(id, SaveFormat.JPEG, change);
  return work(file).finally(() => file.delete());
}
