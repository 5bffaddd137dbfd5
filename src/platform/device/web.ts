import type { Device } from '@/core/ports';
import { commonDevice } from './common';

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
