import { useState, type ReactElement } from 'react';
import { Root } from '@/features/shell/root';
import { createBrowserHost } from './browser/host';

export function RootLayout(): ReactElement {
  const [host] = useState(createBrowserHost);
  return <Root host={host} />;
}
