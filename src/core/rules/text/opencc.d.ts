declare module 'opencc-js/dict/*' {
  /** Pairs of characters, as `from to|from to|…`. */
  const pairs: string;
  export default pairs;
}
