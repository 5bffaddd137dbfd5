import type { PictureRef } from '@/core/api/model';
import type { PictureView, Unsubscribe } from '@/core/api/ports';
import type { FolderInfo, ListedFile } from './protocol';
import { fetchBytes, request } from './requests';

export interface Launcher extends Omit<FolderInfo, 'key'> {
  list(): Promise<ListedFile[]>;
  pictureUrl(path: string, version: string, size: 'thumbnail' | 'full'): string;
  hashesOf(pictures: readonly PictureRef[]): Promise<(string | null)[]>;
  greyPixels(picture: PictureRef, view: PictureView): Promise<Uint8Array | null>;
  isMissing(path: string): Promise<boolean>;
  /** Also when the launcher stops or returns. */
  onChange(listener: () => void): Unsubscribe;
}

const KEYS = 'launcher-keys';

/** This browser's keys, one for each folder that it was let into. A new one comes in the address. */
function ownKeys(): string[] {
  const keys = new Set(localStorage.getItem(KEYS)?.split(' '));
  const given = /^#key=(\w+)$/.exec(location.hash)?.[1];
  if (given) {
    localStorage.setItem(KEYS, [...keys.add(given)].slice(-100).join(' '));
    history.replaceState(history.state, '', location.pathname + location.search);
  }
  return [...keys];
}

export async function connectToLauncher(): Promise<Launcher> {
  // Pasting the launcher's address over this page changes only its fragment, which loads nothing.
  window.onhashchange = () => location.hash.startsWith('#key=') && location.reload();
  const offer = new URLSearchParams(ownKeys().map((own) => ['key', own]));
  const { key, ...folder }: FolderInfo = await (await request(`/api/folder?${offer}`)).json();
  const urlOf = (route: string, query: Record<string, string | number> = {}): string => {
    const fields = Object.entries({ ...query, key }).map(([name, value]) => [name, String(value)]);
    return `/api/${route}?${new URLSearchParams(fields)}`;
  };
  const pictureUrl: Launcher['pictureUrl'] = (path, version, size) =>
    urlOf(`pictures/${size}`, { path, version });
  return {
    ...folder,
    pictureUrl,
    list: async () => (await request(urlOf('files'))).json(),
    hashesOf: async (pictures) =>
      (await request(urlOf('hashes'), { method: 'POST', body: JSON.stringify(pictures) })).json(),
    async greyPixels({ id, stamp }, { width, height, region }) {
      const query = { path: id, version: stamp, toWidth: width, toHeight: height, ...region };
      return fetchBytes(urlOf('pictures/grey', query));
    },
    isMissing: async (path) =>
      (await request(pictureUrl(path, '', 'full'), { method: 'HEAD' })).status === 404,
    onChange(listener) {
      let events: EventSource;
      let connected = true;
      let timer: ReturnType<typeof setTimeout> | undefined;
      const listen = (): void => {
        events = new EventSource(urlOf('changes'));
        events.onmessage = () => {
          connected = true;
          listener();
        };
        events.onerror = () => {
          if (connected) listener();
          connected = false;
          // The browser retries a lost connection by itself, but not a refused one.
          if (events.readyState === EventSource.CLOSED) timer = setTimeout(listen, 5000);
        };
      };
      listen();
      return () => {
        clearTimeout(timer);
        events.close();
      };
    },
  };
}
