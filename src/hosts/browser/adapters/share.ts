import { downloadZip } from 'client-zip';
import { Fault } from '@/core/api/faults';
import { nameFitting } from '@/hosts/shared/picture-formats';
import { download } from './files';

interface Shared {
  name: string;
  uri: string;
}

async function fetchPicture(uri: string): Promise<Blob> {
  const response = await fetch(uri).catch((cause: unknown) => {
    throw new Fault('launcher_stopped', { cause });
  });
  if (!response.ok) throw new Fault('not_found');
  return response.blob();
}

/** Pictures from different folders can have one name. Many disks ignore its case. */
function claimName(wanted: string, taken: Set<string>): string {
  let name = wanted;
  for (let copy = 2; taken.has(name.toLowerCase()); copy++)
    name = wanted.replace(/(\.\w+)?$/, ` (${copy})$1`);
  taken.add(name.toLowerCase());
  return name;
}

/** Browsers drop all but the first few of many downloads. */
async function asOneFile(files: File[]): Promise<File> {
  if (files.length === 1) return files[0]!;
  return new File([await downloadZip(files).blob()], 'screenshots.zip', {
    type: 'application/zip',
  });
}

/** False where there is no share sheet, as in most desktop browsers, or it refuses these files. */
async function offerShareSheet(files: File[]): Promise<boolean> {
  if (!navigator.canShare?.({ files })) return false;
  // Chrome says that it can share any number, and then refuses more than ten.
  return navigator.share({ files }).then(
    () => true,
    (error: Error) => error.name === 'AbortError',
  );
}

export async function sharePictures(pictures: readonly Shared[]): Promise<void> {
  const files: File[] = [];
  const taken = new Set<string>();
  for (const { name, uri } of pictures) {
    const content = await fetchPicture(uri);
    const { type } = content;
    files.push(new File([content], claimName(nameFitting(name, type), taken), { type }));
  }
  if (!(await offerShareSheet(files))) download(await asOneFile(files));
}
