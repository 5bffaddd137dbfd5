import { use, type ReactElement } from 'react';
import type { IndexStatus } from '@/core/api';
import { useI18n } from '@/i18n';
import { Banner } from '@/ui/banner';
import { ProgressBar } from '@/ui/progress-bar';
import { StartAfreshContext } from '../data/app-context';
import { useIndexCommands } from './use-index-commands';

/** What the indexer is doing. Whatever holds it is named, with the way on beside it. */
export function ProgressBanner({ status }: { status: IndexStatus }): ReactElement | null {
  const { t } = useI18n();
  const commands = useIndexCommands();
  const startAfresh = use(StartAfreshContext);
  const progress = t('indexing.progress', { done: status.indexed, total: status.total });
  const resume = (label: string): { label: string; run(): void } => ({
    label,
    run: commands.resume,
  });
  switch (status.phase) {
    case 'starting':
    case 'idle':
      return null;
    case 'indexing':
      return (
        <Banner
          icon="scan"
          title={progress}
          action={{ label: t('indexing.pause'), run: commands.pause }}
        >
          <ProgressBar label={progress} done={status.indexed} total={status.total} />
        </Banner>
      );
    case 'reanalyzing':
      return (
        <Banner icon="refresh" title={t('indexing.reanalyzing')}>
          <ProgressBar
            label={t('indexing.reanalyzing')}
            done={Math.max(0, status.indexed - status.outdated)}
            total={status.indexed}
          />
        </Banner>
      );
    case 'paused':
      return (
        <Banner
          icon="pause"
          title={t('indexing.paused')}
          hint={progress}
          action={resume(t('indexing.resume'))}
        />
      );
    case 'waiting':
      return (
        <Banner
          icon="pause"
          title={t('indexing.waiting')}
          hint={progress}
          action={resume(t('indexing.start'))}
        />
      );
    case 'stopped':
      return (
        <Banner icon="pause" title={t('indexing.stopped')} action={resume(t('indexing.start'))} />
      );
    case 'blocked': {
      const code = status.fault ?? 'unexpected';
      const action =
        code === 'database_damaged'
          ? { label: t('fault.newIndex'), run: startAfresh }
          : resume(t('common.retry'));
      return (
        <Banner
          alert
          icon="alert"
          title={t(`fault.${code}`)}
          hint={t(`fault.${code}.hint`)}
          action={action}
        />
      );
    }
  }
}
