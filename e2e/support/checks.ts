import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const CONTROLS = [
  'button',
  'a[href]',
  'input',
  'textarea',
  ...['button', 'link', 'tab', 'radio', 'checkbox', 'switch'].map((role) => `[role=${role}]`),
];

/** Axe finds nothing, and every control that is shown is large enough for a thumb. */
export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).options({ preload: false }).setLegacyMode().analyze();
  expect(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 240)}`))).toEqual([]);

  const tooSmall = await page.locator(CONTROLS.join()).evaluateAll((controls) =>
    controls
      .filter((control): control is HTMLElement => control instanceof HTMLElement && control.checkVisibility())
      .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
      .map((control) => `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth}×${control.offsetHeight}`),
  );
  expect(tooSmall).toEqual([]);
}

/** Saves a picture of the page when SCREENSHOTS names a folder. */
export async function screenshot(page: Page, name: string) {
  if (!process.env.SCREENSHOTS) return;
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({ path: join(process.env.SCREENSHOTS, `${name}.png`) });
}
