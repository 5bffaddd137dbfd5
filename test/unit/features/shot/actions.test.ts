import { actionsOf, PERFORM } from '@/features/shot/actions';
import { openWorld } from '@test/support/world';

const detailsIn = async (text) => (await (await openWorld({ a: text })).shot('a')).details;

test('Calendar and Maps are locked without Premium, and nothing else is', async () => {
  const details = await detailsIn('March 3, 2027 at 12 Main Street, Springfield, IL 62701');
  const locked = (isPremium) =>
    details.flatMap((detail) => actionsOf(detail, isPremium)).filter((one) => one.locked);
  expect(locked(false).map(({ action }) => action)).toEqual(['calendar', 'maps']);
  expect(locked(true)).toEqual([]);
});

test('Call, Open link and Copy are free, and hand over what a machine needs', async () => {
  const device = { openUrl: jest.fn(), copy: jest.fn() };
  for (const detail of await detailsIn(
    'Call (415) 555-0132\nwww.example.com/menu\nOrder #AB-12345',
  )) {
    const { action } = actionsOf(detail, false).find(({ locked }) => !locked);
    await PERFORM[action](device, detail, '');
  }
  expect(device.openUrl.mock.calls).toEqual([
    ['tel:+14155550132'],
    ['https://www.example.com/menu'],
  ]);
  expect(device.copy.mock.calls).toEqual([['AB-12345']]);
});
