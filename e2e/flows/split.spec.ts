import { expect, test } from '../support/fixtures';

test('a receipt is typed with Return alone, and then assigned in the list', async ({ app }) => {
  async function submitFocusedField(label, text) {
    await expect(app.getByRole('textbox', label)).toBeFocused();
    await app.page.keyboard.type(`${text}\n`);
  }
  await app.launch();
  await app.selectTab('Tools');
  await app.pressButton(/^Split Bill/);
  await app.selectTab('By item');
  await app.pressButton('Add item');

  await submitFocusedField('Item name', 'Soto');
  await submitFocusedField('Price', '20000');
  await submitFocusedField('Item name', 'Sate');
  await submitFocusedField('Price', '40000');
  await app.pressButton('Done');
  await app.getByRole('checkbox', 'Soto: Me').click();
  await app.getByRole('checkbox', 'Sate: Person 2').click();

  await expect(app.getByRole('button', 'Me, Rp20,000')).toBeVisible();
  await expect(app.getByRole('button', 'Person 2, Rp40,000')).toBeVisible();
});
