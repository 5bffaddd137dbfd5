import type { ReactElement } from 'react';
import { ErasureSheet } from '@/features/shared/organizing/erasure-warning';
import { useErasure } from '@/features/shared/organizing/use-erasure';
import { ShotRow } from '@/features/shared/tiles/shot-row';
import { useI18n } from '@/i18n';
import { IconButton } from '@/ui/button';
import { Inline } from '@/ui/layout';
import { useCleanupCommands, type Decisions } from './use-cleanup-commands';
import type { Suggestion } from './use-suggestions';

interface Props {
  stale: Extract<Suggestion, { kind: 'stale' }>;
  decisions: Decisions;
}

export function StaleRow({ stale, decisions }: Props): ReactElement {
  const { t, format } = useI18n();
  const { shot, reason } = stale;
  const { archive, dismiss } = useCleanupCommands([stale], decisions);
  const erasure = useErasure([shot.id], { onDone: () => decisions.settle([stale]) });
  return (
    <>
      <ShotRow
        shot={shot}
        text={t(`cleanup.${reason}`)}
        caption={format.instant(shot.createdAt, 'date')}
      >
        <Inline gap="xs">
          <IconButton
            kind="neutral"
            icon="archive"
            label={t('command.archive')}
            onPress={archive}
          />
          {erasure.canDelete && (
            <IconButton
              kind="danger"
              icon="trash"
              label={t('command.delete')}
              onPress={() => erasure.request('delete')}
            />
          )}
          <IconButton icon="close" label={t('cleanup.dismiss')} onPress={dismiss} />
        </Inline>
      </ShotRow>
      <ErasureSheet question={erasure.question} />
    </>
  );
}
