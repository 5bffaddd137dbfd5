import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Shot } from '@/core/api';
import { SHOT_TOPICS, useData } from '@/features/shared/data/use-data';
import { useInboxCount } from '@/features/shared/data/use-inbox-count';
import { BackHeader, goBack } from '@/features/shared/frame/back-header';
import { Awaiting } from '@/features/shared/frame/fault-state';
import { EmptyList } from '@/features/shared/index-state/empty-list';
import { useShotCommands } from '@/features/shared/organizing/use-shot-commands';
import { captionOf, labelOf, titleOf } from '@/features/shared/tiles/describe';
import { openShot } from '@/features/shared/tiles/open-shot';
import { Thumbnail } from '@/features/shared/tiles/thumbnail';
import { useI18n } from '@/i18n';
import { Button } from '@/ui/button';
import { Inline, Stack, layout } from '@/ui/layout';
import { Body, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { PHONE_SHAPE, size } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useKeys } from '@/ui/use-keys';

/** The height that the header, the buttons, the caption and a toast need. */
const CHROME = 400;

/** Nobody judges a picture faster than this, so a key that comes sooner was meant for the last one. */
const GLANCE_MS = 200;

function useSeen(id: string): boolean {
  const [seenId, setSeenId] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSeenId(id), GLANCE_MS);
    return () => clearTimeout(timer);
  }, [id]);
  return seenId === id;
}

function BacklogCard({ shot }: { shot: Shot }): ReactElement {
  const i18n = useI18n();
  const { keep, archive } = useShotCommands([shot.id]);
  const width = Math.max(200, useWindowDimensions().height - CHROME) * PHONE_SHAPE;
  const seen = useSeen(shot.id);
  useKeys(useIsFocused() && seen ? { ArrowLeft: archive, ArrowRight: keep } : null);
  return (
    <Body>
      <Touchable testID="shot" label={labelOf(shot, i18n)} onPress={() => openShot(shot.id)}>
        <Stack gap="md" style={layout.centered}>
          <Thumbnail shot={shot} size="full" width={width} />
          <Stack>
            <Text variant="heading" centered numberOfLines={1}>
              {titleOf(shot, i18n)}
            </Text>
            <Text variant="small" color="secondary" centered>
              {captionOf(shot, i18n)}
            </Text>
          </Stack>
        </Stack>
      </Touchable>
      <Inline gap="md" style={[layout.column, styles.buttons]}>
        <Button
          kind="neutral"
          icon="archive"
          label={i18n.t('command.archive')}
          onPress={archive}
          style={layout.grow}
        />
        <Button icon="check" label={i18n.t('command.keep')} onPress={keep} style={layout.grow} />
      </Inline>
    </Body>
  );
}

/** The Inbox, one card at a time. */
export function BacklogScreen(): ReactElement {
  const { t } = useI18n();
  const count = useInboxCount();
  const query = useData(['backlog'], SHOT_TOPICS, (app) =>
    app.library.list('inbox', {}, { limit: 1 }),
  );
  const shot = query.data?.items[0];
  return (
    <Screen>
      <BackHeader
        title={t('review.clear')}
        subtitle={count === undefined ? undefined : t('inbox.count', { count })}
      />
      {!query.data && <Awaiting query={query} />}
      {shot && <BacklogCard shot={shot} />}
      {query.data && !shot && (
        <Body>
          <EmptyList
            needs="text"
            icon="checkAll"
            title={t('inbox.empty')}
            hint={t('inbox.emptyHint')}
          >
            <Button label={t('common.done')} onPress={goBack} />
          </EmptyList>
        </Body>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ buttons: { maxWidth: size.sheet } });
