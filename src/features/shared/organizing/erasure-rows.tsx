import type { ReactElement } from 'react';
import { useI18n } from '@/i18n';
import { Group, Row } from '@/ui/row';
import type { Erasure } from './use-erasure';

/** Remove and Delete, on a card apart from the harmless commands. */
export function ErasureRows({ erasure, count }: { erasure: Erasure; count: number }): ReactElement {
  const { t } = useI18n();
  const { canDelete, busy, request } = erasure;
  return (
    <Group>
      <Row
        danger
        busy={busy}
        icon="remove"
        title={t('command.remove')}
        hint={t(count === 1 ? 'command.removeHint' : 'command.removeManyHint')}
        onPress={() => request('remove')}
      />
      {canDelete && (
        <Row
          danger
          busy={busy}
          icon="trash"
          title={t('command.delete')}
          onPress={() => request('delete')}
        />
      )}
    </Group>
  );
}
