import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Shot } from '@/core/api';
import type { IndexState } from '@/core/model';
import { useI18n } from '@/i18n';
import type { IconName } from '@/ui/icon';
import { layout } from '@/ui/layout';
import { radius, space } from '@/ui/theme';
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

export const ShotTile = memo(function ShotTile({ shot, width, selection }: Props): ReactElement {
  const icon =
    STATE_ICONS[shot.indexState] ??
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
});

const styles = StyleSheet.create({
  tile: { borderRadius: radius.picture },
  badges: { position: 'absolute', left: 6, bottom: 6, flexDirection: 'row', gap: space.xs },
  tick: { position: 'absolute', top: 6, right: 6 },
});
