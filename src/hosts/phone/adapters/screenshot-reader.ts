import { requireNativeModule } from 'expo';

export interface VisionFinding {
  text: string;
  /** Shares of the band, from its bottom left corner. */
  box: [x: number, y: number, width: number, height: number];
}

/** The app's own iOS module, in modules/screenshot-reader. */
export interface ScreenshotReader {
  /** Rejects with the code `ERR_IN_CLOUD` or `ERR_UNREADABLE`. It never downloads. */
  readBand(
    localIdentifier: string,
    top: number,
    height: number,
  ): Promise<{ lines: VisionFinding[]; barcodes: VisionFinding[]; miniature: number[] }>;
  excludeFromBackup(directoryUri: string): Promise<void>;
}

/** The size of the miniature, in RGBA pixels, that a phone's visual hash is made from. */
export const MINIATURE = { width: 16, height: 32 };

export const screenshotReader = (): ScreenshotReader => requireNativeModule('ScreenshotReader');
