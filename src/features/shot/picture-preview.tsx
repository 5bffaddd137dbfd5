import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { toParameter } from '@/core/rules/routes';
import { useI18n } from '@/i18n';
import { Icon } from '@/ui/icon';
import { radius, size, space, themed } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { framesOf } from './frames';
import { MarkedPicture, shapeOf } from './marked-picture';
import type { OpenShot } from './use-open-shot';

/** Narrower than this, a picture is a long capture, and only a window of it is shown. */
const NARROWEST = 0.42;

export function PicturePreview({ shot, matches }: OpenShot): ReactElement {
  const styles = useStyles();
  const window = useWindowDimensions();
  const shape = shapeOf(shot);
  const tallest = window.height * 0.52;
  const width = Math.min(
    Math.min(window.width, size.column) - 2 * (space.lg + space.md),
    tallest * Math.max(shape, NARROWEST),
  );
  const fullHeight = width / shape;
  const height = Math.min(fullHeight, tallest);
  const [first] = framesOf(shot, matches.slice(0, 1));
  const wanted = first ? (first.y * width) / shot.width - height / 2 : 0;
  const top = -Math.max(0, Math.min(wanted, fullHeight - height));
  const enlarge = (): void =>
    router.push({
      pathname: '/picture/[id]',
      params: { id: toParameter(shot.id) },
    });
  return (
    <Touchable label={useI18n().t('shot.enlarge')} onPress={enlarge} style={styles.stage}>
      <View style={[styles.window, { height }]}>
        <View style={{ top }}>
          <MarkedPicture shot={shot} width={width} matches={matches} />
        </View>
      </View>
      <View style={styles.corner}>
        <Icon name="expand" color="onBadge" size={16} />
      </View>
    </Touchable>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    stage: {
      alignItems: 'center',
      padding: space.md,
      borderRadius: radius.card,
      backgroundColor: colors.sunken,
    },
    window: { borderRadius: radius.picture, overflow: 'hidden' },
    corner: {
      position: 'absolute',
      right: space.md,
      bottom: space.md,
      padding: space.sm,
      borderRadius: radius.round,
      backgroundColor: colors.badge,
    },
  }),
);
