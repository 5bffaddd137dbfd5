import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { useI18n } from '@/i18n';
import { Icon, type IconName } from '@/ui/icon';
import { Stack, layout } from '@/ui/layout';
import { HighlightedText } from '@/ui/text';
import { radius, space, themed } from '@/ui/theme';
import { Viewfinder } from '@/ui/viewfinder';

function Line({ width }: { width: DimensionValue }): ReactElement {
  return <View style={[useStyles().line, { width }]} />;
}

/** A drawn screenshot in the viewfinder, with a seal on its corner. */
export function Illustration({ icon }: { icon: IconName }): ReactElement {
  const styles = useStyles();
  const example = useI18n().t('welcome.search.example');
  return (
    <Viewfinder side={248}>
      <View style={[styles.paper, styles.behind]} />
      <Stack gap="sm" style={styles.paper}>
        <View style={styles.block} />
        <Line width="90%" />
        <Line width="60%" />
        {icon === 'search' ? (
          <HighlightedText
            variant="heading"
            allowFontScaling={false}
            text={example}
            highlights={[{ start: 0, end: example.length }]}
          />
        ) : (
          <Line width="100%" />
        )}
        <Line width="75%" />
        <Line width="45%" />
      </Stack>
      <View style={[styles.seal, layout.centered]}>
        <Icon name={icon} color="onAccent" size={30} />
      </View>
    </Viewfinder>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    paper: {
      width: 128,
      height: 192,
      padding: space.md,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.line,
      backgroundColor: colors.surface,
    },
    behind: {
      position: 'absolute',
      backgroundColor: colors.sunken,
      transform: [{ translateX: -26 }, { rotate: '-9deg' }, { scale: 0.92 }],
    },
    block: {
      height: 52,
      marginBottom: space.xs,
      borderRadius: radius.picture,
      backgroundColor: colors.accentSoft,
    },
    line: { height: space.sm, borderRadius: radius.round, backgroundColor: colors.sunken },
    seal: {
      position: 'absolute',
      right: 30,
      bottom: 38,
      width: 60,
      height: 60,
      borderRadius: radius.round,
      backgroundColor: colors.accent,
    },
  }),
);
