// What happens to the pictures behind the app's back.
import { DAY, MINUTE } from '../support/world';
import { newPicture } from './model';

const WORDS = ['apple', 'harbor', 'invoice', '東京', 'total $5.00', 'flight'];

const newName = (model) => `p${model.names++}`;
const textFor = (model, number) => `${WORDS[number % WORDS.length]} ${newName(model)}`;

export const widen = async ({ ports }) =>
  Object.assign(ports.photos, { access: 'all', broken: false });

/** Answers with the way to put it back. On a phone, another place is another album and id. */
function takeOut({ folder, ports }, place) {
  if (folder) return folder.takeOut(place);
  const [asset, scene] = [ports.photos.assets.get(place), ports.recognizer.scenes.get(place)];
  ports.photos.assets.delete(place);
  return (id = place) => ports.put(id, scene, { ...asset, id });
}

function moved(model, from, to) {
  model.pictures.set(to, model.pictures.get(from));
  model.pictures.delete(from);
}

/** Which of two identical files keeps the other's choices is left open, so they are only renamed. */
const onPlace =
  (change, { twinsToo = false } = {}) =>
  async (world, model, number) => {
    const places = [...model.pictures].filter(([, { hasTwin }]) => twinsToo || !hasTwin);
    const [place, picture] = places[number % places.length] ?? [];
    if (!place) return;
    // After "Delete all", a phone knows a removed picture with a new id only once it has read it.
    if (!world.folder && picture.may.removed[0])
      await widen(world).then(world.app.indexing.resume).then(world.syncWhole);
    await change({ world, model, number, place, picture });
  };

export const LIBRARY_COMMANDS = {
  async add({ folder, ports }, model, number) {
    for (let count = 0; count <= number % 4; count++) {
      const [place, text] = [newName(model), textFor(model, number + count)];
      if (folder) folder.write(place, text, { modifiedAt: 1e12 });
      else ports.put(place, text, { createdAt: 1e12 + 1000 * model.names });
      model.pictures.set(place, newPicture());
    }
  },
  overwrite: onPlace(async ({ world, model, number, place, picture }) => {
    const text = textFor(model, number);
    const asset = world.ports.photos.assets.get(place);
    if (!world.folder)
      return world.ports.put(place, text, { ...asset, modifiedAt: asset.modifiedAt + 1000 });
    // With other bytes, another inode and another name all at once, it would be another picture.
    await widen(world).then(world.syncWhole);
    world.folder[number % 2 ? 'write' : 'editInPlace'](place, text);
    picture.edits++;
    if (picture.may.removed.includes(true)) model.pictures.set(place, newPicture());
    model.undos = [];
    await world.syncWhole();
  }),
  delete: onPlace(({ world, model, place }) => {
    takeOut(world, place);
    model.pictures.delete(place);
  }),
  rename: onPlace(
    ({ world, model, place }) => {
      const to = newName(model);
      takeOut(world, place)(to);
      moved(model, place, to);
    },
    { twinsToo: true },
  ),
  swapNames: onPlace(
    ({ world, model, place, picture }) => {
      const [other, otherPicture] = [...model.pictures].at(-1);
      if (other === place) return;
      const [putOne, putOther] = [takeOut(world, place), takeOut(world, other)];
      putOne(other);
      putOther(place);
      model.pictures.set(place, otherPicture).set(other, picture);
    },
    { twinsToo: true },
  ),
  copy: onPlace(async ({ world, model, place, picture }) => {
    if (!world.folder || picture.copiedAway) return;
    const to = newName(model);
    world.folder.copy(place, to);
    picture.hasTwin = true;
    model.pictures.set(to, { ...newPicture(), hasTwin: true });
  }),
  moveByCopy: onPlace(async ({ world, model, number, place, picture }) => {
    if (!world.folder) return;
    const to = newName(model);
    await world.pass(Math.max(0, model.latest - world.ports.clock.now()) + 1000);
    world.folder.copy(place, to);
    if (number % 2) await world.syncWhole();
    world.folder.takeOut(place);
    moved(model, place, to);
    picture.copiedAway = true;
    model.undos = [];
  }),
  absence: onPlace(async ({ world, model, number, place }) => {
    const putBack = takeOut(world, place);
    const away = [0, 4000, MINUTE, 20 * DAY][number % 4];
    await world
      .sync()
      .then(() => world.pass(away))
      .then(world.sync);
    putBack();
    if (away >= MINUTE) model.undos = [];
  }),
  async narrow({ folder, ports: { photos } }, _, number) {
    if (folder) return;
    photos.access = number % 3 ? 'limited' : 'denied';
    photos.selected = new Set([...photos.assets.keys()].filter((_, at) => (at + number) % 2));
  },
  widen,
  breakListing: async ({ ports }) => (ports.photos.broken = true),
};
