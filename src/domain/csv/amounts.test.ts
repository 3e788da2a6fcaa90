import { toMinorUnits } from '../money';
import { parseAmountCell } from './amounts';

test.each([
  ['Rp 25.000,-', 25_000],
  ['25,000.00-', -25_000],
  ['1.25E7', 12_500_000],
  ['33333,336666', 33_333.34],
  ['Rp -', 0],
  ['', 0],
])('reads %p as %d', (text, expectedUnits) => {
  expect(parseAmountCell(text)).toBe(toMinorUnits(expectedUnits));
});

test.each(['1.23457E+11', '#DIV/0!', 'n/a', '25rb', '1.2.3'])('refuses %p', text => {
  expect(parseAmountCell(text)).toBeNull();
});
