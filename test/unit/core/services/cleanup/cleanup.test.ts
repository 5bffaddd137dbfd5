import { recognitionOf } from '@test/fakes/ports/recognizer';
import { DAY, openWorld } from '@test/support/world';

const receipt = (total) =>
  `Corner Bakery on the market square\nOne large sourdough loaf with seeds and two small butter croissants\nThank you for coming by, we hope to see you again\nTotal $${total}`;
const photo = (row) => async () => ({ ...recognitionOf(''), visualHash: row.repeat(16) });

async function groupsOf(app) {
  return (await app.cleanup.duplicates()).map(({ best, others }) =>
    [best, ...others].map(({ id }) => id),
  );
}

test('copies are grouped, but not a receipt with another amount', async () => {
  const { app } = await openWorld({
    a: receipt('9.50'),
    copy: receipt('9.50'),
    again: receipt('9.50'),
    other: receipt('9.60'),
  });
  expect(await groupsOf(app)).toEqual([['again', 'copy', 'a']]);
  await app.library.setNote('a', 'The one with a note is the one to keep');
  expect(await groupsOf(app)).toEqual([['a', 'again', 'copy']]);
});

test('pictures without text are told apart by their look', async () => {
  const { app } = await openWorld({
    night: photo('01234321'),
    again: photo('01234321'),
    snow: photo('bcdefedc'),
  });
  expect(await groupsOf(app)).toEqual([['again', 'night']]);
});

test('past trips and old one-time codes are suggested, and nothing is deleted', async () => {
  const world = await openWorld({
    past: 'Flight on January 15, 2027',
    ahead: 'Flight on June 1, 2027',
    code: 'Your verification code is 482913',
    password: 'Password: tulip-9-Garden',
  });
  expect(await world.app.cleanup.stale()).toEqual([]);
  await world.pass(30 * DAY);
  expect(await world.app.cleanup.stale()).toMatchObject([
    { shot: { id: 'code' }, reason: 'old_code' },
    { shot: { id: 'past' }, reason: 'past_trip' },
  ]);
  expect(await world.shelf()).toHaveLength(4);
});
