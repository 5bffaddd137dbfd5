import type { ReactElement } from 'react';
import { CATEGORIES, type Category } from '@/core/api/model';
import { useI18n } from '@/i18n';
import { Group, Row } from '@/ui/row';
import { CATEGORY_LOOKS } from '../tiles/categories';

interface Props {
  /** The row for choosing no category in particular. */
  none: { title: string; value?: string };
  /** Undefined ticks no row. */
  chosen?: Category | null;
  onChoose(category: Category | null): void;
}

export function CategoryChoices({ none, chosen, onChoose }: Props): ReactElement {
  const { t } = useI18n();
  return (
    <Group choices={t('category.title')}>
      <Row
        {...none}
        icon="library"
        choice={{ role: 'radio', checked: chosen === null }}
        onPress={() => onChoose(null)}
      />
      {CATEGORIES.map((category) => (
        <Row
          key={category}
          icon={CATEGORY_LOOKS[category].icon}
          title={t(`category.${category}`)}
          choice={{ role: 'radio', checked: chosen === category }}
          onPress={() => onChoose(category)}
        />
      ))}
    </Group>
  );
}
