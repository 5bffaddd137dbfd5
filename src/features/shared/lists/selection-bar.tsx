import { useState, type ReactElement } from 'react';
import { useI18n } from '@/i18n';
import { Toolbar, type Tool } from '@/ui/toolbar';
import { CommandSheet, type CommandStep } from '../organizing/command-sheet';
import { useShotCommands } from '../organizing/use-shot-commands';

export interface SelectionBarProps {
  ids: readonly string[];
  place?: 'tab' | 'archive' | 'page';
  /** The hand-filled collection that is on screen. */
  within?: { id: string; name: string };
  onDone(): void;
}

/** The commands for a selection. */
export function SelectionBar({
  ids,
  place = 'tab',
  within,
  onDone,
}: SelectionBarProps): ReactElement {
  const { t } = useI18n();
  const commands = useShotCommands(ids);
  const [sheet, setSheet] = useState<CommandStep | null>(null);
  // All that was selected has left the list beneath the sheet.
  if (sheet && ids.length === 0) setSheet(null);
  const apply = (command: 'keep' | 'archive' | 'unarchive') => async (): Promise<void> => {
    if (await commands[command]()) onDone();
  };
  const reviewing: Tool[] =
    place === 'archive'
      ? [{ icon: 'undo', label: t('command.bringBack'), onPress: apply('unarchive') }]
      : [
          { icon: 'check', label: t('command.keep'), onPress: apply('keep') },
          { icon: 'archive', label: t('command.archive'), onPress: apply('archive') },
        ];
  return (
    <>
      <Toolbar
        disabled={ids.length === 0}
        atBottomEdge={place !== 'tab'}
        tools={[
          ...reviewing,
          { icon: 'price', label: t('category.title'), onPress: () => setSheet('category') },
          { icon: 'more', label: t('common.more'), onPress: () => setSheet('menu') },
        ]}
      />
      {sheet && (
        <CommandSheet
          ids={ids}
          first={sheet}
          within={within}
          onDone={onDone}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
