import { Platform } from 'react-native';
import type { Ports } from '@/core/ports';
import { phoneCalendar } from '@/platform/calendar/phone';
import { clock } from '@/platform/clock';
import { phoneDatabase } from '@/platform/database/phone';
import { phoneDevice } from '@/platform/device/phone';
import { phoneFiles } from '@/platform/files/phone';
import { createPhoneNotifications } from '@/platform/notifications/phone';
import { createPhonePhotos } from '@/platform/photos/phone';
import { phonePreferences } from '@/platform/preferences/phone';
import { createPhonePurchases } from '@/platform/purchases/phone';
import { mlKitRecognizer } from '@/platform/recognizer/ml-kit';
import { visionRecognizer } from '@/platform/recognizer/vision';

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
