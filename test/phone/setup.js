require('react-native-gesture-handler/jestSetup');

const mockFake = (name) => require(`../fakes/phone/${name}`);

jest.mock('expo-file-system', () => mockFake('storage').fileSystem);
jest.mock('expo-sqlite', () => mockFake('storage').sqlite);
jest.mock('expo-sqlite/kv-store', () => mockFake('storage').keyValueStore);
jest.mock('expo-sharing', () => mockFake('storage').sharing);
jest.mock('expo-document-picker', () => mockFake('storage').documentPicker);
jest.mock('expo-iap', () => mockFake('store').store);
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));
jest.mock('expo-screen-capture');
jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image', () => ({
  Image: Object.assign(() => null, { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() }),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: {},
  ImageManipulator: { manipulate: mockFake('recognition').manipulate },
}));
jest.mock('expo-notifications', () => ({
  ...require('../../node_modules/expo-notifications/src/Notifications.types'),
  ...require('../../node_modules/expo-notifications/src/NotificationChannelManager.types'),
  ...mockFake('notifications').notifications,
}));
jest.mock('@/hosts/phone/adapters/screenshot-reader', () => ({
  ...jest.requireActual('@/hosts/phone/adapters/screenshot-reader'),
  screenshotReader: () =>
    mockFake('state').IOS ? mockFake('recognition').screenshotReader : undefined,
}));
// Reanimated's mock cannot drive a swipe. The browser tests swipe.
jest.mock(
  'react-native-gesture-handler/ReanimatedSwipeable',
  () =>
    ({ children }) =>
      children,
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
// Nothing is laid out here, so lists are told a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ width: 390, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 250 }),
}));

const { NativeModules, Platform } = require('react-native');

const { IOS, resetPhone, removePhone } = mockFake('state');
if (!IOS) Object.assign(NativeModules, mockFake('recognition').mlKit);

// What Hermes lacks.
for (const name of [
  'Segmenter',
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Locale',
  'supportedValuesOf',
])
  delete Intl[name];
// Jest's fake timers wrap this one, so it has to exist.
Intl.DateTimeFormat.prototype.formatRange = () => {
  throw new TypeError('Hermes has no formatRange.');
};
if (IOS) delete Intl.NumberFormat.prototype.formatToParts;

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(IOS ? '18.0' : 35);
  resetPhone();
});
afterAll(removePhone);
