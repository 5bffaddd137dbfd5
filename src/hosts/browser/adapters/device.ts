import type { Device } from '@/core/api';
import type { PictureRef } from '@/core/api/model';
import { expoDevice } from '@/hosts/shared/expo-device';
import { offerEvent } from './calendar';
import { pickFile, saveFile } from './files';
import { sharePictures } from './share';

async function openUrl(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener,noreferrer');
}

export function createBrowserDevice(pictureToken: () => string): Device {
  const pictureUri = ({ id, stamp }: PictureRef, form: 'thumbnail' | 'full' | 'original'): string =>
    `/api/pictures/${form}?${new URLSearchParams({ path: id, version: stamp, token: pictureToken() })}`;
  return {
    ...expoDevice,
    pictureUri,
    sharePictures: (pictures) =>
      sharePictures(pictures.map((one) => ({ name: one.name, uri: pictureUri(one, 'original') }))),
    openUrl,
    openMaps: (query) =>
      openUrl(`https://www.openstreetmap.org/search?${new URLSearchParams({ query })}`),
    offerEvent,
    saveFile,
    pickFile,
    // A desktop has nothing to shake.
    haptic: () => undefined,
  };
}
