import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import type { Shot } from '@/core/api';
import type { TouchableProps } from '@/ui/touchable';
import { openShot } from './open-shot';

export interface Selection {
  /** Null while the list is not in selecting mode. */
  ids: ReadonlySet<string> | null;
  choose(ids: readonly string[]): void;
  toggle(id: string): void;
  end(): void;
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const selecting = ids !== null;
  useFocusEffect(
    useCallback(() => {
      if (!selecting || Platform.OS !== 'android') return;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        setIds(null);
        return true;
      });
      return () => back.remove();
    }, [selecting]),
  );
  return useMemo(
    () => ({
      ids,
      choose: (chosen) => setIds(new Set(chosen)),
      toggle: (id) =>
        setIds((before) => {
          const after = new Set(before);
          if (!after.delete(id)) after.add(id);
          return after;
        }),
      end: () => setIds(null),
    }),
    [ids],
  );
}

/** A tap opens a screenshot, a long press starts selecting, and from then on a tap ticks. */
export function pressProps(
  { id }: Shot,
  selection: Selection | undefined,
  open: () => void = () => openShot(id),
): Partial<TouchableProps> {
  if (!selection) return { onPress: open };
  const toggle = (): void => selection.toggle(id);
  return selection.ids
    ? { role: 'checkbox', 'aria-checked': selection.ids.has(id), onPress: toggle }
    : { onPress: open, onLongPress: toggle };
}
