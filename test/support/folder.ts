import { createHash } from 'node:crypto';
import { assetOf } from '@/hosts/node/folders/assets';

/** No two folders share an inode. */
let inodes = 0;

/** Turns the fake library into a folder. A file's bytes are the text that it shows. */
export function createFolder(ports) {
  const files = new Map();
  /** The paths that have changed since the last listing. */
  const changed = new Set();
  let changes = 0;

  function put(path, file) {
    const size = file.text.length;
    const stamp = `${size}-${file.modifiedAt}-${++changes}`;
    files.set(path, { ...file, stamp });
    changed.add(path);
    ports.photos.assets.set(path, assetOf({ ...file, path, size, stamp }));
    ports.recognizer.scenes.set(path, file.text);
  }

  const folder = {
    /** The paths whose bytes were asked for, in order. */
    hashed: [],
    /** The paths whose metadata was asked for, in order. */
    dated: [],
    paths: () => [...files.keys()],
    textOf: (path) => files.get(path).text,
    /** Makes a new file, as saving by a temporary file and a rename does too. */
    write(path, text, { modifiedAt = ports.clock.now(), takenAt } = {}) {
      put(path, { text, modifiedAt, takenAt, bornAt: ports.clock.now(), inode: ++inodes });
    },
    editInPlace: (path, text) =>
      put(path, { ...files.get(path), text, modifiedAt: ports.clock.now() }),
    copy: (from, to) => folder.write(to, folder.textOf(from)),
    /** Answers with the way to put the same file back, under any path. */
    takeOut(path) {
      const file = files.get(path);
      for (const map of [files, ports.photos.assets, ports.recognizer.scenes]) map.delete(path);
      changed.add(path);
      return (to = path) => put(to, file);
    },
    rename: (from, to) => folder.takeOut(from)(to),
  };

  const { list } = ports.photos;
  ports.photos.list = () => (changed.clear(), list());
  ports.photos.listChanged = async () => {
    const places = [...changed];
    changed.clear();
    return { places, assets: (await list()).filter(({ id }) => places.includes(id)) };
  };
  ports.photos.captureTimesOf = async (assets) =>
    assets.map(({ id, createdAt }) => (folder.dated.push(id), files.get(id)?.takenAt ?? createdAt));
  ports.photos.deleteAssets = undefined;
  ports.photos.hashesOf = async (pictures) =>
    pictures.map(({ id, stamp }) => {
      const file = files.get(id);
      folder.hashed.push(id);
      if (file?.stamp !== stamp) return null;
      return `${file.text.length}-${createHash('sha256').update(file.text).digest('hex')}`;
    });
  return folder;
}
