import { usePathname } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { faultCodeOf } from '@/core/api/faults';
import { useI18n } from '@/i18n';
import { Button, IconButton } from '@/ui/button';
import { guardLastTap } from '@/ui/tap-guard';
import { Toast } from '@/ui/toast';
import { useBoard, useBoardState } from './board-context';
import { useCommand } from './use-command';

/** How long the offer stands. It counts only while the toast is in view, and anew after each step. */
const OFFER_MS = 15_000;

/** Takes back the latest command, then the one before it. */
export function UndoToast(): ReactElement | null {
  const { t } = useI18n();
  const board = useBoard();
  const { run } = useCommand({ name: 'undo', label: t('command.undoing') });
  const steps = useBoardState((state) => state.undoSteps);
  const step = steps.at(-1);
  // That screen keeps room for the toast, and a card may take a while to judge.
  const stays = usePathname() === '/backlog';

  useEffect(() => {
    if (steps.length === 0 || stays) return;
    const timer = setTimeout(() => board.dropUndo(steps), OFFER_MS);
    return () => clearTimeout(timer);
  }, [board, stays, steps]);
  useEffect(() => {
    if (step) AccessibilityInfo.announceForAccessibility(step.message);
  }, [step]);

  if (!step) return null;
  const undo = (): unknown =>
    run(async ({ onProgress, confirm }) => {
      try {
        await step.undo(onProgress);
      } catch (error) {
        // Any other fault may pass, so its step stays to be tried again.
        if (faultCodeOf(error) === 'not_found') board.dropUndo([step]);
        throw error;
      }
      board.dropUndo([step]);
      guardLastTap();
      if (steps.length === 1) confirm(t('command.undone'));
    });
  return (
    <Toast
      message={step.message}
      hint={steps.length > 1 ? t('command.undoSteps', { count: steps.length }) : undefined}
    >
      <Button compact kind="inverse" label={t('common.undo')} onPress={undo} />
      <IconButton
        kind="inverse"
        icon="close"
        label={t('common.dismiss')}
        onPress={() => board.dropUndo(steps)}
      />
    </Toast>
  );
}
