import { screen } from '@testing-library/react-native';
import { payBill } from '../../../../test/bills';
import {
  createSeededAdapters,
  createWallet,
  getBalances,
  getCategoryId,
} from '../../../../test/factories';
import { startReminder } from '../../../../test/reminderEditor';
import { createBillReminder } from '../../../../test/reminderFactories';
import {
  enterText,
  pressButton,
  renderApp,
  selectOption,
  selectTab,
  suspendApp,
} from '../../../../test/renderApp';
import { renderWalletTab } from '../../../../test/walletFlows';
import { updateRow } from '../../../database/sql';
import { DAY_MS } from '../../../domain/localTime';
import { deleteCategory } from '../../../services/categories';

let adapters;
let bank;
let housingId;

beforeEach(async () => {
  adapters = await createSeededAdapters();
  bank = await createWallet(adapters);
  housingId = await getCategoryId(adapters, 'Housing');
});

const queryPayButton = () => screen.queryByRole('button', { name: 'Mark as paid, Rent' });

test('a bill from the editor can be paid although notifications are denied', async () => {
  adapters.notifications.permissionResponse = 'denied';
  await renderApp(adapters);
  await startReminder('Rent');
  await pressButton('Bill, None');
  await enterText('Amount', '750000');
  await pressButton(/^Category,/);
  await selectOption('Housing');
  await pressButton(/^Wallet,/);
  await selectOption('Bank');
  await pressButton('Attach bill');
  await pressButton('Save reminder');

  await selectTab('Wallet');
  await payBill();

  expect(await getBalances(adapters)).toEqual({ Cash: 0, Bank: -750_000 });
});

test('the amount of an overdue one-time bill is edited from its row', async () => {
  await createBillReminder(adapters, { repeat: 'none' });
  await renderWalletTab(adapters);
  await suspendApp(adapters, DAY_MS);

  await pressButton(/^Rent, Overdue/);
  await pressButton(/^Bill,/);
  await enterText('Amount', '1600000');
  await pressButton('Done');
  await pressButton('Save reminder');

  expect(
    screen.getByRole('button', { name: 'Rent, Overdue · Yesterday, Rp1,600,000' }),
  ).toBeOnTheScreen();
});

describe('a monthly bill due today', () => {
  beforeEach(() =>
    createBillReminder(adapters, { bill: { categoryId: housingId, walletId: bank.id } }),
  );

  test('is settled by saving its expense', async () => {
    await renderWalletTab(adapters);

    await payBill();

    expect(queryPayButton()).toBeNull();
    expect(await getBalances(adapters)).toEqual({ Cash: 0, Bank: -1_500_000 });
  });

  test('stays due when the editor is cancelled', async () => {
    await renderWalletTab(adapters);

    await pressButton('Mark as paid, Rent');
    await pressButton('Close');

    expect(queryPayButton()).toBeOnTheScreen();
    expect(await getBalances(adapters)).toEqual({ Cash: 0, Bank: 0 });
  });

  test('can be paid again the next month', async () => {
    await renderWalletTab(adapters);
    await payBill();

    await suspendApp(adapters, 24 * DAY_MS);
    await payBill();

    expect(await getBalances(adapters)).toEqual({ Cash: 0, Bank: -3_000_000 });
  });

  test('is due again when its expense is deleted', async () => {
    await renderWalletTab(adapters);
    await payBill();

    await pressButton(/^Rent/);
    await pressButton(/^Delete/);

    expect(queryPayButton()).toBeOnTheScreen();
  });

  test('is overdue the next day', async () => {
    await renderWalletTab(adapters);

    await suspendApp(adapters, DAY_MS);

    expect(screen.getByText('Overdue · Yesterday')).toBeOnTheScreen();
  });

  test('is skipped without an expense', async () => {
    await renderWalletTab(adapters);

    await pressButton('Skip, Rent');

    expect(queryPayButton()).toBeNull();
    expect(await getBalances(adapters)).toEqual({ Cash: 0, Bank: 0 });
  });

  test('is due again when the skip is undone', async () => {
    await renderWalletTab(adapters);
    await pressButton('Skip, Rent');

    await pressButton('Undo');

    expect(queryPayButton()).toBeOnTheScreen();
  });

  test('appears after a failed read is retried', async () => {
    const stopFailing = adapters.database.failStatements(sql => sql.includes('FROM reminders'));
    await renderWalletTab(adapters);
    stopFailing();

    await pressButton('Retry');

    expect(queryPayButton()).toBeOnTheScreen();
  });

  test('is paid from an active wallet after its own is archived', async () => {
    await updateRow(adapters.database, 'wallets', bank.id, { archived: true });
    await renderWalletTab(adapters);

    await payBill();

    expect(await getBalances(adapters)).toMatchObject({ Cash: -1_500_000 });
  });

  test('is paid in the replacement of its deleted category', async () => {
    const replacementId = await getCategoryId(adapters, 'Bills');
    await deleteCategory(adapters, { category: { id: housingId, kind: 'expense' }, replacementId });
    await renderWalletTab(adapters);

    await payBill();

    expect(await adapters.database.execute('SELECT categoryId FROM transactions')).toEqual([
      { categoryId: replacementId },
    ]);
  });
});
