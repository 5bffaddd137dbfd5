import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { titleOf } from '@/features/shared/tiles/describe';
import { useI18n } from '@/i18n';
import { Button, IconButton } from '@/ui/button';
import { Card, Inline, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space, useWide } from '@/ui/theme';
import { CopyRow } from './copy-row';
import { copiesOf, useCleanupCommands, type Decisions } from './use-cleanup-commands';
import type { Suggestion } from './use-suggestions';

const FIRST_COPIES = 4;
const MORE_COPIES = 20;

interface Props {
  group: Extract<Suggestion, { kind: 'duplicates' }>;
  decisions: Decisions;
}

/** The copies of one picture, to compare them and pick the one to keep. */
export function DuplicatesCard({ group, decisions }: Props): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const wide = useWide();
  const { archive, dismiss, deleteCopies } = useCleanupCommands([group], decisions);
  const [shown, setShown] = useState(FIRST_COPIES);
  const shots = [group.best, ...group.others];
  const copies = copiesOf(group, decisions.picked);
  const folded = shots.length - shown;
  return (
    <Card gap="sm" style={styles.card}>
      <Inline style={styles.heading}>
        <Stack grow>
          <Text variant="heading" numberOfLines={1}>
            {titleOf(group.best, i18n)}
          </Text>
          <Text variant="small" color="secondary">
            {t('cleanup.copies', { count: shots.length })}
          </Text>
        </Stack>
        <IconButton icon="close" label={t('cleanup.dismiss')} onPress={dismiss} />
      </Inline>
      <Stack role="radiogroup" aria-label={t('command.keep')}>
        {shots.slice(0, shown).map((shot) => (
          <CopyRow
            key={shot.id}
            shot={shot}
            kept={shot.id === copies.keep}
            onKeep={() => decisions.pick(group, shot.id)}
          />
        ))}
      </Stack>
      {folded > 0 && (
        <Button
          compact
          kind="plain"
          icon="down"
          label={t('cleanup.more', { count: Math.min(folded, MORE_COPIES) })}
          onPress={() => setShown(shown + MORE_COPIES)}
        />
      )}
      <Stack gap="sm" style={wide && styles.inRow}>
        <Button
          compact
          kind="neutral"
          icon="archive"
          label={t('cleanup.archiveCopies')}
          onPress={archive}
        />
        {deleteCopies && (
          <Button
            compact
            kind="danger"
            icon="trash"
            label={t('cleanup.deleteCopies')}
            onPress={() => deleteCopies(copies)}
          />
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm },
  heading: { paddingLeft: space.sm, paddingTop: space.xs },
  inRow: { flexDirection: 'row', justifyContent: 'flex-end' },
});
