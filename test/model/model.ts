// What should be true, by the place of each picture. For each field the model holds every value
// that it may have: one, or more where a crash left open whether a write landed.

export const BLANK = {
  note: '',
  category: null,
  review: 'unreviewed',
  reminded: false,
  removed: false,
};

export function createModel() {
  return {
    pictures: new Map(),
    names: 0,
    backup: null,
    zone: 0,
    latest: 0,
    undos: [],
  };
}

/** `chosenAt` has the time of each choice since the last "Delete all". */
export function newPicture() {
  const may = Object.fromEntries(Object.entries(BLANK).map(([field, value]) => [field, [value]]));
  return { may, chosenAt: {}, edits: 0, erasures: 0, hasTwin: false };
}

/** Does something that the user asked for. */
export async function choose(world, picture, changes, write) {
  for (const [field, value] of Object.entries(changes)) {
    picture.may[field].push(value);
    // Until the write has landed, nothing is known of the time.
    picture.chosenAt[field] = -Infinity;
  }
  const result = await write();
  for (const [field, value] of Object.entries(changes)) {
    picture.may[field] = [value];
    picture.chosenAt[field] = world.ports.clock.now();
  }
  return result;
}
