import type { Host } from '@/core/api';
import type { Ports } from '@/core/api/ports';
import { openApp } from '@/core/services/open-app';
import { notificationTexts } from '@/i18n/notification-texts';
import { phoneDatabase } from './adapters/database';
import { phoneDevice } from './adapters/device';
import { createPorts } from './ports';

/** On a phone the screens call the core directly. */
export function createPhoneHost(): Host {
  // Made once, since they listen to the system for as long as the app lives.
  let ports: Ports | undefined;
  return {
    device: phoneDevice,
    open: async () => openApp((ports ??= createPorts()), { notificationTexts }),
    setDatabaseAside: phoneDatabase.setAside,
  };
}
