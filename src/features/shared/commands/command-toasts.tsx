import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Toast, ToastStack } from '@/ui/toast';
import { useBoard, useBoardState } from './board-context';
import type { Notice } from './command-board';
import { UndoToast } from './undo-toast';
import { useSlowCommand } from './use-slow-command';

const NOTICE_MS: Record<Notice['kind'], number> = { brief: 3000, report: 10_000, fault: 10_000 };

/** What the commands have to say, over whichever screen is open. */
export function CommandToasts(): ReactElement {
  const board = useBoard();
  const notice = useBoardState((state) => state.notice);
  const covered = useBoardState((state) => state.openSheets > 0);
  const slow = useSlowCommand();
  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility([notice.message, notice.hint].join('\n').trim());
    const timer = setTimeout(() => board.setNotice(null), NOTICE_MS[notice.kind]);
    return () => clearTimeout(timer);
  }, [board, notice]);
  return (
    <ToastStack>
      {!covered && (
        <>
          {notice && <Toast message={notice.message} hint={notice.hint} />}
          {slow ? <Toast message={slow.label} progress={slow.progress} /> : <UndoToast />}
        </>
      )}
    </ToastStack>
  );
}
