import { toMinorUnits } from '../money';
import { parseAmountCell } from './amounts';

test.each([
  ['Rp 25.000,-', 25_000],
  ['25,000.00-', -25_000],
  ['1.25E7', 12_500_000],
  ['33333,336666', 33_333.34],
  ['25rb', 25_000],
  ['Rp 25 ribu', 25_000],
  ['-12,5K', -12_500],
  ['1,5jt', 1_500_000],
  ['1.25 Juta', 1_250_000],
  ['25,000.00 DB', 25_000],
  ['25000.0000', 25_000],
  ['Rp -', 0],
  ['', 0],
])('reads %p as %d', (text, expectedUnits) => {
  expect(parseAmountCell(text)).toBe(toMinorUnits(expectedUnits));
});

test.each(['1.23457E+11', '#DIV/0!', 'n/a', '1.2.3'])('refuses %p', text => {
  expect(parseAmountCell(text)).toBeNull();
});

test.each(['1,250jt', '500.00K', '500 K', '25.0000', '1.500000'])(
  'refuses the ambiguous %p',
  text => {
    expect(parseAmountCell(text)).toBeNull();
  },
);
