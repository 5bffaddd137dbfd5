import { once } from 'node:events';
import { chmodSync, readdirSync, readFileSync, renameSync, statSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { LAUNCHER, userWith } from './user';

const onLinux = process.platform === 'linux' ? test : test.skip;

test('keeps everything private whatever the umask, and folds its log in when stopped', async () => {
  const lax = ['sh', '-c', 'umask 0; exec node "$0" "$@"', LAUNCHER];
  const user = userWith({ 'shots/notes.txt': '' }, lax);
  const app = await user.launch('shots', '--premium');
  const paths = () => ['', ...readdirSync(user.data, { recursive: true })];
  expect(paths().filter((path) => /db-wal|db-shm|entitlement|secret$/.test(path))).toHaveLength(4);
  expect(paths().filter((path) => statSync(join(user.data, path)).mode & 0o077)).toEqual([]);

  expect(await app.stop('SIGTERM')).toMatchObject({ code: 0, stderr: '' });
  expect(paths().filter((path) => /db-wal|db-shm|origin/.test(path))).toEqual([]);
});

test('of launches at the same instant one stays, and after kill -9 the next takes over', async () => {
  const user = userWith({ 'shots/notes.txt': '' });
  const launches = [1, 2, 3].map(() => user.start('shots', '--port', '0', '--no-open'));
  const printed = await Promise.all(launches.map((one) => one.printed(/.*\nOpen \S+/)));
  const addresses = new Set(printed.map((text) => text.split('Open ')[1]));
  expect(addresses.size).toBe(1);
  const late = launches.filter((_, at) => printed[at].includes('already'));
  expect(await Promise.all(late.map(async ({ ended }) => (await ended).code))).toEqual([0, 0]);

  await launches.find((one) => !late.includes(one)).stop('SIGKILL');
  expect((await user.launch('shots')).address.hash).toBe(new URL([...addresses][0]).hash);
});

test('the running app takes a moved folder, a further library, Premium and a leave', async () => {
  const user = userWith({ 'a/one.png': 'Boarding pass', 'b/two.png': 'Museum pass' });
  await user.libraries.open(['a']);
  await user.libraries.setNote(['b'], 'b/two.png', 'With Grandma');
  const { calls, address } = await user.launch('a');

  renameSync(user.at('a'), user.at('moved'));
  expect(await user.run('moved', 'b', '--no-open')).toEqual({
    code: 0,
    stdout: expect.stringContaining(address.href),
    stderr: '',
  });
  expect((await user.found('b', 'pass')).sort()).toEqual(['b/two.png', 'moved/one.png']);
  expect((await calls.search.find('grandma', {}, { limit: 5 })).items).toHaveLength(1);

  expect(await user.run('moved', '--premium', '--leave', 'b')).toMatchObject({ code: 0 });
  await calls.indexing.settled();
  expect(await calls.indexing.status()).toMatchObject({ total: 1, fault: null });
  expect(await calls.premium.restore()).toBe('restored');
});

test('a port that was asked for and is taken is an error', async () => {
  const other = createServer().listen(0, '127.0.0.1');
  await once(other, 'listening');
  const { port } = other.address();
  const outcome = await userWith({ 'shots/a.txt': '' }).run('shots', '--no-open', '--port', port);
  other.close();
  expect(outcome).toMatchObject({ code: 2, stderr: expect.stringMatching(`${port} is in use`) });
});

onLinux('a data folder that cannot be made is named', async () => {
  const user = userWith({ 'shots/a.txt': '', 'a-file': '' });
  user.env.XDG_DATA_HOME = user.at('a-file');
  expect(await user.run('shots', '--index')).toMatchObject({
    code: 2,
    stderr: expect.stringMatching(`^The library cannot be kept in ${user.at('a-file')}`),
  });
});

onLinux("a browser's command line holds no key, and a browser that fails is no crash", async () => {
  const user = userWith({ 'shots/a.txt': '' });
  writeFileSync(user.at('browser'), `#!/bin/sh\necho "$1" > "$HOME/opened"; exit 1`);
  chmodSync(user.at('browser'), 0o700);
  const noDesktop = { DISPLAY: '', WAYLAND_DISPLAY: '', XDG_CURRENT_DESKTOP: 'X-Generic' };
  Object.assign(user.env, noDesktop, { BROWSER: user.at('browser') });

  const app = user.start('shots', '--port', '0');
  await app.printed(/No browser could be opened/);
  const opened = readFileSync(user.at('opened'), 'utf8').trim();
  expect(opened).not.toMatch('key=');
  const { headers } = await fetch(opened, { redirect: 'manual' });
  expect(headers.get('location')).toBe(await app.printed(/\/#key=\w+/));
});
