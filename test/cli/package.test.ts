import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { temporaryHome } from '@test/support/desktop';
import { drawText } from '@tools/samples/text-picture';
import { USERS_PATH, userWith } from './user';

const npm = (...args) =>
  promisify(execFile)('npm', [...args, '--ignore-scripts', '--silent'], {
    env: { ...process.env, PATH: USERS_PATH },
  });

test('the tarball reads, finds and serves outside the checkout, with no install script', async () => {
  const prefix = temporaryHome({ 'package.json': '{}' });
  const { stdout: tarball } = await npm('pack', '--pack-destination', prefix);
  await npm(
    'install',
    '--prefix',
    prefix,
    '--prefer-offline',
    '--no-audit',
    join(prefix, tarball.trim()),
  );

  const command = join(prefix, 'node_modules/.bin/screenshot-search');
  const user = userWith({ 'shots/a.png': await drawText('Lighthouse tour') }, [command]);
  const { address } = await user.launch('shots');
  expect(await user.run('shots', '--index', '--find', 'lighthouse')).toMatchObject({
    code: 0,
    stdout: `${user.at('shots/a.png')}\tLighthouse tour\n`,
  });

  const page = await (await fetch(address)).text();
  const script = await fetch(new URL(/<script src="([^"]+)"/.exec(page)[1], address));
  expect(script.headers.get('content-type')).toMatch('javascript');

  const licenses = join(prefix, 'node_modules/screenshot-search/dist/launcher-licenses.txt');
  for (const bundled of ['kysely', 'capnweb', 'cli-progress', 'zxing-wasm'])
    expect(readFileSync(licenses, 'utf8')).toMatch(new RegExp(`==== ${bundled} .*\\n\\n[^=]`));
});
