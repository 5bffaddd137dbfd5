import { randomBytes } from 'node:crypto';
import type { Asset } from '@/core/api/model';
import type { CalendarEvent, PickedFile, Ports, Preferences } from '@/core/api/ports';
import { createSignal } from '@/core/services/shared/signal';
import { createNodeDatabase } from '@/hosts/node/adapters/database';
import { clock } from '@/hosts/phone/adapters/clock';
import { createNotificationsStandIn, type NotificationsStandIn } from './notifications';
import { createPhotosStandIn, type PhotosStandIn } from './photos';
import { createPurchasesStandIn, type PurchasesStandIn } from './purchases';
import { createRecognizerStandIn, type RecognizerStandIn, type Scene } from './recognizer';

/** A device in memory, with real SQLite: for the tests, the probe and the benchmark. */
export interface StandIns extends Ports {
  photos: PhotosStandIn;
  recognizer: RecognizerStandIn;
  notifications: NotificationsStandIn;
  purchases: PurchasesStandIn;
  locale: string;
  /** All that the app has handed to the system. */
  handed: { copied: string[]; opened: string[]; events: CalendarEvent[]; files: PickedFile[] };
  /** Puts a screenshot in the library, without announcing it. */
  put(id: string, scene: Scene, asset?: Partial<Asset>): void;
  toForeground(): void;
  toBackground(): void;
}

function createPreferencesStandIn(): Preferences {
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

export function createStandIns(directory: string): StandIns {
  const foreground = createSignal<boolean>();
  const handed: StandIns['handed'] = { copied: [], opened: [], events: [], files: [] };
  const recognizer = createRecognizerStandIn();
  const ports: StandIns = {
    handed,
    locale: 'en-US',
    clock,
    database: createNodeDatabase(directory),
    photos: createPhotosStandIn(recognizer.scenes),
    recognizer,
    notifications: createNotificationsStandIn(),
    purchases: createPurchasesStandIn(),
    preferences: createPreferencesStandIn(),
    calendar: { offer: async (event) => void handed.events.push(event) },
    files: {
      save: async (name, _type, chunks) =>
        void handed.files.push(fileOf(Buffer.concat(await Array.fromAsync(chunks)), name)),
      pick: async () => handed.files.at(-1) ?? null,
      clearCaches: async () => undefined,
    },
    device: {
      appVersion: '0.0.0',
      locales: () => [ports.locale],
      copy: async (text) => void handed.copied.push(text),
      openUrl: async (url) => void handed.opened.push(url),
      openMaps: async (address) => void handed.opened.push(`maps:${address}`),
      haptic: () => undefined,
      randomBytes: (length) => new Uint8Array(randomBytes(length)),
      onForegroundChange: foreground.listen,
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
