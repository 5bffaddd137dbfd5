import { StyleSheet, useWindowDimensions, type TextStyle } from 'react-native';
import { SCHEMES, type Colors } from './colors';
import { useScheme } from './scheme';
import { size } from './tokens';

export type { ColorName, Colors } from './colors';
export * from './scheme';
export * from './tokens';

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

/** A style for each token. In a browser these become classes, where an inline style is worked out on every render. */
export function stylesFor<Name extends string, Value, Style extends TextStyle>(
  tokens: Record<Name, Value>,
  styleOf: (value: Value) => Style,
): Record<Name, Style> {
  const entries = Object.entries<Value>(tokens).map(([name, value]) => [name, styleOf(value)]);
  return StyleSheet.create(Object.fromEntries(entries)) as Record<Name, Style>;
}
