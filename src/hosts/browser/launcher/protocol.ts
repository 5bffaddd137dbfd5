export interface FolderInfo {
  libraryId: string;
  /** The one among the offered keys that fits. */
  key: string;
  name: string;
}

export interface ListedFile {
  /** From the folder, with forward slashes. */
  path: string;
  /** Zero where the file system keeps no such time. */
  bornAt: number;
  modifiedAt: number;
  size: number;
  /** Changes with a write, and with a rename. */
  stamp: string;
  inode: number;
}
