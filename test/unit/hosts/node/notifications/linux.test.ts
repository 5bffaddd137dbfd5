import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import { sessionBus } from '@homebridge/dbus-native';
import { createLinuxTray } from '@/hosts/node/notifications/linux';
import { temporaryHome } from '@test/support/desktop';

const SERVICE = 'org.freedesktop.Notifications';
const PATH = '/org/freedesktop/Notifications';
const DUE = {
  id: 'a',
  title: 'Reminder',
  body: '<b>Plums</b> & 抹茶',
  buttons: [{ action: 'done', title: 'Done' }],
};

let daemon, tray, service;
afterEach(() => {
  tray.close();
  service?.connection.end();
  daemon.kill();
});

/** A real bus of this test's own. */
async function startBus() {
  const address = `unix:path=${temporaryHome()}/bus`;
  daemon = spawn('dbus-daemon', [
    '--config-file',
    `${__dirname}/bus.conf`,
    `--address=${address}`,
    '--print-address',
  ]);
  await once(daemon.stdout, 'data');
  process.env.DBUS_SESSION_BUS_ADDRESS = address;
  tray = createLinuxTray('/icon.png');
}

async function startService() {
  const heard = [];
  const methods = {
    GetCapabilities: ['', 'as'],
    Notify: ['susssasa{sv}i', 'u'],
    CloseNotification: ['u', ''],
  };
  const answers = {
    GetCapabilities: () => ['body-markup'],
    Notify: (...content) => heard.push(content.slice(3, 6)) && 7,
    CloseNotification: (serial) => heard.push(serial) && null,
  };
  service = sessionBus();
  service.connection.on('error', () => {});
  service.exportInterface(answers, PATH, { name: SERVICE, methods, signals: {} });
  await promisify(service.requestName.bind(service))(SERVICE, 0);
  return heard;
}

// CI installs the daemon, and so never skips this.
const hasBus = process.env.CI || spawnSync('dbus-daemon', ['--version']).status === 0;

(hasBus ? describe : describe.skip)('on a session bus', () => {
  test('a notification is shown as text, reports its button, and is withdrawn', async () => {
    const heard = await startBus().then(startService);
    expect(await tray.isAvailable()).toBe(true);
    const pressed = Promise.withResolvers();
    await tray.show(DUE, pressed.resolve);
    for (const body of [
      [8, 'default'],
      [7, 'done'],
    ])
      service.sendSignal(PATH, SERVICE, 'ActionInvoked', 'us', body);
    expect(await pressed.promise).toBe('done');
    await tray.withdraw('a');
    expect(heard).toEqual([
      ['Reminder', '&lt;b&gt;Plums&lt;/b&gt; &amp; 抹茶', ['default', 'Reminder', 'done', 'Done']],
      7,
    ]);
  });

  test('a service that starts after the launcher is found', async () => {
    await startBus();
    expect(await tray.isAvailable()).toBe(false);
    await startService();
    expect(await tray.isAvailable()).toBe(true);
  });
});
