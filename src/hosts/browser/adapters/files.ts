import type { OutgoingFile, PickedFile } from '@/core/api';

export function download(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  // Safari starts to read only after the click has returned.
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

export async function saveFile({ name, mimeType, fill }: OutgoingFile): Promise<void> {
  // The browser moves blobs to disk when they grow, which it cannot do with arrays.
  const parts: Blob[] = [];
  await fill(async (chunk) => void parts.push(new Blob([chunk as Uint8Array<ArrayBuffer>])));
  download(new File(parts, name, { type: mimeType }));
}

export async function pickFile(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  await new Promise((resolve) =>
    Object.assign(input, { onchange: resolve, oncancel: resolve }).click(),
  );
  const file = input.files?.[0];
  return file
    ? {
        name: file.name,
        size: file.size,
        read: async (offset, length) =>
          new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      }
    : null;
}
