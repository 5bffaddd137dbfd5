import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { Text } from './text';
import { size, space, themed } from './theme';
import { useToastsAbove } from './toast-lift';
import { Touchable } from './touchable';

export interface Tool {
  icon: IconName;
  label: string;
  onPress(): void;
}

interface Props {
  tools: readonly Tool[];
  disabled: boolean;
  /** False above a tab bar, which already clears the home bar. */
  atBottomEdge: boolean;
}

export function Toolbar({ tools, disabled, atBottomEdge }: Props): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  useToastsAbove();
  return (
    <View role="toolbar" style={[styles.bar, atBottomEdge && { paddingBottom: bottom }]}>
      <View style={[layout.inline, layout.column]}>
        {tools.map(({ icon, label, onPress }) => (
          <Touchable
            key={icon}
            label={label}
            disabled={disabled}
            onPress={onPress}
            style={[layout.grow, layout.centered, styles.tool]}
          >
            <Icon name={icon} color="accent" />
            <Text variant="caption" color="accent" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    bar: { backgroundColor: colors.accentSoft },
    tool: { minHeight: size.target + space.md, gap: space.xxs, outlineOffset: -2 },
  }),
);
