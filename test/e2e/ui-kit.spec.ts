import type { Page } from '@playwright/test';

import { AppPage } from './pages/app.page';
import { SMALL_PHONE_DEVICE } from './support/devices';
import { expect, test } from './support/fixtures';
import { GUEST_DEVICE, openScreen } from './support/guest-device';

test.use(GUEST_DEVICE);

async function setFontSize(page: Page, fontSizePx: number) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Page.enable');
  await devtools.send('Page.setFontSizes', { fontSizes: { standard: fontSizePx } });
}

test('keyboard focus enters each panel, sheet and screen, and returns to its opener', async ({ page, pointer }) => {
  const app = new AppPage(page, pointer);
  await openScreen(page, '/profile');
  await app.getButton(/^Language/).press('Enter');
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Close' })).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(app.getButton(/^Language/)).toBeFocused();

  await page.getByRole('tab', { name: 'Build' }).press('Space');
  await app.getButton('New circuit').press('Enter');
  await expect(app.getButton('Back')).toBeFocused();

  for (const closingKey of ['Escape', 'Enter']) {
    await app.getButton('Parts').press('Enter');
    await expect(page.locator(':focus').getByRole('button', { name: 'Close' })).toBeVisible();
    await app.getButton('Close').press(closingKey);
    await expect(app.getButton('Close')).toBeHidden();
    await expect(app.getButton('Parts')).toBeFocused();
  }

  await app.getButton('Back').press('Enter');
  await expect(app.getButton('New circuit')).toBeFocused();
});

test("text follows the browser's font size, and spacing does not", async ({ page }) => {
  await setFontSize(page, 24);
  await openScreen(page, '/catalog/project');
  await expect(page.getByRole('heading', { name: 'Projects' })).toHaveCSS('font-size', '27px');
  await expect(page.getByRole('heading', { name: 'Projects' })).toHaveCSS('line-height', '36px');
  await expect(page.getByRole('button', { name: 'Back', exact: true })).toHaveCSS('width', '44px');

  await page.getByRole('button', { name: 'Back', exact: true }).tap();
  await expect(page.getByRole('tab').getByText('Learn')).toHaveCSS('font-size', '13.2px');
});

test.describe('in Spanish on a small phone', () => {
  test.use({ ...SMALL_PHONE_DEVICE, locale: 'es' });

  test("a challenge's row headers and title fit at 130%", async ({ page, pointer }) => {
    const app = new AppPage(page, pointer);
    await setFontSize(page, 21);
    await openScreen(page, '/play');
    await app.tapButtons(/^La linterna averiada/, 'Entregar');
    const rowHeader = page.getByRole('rowheader', { name: 'Observado' }).first();
    const lineCount = await rowHeader.evaluate(
      (element) => element.clientHeight / parseFloat(getComputedStyle(element).lineHeight),
    );
    expect(Math.round(lineCount)).toBe(1);

    await app.tapButton('Corregir y reintentar');
    await expect(app.getButton('Ejecutar')).toBeVisible();
    const title = page.getByRole('heading', { name: 'La linterna averiada' });
    const overflow = await title.evaluate((element) => ({
      x: element.scrollWidth - element.clientWidth,
      y: element.scrollHeight - element.clientHeight,
    }));
    expect(overflow).toEqual({ x: 0, y: 0 });
  });
});
