import type { RestoreRefusal, RestoreReport } from '@/core/api';
import type { Result } from '@/core/api/faults';
import type { Notice } from '@/features/shared/commands/command-board';
import type { Translate } from '@/i18n/strings/keys';

export type RestoreOutcome = Result<RestoreReport, RestoreRefusal>;

/** How a restore went, in the same words for its sheet and for a toast. */
export function describeRestore(outcome: RestoreOutcome, name: string, t: Translate): Notice {
  if (!outcome.ok) {
    return {
      kind: outcome.error === 'stopped' ? 'report' : 'fault',
      message: t(`backup.${outcome.error}`, { name }),
      hint: t('backup.unchanged'),
    };
  }
  const { matched, total, unread } = outcome.value;
  const absent = total - matched - unread;
  const rest = [
    unread > 0 && t('backup.unread', { count: unread }),
    absent > 0 && t('backup.unmatched', { count: absent }),
  ];
  return {
    kind: 'report',
    message: t('backup.restored', { matched, total }),
    hint: rest.filter(Boolean).join('\n'),
  };
}
