import { expect, test } from '../support/fixtures';

const getItemInputs = app => app.getByRole('textbox', 'List item');
const getItemTexts = app =>
  getItemInputs(app).evaluateAll(inputs => inputs.map(input => input.value));

const getFocusedInput = app => app.screen.locator('textarea:focus');
const listTexts = count => Array.from({ length: count }, (_, index) => `Item ${index + 1}`);

async function scrollToButton(app, name) {
  await app.page.mouse.move(195, 500);
  await expect(async () => {
    await app.page.mouse.wheel(0, 2000);
    await expect(app.getByRole('button', name)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100], timeout: 60_000 });
}

test.beforeEach(async ({ app }) => {
  await app.launch();
  await app.pressButton('New checklist');
});

test('the focus follows Return and Backspace through a checklist', async ({ app, page }) => {
  await expect(getItemInputs(app)).toBeFocused();

  await page.keyboard.type('Eggs\nRice\n');
  await page.keyboard.press('Backspace');
  await page.keyboard.type(' 5 kg');

  expect(await getItemTexts(app)).toEqual(['Eggs', 'Rice 5 kg']);
});

test('the caret is at the start of an item that Return splits off', async ({ app, page }) => {
  await getItemInputs(app).pressSequentially('Eggs C');

  await page.keyboard.press('ArrowLeft');
  await page.keyboard.type('\nVitamin ');

  expect(await getItemTexts(app)).toEqual(['Eggs', 'Vitamin C']);
});

test('the price field takes the focus when its sheet opens', async ({ app }) => {
  await app.enterText('List item', 'Eggs');

  await app.pressButton('Add a price for Eggs');

  await expect(app.getByRole('textbox', 'Price')).toBeFocused();
});

test('Escape does not ask about a price that is already saved', async ({ app, page }) => {
  await app.enterText('List item', 'Eggs');
  await app.pressButton('Add a price for Eggs');
  await app.enterText('Price', '29000');
  await app.pressButton('Save');

  await page.keyboard.press('Escape');
  await app.pressButton('Back');

  await expect(app.getByRole('button', 'Eggs')).toBeVisible();
});

test('a closing sheet does not take the focus back from an item', async ({ app, page }) => {
  await app.enterText('List item', 'Eggs');
  await page.clock.install();
  await app.pressButton('Add a price for Eggs');
  await app.enterText('Price', '29000');
  // The sheet opens fully, and then stays in its exit animation for as long as the clock is paused.
  await page.clock.runFor(1000);
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.keyboard.press('Enter');
  await expect(app.screen.locator('[aria-hidden="true"] [role="dialog"]')).toBeAttached();

  await getItemInputs(app).click();
  await page.clock.runFor(50);
  await page.keyboard.type(' 1 kg');

  expect(await getItemTexts(app)).toEqual(['Eggs 1 kg']);
});

test('the focus follows Return past the rows that the list mounts at first', async ({
  app,
  page,
}) => {
  for (const text of listTexts(15)) {
    await expect(getFocusedInput(app)).toHaveValue('');
    await page.keyboard.type(`${text}\n`);
  }

  await expect.poll(() => getItemTexts(app)).toEqual([...listTexts(15), '']);
});

test('typing after a long paste keeps the last pasted row from taking the focus', async ({
  app,
  page,
}) => {
  await app.enterText('List item', listTexts(60).join('\n'));
  await page.keyboard.type(' kg');

  await scrollToButton(app, 'Add item');

  await expect(getFocusedInput(app)).toHaveValue('Item 1 kg');
});

test.describe('at the end of a long checklist', () => {
  test.beforeEach(async ({ app }) => {
    await app.enterText('List item', listTexts(60).join('\n'));
    await scrollToButton(app, 'Add item');
    await app.pressButton('Add item');
    await expect(getFocusedInput(app)).toHaveValue('');
  });

  test('Backspace moves the focus to the row above', async ({ app, page }) => {
    await page.keyboard.press('Backspace');

    await expect(getFocusedInput(app)).toHaveValue('Item 60');
  });

  test('a paste moves the focus to its last line', async ({ app, page }) => {
    await page.keyboard.insertText('Soap\nTea\nSalt\nOil');

    await expect(getFocusedInput(app)).toHaveValue('Oil');
  });
});
