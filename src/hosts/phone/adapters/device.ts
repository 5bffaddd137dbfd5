import { authenticateAsync } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Linking, Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import type { AppLock, Device } from '@/core/api/ports';
import { commonDevice } from '@/hosts/shared/expo-device';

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
  ...commonDevice,
  lock,
  openUrl: (url) => Linking.openURL(url),
  openMaps: (address) =>
    Linking.openURL(
      `${Platform.OS === 'ios' ? 'maps' : 'geo'}:0,0?q=${encodeURIComponent(address)}`,
    ),
  openSettings: () => Linking.openSettings(),
  haptic: (kind) => trigger(kind === 'success' ? 'notificationSuccess' : 'impactLight'),
};
