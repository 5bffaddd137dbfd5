import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { ErrorCode, Purchase } from 'expo-iap';
import type { AssetMetadata } from 'expo-media-library';
import type { NotificationRequest, NotificationResponse } from 'expo-notifications';
import { Platform } from 'react-native';
import type { RecognizedLine } from '@/core/api/model';
import type { NotificationPermission, PhotoAccess } from '@/core/api/ports';
import { createSignal, type Signal } from '@/core/rules/signal';
import { recognitionOf } from '../ports/recognizer';

export const IOS = Platform.OS === 'ios';

export interface Picture extends Pick<
  AssetMetadata,
  'id' | 'filename' | 'creationTime' | 'modificationTime'
> {
  /** Android goes by the path, iOS by the flag. */
  path: string;
  isScreenshot: boolean;
  width: number;
  height: number;
  lines: RecognizedLine[];
  barcodes: (string | null)[];
  inCloud?: boolean;
  /** Under limited access. */
  selected?: boolean;
}

function newPhone() {
  const home = mkdtempSync(join(tmpdir(), 'fake-phone-'));
  for (const directory of ['document', 'cache']) mkdirSync(join(home, directory));
  return {
    home,
    pictures: new Map<string, Picture>(),
    taken: 0,
    /** The pictures whose pixels anything asked for. */
    opened: new Set<string>(),
    /** By what factor each resizing made a picture narrower. */
    shrinkings: [] as number[],
    libraryChanges: createSignal(),
    access: 'undetermined' as PhotoAccess,
    /** What the user answers to the system's prompts. */
    agrees: true,
    preferences: new Map<string, string>(),
    notifying: 'undetermined' as NotificationPermission,
    exactAlarms: false,
    scheduled: new Map<string, { request: NotificationRequest; due: number }>(),
    shown: new Map<string, NotificationRequest>(),
    responses: createSignal<NotificationResponse>(),
    lastResponse: null as NotificationResponse | null,
    online: true,
    storeConnected: false,
    /** How the next purchase ends. */
    checkout: 'purchased' as 'purchased' | `${ErrorCode}`,
    purchases: [] as Purchase[],
    finished: new Set<string>(),
    purchaseUpdates: createSignal<Purchase>(),
    purchaseErrors: createSignal<Error & { code: ErrorCode }>(),
    shared: [] as Uint8Array[],
    events: [] as object[],
  };
}

/** All that the fakes of the native modules know. */
export const phone = newPhone();

export const removePhone = (): void => rmSync(phone.home, { recursive: true, force: true });

export function resetPhone(): void {
  removePhone();
  Object.assign(phone, newPhone());
}

export function takePicture(text: string, more: Partial<Picture> = {}): string {
  const number = ++phone.taken;
  const id = IOS ? `ph://${number}/L0/001` : `content://media/external/images/media/${number}`;
  const time = Date.now() - 1000 + number;
  const file = { id, filename: `IMG_${number}.png`, creationTime: time, modificationTime: time };
  phone.pictures.set(id, {
    ...file,
    ...recognitionOf(text),
    barcodes: [],
    path: 'Pictures/Screenshots',
    isScreenshot: true,
    ...more,
  });
  phone.libraryChanges.send();
  return id;
}

export const coded = <Code extends string>(
  code: Code,
  message: string = code,
): Error & { code: Code } => Object.assign(new Error(message), { code });

export const subscribe = <Value>(
  signal: Signal<Value>,
  listener: (value: Value) => void,
): { remove(): void } => ({ remove: signal.listen(listener) });
