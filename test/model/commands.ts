import fc from 'fast-check';
import { HOUR } from '../support/world';

const WORDS = ['apple', 'harbor', 'invoice', '東京', 'total $5.00', 'flight'];

/** The picture that a number picks among those on show, if there is one. */
async function pick(world, number) {
  const ids = [...(await world.shelf()), ...(await world.shelf('archived'))];
  return ids[number % ids.length];
}

/**
 * Does something that the user asked for. The model holds every value that a field may have: one,
 * or two where a crash left open whether the write landed.
 */
async function set(entry, changes, write) {
  for (const [field, value] of Object.entries(changes)) entry[field].push(value);
  await write();
  for (const [field, value] of Object.entries(changes)) entry[field] = [value];
}

export const BLANK = {
  note: '',
  category: null,
  review: 'unreviewed',
  reminded: false,
  removed: false,
};
const entryOf = (values) =>
  Object.fromEntries(Object.entries(values).map(([field, value]) => [field, [value]]));

const onPicture = (change) => async (world, model, number) => {
  const id = await pick(world, number);
  if (model.pictures.has(id)) await set(model.pictures.get(id), ...change(world, id, number));
};

const COMMANDS = {
  async add(world, model, number) {
    for (let count = 0; count <= number % 4; count++) {
      const id = `p${model.added++}`;
      world.ports.put(id, `${WORDS[(number + count) % WORDS.length]} ${id}`, {
        createdAt: 1e12 + 1000 * model.added,
      });
      model.pictures.set(id, entryOf(BLANK));
    }
  },
  async edit(world, _, number) {
    const asset = world.ports.photos.assets.get(await pick(world, number));
    if (asset)
      world.ports.put(asset.id, WORDS[number % WORDS.length], {
        ...asset,
        modifiedAt: asset.modifiedAt + 1000,
      });
  },
  async delete(world, model, number) {
    const id = await pick(world, number);
    world.ports.photos.assets.delete(id);
    model.pictures.delete(id);
  },
  async narrow({ ports: { photos } }, _, number) {
    photos.access = number % 3 ? 'limited' : 'denied';
    photos.selected = new Set([...photos.assets.keys()].filter((_, at) => (at + number) % 2));
  },
  widen: async ({ ports }) => Object.assign(ports.photos, { access: 'all', broken: false }),
  breakListing: async ({ ports }) => (ports.photos.broken = true),
  upgrade: (world) => world.app.premium.purchase('monthly'),
  async lapse({ ports }) {
    ports.purchases.subscription = null;
    ports.purchases.announce();
  },
  async moveClock({ ports }, model, number) {
    ports.clock.move(((number % 60) - 10) * HOUR);
    model.zone = 60 * (number % 5);
    ports.toForeground();
  },
  relaunch: (world) => world.launch(),
  note: onPicture(({ app }, id, number) => [
    { note: `note ${number}.` },
    () => app.library.setNote(id, `note ${number}.`),
  ]),
  categorize: onPicture(({ app }, id) => [
    { category: 'work' },
    () => app.library.setCategory([id], 'work'),
  ]),
  archive: onPicture(({ app }, id) => [
    { review: 'archived' },
    () => app.library.setReviewState([id], 'archived'),
  ]),
  remind: onPicture((world, id, number) => [
    { reminded: true },
    () => world.remind(id, (1 + (number % 90)) * HOUR),
  ]),
  remove: onPicture(({ app }, id) => [{ ...BLANK, removed: true }, () => app.library.remove([id])]),
  async backUp(world, model) {
    if (world.app.premium.current().isPremium)
      model.backup = { file: await world.exported(), pictures: structuredClone(model.pictures) };
  },
  async deleteAll(world, model) {
    const erasing = world.app.deleteAll();
    await Promise.all([
      erasing,
      ...[...model.pictures.values()].map((entry) => set(entry, BLANK, () => erasing)),
    ]);
  },
  resume: (world) => world.app.indexing.resume(),
  async restore(world, model) {
    if (!model.backup) return;
    await Promise.all([COMMANDS.widen(world), COMMANDS.upgrade(world)]);
    await COMMANDS.deleteAll(world, model);
    const saved = [...structuredClone(model.backup.pictures)].filter(([id]) =>
      model.pictures.has(id),
    );
    for (const [id, entry] of saved)
      for (const field in entry) model.pictures.get(id)[field].push(...entry[field]);
    expect(await world.app.backup.restore(model.backup.file, {})).toMatchObject({ ok: true });
    for (const [id, entry] of saved) model.pictures.set(id, entry);
  },
};

/** `crashAt` counts the database statements that write, from the start of the step. */
export const steps = fc.array(
  fc.record({
    name: fc.constantFrom('add', 'add', 'widen', ...Object.keys(COMMANDS)),
    number: fc.nat(999),
    crashAt: fc.oneof({ weight: 3, arbitrary: fc.constant(Infinity) }, fc.nat(4), fc.nat(40)),
  }),
  { maxLength: 30, size: 'max' },
);

export const perform = ({ name, number }, world, model) => COMMANDS[name](world, model, number);
