import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Inline, Stack } from './layout';
import { Text } from './text';
import { radius, space, themed, useColors } from './theme';

export interface BannerProps {
  icon: IconName | 'spinner';
  title: string;
  hint?: string;
  alert?: boolean;
  action?: { label: string; run(): void };
  children?: ReactNode;
}

export function Banner({ icon, title, hint, alert, action, children }: BannerProps): ReactElement {
  const styles = useStyles();
  const { accent } = useColors();
  return (
    <Inline
      gap="md"
      role={alert ? 'alert' : undefined}
      style={[styles.banner, action && styles.withAction, alert && styles.alert]}
    >
      {icon === 'spinner' ? (
        <ActivityIndicator aria-hidden color={accent} />
      ) : (
        <Icon name={icon} color={alert ? 'danger' : 'accent'} />
      )}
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

const useStyles = themed((colors) =>
  StyleSheet.create({
    banner: {
      paddingLeft: space.lg,
      paddingRight: space.lg,
      borderRadius: radius.card,
      backgroundColor: colors.surface,
    },
    withAction: { paddingRight: space.xs },
    alert: { backgroundColor: colors.dangerSoft },
    words: { paddingVertical: space.md },
    action: { maxWidth: '40%' },
  }),
);
