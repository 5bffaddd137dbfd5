import { Fault } from '@/core/api/faults';
import { written } from '@test/fakes/ports';
import { openPausedLauncher } from '@test/support/desktop';
import { until } from '@test/support/world';

test.each([
  ['an unknown shelf', (calls) => calls.library.list('all', {}, { limit: 1 }), 'Argument 1'],
  ['an endless slice', (calls) => calls.search.find('a', {}, { limit: 1e9 }), 'Argument 3'],
  ['an unknown category', (calls) => calls.library.setCategory(['a.png'], 'pets'), 'Argument 2'],
  [
    'a note that is no text',
    (calls) => calls.library.setNote('a.png', { length: 1 }),
    'Argument 2',
  ],
  ['a time that is none', (calls) => calls.library.keepAllBefore(NaN), 'Argument 1'],
  ['an unknown language', (calls) => calls.settings.update({ language: 'xx' }), 'Argument 1'],
  [
    'a setting without a value',
    (calls) => calls.settings.update({ extraFolders: undefined }),
    'Argument 1',
  ],
  ["a service's inner method", (calls) => calls.indexing.close(), 'no call named'],
  ['what every object has', (calls) => calls.constructor.constructor('1'), 'no call named'],
])('%s is refused with the reason, and changes nothing', async (_, attempt, reason) => {
  const { calls } = await openPausedLauncher();
  const before = await calls.library.get('a.png');
  expect((await attempt(calls).catch((error) => error))?.cause.cause.message).toContain(reason);
  expect(await calls.library.get('a.png')).toEqual(before);
});

test('a fault arrives as that fault', async () => {
  const { calls } = await openPausedLauncher();
  const error = await calls.spending.months(1).catch((thrown) => thrown);
  expect([error instanceof Fault, error.code]).toEqual([true, 'premium_required']);
});

test('an unexpected error leaves its stack in the terminal, whatever code it has', async () => {
  const { calls, desktop } = await openPausedLauncher();
  const bug = Object.assign(new Error('A bug'), { code: 'EIO' });
  (await desktop.app()).search.recent = () => Promise.reject(bug);
  const printed = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  await expect(calls.search.recent()).rejects.toMatchObject({ code: 'unexpected' });
  expect(printed).toHaveBeenCalledWith(bug);
});

test('progress and Undo cross the connection, and every page hears of the change', async () => {
  const { calls, connect } = await openPausedLauncher();
  const [heard, onProgress] = [[], jest.fn()];
  await calls.library.setNote('a.png', 'For Sunday');
  await connect({ onChange: (topics) => void heard.push(...topics) });
  const undo = await calls.library.remove(['a.png'], (...step) => onProgress(...step));
  expect([await calls.library.get('a.png'), onProgress.mock.calls[0]]).toEqual([null, [0, 4]]);
  await until(() => heard.includes('screenshots'));
  await undo();
  expect((await calls.library.get('a.png')).note).toBe('For Sunday');
});

test('a backup goes out and comes back in pieces', async () => {
  const { calls } = await openPausedLauncher();
  await calls.premium.purchase('yearly');
  await calls.library.setNote('a.png', 'For Sunday');
  const file = await written((write) => calls.backup.export(write, {}));
  await calls.launcher.deleteAll();
  expect(await calls.backup.restore(file, {})).toMatchObject({ ok: true });
  expect((await calls.library.get('a.png')).note).toBe('For Sunday');
});

test('a page that closes in the middle of an export leaves the library free', async () => {
  const { calls, connect } = await openPausedLauncher();
  await calls.premium.purchase('yearly');
  const leaving = await connect();
  const write = () => new Promise(leaving.close);
  await expect(leaving.calls.backup.export(write, {})).rejects.toMatchObject({
    code: 'launcher_stopped',
  });
  expect(await calls.library.count('library')).toBe(1);
});

test('what a closed page was typing becomes the note', async () => {
  const { calls, connect } = await openPausedLauncher();
  const leaving = await connect();
  await leaving.calls.library.draftNote('a.png', 'For Sun');
  leaving.close();
  await until(async () => (await calls.library.get('a.png')).note !== '');
  expect((await calls.library.get('a.png')).note).toBe('For Sun');
});
