import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Host } from '@/core/api';
import { useI18n } from '@/i18n';
import { Banner } from '@/ui/banner';
import { space, themed } from '@/ui/theme';

/** Stands above every screen while the launcher is away. What is on show stays readable beneath it. */
export function OutageBar({ launcher }: Required<Pick<Host, 'launcher'>>): ReactElement | null {
  const { t } = useI18n();
  const styles = useStyles();
  if (!useSyncExternalStore(launcher.onChange, launcher.isLost)) return null;
  return (
    <View style={styles.bar}>
      <Banner
        alert
        icon="alert"
        title={t('fault.launcher_stopped')}
        hint={t('fault.launcher_stopped.hint')}
      />
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({ bar: { padding: space.sm, backgroundColor: colors.ground } }),
);
