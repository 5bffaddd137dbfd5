import * as Media from 'expo-media-library';
import { Linking, Platform } from 'react-native';
import type { Asset } from '@/core/api/model';
import type { PhotoAccess, PhotoLibrary } from '@/core/api/ports';
import { captureTime } from '@/core/rules/capture-time';
import { createSignal } from '@/core/rules/signal';
import { isScreenshotFolder, listFolders } from './android-folders';
import { AFFORDABLE_PIXELS, greyPixels } from './grey-pixels';

const [ANDROID_11, ANDROID_14] = [30, 34];
const isAndroidBefore = (level: number): boolean =>
  Platform.OS === 'android' && Platform.Version < level;

/** Limited access counts as granted, so `granted` alone does not tell. */
function accessOf({ granted, status, accessPrivileges }: Media.PermissionResponse): PhotoAccess {
  if (accessPrivileges === 'limited') return 'limited';
  if (granted) return 'all';
  return status === Media.PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
}

/** Unpaged: pages skip rows when the library changes meanwhile. */
async function assetsOf(query: Media.Query, folder = ''): Promise<Asset[]> {
  const rows = await query.eq(Media.AssetField.MEDIA_TYPE, Media.MediaType.IMAGE).exeForMetadata();
  return rows.map(({ id, filename, creationTime, modificationTime, width, height }) => {
    const createdAt = creationTime || captureTime(filename ?? '', [modificationTime]);
    return {
      id,
      name: filename ?? '',
      folder,
      createdAt,
      modifiedAt: modificationTime || createdAt,
      width: width ?? 0,
      height: height ?? 0,
    };
  });
}

async function listByFolder(extraFolders: readonly string[]): Promise<Asset[]> {
  const folders = [...(await listFolders())].filter(
    ([, title]) => isScreenshotFolder(title) || extraFolders.includes(title),
  );
  const lists = folders.map(([id, title]) =>
    assetsOf(new Media.Query().album(new Media.Album(id)), `${title}/${id}`),
  );
  return (await Promise.all(lists)).flat();
}

const listBySubtype = (): Promise<Asset[]> =>
  assetsOf(
    new Media.Query().contains(Media.AssetField.MEDIA_SUBTYPES, Media.MediaSubtype.SCREENSHOT),
  );

async function otherFolders(): Promise<string[]> {
  return [...new Set((await listFolders()).values())]
    .filter((title) => title && !isScreenshotFolder(title))
    .sort();
}

/** Both systems reject when the user declines their confirmation. */
const deleteAssets = (ids: readonly string[]): Promise<boolean> =>
  Media.Asset.delete(ids.map((id) => new Media.Asset(id))).then(
    () => true,
    (error: Error) =>
      /3072|cancel|didn.t grant/i.test(error.message) ? false : Promise.reject(error),
  );

export function createPhonePhotos(): PhotoLibrary {
  const changes = createSignal();
  let observing = false;

  /** Observing fetches from the library, which on iOS would raise the prompt before the app has explained itself. */
  function noted(response: Media.PermissionResponse): PhotoAccess {
    if (response.granted && !observing) Media.addListener(() => changes.send());
    observing ||= response.granted;
    return accessOf(response);
  }
  return {
    folderNames: () => [],
    getAccess: async () => noted(await Media.getPermissionsAsync(false, ['photo'])),
    requestAccess: async () => noted(await Media.requestPermissionsAsync(false, ['photo'])),
    async widenAccess() {
      await (isAndroidBefore(ANDROID_14)
        ? Linking.openSettings()
        : Media.presentPermissionsPicker(['photo']));
      changes.send();
    },
    list: Platform.OS === 'ios' ? listBySubtype : listByFolder,
    otherFolders: Platform.OS === 'ios' ? undefined : otherFolders,
    // Older Androids would delete without asking.
    deleteAssets: isAndroidBefore(ANDROID_11) ? undefined : deleteAssets,
    isGone: (id) =>
      Promise.resolve()
        .then(() => new Media.Asset(id).getHeight())
        .then(
          () => false,
          (error: { code?: string }) => error.code === 'ERR_ASSET_NOT_FOUND',
        ),
    onChange: changes.listen,
    greyPixels,
    affordablePixels: AFFORDABLE_PIXELS,
  };
}
