import fc from 'fast-check';
import { calculateDiscount } from './discount';
import { getRoundingStep, MAX_AMOUNT, toMinorUnits } from './money';

function createInput(priceUnits, fields) {
  return {
    price: toMinorUnits(priceUnits),
    discountPct: 0,
    extraDiscountPct: 0,
    flatDiscount: 0,
    maxDiscount: null,
    taxPct: 0,
    ...fields,
  };
}

test('stacks the two discounts and taxes what remains', () => {
  const input = createInput(200_000, { discountPct: 50, extraDiscountPct: 20, taxPct: 11 });

  expect(calculateDiscount(input, 0)).toEqual({
    savings: toMinorUnits(120_000),
    savingsPct: 60,
    afterDiscount: toMinorUnits(80_000),
    tax: toMinorUnits(8_800),
    finalPrice: toMinorUnits(88_800),
  });
});

test('rounds an exact half up, where floating point falls below it', () => {
  const input = createInput(12_990, { discountPct: 55 });

  expect(calculateDiscount(input, 0).afterDiscount).toBe(toMinorUnits(5_846));
});

test('rounds once after both discounts', () => {
  const input = createInput(99_991, { discountPct: 50, extraDiscountPct: 20 });

  expect(calculateDiscount(input, 0).afterDiscount).toBe(toMinorUnits(39_996));
});

test('rounds the tax half up before adding it', () => {
  const input = createInput(5_500, { discountPct: 30, taxPct: 11 });

  expect(calculateDiscount(input, 0).finalPrice).toBe(toMinorUnits(4_274));
});

test('keeps hundredths at 2 decimals', () => {
  const input = createInput(12_990, { discountPct: 55 });

  expect(calculateDiscount(input, 2).afterDiscount).toBe(toMinorUnits('5845.50'));
});

test('caps the percentage discount at the maximum', () => {
  const input = createInput(60_000, { discountPct: 50, maxDiscount: toMinorUnits(20_000) });

  expect(calculateDiscount(input, 0).afterDiscount).toBe(toMinorUnits(40_000));
});

test('subtracts the flat discount after the cap', () => {
  const input = createInput(60_000, {
    discountPct: 50,
    maxDiscount: toMinorUnits(20_000),
    flatDiscount: toMinorUnits(5_000),
  });

  expect(calculateDiscount(input, 0).afterDiscount).toBe(toMinorUnits(35_000));
});

test('stops at zero when the flat discount exceeds the price', () => {
  const input = createInput(10_000, { flatDiscount: toMinorUnits(15_000), taxPct: 11 });

  expect(calculateDiscount(input, 0)).toMatchObject({ savings: input.price, finalPrice: 0 });
});

test('reports no savings on a price of zero', () => {
  expect(calculateDiscount(createInput(0, { discountPct: 50 }), 0).savingsPct).toBe(0);
});

describe.each([0, 2])('for any input at %d decimals', decimals => {
  const step = getRoundingStep(decimals);
  const amount = fc.integer({ min: 0, max: MAX_AMOUNT / step }).map(count => count * step);
  const percent = fc.integer({ min: 0, max: 10_000 }).map(hundredths => hundredths / 100);
  const inputs = fc.record({
    price: amount,
    discountPct: percent,
    extraDiscountPct: percent,
    flatDiscount: fc.oneof(fc.constant(0), amount),
    maxDiscount: fc.option(amount),
    taxPct: percent,
  });

  function assertProperty(checkResult) {
    fc.assert(
      fc.property(inputs, input => checkResult(calculateDiscount(input, decimals), input)),
      { seed: 2027, numRuns: 500 },
    );
  }

  test('the lines add up', () => {
    assertProperty(({ savings, afterDiscount, tax, finalPrice }, { price }) => {
      expect(savings + afterDiscount).toBe(price);
      expect(afterDiscount + tax).toBe(finalPrice);
    });
  });

  test('every line is a non-negative amount that displays without rounding', () => {
    assertProperty(({ savings, afterDiscount, tax }) => {
      const lines = [savings, afterDiscount, tax];

      expect(lines.filter(line => line >= 0 && line % step === 0)).toEqual(lines);
    });
  });
});
