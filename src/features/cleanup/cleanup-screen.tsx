import { useState, type ReactElement } from 'react';
import type { DuplicateGroup, StaleShot } from '@/core/api';
import { useI18n } from '@/i18n';
import { Banner } from '@/ui/banner';
import { ProgressBar } from '@/ui/progress-bar';
import { Button, IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Card, Inline, Stack } from '@/ui/layout';
import { ListHeading } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useCommand } from '../commands/use-command';
import { BackHeader } from '../shell/back-header';
import { useData } from '../shell/use-data';
import { titleOf } from '../shots/describe';
import { ShotRow } from '../shots/shot-row';
import { ShotStrip } from '../shots/shot-strip';
import { SliceList } from '../shots/slice-list';
import { useApp } from '../shell/app-context';
import { ErasureSheet } from '../shots/erasure-warning';
import { useErasure } from '../shots/use-erasure';
import { useShotCommands } from '../shots/use-shot-commands';

type Suggestion = ({ kind: 'duplicates' } & DuplicateGroup) | ({ kind: 'stale' } & StaleShot);

const COPIES_SHOWN = 7;

/** The screenshots that following a suggestion would clear away. */
function surplusOf(suggestion: Suggestion): string[] {
  return suggestion.kind === 'stale'
    ? [suggestion.shot.id]
    : suggestion.others.map((shot) => shot.id);
}

function Duplicates({ best, others }: DuplicateGroup): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const ids = others.map((shot) => shot.id);
  const { archive } = useShotCommands(ids);
  const erasure = useErasure(ids);
  return (
    <Card padded gap="md">
      <Stack>
        <Text variant="heading" numberOfLines={1}>
          {titleOf(best, i18n)}
        </Text>
        <Text variant="small" color="secondary">
          {t('cleanup.copies', { count: ids.length + 1 })}
        </Text>
      </Stack>
      <ShotStrip shots={[best, ...others.slice(0, COPIES_SHOWN)]} />
      <Button
        compact
        kind="soft"
        icon="archive"
        label={t('cleanup.archiveCopies')}
        onPress={archive}
      />
      <ErasureSheet question={erasure.question} />
      {erasure.canDelete && (
        <Button
          compact
          kind="danger"
          icon="trash"
          label={t('cleanup.deleteCopies')}
          onPress={() => erasure.request('delete')}
        />
      )}
    </Card>
  );
}

function Stale({ shot, reason }: StaleShot): ReactElement {
  const { t } = useI18n();
  const { archive } = useShotCommands([shot.id]);
  const erasure = useErasure([shot.id]);
  return (
    <ShotRow shot={shot} text={t(`cleanup.${reason}`)}>
      <IconButton kind="soft" icon="archive" label={t('command.archive')} onPress={archive} />
      <ErasureSheet question={erasure.question} />
      {erasure.canDelete && (
        <IconButton
          kind="danger"
          icon="trash"
          label={t('command.delete')}
          onPress={() => erasure.request('delete')}
        />
      )}
    </ShotRow>
  );
}

export function CleanupScreen(): ReactElement {
  const { t } = useI18n();
  const { library } = useApp();
  const { undoable } = useCommand();
  const [progress, setProgress] = useState({ done: 0, total: 0 });
  const {
    data: items,
    error,
    refetch,
  } = useData(['cleanup'], ['screenshots'], async ({ cleanup }): Promise<Suggestion[]> => {
    const groups = await cleanup.duplicates((done, total) => setProgress({ done, total }));
    const stale = await cleanup.stale();
    return [
      ...groups.map((group) => ({ kind: 'duplicates', ...group }) as const),
      ...stale.map((one) => ({ kind: 'stale', ...one }) as const),
    ];
  });
  const archiveAll = (kind: Suggestion['kind']): unknown => {
    const ids = (items ?? []).filter((item) => item.kind === kind).flatMap(surplusOf);
    return undoable(t('command.archived', { count: ids.length }), () =>
      library.setReviewState(ids, 'archived'),
    );
  };
  const render = (item: Suggestion, index: number): ReactElement => (
    <>
      {items?.[index - 1]?.kind !== item.kind && (
        <Inline>
          <Stack grow>
            <ListHeading title={t(`cleanup.${item.kind}`)} />
          </Stack>
          {items?.[index + 1]?.kind === item.kind && (
            <Button
              compact
              kind="plain"
              label={t('cleanup.archiveAll')}
              onPress={() => archiveAll(item.kind)}
            />
          )}
        </Inline>
      )}
      {item.kind === 'stale' ? <Stale {...item} /> : <Duplicates {...item} />}
    </>
  );
  return (
    <Screen>
      <BackHeader title={t('cleanup.title')} />
      <SliceList
        slices={{ items, error, refetch }}
        keyOf={(item) => `${item.kind} ${surplusOf(item)[0]}`}
        typeOf={(item) => item.kind}
        render={render}
        header={
          items?.length !== 0 && (
            <Banner icon="cleanup" title={t(items ? 'cleanup.hint' : 'cleanup.looking')}>
              {!items && <ProgressBar label={t('cleanup.looking')} {...progress} />}
            </Banner>
          )
        }
        empty={<EmptyState icon="checkAll" title={t('cleanup.empty')} />}
      />
    </Screen>
  );
}
