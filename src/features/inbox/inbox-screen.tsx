import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useSlices } from '@/features/shared/data/use-data';
import { useInboxCount } from '@/features/shared/data/use-inbox-count';
import { EmptyList } from '@/features/shared/index-state/empty-list';
import { SelectableScreen, SelectButton } from '@/features/shared/lists/selectable-screen';
import { SliceList } from '@/features/shared/lists/slice-list';
import { useSelection } from '@/features/shared/tiles/use-selection';
import { useI18n } from '@/i18n';
import { IconButton } from '@/ui/button';
import { Group, Row } from '@/ui/row';
import { Header } from '@/ui/screen';
import { InboxRow } from './inbox-row';
import { KeepManySheet } from './keep-many-sheet';

export function InboxScreen(): ReactElement {
  const { t } = useI18n();
  const count = useInboxCount();
  const [keeping, setKeeping] = useState(false);
  const shots = useSlices(['inbox'], (app, slice) => app.library.list('inbox', {}, slice), {
    limit: 40,
  });
  const selection = useSelection(shots);
  const header = (
    <Header
      title={t('tab.inbox')}
      subtitle={count === undefined ? undefined : t('inbox.count', { count })}
    >
      {!!count && (
        <IconButton icon="checkAll" label={t('inbox.keepMany')} onPress={() => setKeeping(true)} />
      )}
      {!!count && <SelectButton selection={selection} />}
    </Header>
  );
  return (
    <SelectableScreen selection={selection} header={header}>
      <SliceList
        slices={shots}
        keyOf={(shot) => shot.id}
        render={(shot) => <InboxRow shot={shot} selection={selection} />}
        header={
          <Group>
            <Row
              icon="chart"
              title={t('review.title')}
              hint={t('review.hint')}
              trailing="forward"
              onPress={() => router.push('/review')}
            />
          </Group>
        }
        empty={
          <EmptyList
            needs="text"
            icon="checkAll"
            title={t('inbox.empty')}
            hint={t('inbox.emptyHint')}
          />
        }
      />
      {keeping && <KeepManySheet onClose={() => setKeeping(false)} />}
    </SelectableScreen>
  );
}
