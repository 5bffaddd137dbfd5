import type { Filter, Shot, Slice, SliceRequest } from './library';
import type { Span } from './model';

/** Words that start with the query's; matches inside a word or code; typos and misread letters. */
export type Tier = 'prefix' | 'inside' | 'near';

export interface Snippet {
  /** One line, with secrets masked. */
  text: string;
  /** Offsets into `text`. */
  highlights: Span[];
  source: 'text' | 'note';
}

export interface Hit {
  shot: Shot;
  tier: Tier;
  /** Null when only a filter was given. */
  snippet: Snippet | null;
}

/** A filter that some words of a query may have meant. */
export interface Suggestion {
  filter: Filter;
  /** The query without those words. */
  rest: string;
}

export interface Search {
  /** Any string is safe. With no searchable query, a filter alone lists its screenshots. */
  find(query: string, filter: Filter, slice: SliceRequest): Promise<Slice<Hit>>;
  /** Where the query matches a screenshot's text. */
  highlights(id: string, query: string): Promise<Span[]>;
  recent(): Promise<string[]>;
  remember(query: string): Promise<void>;
  forgetRecent(): Promise<void>;
}
