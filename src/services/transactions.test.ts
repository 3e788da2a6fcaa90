import { createExpense, setBudget } from '../../test/budgets';
import {
  createNote,
  createSeededAdapters,
  createWallet,
  getBalances,
  getCategoryId,
  getWalletId,
} from '../../test/factories';
import { deleteCategoryRow } from '../database/repositories/categories';
import { listTransactionPage } from '../database/repositories/history';
import { findNote } from '../database/repositories/notes';
import { deleteTransaction } from '../database/repositories/transactions';
import { toMinorUnits } from '../domain/money';
import { buildTransaction } from '../domain/transactions';
import { saveSettings } from './settings';
import { findTransactionWithFee, restoreTransaction, saveTransaction } from './transactions';

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
});

async function buildExpense(units, fields) {
  const walletId = await getWalletId(adapters, 'Cash');
  const categoryId = await getCategoryId(adapters, 'Food & drink');
  return buildTransaction(
    { type: 'expense', amount: toMinorUnits(units), walletId, categoryId, ...fields },
    adapters.clock.getCurrentTime(),
  );
}

const saveRecord = (record, options) =>
  saveTransaction(adapters, { record, feeAmount: 0, ...options });
const listExpenses = () => listTransactionPage(adapters.database, { type: 'expense' }, null, 10);

describe('transfer fee', () => {
  const feeAmount = toMinorUnits(1000);
  let transfer;

  beforeEach(async () => {
    const bank = await createWallet(adapters, { openingBalance: toMinorUnits(500_000) });
    const toWalletId = await getWalletId(adapters, 'Cash');
    transfer = buildTransaction(
      { type: 'transfer', amount: toMinorUnits(100_000), walletId: bank.id, toWalletId },
      adapters.clock.getCurrentTime(),
    );
  });

  test('is charged to the origin wallet', async () => {
    await saveRecord(transfer, { feeAmount });

    expect(await getBalances(adapters)).toEqual({ Bank: 399_000, Cash: 100_000 });
  });

  test('is an expense in Fees, which is created again if it was deleted', async () => {
    await deleteCategoryRow(adapters.database, await getCategoryId(adapters, 'Fees'));

    await saveRecord(transfer, { feeAmount });

    expect(await listExpenses()).toMatchObject([{ categoryName: 'Fees', amount: feeAmount }]);
  });

  test('follows an edit of its transfer', async () => {
    const occurredAt = Date.parse('2027-02-01T06:30');
    await saveRecord(transfer, { feeAmount });

    await saveRecord(
      { ...transfer, walletId: transfer.toWalletId, toWalletId: transfer.walletId, occurredAt },
      { feeAmount: 700 },
    );

    expect(await listExpenses()).toMatchObject([{ walletName: 'Cash', amount: 700, occurredAt }]);
  });

  test('is deleted when the transfer is saved without one', async () => {
    await saveRecord(transfer, { feeAmount });

    await saveRecord(transfer);

    expect(await listExpenses()).toEqual([]);
  });

  test('is deleted with its transfer', async () => {
    await saveRecord(transfer, { feeAmount });

    await deleteTransaction(adapters.database, transfer.id);

    expect(await getBalances(adapters)).toEqual({ Bank: 500_000, Cash: 0 });
  });

  test('is restored with its transfer', async () => {
    await saveRecord(transfer, { feeAmount });
    const stored = await findTransactionWithFee(adapters.database, transfer.id);
    await deleteTransaction(adapters.database, transfer.id);

    await restoreTransaction(adapters, stored);

    expect(await getBalances(adapters)).toEqual({ Bank: 399_000, Cash: 100_000 });
  });

  test('resolves to its transfer', async () => {
    await saveRecord(transfer, { feeAmount });
    const [fee] = await listExpenses();

    const { record } = await findTransactionWithFee(adapters.database, fee.id);

    expect(record).toEqual(transfer);
  });

  test('rolls the transfer back when its category cannot be read', async () => {
    adapters.database.failStatements(sql => sql.includes('starterKey'));

    await expect(saveRecord(transfer, { feeAmount })).rejects.toThrow('SQLITE_IOERR');

    expect(await getBalances(adapters)).toEqual({ Bank: 500_000, Cash: 0 });
  });

  test('can cross the budget of Fees', async () => {
    await setBudget(adapters, 500, { category: 'Fees' });

    const { crossedBudget } = await saveRecord(transfer, { feeAmount });

    expect(crossedBudget).toMatchObject({ name: 'Fees' });
  });
});

