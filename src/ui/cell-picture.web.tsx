import type { ReactElement } from 'react';
import type { CellPictureProps } from './cell-picture-props';

const FILL = { position: 'absolute', inset: 0, width: '100%', height: '100%' } as const;

/** A bare element: expo-image's wrappers cost a list more than the picture does. */
export function CellPicture({ uri, fit, blur, onError }: CellPictureProps): ReactElement {
  return (
    <img
      // An element shows its last picture until the next has loaded, and that may be a secret's.
      key={uri}
      src={uri}
      alt=""
      onError={onError}
      loading="lazy"
      decoding="async"
      draggable={false}
      style={{
        ...FILL,
        objectFit: fit,
        objectPosition: fit === 'cover' ? 'top' : 'center',
        filter: blur ? `blur(${blur}px)` : undefined,
      }}
    />
  );
}
