import { Fault } from '@/core/api/faults';
import { download } from './files';

interface Shared {
  name: string;
  uri: string;
}

async function fetchPicture({ name, uri }: Shared): Promise<File> {
  const response = await fetch(uri).catch((cause: unknown) => {
    throw new Fault('launcher_stopped', { cause });
  });
  if (!response.ok) throw new Fault('not_found');
  const picture = await response.blob();
  return new File([picture], name, { type: picture.type });
}

export async function sharePictures(pictures: readonly Shared[]): Promise<void> {
  const files: File[] = [];
  for (const picture of pictures) files.push(await fetchPicture(picture));
  // Most desktop browsers have no share sheet.
  if (!navigator.canShare?.({ files })) return files.forEach(download);
  await navigator.share({ files }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
}
