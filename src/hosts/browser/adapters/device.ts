import type { Device } from '@/core/api/ports';
import { commonDevice } from '@/hosts/shared/expo-device';

async function openUrl(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener,noreferrer');
}

export const webDevice: Device = {
  ...commonDevice,
  openUrl,
  openMaps: (query) =>
    openUrl(`https://www.openstreetmap.org/search?${new URLSearchParams({ query })}`),
  // A desktop has nothing to shake.
  haptic: () => undefined,
};
