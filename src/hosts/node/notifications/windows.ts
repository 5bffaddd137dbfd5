import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { SystemTray } from './system-tray';

/** Only an installed app may send a toast, so these go under PowerShell's own name. */
const PRELUDE = String.raw`
  $ErrorActionPreference = 'Stop'
  $app = '{1AC14E77-02E7-4E5D-B744-2EB1AE5198B7}\WindowsPowerShell\v1.0\powershell.exe'
  $group = 'ScreenshotSearch'
  $manager = [Windows.UI.Notifications.ToastNotificationManager, Windows.UI.Notifications, ContentType = WindowsRuntime]`;

const SHOW = `
  $xml = $manager::GetTemplateContent([Windows.UI.Notifications.ToastTemplateType]::ToastText02)
  $lines = $xml.GetElementsByTagName('text')
  $lines.Item(0).InnerText = $env:TOAST_TITLE
  $lines.Item(1).InnerText = $env:TOAST_BODY
  $toast = [Windows.UI.Notifications.ToastNotification]::new($xml)
  $toast.Tag = $env:TOAST_ID
  $toast.Group = $group
  $manager::CreateToastNotifier($app).Show($toast)`;

const WITHDRAW = `
  $manager::History.Remove($env:TOAST_ID, $group, $app)`;

/** The scripts are fixed. The user's text reaches them as variables, and so stays text. */
async function run(script: string, variables: Record<string, string>): Promise<void> {
  const encoded = Buffer.from(PRELUDE + script, 'utf16le').toString('base64');
  await promisify(execFile)(
    'powershell.exe',
    ['-NoProfile', '-NonInteractive', '-EncodedCommand', encoded],
    {
      env: { ...process.env, ...variables },
      windowsHide: true,
    },
  );
}

export const windowsTray: SystemTray = {
  isAvailable: async () => true,
  show: ({ id, title, body }) => run(SHOW, { TOAST_ID: id, TOAST_TITLE: title, TOAST_BODY: body }),
  withdraw: (id) => run(WITHDRAW, { TOAST_ID: id }),
  close: () => undefined,
};
