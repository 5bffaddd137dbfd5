import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { Text } from './text';
import { radius, size, space, useColors, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './touchable';

const KINDS = {
  primary: { fill: 'accent', ink: 'onAccent' },
  soft: { fill: 'accentSoft', ink: 'accent' },
  neutral: { fill: 'sunken', ink: 'text' },
  danger: { fill: 'dangerSoft', ink: 'danger' },
  plain: { fill: null, ink: 'accent' },
  quiet: { fill: null, ink: 'text' },
  inverse: { fill: null, ink: 'inverseAccent' },
  onPicture: { fill: 'badge', ink: 'onBadge' },
} satisfies Record<string, { fill: ColorName | null; ink: ColorName }>;

interface Props extends Omit<TouchableProps, 'children'> {
  kind?: keyof typeof KINDS;
  icon?: IconName;
}

interface ButtonProps extends Props {
  busy?: boolean;
  compact?: boolean;
}

export function Button({
  kind = 'primary',
  icon,
  busy,
  compact,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { fill, ink } = KINDS[kind];
  return (
    <Touchable
      {...rest}
      disabled={busy || rest.disabled}
      style={[
        styles.button,
        compact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} size={18} />
      )}
      <Text variant={compact ? 'label' : 'heading'} color={ink} centered style={layout.shrink}>
        {rest.label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  kind = 'quiet',
  icon,
  style,
  ...rest
}: Props & { icon: IconName }): ReactElement {
  const colors = useColors();
  const { fill, ink } = KINDS[kind];
  return (
    <Touchable
      {...rest}
      style={[styles.round, layout.centered, fill && { backgroundColor: colors[fill] }, style]}
    >
      <Icon name={icon} color={ink} size={fill ? 20 : 22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  compact: { minHeight: size.target, paddingHorizontal: space.md },
  round: { width: size.target, height: size.target, borderRadius: radius.round },
});
