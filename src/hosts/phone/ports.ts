import { Platform } from 'react-native';
import type { Ports } from '@/core/api/ports';
import { clock } from './adapters/clock';
import { phoneDatabase } from './adapters/database';
import { mlKitRecognizer } from './adapters/ml-kit';
import { createPhoneNotifications } from './adapters/notifications';
import { createPhonePhotos } from './adapters/photos';
import { phonePreferences } from './adapters/preferences';
import { createPhonePurchases } from './adapters/purchases';
import { phoneSystem } from './adapters/system';
import { visionRecognizer } from './adapters/vision';

export function createPorts(): Ports {
  return {
    photos: createPhonePhotos(),
    recognizer: Platform.OS === 'ios' ? visionRecognizer : mlKitRecognizer,
    database: phoneDatabase,
    preferences: phonePreferences,
    notifications: createPhoneNotifications(),
    purchases: createPhonePurchases(),
    system: phoneSystem,
    clock,
  };
}
