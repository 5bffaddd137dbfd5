import { execFileSync } from 'node:child_process';
import {
  cpSync,
  globSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  statSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { memoize } from 'es-toolkit';
import { expo, ON_ALL_CORES } from '@tools/build/expo';

/** Prebuilding writes into the project, so it gets a copy. */
const project = mkdtempSync(join(tmpdir(), 'screenshot-search-release-'));
const filesOf = (pattern) => globSync(pattern, { cwd: project }).map((file) => join(project, file));
const read = (pattern) => readFileSync(filesOf(pattern)[0], 'latin1');
const autolinking = (...args) =>
  JSON.parse(
    execFileSync('node_modules/.bin/expo-modules-autolinking', [...args, '--json'], {
      encoding: 'utf8',
    }),
  );

const linkedOn = memoize((platform) => {
  const { modules } = autolinking('resolve', '--platform', platform === 'ios' ? 'apple' : platform);
  return [
    ...modules.map(({ packageName }) => packageName),
    ...Object.keys(autolinking('react-native-config', '--platform', platform).dependencies),
  ];
});

beforeAll(async () => {
  for (const path of ['package.json', 'app.config.ts', 'plugins', 'assets', 'src'])
    cpSync(path, join(project, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'));
  await Promise.all([
    expo(['prebuild', '--no-install', '--template', resolve('node_modules/expo/template.tgz')], {
      cwd: project,
    }),
    // Hermes has no compiler for Linux on Arm.
    expo([
      'export',
      '--platform',
      'ios',
      '--platform',
      'android',
      '--source-maps',
      '--output-dir',
      '.cache/phone',
      ...ON_ALL_CORES,
      ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
    ]),
  ]);
  cpSync('.cache/phone', join(project, 'export'), { recursive: true });
}, 900_000);

afterAll(() => rmSync(project, { recursive: true }));

describe('Android', () => {
  const manifest = () => read('android/app/src/main/AndroidManifest.xml');
  const permissionsIn = (xml) => xml.match(/<uses-permission[^>]*>/g) ?? [];
  const nameOf = (element) => /name="(?:android\.permission\.)?([^"]+)"/.exec(element)[1];
  const removed = () =>
    permissionsIn(manifest())
      .filter((element) => element.includes('tools:node="remove"'))
      .map(nameOf);

  test("has only the allowed permissions, its libraries' included, and INTERNET is not among them", () => {
    const libraries = [...linkedOn('android'), 'react-native'].flatMap((name) =>
      globSync(
        `node_modules/${name}/{android,ReactAndroid}/src/{main,release}/AndroidManifest*.xml`,
      ),
    );
    const asked = [manifest(), ...libraries.map((file) => readFileSync(file, 'utf8'))]
      .flatMap(permissionsIn)
      .map(nameOf);
    expect(removed()).toContain('INTERNET');
    expect([...new Set(asked)].filter((name) => !removed().includes(name)).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'DETECT_SCREEN_CAPTURE',
      'POST_NOTIFICATIONS',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  test('keeps the permission without which a linked library throws at start on Android 14', () => {
    const watchesCaptures = linkedOn('android')
      .flatMap((name) => globSync(`node_modules/${name}/android/src/main/**/*.{kt,java}`))
      .some((file) => readFileSync(file, 'utf8').includes('.registerScreenCaptureCallback('));
    expect(removed().includes('DETECT_SCREEN_CAPTURE')).toBe(!watchesCaptures);
  });

  test('gets the network only when development asks for it', async () => {
    const { android } = JSON.parse(
      await expo(['config', '--json'], { env: { ALLOW_NETWORK: '1' } }),
    );
    expect(android.blockedPermissions).not.toContain('android.permission.INTERNET');
  });

  test('keeps its data out of backups and transfers', () => {
    expect(manifest()).toMatch('android:allowBackup="false"');
    expect(manifest()).toMatch('android:dataExtractionRules="@xml/data_extraction_rules"');
    for (const way of ['cloud-backup', 'device-transfer'])
      expect(read('android/app/src/main/res/xml/data_extraction_rules.xml')).toMatch(
        new RegExp(`<${way}>.*<exclude domain="file" path="." />.*</${way}>`),
      );
  });

  test('links ML Kit, and is named in nine languages', () => {
    expect(
      linkedOn('android')
        .filter((name) => /ml-kit|screenshot-reader/.test(name))
        .sort(),
    ).toEqual(['@react-native-ml-kit/barcode-scanning', '@react-native-ml-kit/text-recognition']);
    expect(filesOf('android/app/src/main/res/values-b+*/strings.xml')).toHaveLength(9);
  });
});

describe('iOS', () => {
  test('has no entitlement, for push or anything else', () => {
    expect(read('ios/*/*.entitlements')).not.toMatch('<key>');
  });

  test('asks only for photos, the calendar and Face ID, in nine languages', () => {
    const usages = (text) => text.match(/NS\w+UsageDescription/g).sort();
    const translations = filesOf('ios/*/Supporting/*.lproj/InfoPlist.strings').map((file) =>
      readFileSync(file, 'utf8'),
    );
    expect([read('ios/*/Info.plist'), ...translations].map(usages)).toEqual(
      Array(10).fill([
        'NSCalendarsFullAccessUsageDescription',
        'NSCalendarsUsageDescription',
        'NSFaceIDUsageDescription',
        'NSPhotoLibraryUsageDescription',
      ]),
    );
  });

  test('declares no tracking and no collected data', () => {
    expect(read('ios/*/PrivacyInfo.xcprivacy')).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
    expect(read('ios/*/PrivacyInfo.xcprivacy')).toMatch(
      /NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/,
    );
  });

  test('links its own module, and no ML Kit', () => {
    expect(linkedOn('ios').filter((name) => /ml-kit|screenshot-reader/.test(name))).toEqual([
      'screenshot-reader',
    ]);
  });

  test('has a module that parses as Swift', () => {
    registerDynamicLanguage({ swift });
    // The parser marks what it cannot place, and fills in what is missing as an empty node.
    const faultsOf = (node) =>
      node.kind() === 'ERROR' || node.text() === ''
        ? [node.range().start]
        : node.children().flatMap(faultsOf);
    const errorsIn = (source) => faultsOf(parse('swift', source).root());
    const source = readFileSync(
      'modules/screenshot-reader/ios/ScreenshotReaderModule.swift',
      'utf8',
    );
    expect(errorsIn(source)).toEqual([]);
    expect(errorsIn(source.replace('guard let', 'guard let ='))).not.toEqual([]);
  });
});

test.each(['ios', 'android'])(
  'the %s bundle holds the phone adapters, and no fake, desktop code or analytics',
  (platform) => {
    const { sources } = JSON.parse(read(`export/_expo/static/js/${platform}/*.map`));
    expect(sources).toContainEqual(expect.stringMatching('src/hosts/phone/adapters/purchases.ts'));
    const unwanted =
      /^\/(tools|test)\/|hosts\/(node|browser)|capnweb|tesseract|onnx|zxing|\banalytics|sentry|firebase|amplitude|mixpanel|posthog|bugsnag|expo-insights|expo-updates/i;
    expect(sources.filter((source) => unwanted.test(source))).toEqual([]);
    expect(
      filesOf('export/**').filter((file) => !file.includes('_expo') && statSync(file).size > 1e6),
    ).toEqual([]);
  },
);

test('lint refuses a network call anywhere but in the launcher client', () => {
  const lint = (file) => () =>
    execFileSync('node_modules/.bin/eslint', ['--stdin', '--stdin-filename', file], {
      input: "void fetch('/');\n",
    });
  expect(lint('src/hosts/shared/admission.ts')).not.toThrow();
  expect(lint('src/hosts/phone/adapters/example.ts')).toThrow();
});
