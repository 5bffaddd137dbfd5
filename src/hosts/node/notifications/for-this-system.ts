import { createLinuxTray } from './linux';
import { macTray } from './macos';
import type { SystemTray } from './system-tray';
import { windowsTray } from './windows';

export function createSystemTray(icon: string): SystemTray {
  if (process.platform === 'darwin') return macTray;
  return process.platform === 'win32' ? windowsTray : createLinuxTray(icon);
}
