import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. No control is without one. */
  label: string;
  style?: ViewProps['style'];
}

export function Touchable({
  label,
  role = 'button',
  style,
  disabled,
  ...rest
}: TouchableProps): ReactElement {
  // In a browser the space bar presses buttons only, and people expect it of toggles too.
  const spaceBar = role !== 'button' && {
    onKeyDown: (
      event: Parameters<NonNullable<PressableProps['onPress']>>[0] & { key?: string },
    ) => {
      if (event.key !== ' ') return;
      event.preventDefault();
      rest.onPress?.(event);
    },
  };
  return (
    <Pressable
      {...rest}
      {...(spaceBar as object)}
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.4 } });
