import { router } from 'expo-router';
import { useMemo } from 'react';
import type { Undo } from '@/core/api';
import { faultCodeOf } from '@/core/faults';
import { useI18n } from '@/i18n';
import { useToast } from '@/ui/toast';
import { useApp } from './app-context';

export interface Runner {
  /** Runs a command and shows the user any fault. True when it went through. */
  run(command: () => Promise<unknown>): Promise<boolean>;
  /** Says that something is done, and offers to undo it where that is possible. */
  confirm(message: string, undo?: Undo): void;
  /** Both in one. */
  undoable(message: string, command: () => Promise<Undo>): Promise<boolean>;
  copy(text: string): Promise<boolean>;
}

export function useRun(): Runner {
  const { t } = useI18n();
  const { device } = useApp().ports;
  const toast = useToast();
  return useMemo(() => {
    const run: Runner['run'] = async (command) => {
      try {
        await command();
        return true;
      } catch (error) {
        const code = faultCodeOf(error);
        if (code === 'premium_required') router.push('/paywall');
        else toast({ fault: true, message: `${t(`fault.${code}`)}\n${t(`fault.${code}.hint`)}` });
        return false;
      }
    };
    const confirm: Runner['confirm'] = (message, undo) => {
      device.haptic('success');
      toast({ message, action: undo && { label: t('common.undo'), run: () => void run(undo) } });
    };
    return {
      run,
      confirm,
      undoable: (message, command) => run(async () => confirm(message, await command())),
      copy: (text) => run(() => device.copy(text).then(() => confirm(t('common.copied')))),
    };
  }, [t, device, toast]);
}
