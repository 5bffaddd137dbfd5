import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Collection } from '@/core/api';
import { nameOf } from '@/features/shared/data/use-collections';
import { Thumbnail } from '@/features/shared/tiles/thumbnail';
import { useI18n } from '@/i18n';
import { Icon, type IconName } from '@/ui/icon';
import { Inline, Stack, layout } from '@/ui/layout';
import { Text } from '@/ui/text';
import { PHONE_SHAPE, radius, space, themed } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

const ICONS = {
  receiptsThisMonth: 'receipt',
  travelPlans: 'flight',
  savedLinks: 'link',
  manual: 'folder',
  search: 'bookmark',
} satisfies Record<string, IconName>;

const COVER_WIDTH = 52;

export function CollectionCard({ collection }: { collection: Collection }): ReactElement {
  const styles = useStyles();
  const i18n = useI18n();
  const { id, locked, count, covers } = collection;
  const name = nameOf(collection, i18n);
  const caption = locked ? i18n.t('premium.name') : i18n.t('common.screenshots', { count });
  // A locked collection of the user's own still opens, so that it can be deleted.
  const open = (): void =>
    router.push(
      locked && collection.kind === 'smart'
        ? '/paywall'
        : { pathname: '/collection/[id]', params: { id } },
    );
  return (
    <Touchable label={`${name}, ${caption}`} onPress={open} style={[layout.inline, styles.card]}>
      <Stack grow gap="xs">
        <Icon
          name={ICONS[collection.kind === 'smart' ? collection.id : collection.kind]}
          color="accent"
          size={22}
        />
        <Text variant="heading" numberOfLines={2}>
          {name}
        </Text>
        <Inline gap="xs">
          {locked && <Icon name="lock" color="secondary" size={14} />}
          <Text variant="small" color="secondary">
            {caption}
          </Text>
        </Inline>
      </Stack>
      <Inline gap="xs">
        {[0, 1, 2].map((place) => {
          const shot = covers[place];
          return shot ? (
            <Thumbnail key={place} shot={shot} width={COVER_WIDTH} style={styles.cover} />
          ) : (
            <View key={place} style={[styles.cover, styles.blank]} />
          );
        })}
      </Inline>
    </Touchable>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    card: {
      gap: space.md,
      padding: space.md,
      paddingLeft: space.lg,
      borderRadius: radius.card,
      backgroundColor: colors.surface,
    },
    cover: { borderRadius: radius.picture - space.xxs },
    blank: { width: COVER_WIDTH, aspectRatio: PHONE_SHAPE, backgroundColor: colors.ground },
  }),
);
