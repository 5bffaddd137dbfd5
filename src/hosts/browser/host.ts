import type { Ports } from '@/core/api/ports';
import { createLocalStore } from '@/hosts/node/adapters/local-store';
import { clock } from '@/hosts/phone/adapters/clock';
import { createWebCalendar } from './adapters/calendar';
import { createWebDatabase } from './adapters/database';
import { webDevice } from './adapters/device';
import { webFiles } from './adapters/files';
import { createWebNotifications } from './adapters/notifications';
import { createWebPhotos } from './adapters/photos';
import { createWebPreferences } from './adapters/preferences';
import { createWebRecognizer } from './adapters/recognizer';
import { connectToLauncher } from './launcher/client';

export async function createPorts(): Promise<Ports> {
  const launcher = await connectToLauncher();
  const database = await createWebDatabase(launcher.libraryId);
  const preferences = createWebPreferences(launcher.libraryId);
  const photos = createWebPhotos(launcher, preferences);
  return {
    photos,
    database,
    preferences,
    recognizer: createWebRecognizer(photos),
    notifications: createWebNotifications(clock),
    purchases: createLocalStore(preferences),
    calendar: createWebCalendar(webFiles),
    files: webFiles,
    device: webDevice,
    clock,
  };
}
