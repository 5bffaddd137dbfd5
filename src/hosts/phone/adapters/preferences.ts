import Storage from 'expo-sqlite/kv-store';
import type { Preferences } from '@/core/api/ports';

export const phonePreferences: Preferences = {
  get: (key) => Storage.getItemAsync(key),
  set: (key, value) => Storage.setItemAsync(key, value),
};
