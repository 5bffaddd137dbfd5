import { useEffect, useState, type ReactNode } from 'react';
import type { EarlierLibrary, Host } from '@/core/api';
import { Body, Screen } from '@/ui/screen';
import { CarryOverState } from './carry-over-state';

interface Props {
  find: Host['earlierLibraries'];
  children: ReactNode;
}

type Search = { libraries: EarlierLibrary[] } | { error: unknown } | null;

/** Holds the screens back while earlier libraries come along, whose settings may skip the onboarding. */
export function CarryOverGate({ find, children }: Props): ReactNode {
  const [search, setSearch] = useState<Search>(find ? null : { libraries: [] });
  const [turn, setTurn] = useState(0);
  useEffect(() => {
    find?.().then(
      (libraries) => setSearch({ libraries }),
      (error: unknown) => setSearch({ error }),
    );
  }, [find]);

  if (!search) return <Screen>{null}</Screen>;
  // The app's boundary names the cause, and offers to try again.
  if ('error' in search) throw search.error;
  const library = search.libraries[turn];
  if (!library) return children;
  return (
    <Screen>
      <Body centered>
        <CarryOverState key={turn} library={library} onOver={() => setTurn(turn + 1)} />
      </Body>
    </Screen>
  );
}
