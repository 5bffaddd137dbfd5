import { execFileSync } from 'node:child_process';
import { device } from 'detox';
import { drawText } from '@tools/samples/text-picture';

const APP_ID = process.env.APP_ID ?? 'app.screenshotsearch';
/** The tests' own, so that emptying it touches nobody's pictures. */
const FOLDER = '/sdcard/Pictures/Acceptance/Screenshots';

export const shell = (command: string, input?: Buffer): string =>
  execFileSync('adb', ['-s', device.id, 'shell', command], { input, encoding: 'utf8' });

const rescan = (): string =>
  shell('content call --uri content://media --method scan_volume --arg external_primary');

export const countScreenshots = (): number => Number(shell(`ls ${FOLDER} | wc -l`));

export async function addScreenshot(text: string): Promise<void> {
  shell(`cat > ${FOLDER}/${Date.now()}.png`, await drawText(text));
  rescan();
}

export async function startAfresh(): Promise<void> {
  await device.uninstallApp();
  await device.installApp();
  shell(
    `rm -rf ${FOLDER}; mkdir -p ${FOLDER}; cmd connectivity airplane-mode disable; settings put system time_12_24 24`,
  );
  shell(
    `pm grant ${APP_ID} android.permission.POST_NOTIFICATIONS; appops set ${APP_ID} SCHEDULE_EXACT_ALARM allow`,
  );
  rescan();
}

export function notificationBodies(): string[] {
  const records = shell('dumpsys notification --noredact').split('NotificationRecord(');
  return records
    .filter((record) => record.split('\n')[0]?.includes(`pkg=${APP_ID}`))
    .flatMap((record) => /android\.text=\w+ \((.*)\)/.exec(record)?.[1] ?? []);
}

/** Taps something in the system's own screens, which Detox cannot see. */
export async function tapSystemText(text: RegExp): Promise<void> {
  for (let attempt = 0; attempt < 10; attempt++) {
    for (const [node] of shell(
      'uiautomator dump /sdcard/screen.xml && cat /sdcard/screen.xml',
    ).matchAll(/<node[^>]*>/g)) {
      const names = [...node.matchAll(/ (?:text|content-desc)="([^"]*)"/g)].map(
        ([, name = '']) => name,
      );
      const [left = 0, top = 0, right = 0, bottom = 0] =
        /bounds="([^"]*)"/.exec(node)?.[1]?.match(/\d+/g)?.map(Number) ?? [];
      if (names.some((name) => text.test(name)))
        return void shell(`input tap ${(left + right) / 2} ${(top + bottom) / 2}`);
    }
  }
  throw new Error(`The system shows nothing like ${text}.`);
}
