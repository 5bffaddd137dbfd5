import { useState, type ReactElement } from 'react';
import { Root } from '@/features/shell/root';
import { createPhoneHost } from './phone/host';

export function RootLayout(): ReactElement {
  const [host] = useState(createPhoneHost);
  return <Root host={host} />;
}
