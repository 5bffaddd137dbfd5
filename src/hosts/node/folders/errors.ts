const hasCode =
  (...codes: string[]) =>
  (error: unknown): boolean =>
    codes.includes((error as NodeJS.ErrnoException).code ?? '');

export const isMissing = hasCode('ENOENT', 'ENOTDIR');
export const isDenied = hasCode('EACCES', 'EPERM');
/** Linux says "no space" when its watches are used up, and "too many files" when its watchers are. */
export const isWatchLimit = hasCode('ENOSPC', 'EMFILE');
