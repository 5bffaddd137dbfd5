import { useIsFocused } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { Shot } from '@/core/api';
import { useI18n } from '@/i18n';
import { Button, IconButton } from '@/ui/button';
import { Header, Screen } from '@/ui/screen';
import { Toolbar, type Tool } from '@/ui/toolbar';
import { useKeys } from '@/ui/use-keys';
import { useRun } from '../shell/use-run';
import { CommandSheet, type CommandStep } from './command-sheet';
import type { Selection } from './use-selection';
import { useShotCommands } from './use-shot-commands';

interface Props {
  selection: Selection;
  /** The whole list, not only what has been scrolled into memory. */
  loadAll(): Promise<readonly Shot[]>;
  /** Gives way to the selection's own header. */
  header: ReactNode;
  place?: 'tab' | 'archive' | 'page';
  within?: { id: string; name: string };
  children: ReactNode;
}

/** A screen whose list can select many screenshots and act on them together. */
export function SelectableScreen({
  selection,
  loadAll,
  header,
  place = 'tab',
  within,
  children,
}: Props): ReactElement {
  const { t } = useI18n();
  const { run } = useRun();
  const commands = useShotCommands();
  const [sheet, setSheet] = useState<CommandStep | null>(null);
  useKeys(useIsFocused() && selection.ids ? { Escape: selection.end } : null);
  const ids = [...(selection.ids ?? [])];
  const done = (): void => {
    setSheet(null);
    selection.end();
  };
  const apply = (command: 'keep' | 'archive' | 'unarchive') => async (): Promise<void> => {
    if (await commands[command](ids)) done();
  };
  const reviewing: Tool[] =
    place === 'archive'
      ? [{ icon: 'undo', label: t('command.bringBack'), onPress: apply('unarchive') }]
      : [
          { icon: 'check', label: t('command.keep'), onPress: apply('keep') },
          { icon: 'archive', label: t('command.archive'), onPress: apply('archive') },
        ];
  const selectAll = (): unknown =>
    run(async () => selection.choose((await loadAll()).map((shot) => shot.id)));
  return (
    <Screen>
      {selection.ids ? (
        <Header
          title={t('select.count', { count: ids.length })}
          leading={<IconButton icon="close" label={t('common.cancel')} onPress={selection.end} />}
        >
          <Button compact kind="plain" label={t('select.all')} onPress={selectAll} />
        </Header>
      ) : (
        header
      )}
      {children}
      {selection.ids && (
        <Toolbar
          disabled={ids.length === 0}
          atBottomEdge={place !== 'tab'}
          tools={[
            ...reviewing,
            { icon: 'price', label: t('category.title'), onPress: () => setSheet('category') },
            { icon: 'more', label: t('common.more'), onPress: () => setSheet('menu') },
          ]}
        />
      )}
      {sheet && (
        <CommandSheet
          ids={ids}
          first={sheet}
          within={within}
          onDone={done}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}

export function SelectButton({ selection }: { selection: Selection }): ReactElement {
  return (
    <IconButton
      icon="select"
      label={useI18n().t('select.start')}
      onPress={() => selection.choose([])}
    />
  );
}
