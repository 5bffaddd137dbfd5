import { useColorScheme, useWindowDimensions } from 'react-native';
import { SCHEMES, type Colors } from './colors';
import { size } from './tokens';

export type { ColorName, Colors } from './colors';
export * from './tokens';

function useScheme(): keyof typeof SCHEMES {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return SCHEMES[useScheme()];
}

export function useWide(): boolean {
  return useWindowDimensions().width >= size.wide;
}

/** Makes a hook for styles that depend on the scheme. They are built once for each. */
export function themed<Styles>(build: (colors: Colors) => Styles): () => Styles {
  const styles = { light: build(SCHEMES.light), dark: build(SCHEMES.dark) };
  return function useStyles() {
    return styles[useScheme()];
  };
}
