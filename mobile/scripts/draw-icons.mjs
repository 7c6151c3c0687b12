// Renders every icon of the app from assets/mark.svg.
import { Buffer } from 'node:buffer';
import { mkdir, readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sharp from 'sharp';

const root = join(import.meta.dirname, '..');
const mark = await readFile(join(root, 'assets/mark.svg'), 'utf8');

const GREEN =
  '<linearGradient id="green" x2="1" y2="1"><stop stop-color="#0E7A64"/><stop offset="1" stop-color="#084C3F"/></linearGradient>';

/** `share` is how much of the side the mark takes; without `corner` there is no ground. */
const icons = [
  { file: 'assets/icon.png', size: 1024, share: 68, corner: 0 },
  { file: 'assets/splash.png', size: 512, share: 68, corner: 24 },
  { file: 'assets/favicon.png', size: 64, share: 84, corner: 24 },
  { file: 'assets/android-foreground.png', size: 1024, share: 50 },
  { file: 'assets/android-monochrome.png', size: 432, share: 50, white: true },
  { file: 'public/icons/icon-192.png', size: 192, share: 64, corner: 0 },
  { file: 'public/icons/icon-512.png', size: 512, share: 64, corner: 0 },
];

for (const { file, size, share, corner, white } of icons) {
  const margin = (100 - share) / 2;
  const ground = corner === undefined ? '' : `${GREEN}<rect width="100" height="100" rx="${corner}" fill="url(#green)"/>`;
  const placed = mark.replace('<svg', `<svg x="${margin}" y="${margin}" width="${share}" height="${share}"`);
  const drawing = white ? placed.replace('#C6F24A', '#fff') : placed;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${size}" height="${size}">${ground}${drawing}</svg>`;
  await mkdir(dirname(join(root, file)), { recursive: true });
  // The App Store refuses an icon with an alpha channel.
  const image = sharp(Buffer.from(svg));
  await (corner === 0 ? image.removeAlpha() : image).png({ compressionLevel: 9 }).toFile(join(root, file));
}
