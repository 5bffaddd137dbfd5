import { Platform } from 'react-native';
import type { Ports } from '@/core/api/ports';
import { phoneCalendar } from './adapters/calendar';
import { clock } from './adapters/clock';
import { phoneDatabase } from './adapters/database';
import { phoneDevice } from './adapters/device';
import { phoneFiles } from './adapters/files';
import { mlKitRecognizer } from './adapters/ml-kit';
import { createPhoneNotifications } from './adapters/notifications';
import { createPhonePhotos } from './adapters/photos';
import { phonePreferences } from './adapters/preferences';
import { createPhonePurchases } from './adapters/purchases';
import { visionRecognizer } from './adapters/vision';

export async function createPorts(): Promise<Ports> {
  return {
    photos: createPhonePhotos(),
    recognizer: Platform.OS === 'ios' ? visionRecognizer : mlKitRecognizer,
    database: phoneDatabase,
    preferences: phonePreferences,
    notifications: createPhoneNotifications(),
    purchases: createPhonePurchases(),
    calendar: phoneCalendar,
    files: phoneFiles,
    device: phoneDevice,
    clock,
  };
}
