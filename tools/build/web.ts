import { copyFile, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { expo, ON_ALL_CORES } from './expo';
import { sourcesInMap, writeLicenses } from './licenses';

const WEB = 'dist/web';

async function buildWeb(): Promise<void> {
  await expo([
    'export',
    '--platform',
    'web',
    '--source-maps',
    '--output-dir',
    WEB,
    ...ON_ALL_CORES,
  ]);
  // Metro cannot bundle a service worker.
  const { metafile } = await build({
    metafile: true,
    entryPoints: { notifications: 'src/hosts/browser/adapters/notifications.worker.ts' },
    outdir: WEB,
    bundle: true,
    minify: true,
  });
  const maps = (await readdir(WEB, { recursive: true }))
    .filter((file) => file.endsWith('.js.map'))
    .map((file) => join(WEB, file));
  writeLicenses(
    [...Object.keys(metafile.inputs), ...maps.flatMap(sourcesInMap)],
    `${WEB}/licenses.txt`,
  );
  for (const map of maps) await rm(map);
  await copyFile('assets/icon.png', `${WEB}/icon.png`);
}

void buildWeb();
