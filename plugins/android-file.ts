import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

/** Adds a file to the generated Android project. */
export const withAndroidFile: ConfigPlugin<{ path: string; contents: string }> = (
  config,
  { path, contents },
) =>
  withDangerousMod(config, [
    'android',
    async (project) => {
      const file = join(project.modRequest.platformProjectRoot, path);
      await mkdir(dirname(file), { recursive: true });
      await writeFile(file, contents);
      return project;
    },
  ]);
