import { screen } from '@testing-library/react-native';
import { createSeededAdapters, createWallet, getCategoryId } from '../../../../test/factories';
import { createBillReminder } from '../../../../test/reminderFactories';
import { pressButton, renderApp, selectOption, selectTab } from '../../../../test/renderApp';
import { findReminder } from '../../../database/repositories/reminders';

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
});

async function renderBillForm(bill) {
  await createBillReminder(adapters, { id: 'rent', bill });
  await renderApp(adapters);
  await selectTab('Reminders');
  await pressButton(/^Rent,/);
  await pressButton(/^Bill,/);
}

test.each([
  ['Category', 'categoryId'],
  ['Wallet', 'walletId'],
])('"None" under %s clears only %s', async (rowTitle, fieldName) => {
  const categoryId = await getCategoryId(adapters, 'Housing');
  const { id: walletId } = await createWallet(adapters);
  await renderBillForm({ categoryId, walletId });

  await pressButton(new RegExp(`^${rowTitle},`));
  await selectOption('None, Choose when paying');
  await pressButton('Done');
  await pressButton('Save reminder');

  const { bill } = await findReminder(adapters.database, 'rent');
  expect(bill).toMatchObject({ categoryId, walletId, [fieldName]: null });
});

test('"None" is selected for a bill without a category', async () => {
  await renderBillForm({ categoryId: null });

  await pressButton('Category, None');

  expect(screen.getByRole('radio', { name: 'None, Choose when paying' })).toBeChecked();
});
