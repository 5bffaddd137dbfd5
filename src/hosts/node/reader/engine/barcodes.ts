import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import type { Barcode } from '@/core/api/model';
import type { LoadFile } from './files';
import { toFile, type Gray } from './gray';

export async function loadBarcodeReader(
  load: LoadFile,
): Promise<(gray: Gray) => Promise<Barcode[]>> {
  await prepareZXingModule({
    overrides: { wasmBinary: (await load('zxing.wasm')).buffer },
    fireImmediately: true,
  });
  return async (gray) => {
    const found = await readBarcodes(toFile(gray), {
      formats: ['QRCode', 'Aztec', 'PDF417', 'DataMatrix', 'Code128', 'EAN13', 'UPCA'],
      textMode: 'Plain',
      // A screen shows its bars upright, and square codes read at any angle. Turning takes twice the time.
      tryRotate: false,
    });
    return found.map(({ text, position }) => {
      const corners = Object.values(position);
      const [xs, ys] = [corners.map(({ x }) => x), corners.map(({ y }) => y)];
      const [x, y] = [Math.min(...xs), Math.min(...ys)];
      return {
        value: text,
        frame: { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y },
      };
    });
  };
}
