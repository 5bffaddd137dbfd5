import { DefaultTheme, router, Stack, ThemeProvider } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useApp, useSettings } from '@/features/shared/data/app-context';
import { BrokenScreen } from '@/features/shared/frame/boundaries';
import { openShot } from '@/features/shared/tiles/open-shot';
import { useColors } from '@/ui/theme';

export function Navigator(): ReactElement {
  const app = useApp();
  const colors = useColors();
  const { onboarded } = useSettings();
  useEffect(
    () =>
      app.reminders.onOpen((target) =>
        target.kind === 'review' ? router.push('/review') : openShot(target.screenshotId),
      ),
    [app],
  );
  return (
    <ThemeProvider
      value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.ground } }}
    >
      <Stack unstable_screenErrorBoundary={BrokenScreen} screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={onboarded} redirectTo="/welcome">
          <Stack.Screen name="(tabs)" />
        </Stack.Protected>
        <Stack.Protected guard={!onboarded} redirectTo="/">
          <Stack.Screen name="welcome" />
        </Stack.Protected>
        {/* Panning a zoomed picture must not swipe the screen away. */}
        <Stack.Screen name="picture/[id]" options={{ animation: 'fade', gestureEnabled: false }} />
      </Stack>
    </ThemeProvider>
  );
}
