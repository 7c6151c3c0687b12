import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, screenshot, test } from './support';
import { runningMatch } from './support/court';

async function pick(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Pick photo' }).click();
  await (await chooser).setFiles({ name: 'court.png', mimeType: 'image/png', buffer });
}

test('Summary shows the workout, and shares a photo with the result over it', async ({ signUp, openAs }) => {
  const lena = await signUp('Lena');
  const guests = ['{{Zoë}}', '"Ñandú"', "<b>O'Šé\\N"].map((guestName, index) => ({ slot: (index + 2) as 2, guestName }));
  const { id, params, play } = await runningMatch(lena, { setsToWin: 1, players: [{ slot: 1, userId: lena.id }, ...guests] });
  await play('BBBB' + 'A'.repeat(24));
  await lena.api('POST /matches/:id/finish', { params, body: {} });
  await lena.api('PUT /matches/:id/workout', { params, body: { durationSec: 5040, kcal: 520, avgHr: 131, maxHr: 172 } });

  const page = await openAs(lena, `/match/${id}`, { deviceScaleFactor: 3 });
  await expect(page.getByTestId('workout')).toContainText(/1.h.24.min.*520.*131.*172/);
  await page.getByTestId('workout').scrollIntoViewIfNeeded();
  await screenshot(page, 'workout');
  await page.getByRole('button', { name: 'Share photo' }).click();
  await expect(page.getByTestId('result-picture')).toContainText('Lena · {{Zoë}}6–1"Ñandú" · <b>O\'Šé\\N');

  await pick(page, Buffer.from('not a picture'));
  await expect(page.getByRole('alert')).toContainText('couldn’t be read');
  const red = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1600, height: 900 });
    const pen = Object.assign(canvas.getContext('2d')!, { fillStyle: 'white' });
    pen.fillRect(0, 0, 1600, 900);
    Object.assign(pen, { fillStyle: 'red' }).arc(800, 330, 250, 0, 7);
    pen.fill();
    return canvas.toDataURL().split(',')[1]!;
  });
  await pick(page, Buffer.from(red, 'base64'));
  await expect(page.getByRole('img', { name: 'Your photo' })).toBeAttached();
  await expectAccessible(page);
  await screenshot(page, 'photo');

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  expect((await download).suggestedFilename()).toMatch(/^padel-\d{4}-\d\d-\d\d\.jpg$/);
  const jpeg = await readFile(await (await download).path());
  if (process.env.SCREENSHOTS) await (await download).saveAs(`${process.env.SCREENSHOTS}/result.jpg`);
  const drawn = await page.evaluate(async (base64) => {
    const image = await createImageBitmap(await (await fetch(`data:image/jpeg;base64,${base64}`)).blob());
    const pen = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
    pen.drawImage(image, 0, 0);
    const bright = (x: number, y: number) => [...pen.getImageData(x, y, 1, 1).data.slice(0, 3)].map((value) => value > 128);
    return { size: [image.width, image.height], photo: bright(540, 500), band: bright(1050, 1320) };
  }, jpeg.toString('base64'));
  expect(drawn).toEqual({ size: [1080, 1350], photo: [true, false, false], band: [false, false, false] });
});
