import type { ReactElement } from 'react';
import type { CarryReport, EarlierLibrary } from '@/core/api';
import { useBoard } from '@/features/shared/commands/board-context';
import type { Notice } from '@/features/shared/commands/command-board';
import { useI18n } from '@/i18n';
import type { Translate } from '@/i18n/strings/keys';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { EmptyState, Spinner } from '@/ui/empty-state';
import { ProgressBar } from '@/ui/progress-bar';
import { useCarryOver, type Obstacle } from './use-carry-over';

interface Props {
  library: EarlierLibrary;
  /** It has come along, is erased, or is left for the next visit. */
  onOver(): void;
}

function noticeOf(report: CarryReport | null, t: Translate): Notice {
  if (!report) return { kind: 'brief', message: t('carry.erased') };
  const { damagedIn: path } = report;
  const hint = path ? t('carry.damagedKept', { path }) : t('carry.doneHint');
  return { kind: 'report', message: t('carry.done'), hint };
}

function causeOf(obstacle: Exclude<Obstacle, 'deleted_since'>, t: Translate): string {
  if (obstacle === 'in_use') return t('carry.inUse');
  return obstacle === 'unverified' ? t('carry.unverified') : t(`fault.${obstacle}`);
}

/** One library on its way: the progress, the question after "Delete all", or why it did not come. */
export function CarryOverState({ library, onOver }: Props): ReactElement {
  const { t } = useI18n();
  const board = useBoard();
  const { action, obstacle, progress, start } = useCarryOver(library, (report) => {
    board.setNotice(noticeOf(report, t));
    onOver();
  });
  const notNow = <Button kind="plain" label={t('access.notNow')} onPress={onOver} />;

  if (obstacle === 'deleted_since')
    return (
      <EmptyState icon="library" title={t('carry.ask')} hint={t('carry.askHint')}>
        <Button label={t('carry.bring')} onPress={() => start('bring_despite_deletion')} />
        <Button kind="danger" label={t('carry.erase')} onPress={() => start('erase')} />
        {notNow}
      </EmptyState>
    );
  if (obstacle)
    return (
      <EmptyState icon="library" title={t('carry.failed')} hint={t('carry.failedHint')}>
        <Banner icon="alert" alert title={causeOf(obstacle, t)} />
        <Button label={t('common.retry')} onPress={() => start(action)} />
        {obstacle === 'database_damaged' && (
          <Button kind="soft" label={t('carry.setAside')} onPress={() => start('set_aside')} />
        )}
        {notNow}
      </EmptyState>
    );
  if (action === 'erase') return <Spinner label={t('command.working')} />;
  return (
    <EmptyState icon="library" title={t('carry.working')} hint={t('carry.workingHint')}>
      <ProgressBar label={t('carry.working')} {...progress} />
    </EmptyState>
  );
}
