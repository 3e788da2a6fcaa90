import sumBy from 'lodash-es/sumBy';
import { listCategories } from '../../src/database/repositories/categories';
import { deleteTransaction } from '../../src/database/repositories/transactions';
import { listWallets } from '../../src/database/repositories/wallets';
import { MINUTE_MS } from '../../src/domain/localTime';
import { buildTransaction } from '../../src/domain/transactions';
import { saveBudget } from '../../src/services/budgets';
import { deleteCategory } from '../../src/services/categories';
import { saveTransaction } from '../../src/services/transactions';
import { createId } from '../../src/utils/createId';

const selectItem = (items, index) => items[index % items.length];

export const sumAmounts = rows => sumBy(rows, 'amount');

/** Applies each operation to the database and to plain arrays, whose rows hold local time as ISO text. */
export async function createLedgerModel(adapters) {
  const wallets = await listWallets(adapters.database);
  let categories = await listCategories(adapters.database);
  const feeCategoryId = categories.find(({ name }) => name === 'Fees').id;
  let rows = [];
  const limits = new Map();

  const listOfKind = kind => categories.filter(category => category.kind === kind);
  const removeRows = id => (rows = rows.filter(row => row.id !== id));
  const selectRowId = index => selectItem(rows, index)?.id ?? createId();

  async function saveRow(id, { type, amount, feeAmount, localTime, utcOffsetMinutes, ...indexes }) {
    const isTransfer = type === 'transfer';
    const wallet = selectItem(wallets, indexes.walletIndex);
    const otherWallets = wallets.filter(other => other !== wallet);
    const fields = {
      id,
      type,
      amount,
      walletId: wallet.id,
      toWalletId: isTransfer ? selectItem(otherWallets, indexes.targetIndex).id : null,
      categoryId: isTransfer ? null : selectItem(listOfKind(type), indexes.targetIndex).id,
    };
    const occurredAt = Date.parse(localTime) - utcOffsetMinutes * MINUTE_MS;
    await saveTransaction(adapters, {
      record: buildTransaction({ ...fields, occurredAt, utcOffsetMinutes }, occurredAt),
      feeAmount: isTransfer ? feeAmount : 0,
    });

    removeRows(id);
    rows.push({ ...fields, localTime });
    if (isTransfer && feeAmount > 0) {
      rows.push({
        id,
        type: 'expense',
        amount: feeAmount,
        walletId: wallet.id,
        categoryId: feeCategoryId,
        localTime,
      });
    }
  }

  const operations = {
    add: ({ input }) => saveRow(createId(), input),
    edit: ({ index, input }) => saveRow(selectRowId(index), input),
    async delete({ index }) {
      const id = selectRowId(index);
      await deleteTransaction(adapters.database, id);
      removeRows(id);
    },
    async replaceCategory({ index, input }) {
      const deletableCategories = categories.filter(
        ({ id, kind }) => id !== feeCategoryId && listOfKind(kind).length > 1,
      );
      const category = selectItem(deletableCategories, index);
      const candidates = listOfKind(category.kind).filter(other => other !== category);
      const replacementId = selectItem(candidates, input.targetIndex).id;
      await deleteCategory(adapters, { category, replacementId });
      categories = categories.filter(other => other !== category);
      rows = rows.map(row =>
        row.categoryId === category.id ? { ...row, categoryId: replacementId } : row,
      );
    },
    async setBudget({ index, input }) {
      const categoryId = selectItem(listOfKind('expense'), index).id;
      await saveBudget(adapters, { categoryId, month: '2026-12', limit: input.amount });
      limits.set(categoryId, input.amount);
    },
  };

  return {
    wallets,
    limits,
    listOfKind,
    listRows: () => rows,
    applyOperation: operation => operations[operation.name](operation),
  };
}
