import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useIndexStatus } from '@/features/shared/data/use-data';
import { BackHeader } from '@/features/shared/frame/back-header';
import { Awaiting } from '@/features/shared/frame/fault-state';
import { CauseState } from '@/features/shared/index-state/cause-state';
import { emptyCauseOf } from '@/features/shared/index-state/empty-cause';
import { useShotCommands } from '@/features/shared/organizing/use-shot-commands';
import { titleOf } from '@/features/shared/tiles/describe';
import { useI18n } from '@/i18n';
import { Button, IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Body, Screen } from '@/ui/screen';
import { useOpenShot, type OpenShot } from './use-open-shot';

function Gone(): ReactElement {
  const { t } = useI18n();
  const status = useIndexStatus().data;
  const cause = status && emptyCauseOf(status, 'pictures');
  if (status && (cause === 'noAccess' || cause === 'stopped'))
    return <CauseState cause={cause} status={status} />;
  return (
    <EmptyState icon="noPicture" title={t('fault.not_found')} hint={t('shot.gone')}>
      <Button label={t('common.toLibrary')} onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}

/** The screen around the screenshot that the route names, or the word that it is gone. */
export function ShotFrame({ children }: { children(open: OpenShot): ReactNode }): ReactElement {
  const i18n = useI18n();
  const { t, format } = i18n;
  const query = useOpenShot();
  const shot = query.data?.shot;
  const { share } = useShotCommands(shot ? [shot.id] : []);
  return (
    <Screen>
      <BackHeader
        title={shot ? titleOf(shot, i18n) : t('shot.untitled')}
        subtitle={shot && format.instant(shot.createdAt, 'dateTime')}
      >
        {shot && <IconButton icon="share" label={t('command.share')} onPress={share} />}
      </BackHeader>
      {query.data === undefined && <Awaiting query={query} />}
      {query.data === null && (
        <Body>
          <Gone />
        </Body>
      )}
      {query.data && children(query.data)}
    </Screen>
  );
}
