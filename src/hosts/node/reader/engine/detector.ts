import { cropOf, heightOf, resize, widthOf, type Box, type Gray } from './gray';
import type { Network } from './onnx';

/** A line of text at any slant: its middle, its extent and the angle of its baseline. */
export interface Slanted {
  x: number;
  y: number;
  length: number;
  thickness: number;
  angle: number;
}

type Point = readonly [x: number, y: number];

/** The network sees a phone's picture this wide. A desktop's text does not grow with its width. */
const [SHORTER_SIDE, DESKTOP_SCALE] = [608, 0.5];
const [TEXT_ODDS, LINE_ODDS] = [0.3, 0.55];
/** The network marks each line's core, shrunk by this ratio of area to outline. */
const SHRINKAGE = 1.6;
/** Less than this is the unevenness of letters. */
const LEAST_SLANT = 0.07;
/** The network takes about 130 bytes a pixel, and WebAssembly never gives memory back. */
const BAND_PIXELS = 220_000;
/** The network takes sides that are multiples of this. A band sees as much past each of its edges. */
const STRIDE = 32;

/** How likely each pixel is to be text, asked band by band. */
async function oddsOf(network: Network, gray: Gray): Promise<Float32Array> {
  const { width, height } = gray;
  const odds = new Float32Array(width * height);
  const rows = STRIDE * Math.ceil(height / Math.ceil(odds.length / BAND_PIXELS) / STRIDE);
  for (let from = 0; from < height; from += rows) {
    const [top, bottom] = [Math.max(0, from - STRIDE), Math.min(height, from + rows + STRIDE)];
    const { data } = await network(cropOf(gray, { left: 0, top, right: width, bottom }));
    odds.set(data.subarray((from - top) * width, (from - top + rows) * width), from * width);
  }
  return odds;
}

/** The connected areas that are likely text. Clears `odds` as it goes. */
function coresOf(odds: Float32Array, width: number): number[][] {
  const cores: number[][] = [];
  for (let seed = 0; seed < odds.length; seed++) {
    if (odds[seed]! <= TEXT_ODDS) continue;
    const core = [seed];
    let sum = odds[seed]!;
    odds[seed] = 0;
    for (const at of core) {
      for (const next of [
        at % width ? at - 1 : at,
        (at + 1) % width ? at + 1 : at,
        at - width,
        at + width,
      ]) {
        if (!(odds[next]! > TEXT_ODDS)) continue;
        sum += odds[next]!;
        odds[next] = 0;
        core.push(next);
      }
    }
    if (core.length >= 12 && sum / core.length > LINE_ODDS) cores.push(core);
  }
  return cores;
}

function slantOf(points: Point[]): number {
  let [x, y, xx, yy, xy] = [0, 0, 0, 0, 0];
  for (const [px, py] of points)
    [x, y, xx, yy, xy] = [x + px, y + py, xx + px * px, yy + py * py, xy + px * py];
  const count = points.length;
  const angle = Math.atan2(2 * (xy - (x * y) / count), xx - yy - (x * x - y * y) / count) / 2;
  return Math.abs(angle) < LEAST_SLANT ? 0 : angle;
}

function enclose(points: Point[], angle: number, cell: number): Slanted {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const [x, y] of points) {
    const [along, across] = [x * cos + y * sin, y * cos - x * sin];
    [left, right] = [Math.min(left, along), Math.max(right, along)];
    [top, bottom] = [Math.min(top, across), Math.max(bottom, across)];
  }
  const [length, thickness] = [right - left + cell, bottom - top + cell];
  if (angle !== 0 && length < 2.5 * thickness) return enclose(points, 0, cell);
  const growth = (SHRINKAGE * length * thickness) / (length + thickness);
  const [along, across] = [(left + right) / 2, (top + bottom) / 2];
  return {
    x: along * cos - across * sin,
    y: along * sin + across * cos,
    length: length + growth,
    thickness: thickness + growth,
    angle,
  };
}

/** Finds text on photos and maps with PP-OCRv4's detector. Its time goes with the scaled area. */
export async function detectLines(network: Network, gray: Gray, area: Box): Promise<Slanted[]> {
  const scale = Math.min(
    1,
    Math.max(
      gray.width > gray.height ? DESKTOP_SCALE : 0,
      SHORTER_SIDE / Math.min(gray.width, gray.height),
    ),
  );
  const fit = (pixels: number): number =>
    STRIDE * Math.max(1, Math.round((pixels * scale) / STRIDE));
  const [width, height] = [fit(widthOf(area)), fit(heightOf(area))];
  const [across, down] = [widthOf(area) / width, heightOf(area) / height];
  const odds = await oddsOf(network, resize(cropOf(gray, area), width, height));
  return coresOf(odds, width).map((core) => {
    const points = core.map((at): Point => [
      area.left + ((at % width) + 0.5) * across,
      area.top + (Math.floor(at / width) + 0.5) * down,
    ]);
    return enclose(points, slantOf(points), down);
  });
}

/** The line laid level. */
export function straighten(gray: Gray, line: Slanted): Gray {
  const [width, height] = [Math.round(line.length), Math.round(line.thickness)];
  const [cos, sin] = [Math.cos(line.angle), Math.sin(line.angle)];
  const [middleX, middleY] = [Math.round(line.x), Math.round(line.y)];
  const data = new Uint8Array(width * height);
  for (let at = 0; at < data.length; at++) {
    const along = (at % width) - (width >> 1);
    const across = Math.floor(at / width) - (height >> 1);
    const x = Math.max(0, Math.min(gray.width - 2, middleX + along * cos - across * sin));
    const y = Math.max(0, Math.min(gray.height - 2, middleY + along * sin + across * cos));
    const from = Math.floor(y) * gray.width + Math.floor(x);
    const upper = gray.data[from]! * (1 - (x % 1)) + gray.data[from + 1]! * (x % 1);
    const lower =
      gray.data[from + gray.width]! * (1 - (x % 1)) + gray.data[from + gray.width + 1]! * (x % 1);
    data[at] = upper * (1 - (y % 1)) + lower * (y % 1);
  }
  return { width, height, data };
}

export function boxOf({ x, y, length, thickness, angle }: Slanted): Box {
  const [cos, sin] = [Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle))];
  const [across, down] = [
    (length * cos + thickness * sin) / 2,
    (length * sin + thickness * cos) / 2,
  ];
  return {
    left: Math.max(0, Math.round(x - across)),
    top: Math.max(0, Math.round(y - down)),
    right: Math.round(x + across),
    bottom: Math.round(y + down),
  };
}
