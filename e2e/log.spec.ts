import { readFile } from 'node:fs/promises';

import type { Download, Locator, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

async function openLog(page: Page) {
  await openApp(page, { network: 'offline' });
  await page.getByRole('tab', { name: 'Log' }).click();
}

async function logCatch(page: Page, speciesName: string, weightText: string, note = '') {
  await getButton(page, 'Add a catch').click();
  await getButton(page, speciesName).click();
  await expect(page.getByRole('textbox', { name: 'Length' })).toBeFocused();
  await page.keyboard.type('32');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('textbox', { name: 'Weight' })).toBeFocused();
  await page.keyboard.type(weightText);
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
  await getButton(page, 'Save catch').dblclick();
  await getButton(page, 'Done').click();
}

async function swipeRow(page: Page, row: Locator, distancePx: number) {
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distancePx, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

async function downloadFile(page: Page, buttonName: string): Promise<Download> {
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, buttonName).click()]);
  return download;
}

async function uploadBackup(page: Page, filePath: string) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Restore from a file').click(),
  ]);
  await fileChooser.setFiles(filePath);
}

test.beforeEach(async ({ page }) => {
  await openLog(page);
  await logCatch(page, 'White seabream', '0,55', '=Στη "ξέρα", 12 μ.');
});

test('a swipe deletes a catch, undo restores it, and a deletion survives a reload', async ({ page }) => {
  await logCatch(page, 'Lionfish', '0.4');
  const lionfishRow = getButton(page, /^Lionfish/);

  await swipeRow(page, lionfishRow, -170);
  await getButton(page, 'Delete').click();
  await expect(lionfishRow).toBeHidden();
  await getButton(page, 'Undo').click();
  await expect(page.getByText('4.6 kg left')).toBeVisible();

  await swipeRow(page, lionfishRow, -170);
  await getButton(page, 'Delete').click();
  await expect(lionfishRow).toBeHidden();
  await openLog(page);
  await expect(getButton(page, /^White seabream/)).toBeVisible();
  await expect(lionfishRow).toBeHidden();
});

test('the list shows rows again after its only catch was deleted from the form', async ({ page }) => {
  const row = getButton(page, /^White seabream/);
  await row.click();
  await expect(page.getByRole('heading', { name: 'Edit catch' })).toBeVisible();
  // FlashList estimates new rows from recent heights, and renders none if the estimate rounds below 0.
  const coveredText = page.getByText(/^32\scm/);
  expect(await coveredText.evaluate((element) => element.getBoundingClientRect().height)).toBeGreaterThan(0);
  await getButton(page, 'Delete catch').click();
  await getButton(page, 'Undo').click();
  await expect(row).toBeVisible();

  await row.click();
  await getButton(page, 'Delete catch').click();
  await logCatch(page, 'Lionfish', '0.4');
  await expect(getButton(page, /^Lionfish/)).toBeVisible();
});

test('Undo can be pressed after a double tap on Delete catch', async ({ page }) => {
  await logCatch(page, 'Lionfish', '0.4');
  await getButton(page, /^White seabream/).click();
  await getButton(page, 'Delete catch').dblclick({ delay: 100 });
  await getButton(page, 'Undo').click();
  await expect(getButton(page, /^White seabream/)).toBeVisible();
});

test('a swipe opens a catch for editing', async ({ page }) => {
  await swipeRow(page, getButton(page, /^White seabream/), -170);
  await getButton(page, 'Edit').click();
  await expect(page.getByRole('textbox', { name: 'Weight' })).toHaveValue('0.55');
});

test('a tap closes a swiped row, and the next tap opens the catch', async ({ page }) => {
  const row = getButton(page, /^White seabream/);
  await swipeRow(page, row, -170);
  await row.getByText('0.55 kg').click();
  await expect(getButton(page, 'Edit')).toBeHidden();
  await row.click();
  await expect(page.getByRole('heading', { name: 'Edit catch' })).toBeVisible();
});

test('the CSV downloads as UTF-8 with a byte order mark and an escaped note', async ({ page }) => {
  await getButton(page, 'Export catches').click();
  const download = await downloadFile(page, 'Export CSV');
  expect(download.suggestedFilename()).toBe('bounatsa-catches-2027-07-10.csv');
  expect((await readFile(await download.path(), 'utf8')).split('\r\n')).toEqual([
    expect.stringMatching(/^\uFEFFdate,time,species,/),
    expect.stringContaining(`Σαργός,Diplodus sargus,32,0.55,no,23,ok,,Pissouri Bay,"'=Στη ""ξέρα"", 12 μ."`),
  ]);
});

test('a backup brings the log to an empty phone, once', async ({ page }) => {
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, /Backup/).click();
  const backupPath = await (await downloadFile(page, 'Save a backup')).path();

  await page.evaluate(() => localStorage.clear());
  await openLog(page);
  await getButton(page, 'Restore from a backup').click();
  await uploadBackup(page, backupPath);
  await getButton(page, 'Restore').click();
  await expect(page.getByText('Backup restored')).toBeVisible();
  await uploadBackup(page, backupPath);
  await expect(page.getByText('Nothing to restore')).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(getButton(page, /^White seabream/)).toContainText('=Στη "ξέρα", 12 μ.');
});
