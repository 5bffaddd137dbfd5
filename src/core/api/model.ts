export const LANGUAGES = ['en', 'es', 'fr', 'de', 'it', 'pt', 'ja', 'zh', 'ko'] as const;
export type Language = (typeof LANGUAGES)[number];

/** BCP 47 locales, best first. The first carries the region. */
export type Locales = readonly [string, ...string[]];

export const CATEGORIES = ['receipt', 'travel', 'shopping', 'work', 'link', 'other'] as const;
export type Category = (typeof CATEGORIES)[number];

export const REVIEW_STATES = ['unreviewed', 'kept', 'archived'] as const;
export type ReviewState = (typeof REVIEW_STATES)[number];

/** `removed` remembers "Remove from index", with no text, so that the picture does not come back. */
export type IndexState = 'pending' | 'indexed' | 'failed' | 'skipped_limit' | 'removed';

/** Milliseconds since 1970, UTC. */
export type Instant = number;

/** From `from` up to, and not including, `to`. */
export interface Period {
  from: Instant;
  to: Instant;
}

/** UTF-16 offsets into a text; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

/** Pixels from the top left corner of the upright picture. */
export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

/**
 * Why something in a watched folder is not read:
 * - `format`: a picture in a format that is not read, such as BMP, SVG or a camera's raw file
 * - `not_permitted`: a file or a folder that may not be read or entered
 * - `link`: a symbolic link to a picture or a folder
 * - `unreachable`: a watched folder that is unplugged, or anything that its disk fails to give
 * - `not_a_picture`: any other file, such as a document or a video
 */
export const PASSED_OVER_REASONS = [
  'format',
  'not_permitted',
  'link',
  'unreachable',
  'not_a_picture',
] as const;
export type PassedOverReason = (typeof PASSED_OVER_REASONS)[number];

export interface PassedOver {
  reason: PassedOverReason;
  /** A folder counts as one, since what it holds is not known. */
  count: number;
  /** A few paths from the watched folder. Where there are several, each starts with its folder's name. */
  examples: string[];
}

/** A screenshot as the photo library lists it. */
export interface Asset {
  id: string;
  name: string;
  /** The album or directory that holds it; empty where the platform has none. */
  folder: string;
  createdAt: Instant;
  /** Changes when the picture is edited. */
  modifiedAt: Instant;
  /** Zero where the library does not know. */
  width: number;
  height: number;
  /** Given where the library is a folder. */
  file?: {
    size: number;
    /** Changes whenever the path may have come to hold other bytes. */
    stamp: string;
    /** Follows the file through renames and edits in place. Null where the disk has no such mark. */
    serial: string | null;
  };
}

/** Where the photo library has a picture now, and which version of it. */
export interface PictureRef {
  id: string;
  /** Changes whenever the picture may have. */
  stamp: string;
}

/** A picture as it is handed to others. */
export interface NamedPicture extends PictureRef {
  name: string;
}

/** All that helps to know a picture again. It holds none of its text. */
export interface Fingerprint extends Omit<Asset, 'id' | 'folder' | 'file'>, Look {
  assetId: string;
  /** Of a file's bytes. */
  hash: string | null;
  /** A hash of what names the one file or asset, whatever it holds by now. */
  origin: string | null;
}

/** What a picture shows, as hashes. Both are null until it has been read. */
export interface Look {
  /** Equal where the size, the visual hash and the text are. */
  digest: string | null;
  /** Close where two pictures show much the same. */
  sketch: string | null;
}

/** `copy`: cleared away as a duplicate. `dismissed`: Clean up is not to suggest it. */
export const CLEANUP_MARKS = ['copy', 'dismissed'] as const;
export type CleanupMark = (typeof CLEANUP_MARKS)[number];

/** All that the user made of one screenshot. */
export interface Choices {
  note: string;
  category: Category | null;
  reviewState: ReviewState;
  /** The corrected total, as `42.50 USD`. */
  total: string | null;
  cleanup: CleanupMark | null;
  removed: boolean;
  reminders: { id: string; fireAt: Instant; note: string }[];
  collectionIds: string[];
  /**
   * When each was last chosen, under a field's name, `reminder:<id>`, `collection:<id>` or
   * `note:<the library that wrote it>`. A date outlives what was cancelled or taken out.
   */
  dates: Record<string, Instant>;
}

export interface RecognizedLine {
  text: string;
  frame: Frame;
  /** From 0 to 1, where the engine gives one. */
  confidence?: number;
}

export interface Barcode {
  value: string;
  frame: Frame | null;
}

/** What a recogniser saw, in no particular order. */
export interface Recognition {
  width: number;
  height: number;
  lines: RecognizedLine[];
  barcodes: Barcode[];
  /** A perceptual hash in hex, which tells pictures apart where their text cannot. */
  visualHash: string | null;
}

/** A stretch of a page's text, and where it stands on the picture. */
export interface PlacedLine extends Span {
  frame: Frame;
}

/** A barcode's payload, and the stretch of the page's text that spells it out. */
export interface PlacedCode extends Span {
  value: string;
}

/** All that is kept of a recognition. Everything computed can be rebuilt from it. */
export interface Page {
  text: string;
  lines: PlacedLine[];
  codes: PlacedCode[];
}

/** `wifi` (a network's password) and `flight` come from barcodes only. */
export type DetailKind =
  'price' | 'date' | 'address' | 'order_number' | 'link' | 'phone' | 'wifi' | 'flight';

export interface Detail extends Span {
  kind: DetailKind;
  /** Always the text between `start` and `end`. */
  raw: string;
  /**
   * `42.50 USD`; `2027-01-08` or `2027-01-08T14:30` in local time; E.164; a link with its scheme;
   * an order number without its label; an address on one line.
   */
  normalized: string;
  /** Set on the one price that is the amount to pay. */
  isTotal?: boolean;
}

export interface Secret extends Span {
  /**
   * - `code`: a one-time code for signing in or verifying, worthless within the hour, and nothing else.
   * - `pin`: any other short code: of a card, a door or a locker, or one whose purpose is not said.
   * - `card`: a payment card's number or CVV, or a gift card's code.
   * - `recovery`: a recovery code or a seed phrase.
   * - `key`: an API key, a token, or a private, setup or licence key.
   */
  kind: 'code' | 'pin' | 'password' | 'card' | 'recovery' | 'key';
}

/** An exact amount, in the currency's smallest unit. */
export interface Money {
  minor: number;
  currency: string;
}

/** What the rules make of a page. */
export interface Analysis {
  language: Language;
  details: Detail[];
  secrets: Secret[];
  category: Category;
  /** Never holds a secret. */
  title: string | null;
  summary: string | null;
}
