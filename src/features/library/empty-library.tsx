import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Category } from '@/core/api/model';
import { SHOT_TOPICS, useData } from '@/features/shared/data/use-data';
import { Awaiting } from '@/features/shared/frame/fault-state';
import { EmptyList } from '@/features/shared/index-state/empty-list';
import { CATEGORY_LOOKS } from '@/features/shared/tiles/categories';
import { useI18n } from '@/i18n';
import { Button } from '@/ui/button';

export function EmptyLibrary({ category }: { category?: Category }): ReactElement {
  const { t } = useI18n();
  const archived = useData(['archived count', category], SHOT_TOPICS, ({ library }) =>
    library.count('archived', { category }),
  );
  if (archived.data === undefined) return <Awaiting query={archived} />;
  if (archived.data > 0) {
    return (
      <EmptyList
        needs="text"
        icon="archive"
        title={t(category ? 'library.categoryArchived' : 'library.allArchived')}
        hint={t('library.allArchivedHint')}
      >
        <Button
          kind="soft"
          label={t('common.show')}
          onPress={() => router.push('/shelf/archived')}
        />
      </EmptyList>
    );
  }
  return category ? (
    <EmptyList
      needs="text"
      icon={CATEGORY_LOOKS[category].icon}
      title={t('library.emptyCategory')}
    />
  ) : (
    <EmptyList needs="text" icon="library" title={t('library.empty')} />
  );
}
