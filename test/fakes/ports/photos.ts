import type { Asset } from '@/core/api/model';
import type { PhotoAccess, PhotoLibrary } from '@/core/api/ports';
import { createSignal } from '@/core/rules/signal';
import { printLines } from './pixels';
import { recognitionOf, type Scene } from './recognizer';

export interface FakePhotos extends PhotoLibrary {
  assets: Map<string, Asset>;
  access: PhotoAccess;
  /** What the listing holds under limited access. */
  selected: Set<string>;
  /** Makes listings reject. */
  broken: boolean;
  /** What a picture really shows, where its scene is a misreading. */
  truths: Map<string, Scene>;
  announce(): void;
}

export function createFakePhotos(scenes: ReadonlyMap<string, Scene>): FakePhotos {
  const changes = createSignal();
  const photos: FakePhotos = {
    assets: new Map(),
    access: 'all',
    selected: new Set(),
    broken: false,
    truths: new Map(),
    announce: () => changes.send(),
    folderNames: () => [],
    getAccess: async () => photos.access,
    requestAccess: async () =>
      (photos.access = photos.access === 'undetermined' ? 'all' : photos.access),
    async widenAccess() {
      photos.access = 'all';
      changes.send();
    },
    async list() {
      if (photos.broken) throw new Error('The library cannot be read.');
      const all = [...photos.assets.values()];
      return photos.access === 'all' ? all : all.filter((asset) => photos.selected.has(asset.id));
    },
    isGone: async (id) => !photos.assets.has(id),
    onChange: changes.listen,
    async greyPixels({ id }, view) {
      const scene = photos.truths.get(id) ?? scenes.get(id);
      if (scene === undefined || !photos.assets.has(id)) return null;
      return printLines(typeof scene === 'string' ? recognitionOf(scene) : await scene(), view);
    },
    affordablePixels: 50_000,
    async deleteAssets(ids) {
      for (const id of ids) photos.assets.delete(id);
      return true;
    },
  };
  return photos;
}
