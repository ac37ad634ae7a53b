import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';

test('a search scrolls the fish list back to its best match', async ({ page }) => {
  await openApp(page, { network: 'offline' });
  await page.getByRole('tab', { name: 'Fish' }).click();
  const firstRow = page.getByRole('button', { name: /^Dusky grouper/ });
  await firstRow.hover();
  await page.mouse.wheel(0, 3000);
  await expect(firstRow).not.toBeInViewport();

  await page.getByRole('searchbox', { name: 'English, Greek or Latin name' }).fill('seabream');

  await expect(page.getByRole('button', { name: /^White seabream/ })).toBeInViewport({ ratio: 1 });
});
