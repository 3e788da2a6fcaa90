import { buildSplitRecord, createItem } from '../../test/splits';
import { toMinorUnits, toUnits } from './money';
import { listShareLines } from './splitBreakdown';

function listLineUnits(split, shareIndex) {
  return listShareLines(split, split.shares[shareIndex]).map(line => [
    line.kind,
    toUnits(line.amount).toNumber(),
  ]);
}

test("lists a person's items and their part of each charge", () => {
  const split = buildSplitRecord({
    items: [createItem(10_000, [0]), createItem(30_000, [0, 1]), createItem(60_000, [2])],
    voucherAmount: toMinorUnits(20_000),
    taxPct: 10,
  });

  expect(listLineUnits(split, 0)).toEqual([
    ['item', 10_000],
    ['item', 15_000],
    ['voucher', -5_000],
    ['tax', 2_000],
  ]);
});

test("shows the first person's remainder as rounding", () => {
  const split = buildSplitRecord({ subtotal: toMinorUnits(100_000) });

  expect(listLineUnits(split, 0)).toEqual([
    ['subtotal', 33_333],
    ['rounding', 1],
  ]);
});

test('lists nothing for a person with no item', () => {
  const split = buildSplitRecord({ items: [createItem(10_000, [0])], taxPct: 10 });

  expect(listLineUnits(split, 1)).toEqual([]);
});
