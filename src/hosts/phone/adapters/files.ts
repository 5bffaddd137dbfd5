import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import type { OutgoingFile, PickedFile } from '@/core/api';

const OUTGOING = 'Outgoing';
/** Ours, and those in which Expo's modules leave copies. */
const CACHES = [OUTGOING, 'DocumentPicker', 'ImageManipulator'];

async function clear(name: string): Promise<void> {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

async function readPart(file: File, offset: number, length: number): Promise<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return await handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export async function saveFile({ name, mimeType, fill }: OutgoingFile): Promise<void> {
  // The receiving app may read after the sheet has closed, so a file stays until the next one.
  await clear(OUTGOING);
  const file = new File(Paths.cache, OUTGOING, name);
  file.create({ intermediates: true });
  await fill(async (chunk) => file.write(chunk, { append: true }));
  await shareAsync(file.uri, { mimeType });
}

export async function pickFile(): Promise<PickedFile | null> {
  await clear('DocumentPicker');
  const picked = (await getDocumentAsync()).assets?.[0];
  if (!picked) return null;
  const file = new File(picked.uri);
  return {
    name: picked.name,
    size: file.size,
    read: (offset, length) => readPart(file, offset, length),
  };
}

export async function clearCaches(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache(), ...CACHES.map(clear)]);
}
