import { randomBytes } from 'node:crypto';
import type { OutgoingFile, PickedFile } from '@/core/api';
import type { Asset } from '@/core/api/model';
import type { Ports, Preferences } from '@/core/api/ports';
import { createSignal } from '@/core/rules/signal';
import { createNodeDatabase } from '@/hosts/node/adapters/database';
import { clock } from '@/hosts/phone/adapters/clock';
import { createFakeNotifications, type FakeNotifications } from './notifications';
import { createFakePhotos, type FakePhotos } from './photos';
import { createFakePurchases, type FakePurchases } from './purchases';
import { createFakeRecognizer, type FakeRecognizer, type Scene } from './recognizer';

/** A device in memory, with real SQLite: for the tests, the probe and the benchmark. */
export interface FakePorts extends Ports {
  photos: FakePhotos;
  recognizer: FakeRecognizer;
  notifications: FakeNotifications;
  purchases: FakePurchases;
  locale: string;
  /** Puts a screenshot in the library, without announcing it. */
  put(id: string, scene: Scene, asset?: Partial<Asset>): void;
  toForeground(): void;
  toBackground(): void;
}

function createFakePreferences(): Preferences {
  const values = new Map<string, string>();
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
  };
}

export function fileOf(bytes: Uint8Array, name = 'backup.json'): PickedFile {
  return {
    name,
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

/** What the app writes, as a file that it can be given back. */
export async function written(fill: OutgoingFile['fill']): Promise<PickedFile> {
  const chunks: Uint8Array[] = [];
  await fill(async (chunk) => void chunks.push(chunk));
  return fileOf(Buffer.concat(chunks));
}

export function createFakePorts(directory: string): FakePorts {
  const foreground = createSignal<boolean>();
  const recognizer = createFakeRecognizer();
  const ports: FakePorts = {
    locale: 'en-US',
    clock,
    database: createNodeDatabase(directory),
    photos: createFakePhotos(recognizer.scenes),
    recognizer,
    notifications: createFakeNotifications(),
    purchases: createFakePurchases(),
    preferences: createFakePreferences(),
    system: {
      locales: () => [ports.locale],
      randomBytes: (length) => new Uint8Array(randomBytes(length)),
      onForegroundChange: foreground.listen,
      clearCaches: async () => undefined,
      reportError: console.error,
    },
    put(id, scene, asset = {}) {
      const { createdAt = ports.clock.now() - 60_000 + ports.photos.assets.size } = asset;
      const defaults = { id, name: `${id}.png`, folder: '', width: 1080, height: 2400 };
      ports.photos.assets.set(id, { ...defaults, createdAt, modifiedAt: createdAt, ...asset });
      ports.recognizer.scenes.set(id, scene);
    },
    toForeground: () => foreground.send(true),
    toBackground: () => foreground.send(false),
  };
  return ports;
}
