// Stands where expo-media-library's native module does, so that the library's own JavaScript runs.
import type * as Media from 'expo-media-library';
import { coded, IOS, phone, subscribe, type Picture } from './state';

const visible = (): Picture[] =>
  [...phone.pictures.values()].filter(
    ({ selected }) => phone.access === 'all' || (phone.access === 'limited' && selected),
  );

async function permission(): Promise<Media.PermissionResponse> {
  const { access } = phone;
  const granted = access === 'all' || access === 'limited';
  const status = (granted ? 'granted' : access) as Media.PermissionStatus;
  return {
    granted,
    status,
    accessPrivileges: granted ? access : 'none',
    canAskAgain: access === 'undetermined',
    expires: 'never',
  };
}

export const NativeMediaLibraryModule = {
  ...({
    getPermissionsAsync: permission,
    requestPermissionsAsync(_writeOnly, kinds) {
      if (!IOS && kinds?.join() !== 'photo')
        throw new Error('Video and audio are not in the manifest.');
      if (phone.access === 'undetermined') phone.access = phone.agrees ? 'all' : 'denied';
      return permission();
    },
    presentPermissionsPicker: async () =>
      phone.pictures.forEach((picture) => (picture.selected = true)),
  } satisfies Partial<typeof Media>),
  addListener(
    _name: string,
    listener: Parameters<typeof Media.addListener>[0],
  ): Media.EventSubscription {
    if (IOS && phone.access === 'undetermined')
      throw new Error('Observing raised the permission prompt.');
    return subscribe(phone.libraryChanges, () => listener({ hasIncrementalChanges: false }));
  },
};

export class NativeAsset implements Pick<Media.Asset, 'getHeight' | 'getShape' | 'getIsInCloud'> {
  constructor(readonly id: string) {}

  async getShape(): Promise<Media.Shape> {
    // A picture outside limited access is "not found" too.
    const picture = visible().find(({ id }) => id === this.id);
    if (!picture) throw coded('ERR_ASSET_NOT_FOUND');
    return { width: picture.width, height: picture.height };
  }

  async getHeight(): Promise<number> {
    return (await this.getShape()).height;
  }

  async getIsInCloud(): Promise<boolean> {
    if (!IOS) throw coded('ERR_UNAVAILABLE');
    return phone.pictures.get(this.id)?.inCloud ?? false;
  }

  static async delete(assets: NativeAsset[]): Promise<void> {
    if (!phone.agrees)
      throw new Error(
        IOS
          ? 'PHPhotosErrorDomain error 3072.'
          : "User didn't grant write permission to requested files.",
      );
    for (const { id } of assets) phone.pictures.delete(id);
  }
}

export class NativeAlbum {
  constructor(readonly id: string) {}

  /** One row for every file. */
  static async getAlbumsMetadata(): Promise<Pick<Media.AlbumMetadata, 'id' | 'title'>[]> {
    if (IOS && phone.access === 'limited') throw coded('ERR_LIMITED_ACCESS');
    return visible().map(({ path }) => ({ id: path, title: path.split('/').at(-1)! }));
  }
}

export class NativeQuery {
  private pictures = visible();

  /** Every picture here is an image. */
  eq(): void {}

  contains(_field: Media.AssetField, subtype: `${Media.MediaSubtype}`): void {
    this.pictures = this.pictures.filter(
      ({ isScreenshot }) => isScreenshot && subtype === 'screenshot',
    );
  }

  album({ id }: NativeAlbum): void {
    this.pictures = this.pictures.filter(({ path }) => path === id);
  }

  async exeForMetadata(): Promise<Partial<Media.AssetMetadata>[]> {
    return this.pictures.map(({ id, filename, creationTime, modificationTime, width, height }) => ({
      ...{ id, filename, creationTime, modificationTime },
      ...(IOS ? { width, height } : { width: null, height: null }),
    }));
  }
}
