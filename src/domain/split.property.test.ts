import Big from 'big.js';
import fc from 'fast-check';
import { createBill } from '../../test/splits';
import { getRoundingStep, MAX_AMOUNT } from './money';
import { calculateSplit, sumAmounts } from './split';
import { listBillLines, listShareLines } from './splitBreakdown';

const MAX_ITEM_COUNT = 12;

function createBillArbitrary(mode, decimals) {
  const step = getRoundingStep(decimals);
  const maxStepCount = Math.floor(MAX_AMOUNT / MAX_ITEM_COUNT / step);
  const amount = fc
    .oneof(fc.integer({ min: 1, max: 50 }), fc.integer({ min: 1, max: maxStepCount }))
    .map(stepCount => stepCount * step);
  const optionalAmount = fc.oneof(fc.constant(0), amount);
  const percent = fc.integer({ min: 0, max: 10_000 }).map(hundredths => hundredths / 100);

  return fc.integer({ min: 2, max: 20 }).chain(personCount => {
    const personIds = Array.from({ length: personCount }, (_, index) => String(index));
    const item = fc.record({ amount, personIds: fc.subarray(personIds, { minLength: 1 }) });
    return fc
      .record({
        items: fc.array(item, { minLength: 1, maxLength: MAX_ITEM_COUNT }),
        servicePct: percent,
        taxPct: percent,
        tip: optionalAmount,
        deliveryFee: optionalAmount,
        voucherAmount: optionalAmount,
      })
      .map(fields => createBill({ ...fields, mode, personCount, decimals }));
  });
}

function assertProperty(mode, decimals, checkResult) {
  fc.assert(
    fc.property(createBillArbitrary(mode, decimals), bill =>
      checkResult(calculateSplit(bill, decimals), bill),
    ),
    { seed: 2027, numRuns: 200 },
  );
}

describe.each([
  ['equal', 0],
  ['equal', 2],
  ['item', 0],
  ['item', 2],
])('for any bill in %s mode at %d decimals', (mode, decimals) => {
  test('the shares add up to the total', () => {
    assertProperty(mode, decimals, ({ total, shares }) => {
      expect(sumAmounts(shares)).toBe(total);
    });
  });

  test('every share is a non-negative amount that displays without rounding', () => {
    const step = getRoundingStep(decimals);

    assertProperty(mode, decimals, ({ shares }) => {
      expect(shares.filter(({ amount }) => amount >= 0 && amount % step === 0)).toEqual(shares);
    });
  });

  test('the lines of the bill add up to the total', () => {
    assertProperty(mode, decimals, ({ total }, bill) => {
      expect(sumAmounts(listBillLines(bill))).toBe(total);
    });
  });

  test('each breakdown adds up to its share', () => {
    assertProperty(mode, decimals, ({ shares }, bill) => {
      const lineSums = shares.map(share => sumAmounts(listShareLines(bill, share)));

      expect(lineSums).toEqual(shares.map(share => share.amount));
    });
  });
});

test('by item, every share is within one hundredth of its exact proportion', () => {
  assertProperty('item', 2, ({ total, shares }, { items }) => {
    const deviations = shares.map(share =>
      items
        .filter(item => item.personIds.includes(share.personId))
        .reduce((sum, item) => sum.plus(Big(item.amount).div(item.personIds.length)), Big(0))
        .times(total)
        .div(sumAmounts(items))
        .minus(share.amount)
        .abs()
        .toNumber(),
    );

    expect(Math.max(...deviations)).toBeLessThan(1);
  });
});
