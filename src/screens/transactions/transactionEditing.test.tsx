import { screen } from '@testing-library/react-native';
import {
  createSeededAdapters,
  createTransaction,
  createWallet,
  getBalances,
} from '../../../test/factories';
import { enterText, pressButton, selectOption } from '../../../test/renderApp';
import { openTransactionEditor, pressDigits } from '../../../test/transactionEditor';
import { pressRow, renderWalletTab } from '../../../test/walletFlows';
import { findTransaction } from '../../database/repositories/transactions';
import { archiveWallet } from '../../services/wallets';

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
});

afterEach(() => setTimeZone('Asia/Jakarta'));

const createLunch = fields => createTransaction(adapters, { note: 'Lunch', ...fields });

async function renderLunchEditor() {
  await renderWalletTab(adapters);
  await pressRow('Lunch');
}

async function saveNote(note) {
  await enterText('Note', note);
  await pressButton('Save expense');
}

describe('editing', () => {
  test('31 Jan 23:30 stays in January after an edit in another time zone', async () => {
    const lunch = await createLunch({ occurredAt: Date.parse('2027-01-31T23:30:00+07:00') });
    setTimeZone('Asia/Makassar');
    await renderLunchEditor();

    await saveNote('Dinner');

    expect(screen.getByLabelText('Expense, Rp25,000')).toBeOnTheScreen();
    expect(await findTransaction(adapters.database, lunch.id)).toMatchObject({
      note: 'Dinner',
      occurredAt: lunch.occurredAt,
      utcOffsetMinutes: 420,
    });
  });

  test('reopening right after an edit shows the new values', async () => {
    await createLunch();
    await renderLunchEditor();
    await pressDigits('250000');
    await saveNote('Dinner');

    await pressRow('Dinner');

    expect(screen.getByLabelText('Amount, Rp250,000')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Dinner');
  });

  test('moving an expense to another wallet changes both balances', async () => {
    await createWallet(adapters);
    await createLunch();
    await renderLunchEditor();

    await pressButton('Wallet, Cash');
    await selectOption('Bank');
    await pressButton('Save expense');

    expect(await getBalances(adapters)).toEqual({ Cash: 0, Bank: -25_000 });
  });
});

describe('an archived wallet', () => {
  beforeEach(async () => {
    const bank = await createWallet(adapters);
    await createLunch({ walletId: bank.id });
    await archiveWallet(adapters, bank.id);
    await renderWalletTab(adapters);
  });

  const listOptionLabels = () =>
    screen.getAllByRole('radio').map(option => option.props.accessibilityLabel);

  test('is offered on its own transaction', async () => {
    await pressRow('Lunch');

    await pressButton('Wallet, Bank');

    expect(listOptionLabels()).toEqual(['Cash', 'Bank']);
  });

  test('is not offered on a new transaction', async () => {
    await openTransactionEditor();

    await pressButton('Wallet, Cash');

    expect(listOptionLabels()).toEqual(['Cash']);
  });
});
