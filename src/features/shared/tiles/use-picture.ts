import { useEffect, useState } from 'react';
import type { PictureRef } from '@/core/api/model';
import { useApp, useDevice } from '../data/app-context';

/** The status changes with every picture that is read, and a damaged file would be asked for as often. */
const RETRY_MS = 1500;

export interface Picture {
  uri: string;
  /** It did not load. Leave it out while this holds, and it is asked for anew afterwards. */
  broken: boolean;
  onError(): void;
}

/** A picture that tries again whenever the library's status changes, as when the launcher returns. */
export function usePicture(picture: PictureRef, size: 'thumbnail' | 'full'): Picture {
  const app = useApp();
  const uri = useDevice().pictureUri(picture, size);
  const [brokenUri, setBrokenUri] = useState<string | null>(null);
  useEffect(() => {
    if (brokenUri === null) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = app.onChange((topics) => {
      if (topics.includes('status')) timer ??= setTimeout(() => setBrokenUri(null), RETRY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [app, brokenUri]);
  return { uri, broken: uri === brokenUri, onError: () => setBrokenUri(uri) };
}
