import { open, readFile } from 'node:fs/promises';
import { attempt } from 'es-toolkit/util/attempt';
import readExif from 'exif-reader';
import type { StatedTimes } from '@/core/rules/capture-time';
import { onDisk } from '../folders/raw-names';
import { headerOf, type Header } from './decode';

/** Every format announces its metadata within so many bytes, by one of these marks. */
const HEAD_BYTES = 16_384;
const MARK = /exif|adobe\.(?:com|xmp)|rdf\+xml|Creation Time|VP8X|^II\*|^MM/i;

const XMP_FIELDS = ['exif:DateTimeOriginal', 'photoshop:DateCreated', 'xmp:CreateDate'];

/** Many screenshots have no metadata, and this takes a tenth of the time of reading a header. */
async function mayStateTimes(file: string): Promise<boolean> {
  const handle = await open(onDisk(file));
  const { buffer, bytesRead } = await handle
    .read(Buffer.allocUnsafe(HEAD_BYTES))
    .finally(() => handle.close());
  return MARK.test(buffer.toString('latin1', 0, bytesRead));
}

/** exif-reader takes the camera's local time for UTC. Its true offset, if known, has a field of its own. */
function asWritten(time: unknown, offset: unknown): string[] {
  if (!(time instanceof Date) || Number.isNaN(time.getTime())) return [];
  return [time.toISOString().slice(0, 19) + (/^[+-]\d\d:\d\d/.exec(String(offset))?.[0] ?? '')];
}

async function inExif(file: string, header: Header): Promise<StatedTimes> {
  // A TIFF file is itself laid out as EXIF is.
  const bytes = header.format === 'tiff' ? await readFile(onDisk(file)) : header.exif;
  const [, exif] = attempt(() => bytes && readExif(bytes));
  const photo = exif?.Photo;
  return {
    taken: [
      ...asWritten(photo?.DateTimeOriginal, photo?.OffsetTimeOriginal),
      ...asWritten(photo?.DateTimeDigitized, photo?.OffsetTimeDigitized),
    ],
    saved: asWritten(exif?.Image?.DateTime, photo?.OffsetTime),
  };
}

/** A field is either an element or an attribute. */
function inXmp({ xmp }: Header): string[] {
  const text = xmp?.toString() ?? '';
  return XMP_FIELDS.flatMap(
    (field) => new RegExp(`${field}(?:>|=["'])([^<"']+)`).exec(text)?.[1] ?? [],
  );
}

function inPngText({ comments = [] }: Header): string[] {
  return comments.flatMap(({ keyword, text }) => (keyword === 'Creation Time' ? text : []));
}

/** The times in a picture's metadata. Rejects when the file cannot be read. */
export async function timesStatedIn(file: string): Promise<StatedTimes | undefined> {
  if (!(await mayStateTimes(file))) return undefined;
  const header = await headerOf(file);
  const { taken, saved } = await inExif(file, header);
  return { taken: [...taken, ...inXmp(header), ...inPngText(header)], saved };
}
