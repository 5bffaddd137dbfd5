export function createFileReader(): any {
  return { concurrency: 1, close() {} };
}
