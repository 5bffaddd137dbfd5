import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { SystemTray } from './system-tray';

/** Only a signed app may give a notification buttons or withdraw it, so these have neither. */
export const macTray: SystemTray = {
  isAvailable: async () => true,
  async show({ title, body }) {
    const running = promisify(execFile)('osascript', ['-l', 'JavaScript']);
    running.child.stdin?.end(`
      const app = Application.currentApplication();
      app.includeStandardAdditions = true;
      app.displayNotification(${JSON.stringify(body)}, ${JSON.stringify({ withTitle: title })});`);
    await running;
  },
  withdraw: async () => undefined,
  close: () => undefined,
};
