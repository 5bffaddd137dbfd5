import { createCanvas } from '@napi-rs/canvas';
import { setType } from './canvas';

/** A tight crop of some lines of text, as a PNG. */
export function drawText(
  text: string,
  { size = 40, color = '#111', ground = '#fff', pitch = 1.8 } = {},
): Promise<Buffer> {
  const lines = text.split('\n');
  const canvas = createCanvas(900, Math.round(size * (pitch * (lines.length - 1) + 6)));
  const context = canvas.getContext('2d');
  context.fillStyle = ground;
  context.fillRect(0, 0, canvas.width, canvas.height);
  setType(context, { size, color });
  lines.forEach((line, row) => context.fillText(line, 40, size * (pitch * row + 3)));
  return canvas.encode('png');
}
