import * as fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import type * as Picker from 'expo-document-picker';
import type * as FileSystem from 'expo-file-system';
import type * as Sharing from 'expo-sharing';
import type { SQLiteDatabase, SQLiteOpenOptions } from 'expo-sqlite';
import type { SQLiteStorage } from 'expo-sqlite/kv-store';
import { connectTo } from '@/hosts/node/adapters/database';
import { phone } from './state';

const pathOf = (uri: string): string => uri.replace('file://', '');

class Entry implements Pick<FileSystem.File, 'uri' | 'name' | 'exists' | 'delete' | 'rename'> {
  readonly path: string;
  readonly uri: string;
  readonly name: string;

  constructor(...parts: string[]) {
    this.path = join(...parts.map(pathOf));
    this.uri = `file://${this.path}`;
    this.name = basename(this.path);
  }

  get exists(): boolean {
    return fs.existsSync(this.path);
  }

  delete = (): void => fs.rmSync(this.path, { recursive: true });
  rename = (name: string): void => fs.renameSync(this.path, join(dirname(this.path), name));
}

export class File
  extends Entry
  implements Pick<FileSystem.File, 'size' | 'create' | 'write' | 'bytes'>
{
  get size(): number {
    return fs.statSync(this.path).size;
  }

  create(options?: FileSystem.FileCreateOptions): void {
    if (options?.intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }

  write: FileSystem.File['write'] = async (content, options) =>
    fs.writeFileSync(this.path, content as Uint8Array, { flag: options?.append ? 'a' : 'w' });
  bytes: FileSystem.File['bytes'] = async () => new Uint8Array(fs.readFileSync(this.path));

  open(mode: FileSystem.FileMode): Pick<FileSystem.FileHandle, 'offset' | 'readBytes' | 'close'> {
    const descriptor = fs.openSync(this.path, mode);
    return {
      offset: 0,
      async readBytes(length) {
        const bytes = new Uint8Array(length);
        const count = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset = (this.offset ?? 0) + count;
        return bytes.slice(0, count);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

class Directory extends Entry implements Pick<FileSystem.Directory, 'create'> {
  create(options?: FileSystem.DirectoryCreateOptions): void {
    if (!(options?.idempotent && this.exists)) fs.mkdirSync(this.path);
  }

  list = (): File[] => fs.readdirSync(this.path).map((name) => new File(this.path, name));
}

export const fileSystem = {
  File,
  FileMode: { ReadOnly: 'r' },
  Directory,
  Paths: new Proxy({}, { get: (_, name: string) => join(phone.home, name) }),
};

/** Leaves a file in the cache, as a native module does. */
export async function cache(directory: string, content: Uint8Array): Promise<File> {
  const file = new File(phone.home, 'cache', directory, crypto.randomUUID());
  file.create({ intermediates: true });
  await file.write(content);
  return file;
}

export const sqlite = {
  async openDatabaseAsync(
    name: string,
    _options: SQLiteOpenOptions,
    directory: string,
  ): Promise<Pick<SQLiteDatabase, 'getAllAsync' | 'closeAsync'>> {
    const { execute, close } = connectTo(join(pathOf(directory), name));
    return { getAllAsync: execute as SQLiteDatabase['getAllAsync'], closeAsync: close };
  },
};

export const keyValueStore: Partial<SQLiteStorage> = {
  getItemAsync: async (key) => phone.preferences.get(key) ?? null,
  setItemAsync: async (key, value) => void phone.preferences.set(key, value as string),
};

export const sharing: Partial<typeof Sharing> = {
  shareAsync: async (uri) => void phone.shared.push(await new File(uri).bytes()),
};

/** The user picks what they last shared. */
export const documentPicker: Partial<typeof Picker> = {
  async getDocumentAsync() {
    const last = phone.shared.at(-1);
    if (!last) return { canceled: true, assets: null };
    return {
      canceled: false,
      assets: [{ name: 'picked', uri: (await cache('DocumentPicker', last)).uri, lastModified: 0 }],
    };
  },
};
