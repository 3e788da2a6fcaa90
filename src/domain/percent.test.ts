import { parsePercentInput } from './percent';

test.each([
  ['5,5', 5.5],
  ['5.5', 5.5],
  ['8.875', 8.875],
  [' 11 % ', 11],
  ['100', 100],
  ['', 0],
])('reads %j as %d percent', (text, expectedPercent) => {
  expect(parsePercentInput(text)).toEqual({ percent: expectedPercent, error: null });
});

test.each([
  ['5,', 5],
  ['.', 0],
  [',5', 0.5],
])('accepts the partly typed %j', (text, expectedPercent) => {
  expect(parsePercentInput(text).percent).toBe(expectedPercent);
});

test.each(['101', '100.01', '-5', '9'.repeat(400)])(
  'refuses a value outside 0 to 100 (%#)',
  text => {
    expect(parsePercentInput(text)).toEqual({ percent: null, error: 'outOfRange' });
  },
);

test.each(['abc', '1.2.3', '1e1', '5 5'])('refuses %j as not a number', text => {
  expect(parsePercentInput(text)).toEqual({ percent: null, error: 'invalid' });
});
