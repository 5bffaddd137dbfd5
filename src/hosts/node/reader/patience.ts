/** Five times what the longest single step, the search for barcodes, was seen to take. */
const MS_A_MEGAPIXEL = 1_500;
const REPORT_MS = 5_000;

/**
 * Decoding a picture and searching it for barcodes are single steps, which on a large one can outlast
 * the core's timeout. So after each step the reading is vouched for, as long as its size warrants.
 */
export async function withPatience<Value>(
  { width, height }: { width: number; height: number },
  onProgress: () => void,
  read: (onStep: () => void) => Promise<Value>,
): Promise<Value> {
  const patience = (MS_A_MEGAPIXEL * width * height) / 1e6;
  let lastStep = performance.now();
  const timer = setInterval(() => {
    if (performance.now() - lastStep < patience) onProgress();
  }, REPORT_MS);
  return read(() => {
    lastStep = performance.now();
    onProgress();
  }).finally(() => clearInterval(timer));
}
