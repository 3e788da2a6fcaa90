import { listSplitPage, upsertSplit } from '../src/database/repositories/splits';
import { toMinorUnits } from '../src/domain/money';
import { calculateSplit } from '../src/domain/split';
import { applyPayments } from '../src/domain/splitPayments';
import { createId } from '../src/utils/createId';

/** The id of a person in `createBill` is that person's index. */
export function createItem(units, personIndexes, name = '') {
  return {
    id: createId(),
    name,
    amount: toMinorUnits(units),
    personIds: personIndexes.map(String),
  };
}

/** Returns a bill; by default 90,000 shared equally by three unnamed people. */
export function createBill({
  personCount = 3,
  names = Array(personCount).fill(''),
  ...fields
} = {}) {
  return {
    mode: fields.items ? 'item' : 'equal',
    subtotal: toMinorUnits(90_000),
    items: [],
    people: names.map((name, index) => ({ id: String(index), name, ordinal: index + 1 })),
    servicePct: 0,
    taxPct: 0,
    tip: 0,
    deliveryFee: 0,
    voucherAmount: 0,
    decimals: 0,
    ...fields,
  };
}

/** Returns a saved split; by default "Lunch" with Dewi and Rizky, of whom neither has paid. */
export function buildSplitRecord({ title = 'Lunch', createdAt = 0, ...fields } = {}) {
  const bill = createBill({ names: ['', 'Dewi', 'Rizky'], ...fields });
  const shares = applyPayments(calculateSplit(bill, bill.decimals).shares, []);
  return { ...bill, id: createId(), title, shares, expenseId: null, createdAt };
}

export async function createSplit({ database, clock }, fields) {
  const split = buildSplitRecord({ createdAt: clock.getCurrentTime(), ...fields });
  await upsertSplit(database, split);
  return split;
}

export function listSplits({ database }) {
  return listSplitPage(database, null, 100);
}
