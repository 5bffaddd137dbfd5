import { DAY, START } from './world';

const DUE = START + 400 * DAY;

/** Makes one of everything that a user can make of a screenshot. */
export async function cherish(world, place) {
  const { id } = await world.shotAt(place);
  const { library, collections, reminders } = world.app;
  await library.setNote(id, 'Precious');
  await library.setCategory([id], 'work');
  await library.setReviewState([id], 'kept');
  await reminders.save({ screenshotId: id, fireAt: DUE, note: 'Soon' });
  await collections.add((await collections.create('Keepers')).value, [id]);
  await world.pass(1000);
}

/** All of it is on the picture in this place, and on no other. */
export async function expectCherished(world, place) {
  const shot = await world.shotAt(place);
  expect(shot).toMatchObject({ note: 'Precious', category: 'work', reviewState: 'kept' });
  expect(await world.find('precious')).toEqual([place]);
  expect(world.scheduled()).toMatchObject([
    { body: 'Soon', trigger: { at: DUE }, target: { screenshotId: shot.id } },
  ]);
  const keepers = (await world.app.collections.list()).filter(({ name }) => name === 'Keepers');
  expect(keepers).toMatchObject([{ count: 1, covers: [{ id: shot.id }] }]);
}
