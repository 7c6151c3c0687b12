import { writeFile } from 'node:fs/promises';
import { chromium, test, type LaunchOptions } from '@playwright/test';
import sharp from 'sharp';
import { sessionState } from '.';
import type { Player } from './players';

const [WIDTH, HEIGHT] = [640, 480];

/** The player in a browser of their own, whose camera sees this picture. The caller closes the browser. */
export async function openWithCamera(picture: Buffer, player: Player, url: string, launch: LaunchOptions) {
  const brightness = await sharp(picture)
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'white' })
    .flatten({ background: 'white' })
    .extractChannel(0)
    .raw()
    .toBuffer();
  const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  const film = test.info().outputPath('camera.y4m');
  await writeFile(film, [Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`), brightness, noColour]);

  const browser = await chromium.launch({
    ...launch,
    args: ['--use-fake-ui-for-media-stream', '--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${film}`],
  });
  const context = await browser.newContext({ storageState: sessionState(new URL(url).origin, player) });
  const page = await context.newPage();
  await page.goto(url);
  return { browser, page };
}
