import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import { Stack, layout } from './layout';
import { Text } from './text';
import { space, useColors } from './theme';
import { Viewfinder } from './viewfinder';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps): ReactElement {
  return (
    <Stack gap="xl" style={[layout.centered, styles.state]}>
      <Viewfinder side={96}>
        <Icon name={icon} color="secondary" size={40} />
      </Viewfinder>
      <Stack gap="sm" style={styles.words}>
        <Text variant="title" centered>
          {title}
        </Text>
        {hint ? (
          <Text color="secondary" centered>
            {hint}
          </Text>
        ) : null}
      </Stack>
      {children ? (
        <Stack gap="sm" style={styles.words}>
          {children}
        </Stack>
      ) : null}
    </Stack>
  );
}

export function Spinner({ label }: { label: string }): ReactElement {
  return (
    <ActivityIndicator
      aria-label={label}
      size="large"
      color={useColors().accent}
      style={styles.state}
    />
  );
}

const styles = StyleSheet.create({
  state: { paddingHorizontal: space.lg, paddingVertical: 56 },
  words: { width: '100%', maxWidth: 340 },
});
