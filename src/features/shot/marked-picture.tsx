import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ShotDetail } from '@/core/api';
import type { Frame, Span } from '@/core/api/model';
import { titleOf } from '@/features/shared/tiles/describe';
import { usePicture } from '@/features/shared/tiles/use-picture';
import { useI18n } from '@/i18n';
import { Icon } from '@/ui/icon';
import { layout } from '@/ui/layout';
import { PHONE_SHAPE, radius, themed } from '@/ui/theme';
import { framesOf } from './frames';

/** Width over height. A picture that was never read may not know its size. */
export function shapeOf({ width, height }: ShotDetail): number {
  return width > 0 && height > 0 ? width / height : PHONE_SHAPE;
}

interface Props {
  shot: ShotDetail;
  width: number;
  matches: readonly Span[];
  /** Underlined, as things to tap. */
  tappable?: readonly Span[];
  picked?: Span | null;
}

/** The whole picture at a given width, with stretches of its text marked on it. */
export function MarkedPicture({
  shot,
  width,
  matches,
  tappable = [],
  picked,
}: Props): ReactElement {
  const styles = useStyles();
  const i18n = useI18n();
  const { uri, broken, onError } = usePicture(shot.picture, 'full');
  const scale = width / shot.width;
  const place = (frame: Frame): object => ({
    left: frame.x * scale - 2,
    top: frame.y * scale - 2,
    width: frame.width * scale + 4,
    height: frame.height * scale + 4,
  });
  const mark = (spans: readonly Span[], kind: 'match' | 'tappable' | 'picked'): ReactElement[] =>
    framesOf(shot, spans).map((frame, index) => (
      <View
        key={index}
        testID={`${kind}-on-picture`}
        style={[styles.mark, styles[kind], place(frame)]}
      />
    ));
  const extent = { width, height: width / shapeOf(shot) };
  if (broken) {
    return (
      <View style={[layout.centered, extent]}>
        <Icon name="noPicture" color="control" size={40} />
      </View>
    );
  }
  return (
    <View style={[styles.picture, extent]}>
      <Image
        source={uri}
        onError={onError}
        accessibilityLabel={titleOf(shot, i18n)}
        cachePolicy="memory"
        contentFit="contain"
        // Zooming needs the pixels, but a long capture at full size would exhaust a phone's memory.
        allowDownscaling={shot.width * shot.height > 12e6}
        draggable={false}
        style={StyleSheet.absoluteFill}
      />
      {mark(tappable, 'tappable')}
      {mark(matches, 'match')}
      {mark(picked ? [picked] : [], 'picked')}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    picture: { borderRadius: radius.picture, overflow: 'hidden' },
    mark: { position: 'absolute', borderRadius: radius.mark, pointerEvents: 'none' },
    match: {
      borderWidth: 1,
      borderColor: colors.matchOutline,
      backgroundColor: colors.matchOnPicture,
    },
    tappable: { borderRadius: 0, borderBottomWidth: 2, borderColor: colors.pickOutline },
    picked: {
      borderWidth: 1.5,
      borderColor: colors.pickOutline,
      backgroundColor: colors.pickOnPicture,
    },
  }),
);
