import type { en } from './en';

type English = typeof en;

export type Key = Exclude<keyof English, `${string}_one`>;

/** A language with a singular and a plural. A missing or unknown key fails to compile. */
export type Strings = Record<keyof English, string>;

/** A language in which a noun does not change with its number. */
export type StringsWithoutSingular = Record<Key, string>;

type Placeholders<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | Placeholders<Rest>
  : never;

type Values<K extends Key> = [Placeholders<English[K]>] extends [never]
  ? []
  : [
      values: {
        [Name in Placeholders<English[K]>]: Name extends 'count' ? number : string | number;
      },
    ];

/** Takes exactly the values that the English string names. */
export type Translate = <K extends Key>(key: K, ...values: Values<K>) => string;
