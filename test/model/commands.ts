import fc from 'fast-check';
import { HOUR } from '../support/world';
import { LIBRARY_COMMANDS, widen } from './library-commands';
import { BLANK, choose } from './model';

/** The screenshot that a number picks on these shelves, unless the app's view of it is outdated. */
async function pick(world, model, number, shelves) {
  const shots = [];
  for (const shelf of shelves)
    shots.push(...(await world.app.library.list(shelf, {}, { limit: 999 })).items);
  const shot = shots[number % shots.length];
  return shot && world.isCurrent(shot.picture)
    ? [shot.id, model.pictures.get(shot.picture.id)]
    : [];
}

/** One time in three the command is pressed twice. */
const onPicture =
  (change, shelves = ['library', 'archived']) =>
  async (world, model, number) => {
    const [id, picture] = await pick(world, model, number, shelves);
    if (!picture) return;
    const [changes, write] = change(world, id, number);
    const before = Object.fromEntries(
      Object.keys(changes).map((field) => [field, picture.may[field][0]]),
    );
    if (Object.keys(changes).every((field) => before[field] === changes[field])) return;
    if (changes.removed) picture.erasures++;
    const presses = number % 3 ? [write] : [write, write];
    const undos = await choose(world, picture, changes, () =>
      Promise.all(presses.map((press) => press())),
    );
    if (typeof undos[0] === 'function') model.undos.push({ picture, before, undos });
    else if ('removed' in changes) model.undos = [];
  };

/** What a restore may leave in a field, given what the backup has and when it was written. */
function restoredValues(picture, saved, field, backup) {
  const [own, chosenAt] = [picture.may[field], picture.chosenAt[field]];
  const values = saved.may[field];
  const mayNotMatch = picture.edits !== saved.edits;
  const touchesRemoval = saved.may.removed.includes(true) || picture.everRemoved;
  // A note that was written after "Delete all" is joined with the saved one.
  if (field === 'note' && own.some(Boolean))
    return own.flatMap((note) => [
      note,
      ...values.map((other) => (other.includes(note) ? other : `${note}\n${other}`)),
    ]);
  if (touchesRemoval && field === 'review') return [...own, ...values, BLANK.review];
  if (mayNotMatch || touchesRemoval || chosenAt <= backup.latest) return [...own, ...values];
  return chosenAt === undefined ? values : own;
}

const COMMANDS = {
  ...LIBRARY_COMMANDS,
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
  resume: (world) => world.app.indexing.resume(),
  note: onPicture(({ app }, id, number) => [
    { note: `note ${number}.` },
    () => app.library.setNote(id, `note ${number}.`),
  ]),
  categorize: onPicture(({ app }, id, number) => {
    const category = ['work', 'travel', null][number % 5] ?? null;
    return [{ category }, () => app.library.setCategory([id], category)];
  }),
  review: onPicture(({ app }, id, number) => {
    const review = number % 2 ? 'archived' : 'kept';
    return [{ review }, () => app.library.setReviewState([id], review)];
  }),
  remind: onPicture((world, id, number) => [
    { reminded: true },
    () => world.remind(id, (1 + (number % 90)) * HOUR),
  ]),
  remove: onPicture(({ app }, id) => [{ ...BLANK, removed: true }, () => app.library.remove([id])]),
  bringBack: onPicture(
    ({ app }, id) => [{ removed: false }, () => app.library.bringBack([id])],
    ['removed'],
  ),
  async undo(world, model) {
    const { picture, before, undos } = model.undos.pop() ?? {};
    if (picture)
      await choose(world, picture, before, () => Promise.all(undos.map((undo) => undo())));
  },
  async backUp(world, model) {
    await Promise.all([widen(world), COMMANDS.upgrade(world), COMMANDS.resume(world)]).then(
      world.syncWhole,
    );
    const pictures = new Map(
      [...model.pictures.values()].map((picture) => [picture, structuredClone(picture)]),
    );
    model.backup = { file: await world.exported(), pictures, latest: model.latest };
  },
  async deleteAll(world, model) {
    for (const picture of model.pictures.values()) picture.erasures++;
    model.undos = [];
    const erasing = world.app.deleteAll();
    const { removed: _kept, ...erased } = BLANK;
    const pictures = [...model.pictures.values()];
    await Promise.all([
      erasing,
      ...pictures.map((picture) => choose(world, picture, erased, () => erasing)),
    ]);
    for (const picture of pictures) picture.chosenAt = {};
  },
  /** Onto the library as it is. Where nothing was erased since, every choice there is the later one. */
  async restore(world, model) {
    const { backup } = model;
    if (!backup) return;
    await Promise.all([widen(world), COMMANDS.upgrade(world)]);
    const outcomes = [];
    for (const [picture, saved] of backup.pictures) {
      if (picture.erasures === saved.erasures) continue;
      model.undos = [];
      for (const field in BLANK)
        outcomes.push([picture.may, field, restoredValues(picture, saved, field, backup)]);
    }
    for (const [may, field, values] of outcomes) may[field] = [...may[field], ...values];
    expect(await world.app.backup.restore(backup.file, {})).toMatchObject({ ok: true });
    for (const [may, field, values] of outcomes) may[field] = [...values];
  },
};

const OFTEN = ['add', 'add', 'widen', 'note', 'note', 'undo', 'restore'];

/** `crashAt` counts the database statements that write, from the start of the step. */
export const steps = fc.array(
  fc.record({
    name: fc.constantFrom(...OFTEN, ...Object.keys(COMMANDS)),
    number: fc.nat(999),
    crashAt: fc.oneof({ weight: 3, arbitrary: fc.constant(Infinity) }, fc.nat(4), fc.nat(60)),
  }),
  { maxLength: 50, size: 'max' },
);

export const perform = ({ name, number }, world, model) => COMMANDS[name](world, model, number);
