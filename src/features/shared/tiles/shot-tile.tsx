import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Shot } from '@/core/api';
import type { IndexState } from '@/core/api/model';
import { useI18n } from '@/i18n';
import { Boundary } from '@/ui/boundary';
import { IconButton } from '@/ui/button';
import type { IconName } from '@/ui/icon';
import { Card, layout } from '@/ui/layout';
import { PHONE_SHAPE, radius, space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { CATEGORY_LOOKS } from './categories';
import { labelOf } from './describe';
import { Badge, Thumbnail, Tick } from './thumbnail';
import { pressProps, type Selection } from './use-selection';

const STATE_ICONS: Partial<Record<IndexState, IconName>> = {
  pending: 'scan',
  failed: 'alert',
  skipped_limit: 'lock',
};

interface Props {
  shot: Shot;
  /** Without one it shares its row evenly. */
  width?: number;
  selection?: Selection;
}

function Tile({ shot, width, selection }: Props): ReactElement {
  const icon =
    STATE_ICONS[shot.failure ? 'failed' : shot.indexState] ??
    (shot.category !== 'other' && CATEGORY_LOOKS[shot.category].icon);
  return (
    <Touchable
      testID="shot"
      label={labelOf(shot, useI18n())}
      {...pressProps(shot, selection)}
      style={[styles.tile, width ? { width } : layout.grow]}
    >
      <Thumbnail shot={shot}>
        <View style={styles.badges}>
          {icon && <Badge icon={icon} />}
          {shot.hasReminder && <Badge icon="bell" />}
        </View>
        {selection?.ids && (
          <View style={styles.tick}>
            <Tick checked={selection.ids.has(shot.id)} />
          </View>
        )}
      </Thumbnail>
    </Touchable>
  );
}

function BrokenTile({ width, onRetry }: { width?: number; onRetry(): void }): ReactElement {
  const { t } = useI18n();
  return (
    <Card style={[styles.broken, layout.centered, width ? { width } : layout.grow]}>
      <IconButton
        icon="alert"
        label={`${t('fault.part')}, ${t('common.retry')}`}
        onPress={onRetry}
      />
    </Card>
  );
}

export const ShotTile = memo(function ShotTile(props: Props): ReactElement {
  return (
    <Boundary
      subject={props.shot}
      fallback={(_, retry) => <BrokenTile width={props.width} onRetry={retry} />}
    >
      <Tile {...props} />
    </Boundary>
  );
});

const styles = StyleSheet.create({
  tile: { borderRadius: radius.picture },
  broken: { aspectRatio: PHONE_SHAPE, borderRadius: radius.picture },
  badges: { position: 'absolute', left: 6, bottom: 6, flexDirection: 'row', gap: space.xs },
  tick: { position: 'absolute', top: 6, right: 6 },
});
