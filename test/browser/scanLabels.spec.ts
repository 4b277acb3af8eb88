import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { CARD_BACK_CODES } from '../../src/data/cardBacks';
import { PAPERS, type Paper } from '../../src/services/scanning/labelSheet';
import { expect, expectAccessible, openApp, openTab, shot, tap, test } from './fixtures';

const POINTS_PER_MM = 72 / 25.4;

async function printedHtml(page: Page, paper: Paper): Promise<string> {
  await page.getByRole('radio', { name: paper }).click();
  await tap(page, 'Print');
  return (await page.waitForFunction(() => printed.pop())).jsonValue();
}

test('The label sheet decodes in full, on A4 and on Letter', async ({ page, browser }) => {
  prepareZXingModule({
    overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')) },
  });
  await page.addInitScript(() => {
    window.printed = [];
    window.print = () => window.top.printed.push(window.frameElement.srcdoc);
  });
  await openApp(page);
  await openTab(page, 'Settings');
  await tap(page, 'Print card labels');
  await shot(page, 'labels');
  await page.getByRole('checkbox', { name: 'Crowdfunded printing' }).click();
  await expect(page.getByText(`${CARD_BACK_CODES.length} labels`)).toBeVisible();
  await expectAccessible(page);

  const a4 = await printedHtml(page, 'A4');
  const letter = await printedHtml(page, 'Letter');
  expect(letter === a4.replace('size: A4', 'size: Letter')).toBe(true);

  const sheet = await browser.newPage({ viewport: { width: 794, height: 1056 }, deviceScaleFactor: 1.5 });
  for (const [paper, html] of Object.entries({ A4: a4, Letter: letter })) {
    await sheet.setContent(html);
    // A page too long for its paper would spill onto another.
    const pdf = (await sheet.pdf({ preferCSSPageSize: true })).toString('latin1');
    const widths = [...pdf.matchAll(/\/MediaBox \[0 0 ([\d.]+)/g)].map(([, points]) =>
      Math.round(points / POINTS_PER_MM),
    );
    expect(widths).toEqual(
      Array(await sheet.locator('section').count()).fill(Math.round(PAPERS[paper].widthMm)),
    );
  }

  const decoded = [];
  for (const printedPage of await sheet.locator('section').all()) {
    const symbols = await readBarcodes(await printedPage.screenshot(), { formats: ['QRCode'] });
    decoded.push(...symbols.map(({ text }) => text));
  }
  expect(decoded.sort()).toEqual(CARD_BACK_CODES.map(({ code }) => code).sort());
  await sheet.close();
});
