import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommand } from '@/features/shared/commands/use-command';
import { useApp, useTraits } from '@/features/shared/data/app-context';
import { useI18n } from '@/i18n';
import { Button } from '@/ui/button';
import { Inline, Stack, layout } from '@/ui/layout';
import { Body, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { radius, space, themed } from '@/ui/theme';
import { Illustration } from './illustrations';

const STEPS = [
  { name: 'privacy', icon: 'shield' },
  { name: 'search', icon: 'search' },
  { name: 'reminders', icon: 'bell' },
  { name: 'access', icon: 'library' },
] as const;

export function WelcomeScreen(): ReactElement {
  const styles = useStyles();
  const { t } = useI18n();
  const { indexing, settings } = useApp();
  const { busy, run } = useCommand({ label: null });
  const [index, setIndex] = useState(0);
  const { name, icon } = STEPS[index] ?? STEPS[0];
  const { folderNames } = useTraits();
  const asking = name === 'access';
  const request =
    folderNames.length === 0
      ? t('welcome.access.photos')
      : t('welcome.access.folder', { name: folderNames.join(', ') });
  const finish = (ask: boolean): unknown =>
    run(async () => {
      if (ask) await indexing.requestAccess();
      await settings.update({ onboarded: true });
    });
  return (
    <Screen>
      <Body centered>
        <Stack gap="xxl" style={[layout.centered, styles.panel]}>
          <Illustration icon={icon} />
          <Stack gap="md" aria-live="polite" style={styles.words}>
            <Text role="heading" aria-level={1} variant="display" centered>
              {t(`welcome.${name}.title`)}
            </Text>
            <Text color="secondary" centered>
              {asking ? request : t(`welcome.${name}.body`)}
            </Text>
          </Stack>
        </Stack>
        <Stack gap="sm" style={styles.panel}>
          <Inline
            accessible
            role="img"
            aria-label={t('welcome.step', { step: index + 1, total: STEPS.length })}
            style={styles.dots}
          >
            {STEPS.map((step) => (
              <View key={step.name} style={[styles.dot, step.name === name && styles.current]} />
            ))}
          </Inline>
          {/* Two buttons, so that the keyboard's focus does not pass from the one to the other. */}
          {asking ? (
            <Button
              key="allow"
              busy={busy}
              label={t('access.allow')}
              onPress={() => finish(true)}
            />
          ) : (
            <Button
              key="next"
              repeatable={STEPS[index + 1]?.name !== 'access'}
              label={t('welcome.next')}
              onPress={() => setIndex(index + 1)}
            />
          )}
          <View style={styles.second}>
            {/* On a phone the system's own prompt is where the user says no. */}
            {asking && folderNames.length > 0 && (
              <Button kind="plain" label={t('access.notNow')} onPress={() => finish(false)} />
            )}
          </View>
        </Stack>
      </Body>
    </Screen>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    panel: { width: '100%', maxWidth: 380, alignSelf: 'center' },
    words: { minHeight: 150 },
    second: { minHeight: 50 },
    dots: { justifyContent: 'center', paddingBottom: space.lg },
    dot: {
      width: space.sm,
      height: space.sm,
      borderRadius: radius.round,
      backgroundColor: colors.control,
    },
    current: { width: space.xl, backgroundColor: colors.accent },
  }),
);
