import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { PALETTES } from '../mobile/theme/palette';
import { ROOT } from './run';

interface Icon {
  file: string;
  pixels: number;
  /** How much of the mark's 108 units shows. The lorry is 48 wide. */
  span: number;
  ink: string;
  ground?: string;
}

const { marigold, onMarigold } = PALETTES.dark;
const ON_MARIGOLD = { ink: onMarigold, ground: marigold };

const ICONS: Icon[] = [
  { file: 'assets/icon.png', pixels: 1024, span: 70, ...ON_MARIGOLD },
  // Android shows the middle 72 units, in a shape of the launcher's choice.
  { file: 'assets/adaptive-icon.png', pixels: 1024, span: 108, ink: onMarigold },
  { file: 'assets/mark.png', pixels: 1024, span: 108, ink: marigold },
  { file: 'assets/notification.png', pixels: 96, span: 52, ink: '#FFFFFF' },
  { file: 'assets/favicon.png', pixels: 48, span: 56, ...ON_MARIGOLD },
  { file: 'public/icon.png', pixels: 512, span: 76, ...ON_MARIGOLD },
];

const mark = readFileSync(join(ROOT, 'mobile/assets/mark.svg'), 'utf8');
for (const { file, pixels, span, ink, ground } of ICONS) {
  const edge = (108 - span) / 2;
  const drawing = mark.replace(
    /viewBox=".*?" color=".*?"/,
    `viewBox="${edge} ${edge} ${span} ${span}" color="${ink}" width="${pixels}" height="${pixels}"`
  );
  await sharp(Buffer.from(drawing))
    // The App Store refuses an icon with transparency.
    .flatten(ground ? { background: ground } : false)
    .png({ compressionLevel: 9 })
    .toFile(join(ROOT, 'mobile', file));
}
