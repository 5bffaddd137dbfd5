import type { ReactElement } from 'react';
import { PictureViewer } from './picture-viewer';
import { ShotFrame } from './shot-frame';

export function PictureScreen(): ReactElement {
  return <ShotFrame>{(open) => <PictureViewer {...open} />}</ShotFrame>;
}
