import { calculateDailyAllowance, getBudgetLevel, getBudgetPercent } from './budgets';
import { MAX_AMOUNT, toMinorUnits } from './money';

const createUsage = spentUnits => ({
  spent: toMinorUnits(spentUnits),
  limit: toMinorUnits(50_000),
});

test.each([
  [0, 'normal'],
  [39_999, 'normal'],
  [40_000, 'warning'],
  [50_000, 'warning'],
  [50_001, 'over'],
])('rates %i of 50,000 as %s', (spentUnits, expectedLevel) => {
  expect(getBudgetLevel(createUsage(spentUnits))).toBe(expectedLevel);
});

test.each([
  [14_500, 29],
  [39_999, 79],
  [49_999, 99],
  [50_000, 100],
  [50_001, 101],
  [60_000, 120],
])('labels %i of 50,000 as %i percent', (spentUnits, expectedPercent) => {
  expect(getBudgetPercent(createUsage(spentUnits))).toBe(expectedPercent);
});

test('stays below 100 percent one minor unit under the largest limit', () => {
  expect(getBudgetPercent({ spent: MAX_AMOUNT - 1, limit: MAX_AMOUNT })).toBe(99);
});

test.each([
  [0, 66_666],
  [2, 66_666.66],
])('rounds the daily allowance down at %i decimals', (decimals, expectedUnits) => {
  expect(calculateDailyAllowance(toMinorUnits(200_000), 3, decimals)).toBe(
    toMinorUnits(expectedUnits),
  );
});
