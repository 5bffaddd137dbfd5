import type { Instant, Locales, NamedPicture, PictureRef } from './model';
import type { Unsubscribe } from './ports';

export interface CalendarEvent {
  title: string;
  start: Instant;
  end: Instant;
  allDay: boolean;
}

export interface PickedFile {
  name: string;
  size: number;
  /** Fewer bytes than asked for only at the file's end. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** Adds bytes to the end of a file that is being saved. */
export type WriteChunk = (chunk: Uint8Array) => Promise<void>;

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** Writes the whole content. If it rejects, the user is handed nothing. */
  fill(write: WriteChunk): Promise<void>;
}

export interface AppLock {
  /** `unavailable` when the device has no passcode, which must not lock the user out. */
  authenticate(prompt: string): Promise<'passed' | 'refused' | 'unavailable'>;
  hideInSwitcher(hidden: boolean): Promise<void>;
}

/** What the screens need from the phone or the browser that shows them. The core never sees it. */
export interface Device {
  readonly appVersion: string;
  locales(): Locales;
  pictureUri(picture: PictureRef, size: 'thumbnail' | 'full'): string;
  sharePictures(pictures: readonly NamedPicture[]): Promise<void>;
  copy(text: string): Promise<void>;
  /** Takes http, https and tel addresses. */
  openUrl(url: string): Promise<void>;
  openMaps(address: string): Promise<void>;
  /** Hands the event to the user. Whether they saved it is not known. */
  offerEvent(event: CalendarEvent): Promise<void>;
  /** Hands a file to the user: the share sheet, or a download. */
  saveFile(file: OutgoingFile): Promise<void>;
  pickFile(): Promise<PickedFile | null>;
  haptic(kind: 'selection' | 'success'): void;
  onForegroundChange(listener: (inForeground: boolean) => void): Unsubscribe;
  openSettings?(): Promise<void>;
  readonly lock?: AppLock;
}
