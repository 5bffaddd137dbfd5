// Draws the app's icons into assets/: a viewfinder around lines of text, one of them marked.
import sharp from 'sharp';

const [TEAL, MARKER, WHITE] = ['#08727A', '#FFE27A', '#FFFFFF'];

function sign(scale: number, ink: string, marker: string): string {
  return `<g transform="translate(512 512) scale(${scale})" fill="none" stroke="${ink}" stroke-width="56" stroke-linecap="round">
    ${[0, 90, 180, 270].map((turn) => `<path transform="rotate(${turn})" d="M-290-150v-50a90 90 0 0 1 90-90h50"/>`).join('')}
    <path d="M-140-115h200M-140 115h130"/><path d="M-128 0h256" stroke="${marker}" stroke-width="80"/></g>`;
}

const ground = (radius: number): string =>
  `<rect width="1024" height="1024" rx="${radius}" fill="${TEAL}"/>`;

const ICONS = {
  icon: { size: 1024, drawing: ground(0) + sign(1, WHITE, MARKER) },
  favicon: { size: 96, drawing: ground(220) + sign(1.15, WHITE, MARKER) },
  splash: { size: 512, drawing: ground(512) + sign(0.9, WHITE, MARKER) },
  'adaptive-icon': { size: 1024, drawing: sign(0.68, WHITE, MARKER) },
  'monochrome-icon': { size: 1024, drawing: sign(0.68, WHITE, WHITE) },
  'notification-icon': { size: 96, drawing: sign(1.45, WHITE, WHITE) },
};

for (const [name, { size, drawing }] of Object.entries(ICONS)) {
  const picture = sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${drawing}</svg>`,
    ),
  ).resize(size);
  // The App Store refuses an icon with transparency.
  void (name === 'icon' ? picture.removeAlpha() : picture).toFile(`assets/${name}.png`);
}
