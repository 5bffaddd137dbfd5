import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Inline, Stack } from './layout';
import { Text } from './text';
import { radius, space, themed } from './theme';

export interface BannerProps {
  icon: IconName;
  title: string;
  hint?: string;
  alert?: boolean;
  action?: { label: string; run(): void };
  children?: ReactNode;
}

export function Banner({ icon, title, hint, alert, action, children }: BannerProps): ReactElement {
  const styles = useStyles();
  return (
    <Inline
      gap="md"
      role={alert ? 'alert' : undefined}
      style={[styles.banner, alert && styles.alert]}
    >
      <Icon name={icon} color={alert ? 'danger' : 'accent'} />
      <Stack grow gap="xs" style={styles.words}>
        <Text variant="label">{title}</Text>
        {hint ? (
          <Text variant="small" color="secondary">
            {hint}
          </Text>
        ) : null}
        {children}
      </Stack>
      {action && (
        <Button
          compact
          kind="plain"
          label={action.label}
          onPress={action.run}
          style={styles.action}
        />
      )}
    </Inline>
  );
}

export function ProgressBar({
  label,
  done,
  total,
}: {
  label: string;
  done: number;
  total: number;
}): ReactElement {
  const styles = useStyles();
  const percent = total > 0 ? Math.round((100 * done) / total) : 0;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    banner: {
      paddingLeft: space.lg,
      paddingRight: space.xs,
      borderRadius: radius.card,
      backgroundColor: colors.surface,
    },
    alert: { backgroundColor: colors.dangerSoft },
    words: { paddingVertical: space.md },
    action: { maxWidth: '40%' },
    track: {
      height: space.xs,
      borderRadius: radius.round,
      backgroundColor: colors.sunken,
      overflow: 'hidden',
    },
    fill: { height: '100%', borderRadius: radius.round, backgroundColor: colors.accent },
  }),
);
