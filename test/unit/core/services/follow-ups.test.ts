import { Fault } from '@/core/api/faults';
import { DAY, HOUR, MINUTE, openWorld } from '@test/support/world';

// No test here syncs after its change, since a sync would make up for a follow-up that was left out.

async function withAReminder() {
  const world = await openWorld({ a: 'Marzipan cake recipe', b: 'Hello' }, { premium: true });
  await world.remind('a', DAY);
  return world;
}
const reminded = (world) => world.scheduled().map(({ target }) => target.screenshotId);

describe('the notifications follow', () => {
  test.each([
    ['Remove', ({ library }) => library.remove(['a']), []],
    ['Done', async ({ reminders }) => reminders.complete((await reminders.list())[0].id), []],
    ['Clean up', ({ cleanup }) => cleanup.archiveCopies([{ keep: 'b', others: ['a'] }]), ['b']],
  ])('%s, and its undo', async (_, command, after) => {
    const world = await withAReminder();
    const undo = await command(world.app);
    await world.settle();
    expect(reminded(world)).toEqual(after);
    await undo().then(world.settle);
    expect(reminded(world)).toEqual(['a']);
  });

  test('Delete from Photos', async () => {
    const world = await withAReminder();
    await world.app.library.deleteFromPhotos(['a']).then(world.settle);
    expect(reminded(world)).toEqual([]);
  });

  test.each(['granted', 'undetermined'])(
    'Delete all, and a restore with permission %s',
    async (permission) => {
      const world = await withAReminder();
      const backup = await world.exported();
      await world.app.deleteAll();
      expect(reminded(world)).toEqual([]);
      const { notifications } = world.ports;
      const { requestPermission } = notifications;
      notifications.permission = permission;
      notifications.requestPermission = () =>
        new Promise((answer) => setTimeout(answer, 20)).then(requestPermission);
      await world.app.backup.restore(backup, {}).then(world.settle);
      expect(reminded(world)).toEqual(['a']);
    },
  );

  test('a permission that is given later', async () => {
    const world = await withAReminder();
    world.ports.notifications.permission = 'undetermined';
    await world.launch();
    expect(reminded(world)).toEqual([]);
    await world.app.reminders.improveDelivery().then(world.settle);
    expect(reminded(world)).toEqual(['a']);
  });

  test.each([
    ['at once', 0, (asset) => asset],
    ['after its purge', 2 * MINUTE, (asset) => asset],
    ['under another name, and is known by its text', 0, () => ({ id: 'c' })],
  ])('a picture that leaves, and returns %s', async (_, away, returning) => {
    const world = await withAReminder();
    const asset = returning(world.ports.photos.assets.get('a'));
    world.ports.photos.assets.delete('a');
    await world.sync().then(() => world.pass(away));
    expect(reminded(world)).toEqual([]);
    world.ports.put(asset.id, 'Marzipan cake recipe', asset);
    await world.sync();
    expect(reminded(world)).toEqual([asset.id]);
  });
});

describe('the reader starts', () => {
  test('on Bring back', async () => {
    const world = await openWorld({ a: 'Hello' });
    await world.app.library.remove(['a']).then(world.settle);
    await world.app.library.bringBack(['a']).then(world.settle);
    expect(await world.find('hello')).toEqual(['a']);
  });

  test('when automatic indexing is turned on', async () => {
    const world = await openWorld();
    await world.app.settings.update({ autoIndex: false });
    world.ports.put('a', 'Hello');
    await world.sync();
    await world.app.settings.update({ autoIndex: true }).then(world.settle);
    expect(await world.find('hello')).toEqual(['a']);
  });

  test('on a folder that is added in the settings', async () => {
    const world = await openWorld();
    world.ports.put('a', 'Hello', { folder: 'Downloads' });
    await world.app.settings.update({ extraFolders: ['Downloads'] }).then(world.settle);
    expect(await world.find('hello')).toEqual(['a']);
  });
});

test('Delete all ends the fault that blocked the reader', async () => {
  const world = await openWorld({ a: () => Promise.reject(new Fault('disk_full')) });
  await world.app.deleteAll().then(world.settle);
  expect(await world.status()).toMatchObject({ phase: 'stopped', fault: null });
});

test('the screens hear of a reminder that comes due, and of one midnight after another', async () => {
  const world = await openWorld({ a: 'Hello' });
  await world.remind('a', HOUR);
  const heard = [];
  world.app.onChange((topics) => heard.push(...topics));
  for (const time of [HOUR, DAY, DAY]) await world.pass(time);
  expect(heard).toEqual(['reminders', 'day', 'day']);
});
