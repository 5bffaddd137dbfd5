import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useI18n } from '@/i18n';
import { Button, IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { BackHeader } from '../shell/back-header';
import { Awaiting } from '../shell/fault-state';
import { titleOf } from '../shots/describe';
import { useShotCommands } from '../shots/use-shot-commands';
import { useOpenShot, type OpenShot } from './use-open-shot';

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
        <EmptyState icon="other" title={t('fault.not_found')} hint={t('fault.not_found.hint')}>
          <Button label={t('common.toLibrary')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      )}
      {query.data && children(query.data)}
    </Screen>
  );
}
