import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import type { Shot } from '@/core/api';
import type { TouchableProps } from '@/ui/touchable';
import { useData, type Slices } from '../data/use-data';
import { openShot } from './open-shot';

type Ids = ReadonlySet<string>;
type Listed = Shot | { shot: Shot };

export interface Selection {
  /** Null while the list is not in selecting mode. */
  ids: Ids | null;
  begin(): void;
  toggle(id: string): void;
  /** The whole list, not only what has been scrolled into memory. */
  selectAll(): Promise<void>;
  end(): void;
}

function idsOf(items: readonly Listed[] = []): Ids {
  return new Set(items.map((item) => ('shot' in item ? item.shot.id : item.id)));
}

/** The ids of the whole list. They are kept fresh only while `watched`, since that reads it all. */
function useWholeList(
  list: Slices<Listed>,
  watched: boolean,
): { whole: Ids | undefined; readWhole(): Promise<Ids> } {
  const client = useQueryClient();
  const { data, isStale } = useData(
    ['whole list', list.subject],
    list.topics,
    async () => idsOf(await list.loadAll()),
    { heavy: true, enabled: watched },
  );
  // Through a ref, so that the selection stays the same object and its tiles are not drawn again.
  const latest = useRef(list);
  useEffect(() => {
    latest.current = list;
  });
  const readWhole = useCallback(async () => {
    const { subject, loadAll } = latest.current;
    const ids = idsOf(await loadAll());
    client.setQueriesData({ queryKey: ['whole list', subject] }, ids);
    return ids;
  }, [client]);
  return { whole: isStale ? undefined : data, readWhole };
}

function useAndroidBack(onBack: (() => void) | null): void {
  useFocusEffect(
    useCallback(() => {
      if (!onBack || Platform.OS !== 'android') return;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => back.remove();
    }, [onBack]),
  );
}

/** A selection belongs to one list: it ends when the list becomes another, and loses what leaves it. */
export function useSelection(list: Slices<Listed>): Selection {
  const { subject } = list;
  const [chosen, setChosen] = useState<{ subject: string; ids: Ids } | null>(null);
  if (chosen && chosen.subject !== subject) setChosen(null);
  const ids = chosen?.subject === subject ? chosen.ids : null;

  // One that is not among the loaded items has left the list, or lies further down in it.
  const notLoaded = useMemo(() => {
    if (!ids) return [];
    const loaded = idsOf(list.items);
    return [...ids].filter((id) => !loaded.has(id));
  }, [ids, list.items]);
  const { whole, readWhole } = useWholeList(list, notLoaded.length > 0 && !list.complete);
  const gone = new Set(
    list.complete ? notLoaded : notLoaded.filter((id) => whole?.has(id) === false),
  );
  if (ids && gone.size > 0)
    setChosen({ subject, ids: new Set([...ids].filter((id) => !gone.has(id))) });

  const end = useCallback(() => setChosen(null), []);
  useAndroidBack(ids && end);
  return useMemo(
    () => ({
      ids,
      end,
      begin: () => setChosen({ subject, ids: new Set() }),
      toggle: (id) =>
        setChosen((before) => {
          const after = new Set(before?.ids);
          if (!after.delete(id)) after.add(id);
          return { subject, ids: after };
        }),
      async selectAll() {
        const all = await readWhole();
        // The user may have ended the selection, or turned to another list, in the meantime.
        setChosen((before) =>
          all && before?.subject === subject ? { subject, ids: all } : before,
        );
      },
    }),
    [end, ids, readWhole, subject],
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
    ? { role: 'checkbox', 'aria-checked': selection.ids.has(id), repeatable: true, onPress: toggle }
    : { onPress: open, onLongPress: toggle };
}
