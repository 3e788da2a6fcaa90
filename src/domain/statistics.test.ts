import fc from 'fast-check';
import sum from 'lodash-es/sum';
import { MAX_AMOUNT, toMinorUnits } from './money';
import {
  addSharePercents,
  calculateChangePercent,
  getAxisMaximum,
  getShadeLevel,
} from './statistics';

const listPercents = amounts =>
  addSharePercents(amounts.map(amount => ({ amount }))).map(share => share.percent);

test.each([
  [[], []],
  [[7], [100]],
  [
    [1, 1, 1],
    [34, 33, 33],
  ],
  [
    [MAX_AMOUNT, 1],
    [100, 0],
  ],
])('gives the amounts %j the shares %j', (amounts, expectedPercents) => {
  expect(listPercents(amounts)).toEqual(expectedPercents);
});

test('gives any amounts shares that sum to 100', () => {
  const amountLists = fc.array(fc.integer({ min: 1, max: MAX_AMOUNT }), {
    minLength: 1,
    maxLength: 150,
    size: 'max',
  });

  fc.assert(
    fc.property(amountLists, amounts => {
      expect(sum(listPercents(amounts))).toBe(100);
    }),
    { seed: 5 },
  );
});

test.each([
  [92, 100, -8],
  [0, 100, -100],
  [350, 100, 250],
  [1005, 1000, 1],
  [100, 0, null],
])(
  'calculates the change to %i from %i as %s percent',
  (amount, previousAmount, expectedPercent) => {
    expect(calculateChangePercent(amount, previousAmount)).toBe(expectedPercent);
  },
);

test.each([
  [1, 10],
  [25_000, 30_000],
  [8_000_000, 8_000_000],
  [9_250_000, 10_000_000],
  [10_000_001, 12_000_000],
  [999_999_999_999, 1_000_000_000_000],
])('ends the axis for %i at %i', (largestUnits, expectedUnits) => {
  expect(getAxisMaximum(toMinorUnits(largestUnits))).toBe(toMinorUnits(expectedUnits));
});

describe('calendar shade', () => {
  test('leaves a day without spending unshaded', () => {
    expect(getShadeLevel(0, [10, 20])).toBe(0);
  });

  test.each([
    [[10], [4]],
    [
      [10, 10, 20],
      [1, 1, 4],
    ],
    [
      [10, 20, 30, MAX_AMOUNT],
      [1, 2, 3, 4],
    ],
  ])('ranks the days %j at the levels %j', (amounts, expectedLevels) => {
    expect(amounts.map(amount => getShadeLevel(amount, amounts))).toEqual(expectedLevels);
  });
});
