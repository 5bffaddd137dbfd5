import { getRandomValues } from 'expo-crypto';
import type { System } from '@/core/api/ports';
import { expoDevice } from '@/hosts/shared/expo-device';
import { clearCaches } from './files';

export const phoneSystem: System = {
  locales: expoDevice.locales,
  onForegroundChange: expoDevice.onForegroundChange,
  randomBytes: (length) => getRandomValues(new Uint8Array(length)),
  clearCaches,
  // eslint-disable-next-line no-console -- Only bugs come here, and a developer needs their stacks.
  reportError: (error) => console.error(error),
};
