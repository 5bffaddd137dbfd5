import { useIsFocused } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import type { PlacedLine } from '@/core/api/model';
import { useCopy } from '@/features/shared/commands/use-copy';
import { Part } from '@/features/shared/frame/boundaries';
import { useI18n } from '@/i18n';
import { Button, IconButton } from '@/ui/button';
import { Card, Inline, Stack, layout } from '@/ui/layout';
import { Text } from '@/ui/text';
import { size, space, themed } from '@/ui/theme';
import { useKeys } from '@/ui/use-keys';
import { DetailRow } from './detail-row';
import { lineAt, overlaps } from './frames';
import { MarkedPicture, shapeOf } from './marked-picture';
import type { OpenShot } from './use-open-shot';

const ZOOM_STEP = 1.8;
const PAN_STEP = 120;
/** How far beside a line a tap still picks it, in points. */
const REACH = 12;

function PickedLine({
  shot,
  line,
  onClose,
}: {
  shot: OpenShot['shot'];
  line: PlacedLine;
  onClose(): void;
}): ReactElement {
  const { t } = useI18n();
  const copy = useCopy();
  const styles = useStyles();
  const text = shot.text.slice(line.start, line.end);
  return (
    <Card role="group" aria-label={text} style={styles.picked}>
      <Inline gap="xs" style={styles.line}>
        <Text selectable numberOfLines={3} style={layout.grow}>
          {text}
        </Text>
        <Button
          compact
          kind="plain"
          icon="copy"
          label={t('shot.copyText')}
          onPress={() => copy(text)}
        />
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </Inline>
      {shot.details
        .filter((detail) => overlaps(detail, line))
        .slice(0, 2)
        .map((detail) => (
          <Part key={detail.start} subject={detail}>
            <DetailRow shot={shot} detail={detail} />
          </Part>
        ))}
    </Card>
  );
}

/** The picture, to pinch, pan and tap. */
export function PictureViewer({ shot, matches }: OpenShot): ReactElement {
  const styles = useStyles();
  const { t } = useI18n();
  const { bottom } = useSafeAreaInsets();
  const zoom = useRef<ResumableZoomRefType>(null);
  const [stage, setStage] = useState({ width: 0, height: 0 });
  const [picked, setPicked] = useState<PlacedLine | null>(null);
  const width = Math.min(stage.width - 2 * space.md, (stage.height - 2 * space.md) * shapeOf(shot));
  const pixels = shot.width / width;

  const zoomBy = (factor: number): void =>
    zoom.current?.zoom(zoom.current.getState().scale * factor);
  const panBy = (x: number, y: number): void => {
    const state = zoom.current?.getState();
    if (state)
      zoom.current?.setTransformState({
        scale: state.scale,
        translateX: state.translateX + x,
        translateY: state.translateY + y,
      });
  };
  const keys = {
    '+': () => zoomBy(ZOOM_STEP),
    '-': () => zoomBy(1 / ZOOM_STEP),
    ArrowLeft: () => panBy(PAN_STEP, 0),
    ArrowRight: () => panBy(-PAN_STEP, 0),
    ArrowUp: () => panBy(0, PAN_STEP),
    ArrowDown: () => panBy(0, -PAN_STEP),
  };
  useKeys(useIsFocused() ? keys : null, { repeatable: true });

  return (
    <View style={styles.viewer}>
      <View style={styles.stage} onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}>
        {width > 0 && (
          <ResumableZoom
            ref={zoom}
            maxScale={Math.max(4, (2 * stage.width) / width)}
            onTap={({ x, y }) =>
              setPicked(lineAt(shot.lines, { x: x * pixels, y: y * pixels }, REACH * pixels))
            }
          >
            <MarkedPicture
              shot={shot}
              width={width}
              matches={matches}
              tappable={shot.details}
              picked={picked}
            />
          </ResumableZoom>
        )}
      </View>
      <Inline style={[styles.bar, { paddingBottom: bottom + space.sm }]}>
        <Text variant="small" color="secondary" style={layout.grow}>
          {shot.lines.length > 0 && t('shot.tapHint')}
        </Text>
        <IconButton
          repeatable
          icon="zoomOut"
          label={t('shot.zoomOut')}
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton
          repeatable
          icon="zoomIn"
          label={t('shot.zoomIn')}
          onPress={() => zoomBy(ZOOM_STEP)}
        />
      </Inline>
      {picked && (
        <Stack style={[styles.floating, { bottom: bottom + space.sm }]}>
          <PickedLine shot={shot} line={picked} onClose={() => setPicked(null)} />
        </Stack>
      )}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    viewer: { flex: 1, backgroundColor: colors.sunken },
    stage: { flex: 1, overflow: 'hidden' },
    bar: { paddingLeft: space.lg, paddingRight: space.sm },
    floating: {
      position: 'absolute',
      left: space.sm,
      right: space.sm,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    picked: { width: '100%', maxWidth: size.sheet, borderWidth: 1, borderColor: colors.control },
    line: { padding: space.xs, paddingLeft: space.lg },
  }),
);