test('restores one row for a double tap on Undo', async () => {
  const stored = { record: await buildExpense(5), fee: null };

  await restoreTransaction(adapters, stored);
  await restoreTransaction(adapters, stored);

  expect(await getBalances(adapters)).toEqual({ Cash: -5 });
});

describe('source', () => {
  const bill = { kind: 'bill', reminderId: 'rent', dueDate: '2027-01-08' };

  test('marks only the given checklist items as expensed', async () => {
    const items = ['eggs', 'rice'].map(id => ({
      id,
      text: id,
      done: true,
      price: 500,
      expenseId: null,
    }));
    const { id: noteId } = await createNote(adapters, { isChecklist: true, items });
    const expense = await buildExpense(5);

    await saveRecord(expense, { source: { kind: 'checklist', noteId, itemIds: ['rice'] } });

    const note = await findNote(adapters.database, noteId);
    expect(note.items.map(item => item.expenseId)).toEqual([null, expense.id]);
  });

  test('remembers the latest category and wallet of a merchant', async () => {
    const source = { kind: 'merchant', merchantKey: 'ID1020' };
    const latest = await buildExpense(5, { categoryId: await getCategoryId(adapters, 'Fun') });
    await saveRecord(await buildExpense(5), { source });

    await saveRecord(latest, { source });

    expect(await adapters.database.execute('SELECT * FROM merchants')).toEqual([
      { id: 'ID1020', categoryId: latest.categoryId, walletId: latest.walletId },
    ]);
  });

  test('settles an occurrence of a bill once', async () => {
    await saveRecord(await buildExpense(5), { source: bill });

    const result = await saveRecord(await buildExpense(7), { source: bill });

    expect(result).toEqual({ status: 'billAlreadyPaid' });
    expect(await getBalances(adapters)).toEqual({ Cash: -5 });
  });

  test('settles each occurrence of a bill separately', async () => {
    await saveRecord(await buildExpense(5), { source: bill });

    await saveRecord(await buildExpense(7), { source: { ...bill, dueDate: '2027-02-08' } });

    expect(await getBalances(adapters)).toEqual({ Cash: -12 });
  });

  test('settles a bill again after its payment is deleted', async () => {
    const payment = await buildExpense(5);
    await saveRecord(payment, { source: bill });
    await deleteTransaction(adapters.database, payment.id);

    await saveRecord(await buildExpense(7), { source: bill });

    expect(await getBalances(adapters)).toEqual({ Cash: -7 });
  });
});

describe('budget of 50,000', () => {
  beforeEach(() => setBudget(adapters, 50_000));

  test.each([
    [39_999, 1],
    [50_000, 1],
    [1, 60_000],
  ])('is crossed when %i is spent and %i is added', async (spentUnits, addedUnits) => {
    await createExpense(adapters, spentUnits);

    const { crossedBudget } = await saveRecord(await buildExpense(addedUnits));

    expect(crossedBudget).toMatchObject({ spent: toMinorUnits(spentUnits + addedUnits) });
  });

  test.each([
    [39_998, 1],
    [40_000, 10_000],
    [50_001, 1],
  ])('is not crossed when %i is spent and %i is added', async (spentUnits, addedUnits) => {
    await createExpense(adapters, spentUnits);

    const { crossedBudget } = await saveRecord(await buildExpense(addedUnits));

    expect(crossedBudget).toBeNull();
  });

  test('is not crossed by an edit that lowers an overspend to the warning level', async () => {
    const expense = await createExpense(adapters, 60_000);

    const { crossedBudget } = await saveRecord({ ...expense, amount: toMinorUnits(45_000) });

    expect(crossedBudget).toBeNull();
  });

  test('is checked in the month of the expense, by the month start day', async () => {
    await saveSettings(adapters, { monthStartDay: 25 });
    await createExpense(adapters, 30_000, { time: '2027-01-25T12:00' });

    const { crossedBudget } = await saveRecord(
      await buildExpense(30_000, { occurredAt: Date.parse('2027-02-10T12:00') }),
    );

    expect(crossedBudget).toMatchObject({ spent: toMinorUnits(60_000) });
  });
});
