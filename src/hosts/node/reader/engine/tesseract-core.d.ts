declare module 'tesseract.js-core/tesseract-core-simd-lstm.js' {
  interface BaseApi {
    Init(directory: null, model: string, engineMode: number): number;
    SetVariable(name: string, value: string): boolean;
    /** Takes the picture in the file `/input`. */
    SetImageFile(orientation: number, angle: number): number;
    GetUTF8Text(): string;
    GetTSVText(page: number): string;
  }

  export default function createCore(options: {
    wasmBinary: Uint8Array;
    printErr(): void;
  }): Promise<{
    TessBaseAPI: new () => BaseApi;
    FS: { writeFile(path: string, bytes: Uint8Array): void; unlink(path: string): void };
  }>;
}
