import { createBill, createItem } from '../../test/splits';
import { toMinorUnits, toUnits } from './money';
import { calculateSplit } from './split';

function calculateShareUnits(bill, decimals = 0) {
  return calculateSplit(bill, decimals).shares.map(share => toUnits(share.amount).toNumber());
}

describe('total', () => {
  test('rounds the service, and then the tax on the subtotal with service', () => {
    const bill = createBill({ subtotal: toMinorUnits(100_100), servicePct: 5.5, taxPct: 10 });

    expect(calculateSplit(bill, 0).total).toBe(toMinorUnits(116_167));
  });

  test('taxes neither the voucher, the tip nor the delivery fee', () => {
    const bill = createBill({
      subtotal: toMinorUnits(100_000),
      voucherAmount: toMinorUnits(20_000),
      taxPct: 10,
      tip: toMinorUnits(5_000),
      deliveryFee: toMinorUnits(9_000),
    });

    expect(calculateSplit(bill, 0).total).toBe(toMinorUnits(102_000));
  });

  test('limits the voucher to the subtotal', () => {
    const bill = createBill({
      subtotal: toMinorUnits(10_000),
      voucherAmount: toMinorUnits(50_000),
      deliveryFee: toMinorUnits(9_000),
    });

    expect(calculateSplit(bill, 0).total).toBe(toMinorUnits(9_000));
  });

  test.each(['equal', 'item'])('uses the sum of the items as the subtotal in %s mode', mode => {
    const bill = createBill({ mode, items: [createItem(10_000, [0]), createItem(5_000, [1])] });

    expect(calculateSplit(bill, 0).total).toBe(toMinorUnits(15_000));
  });
});

describe('equal mode', () => {
  test('adds the whole rounding remainder to the first person', () => {
    const bill = createBill({ subtotal: toMinorUnits(100_000), personCount: 6 });

    expect(calculateShareUnits(bill)).toEqual([16_670, 16_666, 16_666, 16_666, 16_666, 16_666]);
  });

  test('divides to the hundredth at 2 decimals', () => {
    const bill = createBill({ subtotal: toMinorUnits(100), personCount: 3 });

    expect(calculateShareUnits(bill, 2)).toEqual([33.34, 33.33, 33.33]);
  });

  test('ignores who had each item', () => {
    const bill = createBill({ mode: 'equal', items: [createItem(30_000, [])] });

    expect(calculateShareUnits(bill)).toEqual([10_000, 10_000, 10_000]);
  });
});

describe('item mode', () => {
  test('keeps thirds exact across items', () => {
    const items = Array.from({ length: 3 }, () => createItem(10_000, [0, 1, 2]));

    expect(calculateShareUnits(createBill({ items }))).toEqual([10_000, 10_000, 10_000]);
  });

  test('charges nothing to a person with no item', () => {
    const bill = createBill({ items: [createItem(10_001, [1, 2])], tip: toMinorUnits(1_000) });

    expect(calculateShareUnits(bill)).toEqual([0, 5_501, 5_500]);
  });

  test('gives tied remainders to the earlier people', () => {
    const bill = createBill({ items: [createItem(10_001, [2, 1, 0])] });

    expect(calculateShareUnits(bill)).toEqual([3_334, 3_334, 3_333]);
  });

  test('spreads service and tax in proportion to the item sums', () => {
    const items = [
      createItem(45_000, [0]),
      createItem(38_000, [1]),
      createItem(52_000, [2]),
      createItem(25_000, [0, 1, 2]),
    ];
    const bill = createBill({ items, servicePct: 5.5, taxPct: 10 });

    expect(calculateShareUnits(bill)).toEqual([61_893, 53_770, 70_017]);
  });

  test('spreads the delivery fee and the voucher in proportion to the item sums', () => {
    const bill = createBill({
      items: [createItem(25_000, [0]), createItem(30_000, [1]), createItem(35_000, [2])],
      deliveryFee: toMinorUnits(15_000),
      voucherAmount: toMinorUnits(20_000),
    });

    expect(calculateShareUnits(bill)).toEqual([23_611, 28_333, 33_056]);
  });

  test('tells two people with one name apart', () => {
    const bill = createBill({ names: ['Dewi', 'Dewi'], items: [createItem(10_000, [1])] });

    expect(calculateShareUnits(bill)).toEqual([0, 10_000]);
  });

  test('refuses an item with nobody', () => {
    const bill = createBill({ items: [createItem(10_000, [])] });

    expect(() => calculateSplit(bill, 0)).toThrow('unassignedCount=1');
  });
});

test.each([1, 21])('refuses %d people', personCount => {
  expect(() => calculateSplit(createBill({ personCount }), 0)).toThrow(
    `personCount=${personCount}`,
  );
});
