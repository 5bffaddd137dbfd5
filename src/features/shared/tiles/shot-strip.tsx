import type { ReactElement } from 'react';
import type { Shot } from '@/core/api';
import { Inline } from '@/ui/layout';
import { ShotTile } from './shot-tile';

/** A handful of small thumbnails. */
export function ShotStrip({ shots }: { shots: readonly Shot[] }): ReactElement {
  return (
    <Inline wrap>
      {shots.map((shot) => (
        <ShotTile key={shot.id} shot={shot} width={74} />
      ))}
    </Inline>
  );
}
