import { useState } from 'react';
import type { Holdings } from '@/core/api';
import { useI18n } from '@/i18n';
import { guardLastTap } from '@/ui/tap-guard';
import { useCommand } from '../commands/use-command';
import { useApp, useTraits } from '../data/app-context';

/** Remove from index, or Delete from Photos. */
export type ErasureKind = 'remove' | 'delete';

export interface ErasureQuestion {
  kind: ErasureKind;
  title: string;
  holdings: Holdings;
  agree(): void;
  decline(): void;
}

export interface Erasure {
  /** Pictures are deleted only on phones. */
  canDelete: boolean;
  busy: boolean;
  /** Goes ahead at once if the screenshots hold none of the user's work, and otherwise asks. */
  request(kind: ErasureKind): void;
  /** To be shown for as long as it is set. */
  question: ErasureQuestion | null;
}

interface Moments {
  /** The decision is made, and the work begins. */
  onBegin?(kind: ErasureKind): void;
  onDone?(kind: ErasureKind): void;
}

/** The only way to the commands that erase what the user made, so that none can skip its question. */
export function useErasure(ids: readonly string[], { onBegin, onDone }: Moments = {}): Erasure {
  const { t } = useI18n();
  const { library } = useApp();
  const { deletesPictures } = useTraits();
  const count = ids.length;
  const checking = useCommand();
  const removing = useCommand({ name: 'erase', label: t('command.removing', { count }) });
  const deleting = useCommand({ name: 'erase' });
  const [question, setQuestion] = useState<ErasureQuestion | null>(null);

  function erase(kind: ErasureKind): void {
    setQuestion(null);
    void (kind === 'remove' ? removing : deleting).run(async ({ confirm, onProgress }) => {
      onBegin?.(kind);
      if (kind === 'remove') {
        confirm(t('command.removed', { count }), await library.remove(ids, onProgress));
      } else {
        const declined = !(await library.deleteFromPhotos(ids));
        if (declined) return;
        confirm(t('command.deleted', { count }));
      }
      onDone?.(kind);
    });
  }

  function request(kind: ErasureKind): void {
    void checking.run(async () => {
      const holdings = await library.holdings(ids);
      if (holdings.notes + holdings.reminders + holdings.organized === 0) return erase(kind);
      // Counting may have taken a while, and the question's button must not meet a second tap.
      guardLastTap();
      setQuestion({
        kind,
        holdings,
        title: t(`erasure.${kind}`, { count }),
        agree: () => erase(kind),
        decline: () => setQuestion(null),
      });
    });
  }

  return { canDelete: deletesPictures, busy: removing.busy, request, question };
}
