import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { asyncNoop } from 'es-toolkit/function/asyncNoop';
import { noop } from 'es-toolkit/function/noop';
import type { Asset, Recognition } from '@/core/api/model';
import type { Notifications, PhotoLibrary, Ports } from '@/core/api/ports';
import { createSignal } from '@/core/rules/signal';
import { wallClock } from '@/hosts/node/adapters/clock';
import { createNodeDatabase } from '@/hosts/node/adapters/database';
import { createLocalStore } from '@/hosts/node/adapters/local-store';
import { createFilePreferences } from '@/hosts/node/adapters/preferences';

/** A picture that has been recognised already, and the locale of the device that took it. */
interface Addition extends Pick<Asset, 'id' | 'name' | 'createdAt'> {
  recognition: Recognition;
  locale: string;
}

interface ProbePorts extends Ports {
  /** Puts a picture in the library, or edits the one with its id, and tells the core. */
  add(addition: Addition): void;
}

const REFUSED_NOTIFICATIONS: Notifications = {
  capacity: 0,
  arriveWhenClosed: false,
  getPermission: async () => 'denied',
  requestPermission: async () => 'denied',
  listScheduled: async () => [],
  listShown: async () => [],
  setLabels: asyncNoop,
  schedule: asyncNoop,
  cancel: asyncNoop,
  dismissAll: asyncNoop,
  onResponse: () => noop,
};

/** The desktop's storage and clock, with a photo library that holds only what is added to it. */
export function createProbePorts(directory: string): ProbePorts {
  const preferences = createFilePreferences(join(directory, 'preferences'));
  const pictures = new Map<string, { asset: Asset; recognition: Recognition }>();
  const changes = createSignal();
  let deviceLocale = 'en-US';
  let edits = 0;

  const photos: PhotoLibrary = {
    folderNames: () => [],
    getAccess: async () => 'all',
    requestAccess: async () => 'all',
    widenAccess: asyncNoop,
    list: async () => [...pictures.values()].map(({ asset }) => asset),
    isGone: async (id) => !pictures.has(id),
    onChange: changes.listen,
    greyPixels: async () => null,
    affordablePixels: 0,
  };

  return {
    photos,
    preferences,
    recognizer: {
      concurrency: 1,
      recognize: async ({ id }) => pictures.get(id)!.recognition,
      release: asyncNoop,
    },
    database: createNodeDatabase(join(directory, 'index')),
    notifications: REFUSED_NOTIFICATIONS,
    purchases: createLocalStore(preferences),
    clock: wallClock,
    system: {
      locales: () => [deviceLocale],
      randomBytes,
      onForegroundChange: () => noop,
      clearCaches: asyncNoop,
      reportError: console.error,
    },
    add({ recognition, locale, ...named }) {
      const { width, height } = recognition;
      const asset = { ...named, folder: '', width, height, modifiedAt: 1000 * ++edits };
      pictures.set(asset.id, { asset, recognition });
      deviceLocale = locale;
      changes.send();
    },
  };
}
