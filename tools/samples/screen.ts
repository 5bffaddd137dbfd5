import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import { barcodeOf, setType, type Type } from './canvas';

const [WIDTH, HEIGHT, DENSITY, SIDE] = [390, 844, 2.5, 20];
const THEMES = {
  light: { ground: '#F4F4F6', card: '#FFFFFF', text: '#16171B', faint: '#686B75' },
  dark: { ground: '#0E0F12', card: '#202228', text: '#F2F3F5', faint: '#A0A4AE' },
};

type Palette = (typeof THEMES)['light'] & { brand: string };

interface Pen extends Palette {
  context: SKRSContext2D;
  write(text: string, at: [x: number, y: number], type: Type): void;
  plate(
    box: [x: number, y: number, width: number, height: number],
    color: string,
    radius?: number,
  ): void;
}

/** Draws a part of a screen from the top down, and answers with the height that it took. */
export type Block = (pen: Pen) => number | Promise<number>;

export const banner =
  (small: string, large: string, under: string): Block =>
  (pen) => {
    pen.plate([SIDE, 0, WIDTH - 2 * SIDE, 150], pen.brand, 22);
    pen.write(small, [40, 34], { size: 15, color: 'white' });
    pen.write(large, [40, 76], { size: 30, color: 'white', bold: true });
    pen.write(under, [40, 118], { size: 16, color: 'white' });
    return 150;
  };

export const heading =
  (title: string, under = ''): Block =>
  (pen) => {
    pen.write(title, [SIDE, 22], { size: 27, color: pen.text, bold: true });
    pen.write(under, [SIDE, 56], { size: 15, color: pen.faint });
    return under ? 70 : 40;
  };

export const lines =
  (...texts: string[]): Block =>
  (pen) => {
    texts.forEach((text, row) =>
      pen.write(text, [SIDE, 14 + 27 * row], { size: 16, color: pen.text }),
    );
    return 27 * texts.length;
  };

export const table =
  (...rows: [label: string, value: string, strong?: true][]): Block =>
  (pen) => {
    pen.plate([SIDE, 0, WIDTH - 2 * SIDE, 44 * rows.length + 16], pen.card);
    rows.forEach(([label, value, bold], row) => {
      const size = bold ? 19 : 16;
      pen.write(label, [38, 30 + 44 * row], { size, bold, color: bold ? pen.text : pen.faint });
      pen.write(value, [WIDTH - 38, 30 + 44 * row], {
        size,
        bold,
        color: pen.text,
        align: 'right',
      });
    });
    return 44 * rows.length + 16;
  };

export const bubble =
  (from: 'me' | 'them', ...texts: string[]): Block =>
  (pen) => {
    const type = { size: 17, color: from === 'me' ? 'white' : pen.text };
    setType(pen.context, type);
    const width = Math.max(...texts.map((text) => pen.context.measureText(text).width)) + 32;
    const left = from === 'me' ? WIDTH - SIDE - width : SIDE;
    pen.plate([left, 0, width, 26 * texts.length + 20], from === 'me' ? pen.brand : pen.card, 20);
    texts.forEach((text, row) => pen.write(text, [left + 16, 23 + 26 * row], type));
    return 26 * texts.length + 16;
  };

export const button =
  (label: string): Block =>
  (pen) => {
    pen.plate([SIDE, 0, WIDTH - 2 * SIDE, 52], pen.brand, 26);
    pen.write(label, [WIDTH / 2, 26], { size: 17, color: 'white', bold: true, align: 'center' });
    return 52;
  };

export const code =
  (...barcode: Parameters<typeof barcodeOf>): Block =>
  async (pen) => {
    const image = await barcodeOf(...barcode);
    const width = image.width > 1.5 * image.height ? 320 : 180;
    const height = (width * image.height) / image.width;
    pen.plate([(WIDTH - width) / 2 - 12, 0, width + 24, height + 24], 'white');
    pen.context.drawImage(image, (WIDTH - width) / 2, 12, width, height);
    return height + 24;
  };

/** Hills under a sun, in place of a photo. */
export const landscape =
  (sky: string, ...hills: string[]): Block =>
  (pen) => {
    const { context } = pen;
    pen.plate([SIDE, 0, WIDTH - 2 * SIDE, 200], sky, 22);
    context.clip();
    pen.plate([260, 30, 52, 52], '#FFF6D8', 26);
    hills.forEach((color, depth) => {
      context.beginPath();
      context.moveTo(0, 200);
      for (let x = 0; x <= WIDTH; x += 3)
        context.lineTo(x, 100 + 32 * depth + 22 * Math.sin(x / (48 + 16 * depth) + 2 * depth));
      context.lineTo(WIDTH, 200);
      context.fillStyle = color;
      context.fill();
    });
    return 200;
  };

export interface Scene {
  blocks: Block[];
  theme?: keyof typeof THEMES;
  brand?: string;
  /** In points, for a scrolling capture. */
  height?: number;
}

/** Draws a phone's screen as a PNG. */
export async function drawScreen({
  blocks,
  theme = 'light',
  brand = '#2456C9',
  height = HEIGHT,
}: Scene): Promise<Buffer> {
  const canvas = createCanvas(WIDTH * DENSITY, height * DENSITY);
  const context = canvas.getContext('2d');
  const pen: Pen = {
    ...THEMES[theme],
    brand,
    context,
    write(text, at, type) {
      setType(context, type);
      if (text) context.fillText(text, ...at);
    },
    plate(box, color, radius = 16) {
      context.beginPath();
      context.roundRect(...box, radius);
      context.fillStyle = color;
      context.fill();
    },
  };
  context.scale(DENSITY, DENSITY);
  pen.plate([0, 0, WIDTH, height], pen.ground, 0);
  pen.write('9:41', [34, 26], { size: 15, color: pen.text, bold: true });
  pen.plate([336, 20, 24, 12], pen.text, 4);
  pen.plate([130, height - 14, 130, 5], pen.faint, 3);
  context.translate(0, 62);
  for (const block of blocks) {
    context.save();
    const taken = await block(pen);
    context.restore();
    context.translate(0, taken + 18);
  }
  return canvas.encode('png');
}
