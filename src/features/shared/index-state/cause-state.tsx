import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { IndexStatus } from '@/core/api';
import { Fault } from '@/core/api/faults';
import { useI18n } from '@/i18n';
import { Button } from '@/ui/button';
import { EmptyState, Spinner } from '@/ui/empty-state';
import { ProgressBar } from '@/ui/progress-bar';
import { FaultState } from '../frame/fault-state';
import type { EmptyCause } from './empty-cause';
import { PermissionNeeded } from './permission-needed';
import { useIndexCommands } from './use-index-commands';
import { VanishedState } from './vanished';

interface Props {
  cause: EmptyCause;
  status: IndexStatus;
}

/** Names what keeps screenshots out of a list, with the way on. */
export function CauseState({ cause, status }: Props): ReactElement {
  const { t } = useI18n();
  const { resume, widenAccess } = useIndexCommands();
  const unread = t('empty.unread', { count: status.pending });
  switch (cause) {
    case 'starting':
      return <Spinner label={t('common.loading')} />;
    case 'noAccess':
      return <PermissionNeeded canAsk={status.access === 'undetermined'} />;
    case 'blocked':
      return <FaultState error={new Fault(status.fault ?? 'unexpected')} onRetry={resume} />;
    case 'stopped':
    case 'paused':
    case 'waiting':
      return (
        <EmptyState
          icon="pause"
          title={t(`indexing.${cause}`)}
          hint={status.pending > 0 ? unread : t('indexing.stoppedHint')}
        >
          <Button
            label={t(cause === 'paused' ? 'indexing.resume' : 'indexing.start')}
            onPress={resume}
          />
        </EmptyState>
      );
    case 'unfinished': {
      const progress = { done: status.indexed, total: status.total };
      return (
        <EmptyState icon="scan" title={t('empty.unfinished')} hint={unread}>
          <ProgressBar label={t('indexing.progress', progress)} {...progress} />
        </EmptyState>
      );
    }
    case 'noneChosen':
      return (
        <EmptyState icon="library" title={t('access.limited')} hint={t('empty.noneChosen')}>
          <Button label={t('access.widen')} onPress={widenAccess} />
        </EmptyState>
      );
    case 'allVanished':
      return <VanishedState count={status.vanished} />;
    case 'allRemoved':
      return (
        <EmptyState icon="remove" title={t('empty.allRemoved')} hint={t('shelf.removed.hint')}>
          <Button
            kind="soft"
            label={t('common.show')}
            onPress={() => router.push('/shelf/removed')}
          />
        </EmptyState>
      );
    case 'allFailed':
      return (
        <EmptyState icon="alert" title={t('indexing.failed', { count: status.failed })}>
          <Button
            kind="soft"
            label={t('common.show')}
            onPress={() => router.push('/shelf/failed')}
          />
        </EmptyState>
      );
  }
}
