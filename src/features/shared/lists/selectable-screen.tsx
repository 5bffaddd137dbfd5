import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useI18n } from '@/i18n';
import { Button, IconButton } from '@/ui/button';
import { Header, Screen } from '@/ui/screen';
import { useKeys } from '@/ui/use-keys';
import { useCommand } from '../commands/use-command';
import type { Selection } from '../tiles/use-selection';
import { SelectionBar, type SelectionBarProps } from './selection-bar';

interface Props extends Pick<SelectionBarProps, 'place' | 'within'> {
  selection: Selection;
  /** Gives way to the selection's own header. */
  header: ReactNode;
  children: ReactNode;
}

/** A screen whose list can select many screenshots and act on them together. */
export function SelectableScreen({ selection, header, children, ...bar }: Props): ReactElement {
  const { t } = useI18n();
  const { run } = useCommand();
  const { ids, end } = selection;
  useKeys(useIsFocused() && ids ? { Escape: end } : null);
  return (
    <Screen>
      {ids ? (
        <Header
          title={t('select.count', { count: ids.size })}
          leading={<IconButton icon="close" label={t('common.cancel')} onPress={end} />}
        >
          <Button
            compact
            kind="plain"
            label={t('select.all')}
            onPress={() => run(selection.selectAll)}
          />
        </Header>
      ) : (
        header
      )}
      {children}
      {ids && <SelectionBar {...bar} ids={[...ids]} onDone={end} />}
    </Screen>
  );
}

export function SelectButton({ selection }: { selection: Selection }): ReactElement {
  return <IconButton icon="select" label={useI18n().t('select.start')} onPress={selection.begin} />;
}
