import { mkdir, writeFile } from 'node:fs/promises';
import { ENGINE_FILES, loadFromPackages } from '../reader/engine-files';

async function copyEngine(): Promise<void> {
  await mkdir('dist/engine', { recursive: true });
  for (const name of ENGINE_FILES)
    await writeFile(`dist/engine/${name}`, await loadFromPackages(name));
}

void copyEngine();
