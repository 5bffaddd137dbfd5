import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from './icon';
import { Inline, layout } from './layout';
import { Text } from './text';
import { radius, size, space, themed, useWide } from './theme';
import { Touchable } from './touchable';
import { Viewfinder } from './viewfinder';

export interface Tab {
  label: string;
  icon: IconName;
  badge?: number;
  selected: boolean;
  onPress(): void;
}

const LARGEST_BADGE = 99;

function TabButton({ label, icon, badge, selected, onPress }: Tab): ReactElement {
  const styles = useStyles();
  const wide = useWide();
  const color = selected ? 'accent' : 'secondary';
  return (
    <Touchable
      repeatable
      role="tab"
      label={label}
      aria-selected={selected}
      onPress={onPress}
      style={wide ? [styles.railTab, selected && styles.selected] : styles.tab}
    >
      <View style={!wide && [styles.pill, selected && styles.selected]}>
        <Icon name={icon} color={color} size={22} />
      </View>
      <Text
        variant={wide ? 'heading' : 'caption'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={wide && layout.grow}
      >
        {label}
      </Text>
      {badge ? (
        <View style={[styles.badge, !wide && styles.corner]}>
          <Text variant="caption" color="onAccent" centered maxFontSizeMultiplier={1}>
            {badge > LARGEST_BADGE ? `${LARGEST_BADGE}+` : badge}
          </Text>
        </View>
      ) : null}
    </Touchable>
  );
}

/** Along the bottom of a phone, and a rail at the side of a wide window. */
export function TabBar({ title, tabs }: { title: string; tabs: readonly Tab[] }): ReactElement {
  const styles = useStyles();
  const wide = useWide();
  const { top, bottom, left } = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      style={
        wide
          ? [styles.rail, { paddingTop: top, marginLeft: left }]
          : [styles.bar, { paddingBottom: bottom }]
      }
    >
      {wide && (
        <Inline style={styles.brand}>
          <Viewfinder side={34}>
            <Icon name="search" size={16} />
          </Viewfinder>
          <Text variant="label" style={layout.grow}>
            {title}
          </Text>
        </Inline>
      )}
      <View role="tablist" style={!wide && layout.inline}>
        {tabs.map((tab) => (
          <TabButton key={tab.icon} {...tab} />
        ))}
      </View>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    bar: {
      backgroundColor: colors.surface,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: colors.line,
    },
    tab: {
      flex: 1,
      alignItems: 'center',
      gap: space.xxs,
      paddingVertical: space.sm,
      outlineOffset: -2,
    },
    pill: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: radius.picture },
    rail: { width: size.rail, paddingHorizontal: space.md, backgroundColor: colors.surface },
    brand: { minHeight: 68, paddingLeft: 6, marginBottom: space.sm },
    railTab: {
      minHeight: size.target + space.xs,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      paddingHorizontal: space.md,
      borderRadius: radius.control,
    },
    selected: { backgroundColor: colors.accentSoft },
    badge: {
      minWidth: 18,
      paddingHorizontal: 5,
      paddingVertical: 1,
      borderRadius: radius.round,
      backgroundColor: colors.accent,
    },
    corner: { position: 'absolute', top: space.xs, left: '56%' },
  }),
);
