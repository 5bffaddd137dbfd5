import type { Ports } from '@/core/ports';
import { createWebCalendar } from '@/platform/calendar/web';
import { clock } from '@/platform/clock';
import { createWebDatabase } from '@/platform/database/web';
import { webDevice } from '@/platform/device/web';
import { webFiles } from '@/platform/files/web';
import { connectToLauncher } from '@/platform/launcher/client';
import { createWebNotifications } from '@/platform/notifications/web';
import { createWebPhotos } from '@/platform/photos/web';
import { createWebPreferences } from '@/platform/preferences/web';
import { createLocalStore } from '@/platform/purchases/local-store';
import { createWebRecognizer } from '@/platform/recognizer/web';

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
