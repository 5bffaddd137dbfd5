import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Shot } from '@/core/api';
import { openShot } from '@/features/shared/tiles/open-shot';
import { Badge, Thumbnail, Tick } from '@/features/shared/tiles/thumbnail';
import { useI18n } from '@/i18n';
import { Icon } from '@/ui/icon';
import { Inline, Stack, layout } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, space, themed } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

interface Props {
  shot: Shot;
  kept: boolean;
  onKeep(): void;
}

/** One copy, with what tells it from the others. Its picture opens it, and the rest picks it. */
export function CopyRow({ shot, kept, onKeep }: Props): ReactElement {
  const styles = useStyles();
  const { t, format } = useI18n();
  const isLandscape = shot.width > shot.height;
  const pixels = `${shot.width} × ${shot.height}`;
  const taken = format.instant(shot.createdAt, 'dateTime');
  return (
    <Inline gap="md" style={[styles.row, kept && styles.kept]}>
      <Touchable
        testID="shot"
        label={t('cleanup.open', { name: shot.name })}
        onPress={() => openShot(shot.id)}
        style={styles.picture}
      >
        <Thumbnail
          shot={shot}
          width={isLandscape ? 76 : 60}
          style={[styles.picture, isLandscape && styles.landscape]}
        >
          <Stack style={styles.corner}>
            <Badge icon="expand" />
          </Stack>
        </Thumbnail>
      </Touchable>
      <Touchable
        repeatable
        role="radio"
        aria-checked={kept}
        label={[shot.name, pixels, taken].join(', ')}
        onPress={onKeep}
        style={[layout.inline, layout.grow, styles.choice]}
      >
        <Stack grow gap="xxs">
          <Inline gap="xs">
            <Text variant="label">{pixels}</Text>
            {shot.hasReminder && <Icon name="bell" color="accent" size={14} />}
          </Inline>
          <Text variant="caption" color="secondary">
            {taken}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {shot.name}
          </Text>
        </Stack>
        <Stack gap="xxs" style={[layout.centered, styles.mark]}>
          <Tick checked={kept} />
          {kept && (
            <Text variant="caption" color="accent">
              {t('command.keep')}
            </Text>
          )}
        </Stack>
      </Touchable>
    </Inline>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    row: { padding: space.sm, borderRadius: radius.control },
    kept: { backgroundColor: colors.accentSoft },
    picture: { borderRadius: radius.picture - space.xxs },
    landscape: { aspectRatio: 4 / 3 },
    corner: { position: 'absolute', right: space.xxs, bottom: space.xxs },
    choice: { alignSelf: 'stretch', gap: space.xs, borderRadius: radius.picture },
    mark: { minWidth: 56 },
  }),
);
