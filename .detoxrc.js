/** @type {Detox.DetoxConfig} */
module.exports = {
  testRunner: { args: { $0: 'jest', config: 'test/acceptance/device/jest.config.js' } },
  configurations: {
    android: {
      device: { type: 'android.emulator', device: { avdName: process.env.AVD ?? 'Pixel' } },
      app: {
        type: 'android.apk',
        binaryPath: 'android/app/build/outputs/apk/release/app-release.apk',
        build:
          'DETOX=1 expo prebuild --clean --platform android && cd android && ./gradlew :app:assembleRelease :app:assembleAndroidTest',
      },
    },
  },
};
