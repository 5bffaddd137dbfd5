import { memo, type ReactElement } from 'react';
import { ICONS } from './icon-set';
import { useColors, type ColorName } from './theme';

export type IconName = keyof typeof ICONS;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export const Icon = memo(function Icon({ name, color = 'text', size = 20 }: Props): ReactElement {
  const Drawing = ICONS[name];
  return (
    <Drawing aria-hidden color={useColors()[color]} size={size} strokeWidth={size > 32 ? 1.5 : 2} />
  );
});
