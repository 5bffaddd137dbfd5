import type { Files } from '@/core/ports';

export function download(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  // Safari starts to read only after the click has returned.
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

export const webFiles: Files = {
  save: async (name, type, chunks) =>
    download(new File(chunks as Uint8Array<ArrayBuffer>[], name, { type })),
  async pick() {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    await new Promise((resolve) =>
      Object.assign(input, { onchange: resolve, oncancel: resolve }).click(),
    );
    const file = input.files?.[0];
    return file
      ? {
          name: file.name,
          size: file.size,
          bytes: async () => new Uint8Array(await file.arrayBuffer()),
        }
      : null;
  },
  // The launcher forbids the browser to store any response, so there is no cache.
  clearCaches: async () => undefined,
};
