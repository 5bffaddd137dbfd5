import type { ChildProcess } from 'node:child_process';
import { join } from 'node:path';
import type { NotificationTarget, Ports } from '@/core/api/ports';
import type { PageCalls } from '@/hosts/shared/protocol';
import { wallClock } from '../adapters/clock';
import { createNodeDatabase } from '../adapters/database';
import { createFolderLibrary, type FolderLibrary } from '../adapters/folder-library';
import { createLocalStore } from '../adapters/local-store';
import { createFilePreferences } from '../adapters/preferences';
import { loadLastVisitor, type LastVisitor } from '../adapters/visitor';
import { openCarryOver, type CarryOver } from '../carry-over/carry-over';
import type { WatchedFolder } from '../folders/places';
import {
  openDesktopNotifications,
  type DesktopNotifications,
} from '../notifications/notifications';
import type { SystemTray } from '../notifications/system-tray';
import { createGallery, type Gallery } from '../pictures/gallery';
import { createFileRecognizer, createRenderer } from '../reader/file-reader';
import { keepApp, snapshotOf, type AppKeeper } from './app-keeper';
import { trimMemoryWhenIdle } from './memory';

export interface DesktopOptions {
  /** The library's own directory. The caller holds its lock. */
  directory: string;
  folders: readonly WatchedFolder[];
  systemTray: SystemTray;
  startReader(): ChildProcess;
  /** The user clicked one of the system's notifications. */
  openInBrowser(target: NotificationTarget): void;
}

/** One library, open in this process. */
export interface Desktop extends AppKeeper {
  directory: string;
  ports: Ports;
  photos: FolderLibrary;
  gallery: Gallery;
  notifications: DesktopNotifications;
  visitor: LastVisitor;
  carryOver: CarryOver;
  /** The open pages, oldest first. Each hears of every change. */
  pages: Set<PageCalls>;
}

/** The desktop's composition root: the core on a file, folders and readers. */
export async function openDesktop(options: DesktopOptions): Promise<Desktop> {
  const preferences = createFilePreferences(join(options.directory, 'preferences'));
  const visitor = await loadLastVisitor(preferences);
  const pages = new Set<PageCalls>();
  const renderer = createRenderer(options.startReader);
  const gallery = createGallery(renderer.render);
  const photos = createFolderLibrary(options.folders, preferences, gallery);
  const notifications = await openDesktopNotifications({
    preferences,
    clock: wallClock,
    pages,
    system: options.systemTray,
  });
  const trimming = trimMemoryWhenIdle(createNodeDatabase(join(options.directory, 'index')));
  const ports: Ports = {
    photos,
    preferences,
    notifications,
    recognizer: createFileRecognizer(options.startReader, photos.fileOf),
    database: trimming.database,
    purchases: createLocalStore(preferences),
    system: {
      ...visitor,
      clearCaches: async () => gallery.forgetThumbnails(),
      reportError: console.error,
    },
    clock: wallClock,
  };
  // A page that is just closing cannot be told, and need not be.
  const keeper = keepApp(ports, {
    onChange: (topics, app) =>
      void Promise.allSettled(
        [...pages].map(async (page) => page.onChange(topics, snapshotOf(app))),
      ),
    onOpen: options.openInBrowser,
  });
  return {
    ...keeper,
    directory: options.directory,
    ports,
    photos,
    gallery,
    notifications,
    visitor,
    pages,
    carryOver: await openCarryOver(
      { ...keeper, directory: options.directory, ports },
      photos.folders,
    ),
    async close() {
      trimming.stop();
      await keeper.close();
      await Promise.all([notifications.close(), photos.close(), renderer.release()]);
    },
  };
}
