import { LANGUAGES, type Language } from '@/core/api/model';
import { fold } from '../text/fold';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';
import { ja } from './ja';
import { ko } from './ko';
import { pt } from './pt';
import type { Vocabulary, Words } from './types';
import { zh } from './zh';

export const VOCABULARIES: Record<Language, Vocabulary> = { en, es, fr, de, it, pt, ja, zh, ko };

export type Selector<Value = Words | undefined> = (vocabulary: Vocabulary) => Value;

/** Builds a value at its first use, so that the app starts without the rules' tables. */
export function lazy<Value>(build: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= build());
}

export function entriesOf(words: Words = ''): string[] {
  return fold(words)
    .split(',')
    .map((entry) => entry.trim())
    .filter(Boolean);
}

/** One kind of word, folded, from all the languages. */
export function inAllLanguages(pick: Selector): string[] {
  return [...new Set(LANGUAGES.flatMap((language) => entriesOf(pick(VOCABULARIES[language]))))];
}

/** The words of a list that is parted by `|`, each with its place from 1. */
export function placesIn(list: string): [string, number][] {
  return list
    .split('|')
    .flatMap((words, at) => entriesOf(words).map((word): [string, number] => [word, at + 1]));
}

/** The words of a table, from all the languages, each with the key that it stands under. */
export function keysInAllLanguages(pick: Selector<Record<string, Words>>): Map<string, string> {
  const rows = LANGUAGES.flatMap((language) => Object.entries(pick(VOCABULARIES[language])));
  return new Map(rows.flatMap(([key, words]) => entriesOf(words).map((word) => [word, key])));
}

/** A regular expression's source that matches any of the entries, the longest first. */
export function oneOf(entries: Iterable<string>): string {
  const escaped = [...entries]
    .sort((a, b) => b.length - a.length)
    .map((entry) => entry.replace(/[$()*+./?[\\\]^{|}]/g, '\\$&'));
  return `(?:${escaped.join('|')})`;
}
