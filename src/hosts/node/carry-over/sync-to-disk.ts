import { open } from 'node:fs/promises';

async function sync(path: string, flags: 'r' | 'r+'): Promise<void> {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

export const syncFile = (path: string): Promise<void> => sync(path, 'r+');

/** A new file's name is safe from a power cut only once its directory is synced. Windows cannot do that. */
export async function syncDirectory(path: string): Promise<void> {
  if (process.platform !== 'win32') await sync(path, 'r');
}
