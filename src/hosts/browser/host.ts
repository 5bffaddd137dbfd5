import type { Host } from '@/core/api';
import { createBrowserDevice } from './adapters/device';
import { createTray } from './adapters/tray';
import { findEarlierLibraries } from './carry-over/earlier-libraries';
import { createRemoteApp } from './launcher/remote-app';

/** In a browser the screens call the core in the launcher's process, and store nothing of the user's. */
export function createBrowserHost(): Host {
  const { app, calls, attach, isLost, pictureToken } = createRemoteApp(createTray());
  return {
    device: createBrowserDevice(pictureToken),
    async open() {
      await attach();
      // The library outlives the page.
      return { ...app, close: async () => undefined };
    },
    earlierLibraries: () => findEarlierLibraries(calls.carryOver),
    setDatabaseAside: calls.launcher.setDatabaseAside,
    launcher: { isLost, onChange: app.onChange },
  };
}
