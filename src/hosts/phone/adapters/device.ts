import { SaveFormat } from 'expo-image-manipulator';
import { authenticateAsync } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import type { AppLock, Device } from '@/core/api';
import { expoDevice } from '@/hosts/shared/expo-device';
import { offerEvent } from './calendar';
import { pickFile, saveFile } from './files';
import { copyOf } from './picture-copies';

const lock: AppLock = {
  async authenticate(promptMessage) {
    const result = await authenticateAsync({ promptMessage });
    if (result.success) return 'passed';
    return ['not_enrolled', 'passcode_not_set'].includes(result.error) ? 'unavailable' : 'refused';
  },
  hideInSwitcher(hidden) {
    if (Platform.OS === 'ios')
      return hidden ? enableAppSwitcherProtectionAsync(1) : disableAppSwitcherProtectionAsync();
    // Android has one flag for both the switcher and captures of the app.
    return hidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  },
};

export const phoneDevice: Device = {
  ...expoDevice,
  lock,
  offerEvent,
  saveFile,
  pickFile,
  // expo-image decodes an asset at the size of its view.
  pictureUri: ({ id }) => id,
  async sharePictures(pictures) {
    // The share sheet takes one file at a time.
    for (const { id } of pictures)
      await shareAsync((await copyOf(id, SaveFormat.PNG)).uri, { mimeType: 'image/png' });
  },
  openUrl: (url) => Linking.openURL(url),
  openMaps: (address) =>
    Linking.openURL(
      `${Platform.OS === 'ios' ? 'maps' : 'geo'}:0,0?q=${encodeURIComponent(address)}`,
    ),
  openSettings: () => Linking.openSettings(),
  haptic: (kind) => trigger(kind === 'success' ? 'notificationSuccess' : 'impactLight'),
};
