import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { Text } from './text';
import { radius, size, space, themed } from './theme';
import { Touchable } from './touchable';

interface Props {
  text: string;
  /** Where the text alone would not tell a screen reader enough. */
  label?: string;
  icon?: IconName;
  trailing?: IconName;
  /** `action` does something; the other two show a choice that is off or on. */
  state: 'off' | 'on' | 'action';
  role?: 'button' | 'radio' | 'checkbox';
  onPress(): void;
}

const INK = { off: 'text', on: 'onAccent', action: 'accent' } as const;

export function Chip({
  text,
  label = text,
  icon,
  trailing,
  state,
  role = 'button',
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const checked = role === 'button' ? undefined : state === 'on';
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={checked}
      repeatable={role !== 'button'}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, styles[state]]}>
        {icon && <Icon name={icon} color={INK[state]} size={16} />}
        <Text variant="label" color={INK[state]} numberOfLines={1} style={layout.shrink}>
          {text}
        </Text>
        {trailing && <Icon name={trailing} color={INK[state]} size={14} />}
      </View>
    </Touchable>
  );
}

interface RowProps {
  label: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

export function ChipRow({ label, role = 'group', children }: RowProps): ReactElement {
  const styles = useStyles();
  return (
    <View role={role} aria-label={label}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    row: { gap: space.sm, paddingHorizontal: space.lg },
    target: {
      minHeight: size.target,
      maxWidth: '100%',
      justifyContent: 'center',
      borderRadius: radius.control,
    },
    chip: {
      minHeight: 34,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: space.md,
      borderRadius: radius.picture,
    },
    off: { backgroundColor: colors.sunken },
    on: { backgroundColor: colors.accent },
    action: { backgroundColor: colors.accentSoft },
  }),
);
