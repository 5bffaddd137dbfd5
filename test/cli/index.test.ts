import { readLibrary } from '@/hosts/node/libraries/read-library';
import { drawText } from '@tools/samples/text-picture';
import { userWith } from './user';

const WORDS = ['Marzipan', 'Lighthouse', 'Tangerine', 'Harmonica'];

const picturesOf = async (words) =>
  Object.fromEntries(
    await Promise.all(
      words.map(async (word) => [`shots/${word}.png`, await drawText(`${word} order`)]),
    ),
  );

test('reads what a pause and a setting held, says what it could not, and then finds', async () => {
  const user = userWith({ 'shots/notes.txt': '' });
  await user.libraries.open(['shots'], async (app) => {
    await app.settings.update({ autoIndex: false });
    await app.indexing.pause();
  });
  user.write({ ...(await picturesOf(['Marzipan'])), 'shots/bad.png': 'x', 'shots/logo.svg': '' });

  const { code, stdout, stderr } = await user.run(
    'shots',
    '--index',
    '--find',
    'marzipan',
    '--json',
  );
  expect([code, JSON.parse(stdout)]).toMatchObject([0, [{ snippet: 'Marzipan order' }]]);
  expect(stderr).toMatch('1 screenshot indexed.');
  expect(stderr).toMatch(`${user.at('shots/bad.png')}: The file is damaged`);
  expect(stderr).toMatch('Passed over: 1 item in a format that is not read (logo.svg).');
  expect(stderr).not.toMatch('\u001b');
  expect(await user.libraries.open(['shots'], (app) => app.settings.current().autoIndex)).toBe(
    false,
  );
});

test('Ctrl+C blames no picture, and a launch takes the next run over', async () => {
  const user = userWith(await picturesOf(WORDS));
  const interrupted = user.start('shots', '--index');
  await interrupted.printed(/Reading 0\/4/);
  expect((await interrupted.stop('SIGINT')).code).toBe(130);
  const { directory } = await user.libraries.choose(['shots']);
  const tried = await readLibrary(directory, (db) =>
    db.selectFrom('screenshots').select('id').where('attempts', '>', 0).execute(),
  );
  expect(tried).toEqual([]);

  const indexing = user.start('shots', '--index');
  await indexing.printed(/Reading \d/);
  const app = await user.launch('shots');
  expect(await indexing.ended).toMatchObject({ code: 0, stdout: '4 screenshots indexed.\n' });
  expect(await app.calls.indexing.status()).toMatchObject({ indexed: 4, failed: 0 });
});
