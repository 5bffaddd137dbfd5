import { Directory, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import type { DatabaseFile } from '@/core/api/ports';
import { screenshotReader } from './screenshot-reader';

const NAME = 'library.db';
/** FTS5 finalises its own statements on closing, and a second finalising crashes. */
const OPTIONS = { useNewConnection: true, finalizeUnusedStatementsBeforeClosing: false };

const directory = (): Directory => new Directory(Paths.document, 'library');

export const phoneDatabase: DatabaseFile = {
  async open() {
    directory().create({ idempotent: true });
    // On Android the manifest turns backups off.
    if (Platform.OS === 'ios') await screenshotReader().excludeFromBackup(directory().uri);
    const database = await openDatabaseAsync(NAME, OPTIONS, directory().uri);
    return {
      execute: (sql, parameters) => database.getAllAsync(sql, [...parameters]),
      close: () => database.closeAsync(),
    };
  },
  destroy: async () => directory().delete(),
  async setAside() {
    const stamp = Date.now();
    for (const file of directory().list())
      if (file.name.startsWith(NAME)) await file.rename(`damaged-${stamp}-${file.name}`);
  },
};
