import { expect, test } from '../support/fixtures';

test('a second tab takes over the data once the first is closed', async ({ app, context }) => {
  await app.launch({ hasSampleData: true });
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('open in another tab')).toBeVisible();

  await app.page.close();
  await secondPage.getByRole('button', { name: 'Reload' }).click();

  await expect(secondPage.getByText('Weekly groceries')).toBeVisible();
});

test('Reset in the panel returns to a fresh install', async ({ app, page }) => {
  await app.launch({ hasSampleData: true });

  await page.getByText('Preview controls').click();
  await page.getByRole('button', { name: 'Reset' }).click();

  await expect(app.getByText('No notes yet')).toBeVisible();
});
