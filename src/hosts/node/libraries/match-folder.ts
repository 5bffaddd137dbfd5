import type { LibraryRecord } from './catalog';
import { picturesAreAt, type Member } from './contents';
import { areAlike, directoriesBeside, identityOf, type Identity } from './directories';

/** A directory as it is now. */
export interface Place {
  path: string;
  identity: Identity;
}

export interface FolderMatch extends Member {
  /**
   * `same`: the place is that folder, wherever it was before. `earlier`: the place was that folder
   * until another directory took over, so the library may hold notes on the pictures of both.
   */
  as: 'same' | 'earlier';
}

type Test = (member: Member, place: Place) => boolean | Promise<boolean>;

/** An inode alone may have been used again. A birth time settles that, or else the pictures do. */
const isSameDirectory: Test = (member, { path, identity }) => {
  const known = member.folder.identity;
  if (known.inode !== identity.inode) return false;
  return (known.bornAt !== null && known.bornAt === identity.bornAt) || picturesAreAt(path, member);
};

/** Looks for a folder's directory under another name, beside each of these paths. */
export async function findRenamed(member: Member, beside: string[]): Promise<Place | null> {
  for (const path of (await Promise.all(beside.map(directoriesBeside))).flat()) {
    const identity = await identityOf(path);
    if (identity && (await isSameDirectory(member, { path, identity }))) return { path, identity };
  }
  return null;
}

const isInPlace = async ({ folder }: Member): Promise<boolean> =>
  areAlike(folder.identity, await identityOf(folder.path));

/** Neither its directory nor its pictures are at its path. */
export const hasLeft = async (member: Member): Promise<boolean> =>
  !(await isInPlace(member)) && !(await picturesAreAt(member.folder.path, member));

const isLost = async (member: Member): Promise<boolean> =>
  (await hasLeft(member)) && !(await findRenamed(member, [member.folder.path]));

const hasSamePath: Test = ({ folder }, { path }) => folder.path === path;

const isUnchanged: Test = (member, place) =>
  hasSamePath(member, place) && areAlike(member.folder.identity, place.identity);

/** A snapshot of a disk has the original's identity, while the original is still in place. */
const hasMovedHere: Test = async (member, place) =>
  (await isSameDirectory(member, place)) && !(await isInPlace(member));

/** If the library has since read a new directory at the old path, that one stays, and this one joins it. */
const isMovedOnItsDisk: Test = async (member, place) =>
  (await hasMovedHere(member, place)) &&
  ((await hasLeft(member)) || picturesAreAt(place.path, member));

const isRestored: Test = (member, place) =>
  hasSamePath(member, place) && picturesAreAt(place.path, member);

const isMovedToAnotherDisk: Test = async (member, place) =>
  (await isLost(member)) && picturesAreAt(place.path, member);

const isMadeAgain: Test = (member, place) => hasSamePath(member, place) && isLost(member);

const wasReadBefore: Test = async (member, place) => {
  const { formerIdentities } = member.folder;
  if (formerIdentities.some((identity) => areAlike(identity, place.identity))) return true;
  if (await hasMovedHere(member, place)) return true;
  return formerIdentities.length > 0 && picturesAreAt(place.path, member, 'lost');
};

/** So too where the app saw its pictures go one by one, in a move to another disk. */
const hasReturned: Test = async (member, place) =>
  (await isLost(member)) &&
  ((await wasReadBefore(member, place)) || picturesAreAt(place.path, member, 'lost'));

/** Surest first. */
const RULES: readonly [Test, FolderMatch['as']][] = [
  [isUnchanged, 'same'],
  [isMovedOnItsDisk, 'same'],
  [isRestored, 'same'],
  [isMovedToAnotherDisk, 'same'],
  [isMadeAgain, 'same'],
  [hasReturned, 'same'],
  [wasReadBefore, 'earlier'],
];

/** The library that knows this directory, if any does. */
export async function matchFolder(
  libraries: readonly LibraryRecord[],
  place: Place,
): Promise<FolderMatch | null> {
  const members = libraries
    .flatMap((library) => library.folders.map((folder) => ({ library, folder })))
    .sort((one, other) => other.folder.since - one.folder.since);
  for (const [fits, as] of RULES)
    for (const member of members) if (await fits(member, place)) return { ...member, as };
  return null;
}
