import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Shot } from '@/core/api';
import { CellPicture } from '@/ui/cell-picture';
import { Icon, type IconName } from '@/ui/icon';
import { layout } from '@/ui/layout';
import { PHONE_SHAPE, radius, space, themed } from '@/ui/theme';
import { usePicture } from './use-picture';

const BLUR = 24;

interface Props {
  shot: Shot;
  /** Without one it fills its parent's width. */
  width?: number;
  size?: 'thumbnail' | 'full';
  style?: ViewProps['style'];
  children?: ReactNode;
}

export function Thumbnail({
  shot,
  width,
  size = 'thumbnail',
  style,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { uri, broken, onError } = usePicture(shot.picture, size);
  // Nothing is known any more about a removed screenshot, so it may hold a secret.
  const hidden = shot.sensitive || shot.indexState === 'removed';
  return (
    <View
      aria-hidden
      style={[styles.frame, layout.centered, width !== undefined && { width }, style]}
    >
      {broken ? (
        <Icon name="noPicture" color="control" />
      ) : (
        <CellPicture
          uri={uri}
          fit={shot.width > shot.height ? 'contain' : 'cover'}
          blur={hidden ? BLUR : 0}
          onError={onError}
        />
      )}
      {hidden && !broken && <Badge icon="hidden" />}
      {children}
    </View>
  );
}

export function Badge({ icon }: { icon: IconName }): ReactElement {
  return (
    <View style={useStyles().badge}>
      <Icon name={icon} color="onBadge" size={14} />
    </View>
  );
}

export function Tick({ checked }: { checked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tick, layout.centered, checked && styles.ticked]}>
      {checked && <Icon name="check" color="onAccent" size={14} />}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    frame: {
      aspectRatio: PHONE_SHAPE,
      borderRadius: radius.picture,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.line,
      backgroundColor: colors.sunken,
      overflow: 'hidden',
    },
    badge: { padding: 5, borderRadius: radius.round, backgroundColor: colors.badge },
    tick: {
      width: space.xl,
      height: space.xl,
      borderRadius: radius.round,
      borderWidth: 2,
      borderColor: colors.control,
      backgroundColor: colors.surface,
    },
    ticked: { borderColor: colors.accent, backgroundColor: colors.accent },
  }),
);
