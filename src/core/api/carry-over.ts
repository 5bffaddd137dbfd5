import type { Result } from './faults';
import type { OnProgress } from './library';
import type { Asset } from './model';
import type { DatabaseFile, Preferences } from './ports';

/** A library that is to become part of the open one. */
export interface OtherLibrary {
  database: DatabaseFile;
  preferences: Preferences;
  /** Its user had allowed it to read the pictures. */
  hadAccess: boolean;
  /** What the open library calls the place of one of the other's pictures. */
  placeHere(assetId: string): Pick<Asset, 'id' | 'folder'>;
}

/** `set_aside` keeps a damaged database as a file, and merges only the settings and the purchase. */
export const CARRY_WAYS = ['bring', 'bring_despite_deletion', 'set_aside'] as const;
export type CarryWay = (typeof CARRY_WAYS)[number];

export type CarryRefusal = 'deleted_since' | 'in_use' | 'unverified';

export interface CarryReport {
  /** The directory that now holds the library's damaged databases, if it had any. */
  damagedIn: string | null;
}

/** A library that an earlier version left in this browser. After a refusal or a fault it is still there. */
export interface EarlierLibrary {
  carry(way: CarryWay, onProgress: OnProgress): Promise<Result<CarryReport, CarryRefusal>>;
  erase(): Promise<Result<null, 'in_use'>>;
}
