/** Where the program lies, and where it keeps the user's things. */
export interface Locations {
  /** The directory of all libraries. */
  catalog: string;
  /** The directory of the secret. */
  config: string;
  /** A file of the built program. */
  built(path: string): string;
}
