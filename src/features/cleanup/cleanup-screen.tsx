import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIndexStatus } from '@/features/shared/data/use-data';
import { BackHeader } from '@/features/shared/frame/back-header';
import { EmptyList } from '@/features/shared/index-state/empty-list';
import { ProgressBanner } from '@/features/shared/index-state/progress-banner';
import { SliceList } from '@/features/shared/lists/slice-list';
import { useI18n } from '@/i18n';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ProgressBar } from '@/ui/progress-bar';
import { Section } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { DuplicatesCard } from './duplicates-card';
import { StaleRow } from './stale-row';
import { idsIn, useCleanupCommands, type Decisions } from './use-cleanup-commands';
import { useSuggestions, type Suggestion, type Suggestions } from './use-suggestions';

function Preface({ items, progress }: Suggestions): ReactElement | null {
  const { t } = useI18n();
  const status = useIndexStatus().data;
  if (items?.length === 0) return null;
  if (!items) {
    return (
      <Banner icon="cleanup" title={t('cleanup.looking')}>
        <ProgressBar label={t('cleanup.looking')} {...progress} />
      </Banner>
    );
  }
  const unread = status?.pending ? t('empty.unread', { count: status.pending }) : undefined;
  return (
    <>
      <Banner icon="cleanup" title={t('cleanup.hint')} hint={unread} />
      {status && <ProgressBanner status={status} />}
    </>
  );
}

interface HeadingProps {
  kind: Suggestion['kind'];
  all: readonly Suggestion[];
  decisions: Decisions;
}

function KindHeading({ kind, all, decisions }: HeadingProps): ReactElement {
  const { t } = useI18n();
  const ofKind = all.filter((suggestion) => suggestion.kind === kind);
  const { archive } = useCleanupCommands(ofKind, decisions);
  const archiveAll = ofKind.length > 1 && (
    <Button compact kind="plain" label={t('cleanup.archiveAll')} onPress={archive} />
  );
  return (
    <Section title={t(`cleanup.${kind}`)} action={archiveAll}>
      {kind === 'duplicates' && (
        <Text variant="small" color="secondary" style={styles.explanation}>
          {t('cleanup.takesOver')}
        </Text>
      )}
    </Section>
  );
}

export function CleanupScreen(): ReactElement {
  const { t } = useI18n();
  const suggestions = useSuggestions();
  const { items = [], settle } = suggestions;
  const [picked, setPicked] = useState<ReadonlySet<string>>(new Set());
  const decisions: Decisions = {
    picked,
    settle,
    pick: (group, id) =>
      setPicked(new Set([...picked].filter((other) => !idsIn(group).includes(other))).add(id)),
  };
  const render = (item: Suggestion, index: number): ReactElement => (
    <>
      {items[index - 1]?.kind !== item.kind && (
        <KindHeading kind={item.kind} all={items} decisions={decisions} />
      )}
      {item.kind === 'stale' ? (
        <StaleRow key={item.key} stale={item} decisions={decisions} />
      ) : (
        <DuplicatesCard key={item.key} group={item} decisions={decisions} />
      )}
    </>
  );
  return (
    <Screen>
      <BackHeader title={t('cleanup.title')} />
      <SliceList
        slices={suggestions}
        keyOf={(item) => item.key}
        typeOf={(item) => item.kind}
        render={render}
        header={!suggestions.error && <Preface {...suggestions} />}
        empty={<EmptyList needs="text" icon="checkAll" title={t('cleanup.empty')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: space.xs, paddingBottom: space.md },
});
