export const TESSERACT_MODELS = [
  'eng',
  'spa',
  'fra',
  'deu',
  'ita',
  'por',
  'jpn',
  'chi_sim',
  'chi_tra',
  'kor',
] as const;
export type Model = (typeof TESSERACT_MODELS)[number];

export const isEastAsian = (model: Model): boolean => /jpn|kor|chi/.test(model);

export type EngineFile =
  | 'detector.onnx'
  | `${Model}.traineddata`
  | 'tesseract.wasm'
  | 'onnxruntime.wasm'
  | 'paddle.onnx'
  | 'paddle-characters.txt'
  | 'zxing.wasm';

export type LoadFile = (name: EngineFile) => Promise<Uint8Array<ArrayBuffer>>;
