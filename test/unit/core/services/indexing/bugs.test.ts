import { analyze } from '@/core/rules/analysis/analyze';
import { searchedWords } from '@/core/rules/search/searched-words';
import { many, openWorld, START } from '@test/support/world';

jest.mock('@/core/rules/analysis/analyze');
jest.mock('@/core/rules/search/searched-words');

const BUG = new TypeError('A rule has a bug.');
const RULES = {
  'the analysis': [analyze, jest.requireActual('@/core/rules/analysis/analyze').analyze],
  'the search index': [
    searchedWords,
    jest.requireActual('@/core/rules/search/searched-words').searchedWords,
  ],
};

/** Makes one rule throw on a text with the word "Tripwire", and mends the others. */
function breakRule(broken) {
  for (const [name, [mock, real]] of Object.entries(RULES))
    mock.mockImplementation((...given) => {
      if (name === broken && JSON.stringify(given).includes('Tripwire')) throw BUG;
      return real(...given);
    });
}
const mendRules = () => breakRule(null);
beforeEach(mendRules);

describe.each(Object.keys(RULES))('a bug in %s', (rule) => {
  test('is reported once, blames no picture, and holds up no other', async () => {
    breakRule(rule);
    const world = await openWorld({ ...many(25), odd: 'Tripwire' });
    world.ports.put('late', 'Hello');
    await world.sync();
    expect(world.takeErrors()).toEqual([BUG]);
    expect(await world.shot('odd')).toMatchObject({ indexState: 'pending', failure: null });
    expect(await world.status()).toMatchObject({
      phase: 'blocked',
      fault: 'unexpected',
      indexed: 26,
    });
  });

  test('on a restored text does not keep new pictures from being read', async () => {
    const world = await openWorld({ odd: 'Tripwire' }, { premium: true });
    const backup = await world.exported();
    await world.app.deleteAll();
    breakRule(rule);
    world.ports.put('late', 'Hello');
    await world.app.backup.restore(backup, {}).then(world.settle);
    expect([world.takeErrors(), await world.find('hello')]).toEqual([[BUG], ['late']]);
    expect(await world.status()).toMatchObject({ fault: 'unexpected', failed: 0 });
  });
});

describe('a picture that tripped a bug at launch after launch', () => {
  const edit = ({ ports, sync }) => {
    ports.put('odd', 'Tripwire', { ...ports.photos.assets.get('odd'), modifiedAt: START });
    return sync();
  };

  test.each([
    ['is read by a mended version', (world) => world.launch(), ['odd']],
    ['is read on Try again', ({ app }) => app.indexing.resume(), ['odd']],
    ['is read on Read again', ({ app }) => app.indexing.readAgain(['odd']), ['odd']],
    ['is read once it is edited', edit, ['odd']],
    ['leaves no fault once it is removed', ({ app }) => app.library.remove(['odd']), []],
  ])('%s', async (_, act, found) => {
    breakRule('the analysis');
    const world = await openWorld({ odd: 'Tripwire' });
    for (let launch = 0; launch < 3; launch++) await world.launch();
    expect(world.takeErrors()).toHaveLength(4);
    mendRules();
    await act(world).then(world.settle);
    expect([await world.find('tripwire'), await world.status()]).toMatchObject([
      found,
      { phase: 'idle' },
    ]);
  });
});

test.each([
  ['the recogniser', 'recognizer', 'recognize'],
  ['a listing', 'photos', 'getAccess'],
  ['the notifications', 'notifications', 'listScheduled'],
])('the host is handed the very error that was thrown in %s', async (_, port, method) => {
  const world = await openWorld();
  jest.spyOn(world.ports[port], method).mockRejectedValueOnce(BUG);
  world.ports.put('a', 'Hello');
  world.ports.toForeground();
  await world.settle();
  const [error, ...others] = world.takeErrors();
  expect(error).toBe(BUG);
  expect([others, await world.shelf('failed')]).toEqual([[], []]);
});
