import { convertUnit } from './units';

test.each([
  ['1', 'inch', 'centimetre', '2.54'],
  ['1', 'yard', 'foot', '3'],
  ['1', 'nautical_mile', 'kilometre', '1.852'],
  ['1', 'pound', 'ounce', '16'],
  ['1', 'tonne', 'quintal', '10'],
  ['1', 'us_gallon', 'us_quart', '4'],
  ['1', 'us_pint', 'us_fluid_ounce', '16'],
  ['1', 'us_cup', 'us_tablespoon', '16'],
  ['1', 'us_tablespoon', 'us_teaspoon', '3'],
  ['1', 'imperial_gallon', 'litre', '4.54609'],
  ['1', 'cubic_metre', 'litre', '1000'],
])('converts %s %s to %s exactly', (value, from, to, expectedResult) => {
  expect(convertUnit(value, from, to)).toBe(expectedResult);
});

test.each([
  ['ons', 'gram', '100'],
  ['ons', 'ounce', '3.5274'],
  ['metric_teaspoon', 'millilitre', '5'],
  ['metric_tablespoon', 'millilitre', '15'],
  ['gelas', 'millilitre', '240'],
])('uses the Indonesian size of one %s in %s', (from, to, expectedResult) => {
  expect(convertUnit('1', from, to)).toBe(expectedResult);
});

test.each([
  ['100', 'celsius', 'fahrenheit', '212'],
  ['-10', 'celsius', 'fahrenheit', '14'],
  ['98.6', 'fahrenheit', 'celsius', '37'],
  ['0', 'celsius', 'kelvin', '273.15'],
])('converts %s %s to %s by formula', (value, from, to, expectedResult) => {
  expect(convertUnit(value, from, to)).toBe(expectedResult);
});

test.each([
  ['-459.67', 'fahrenheit', 'kelvin', '0'],
  ['-273.15', 'celsius', 'fahrenheit', '-459.67'],
  ['0', 'kelvin', 'celsius', '-273.15'],
])('accepts absolute zero as %s %s', (value, from, to, expectedResult) => {
  expect(convertUnit(value, from, to)).toBe(expectedResult);
});

test.each([
  ['-459.68', 'fahrenheit', 'celsius'],
  ['-273.16', 'celsius', 'fahrenheit'],
  ['-0.01', 'kelvin', 'celsius'],
  ['-1', 'metre', 'foot'],
])('refuses %s %s, which is below the minimum', (value, from, to) => {
  expect(convertUnit(value, from, to)).toBeNull();
});

test.each([
  ['1', 'mile', 'millimetre', '1609340'],
  ['2.5', 'kilogram', 'pound', '5.51156'],
  ['1000.005', 'gram', 'kilogram', '1.00001'],
])('rounds %s %s in %s half up to six significant digits', (value, from, to, expectedResult) => {
  expect(convertUnit(value, from, to)).toBe(expectedResult);
});

test.each([
  ['999999999999', 'tonne', 'milligram', '1000000000000000000000'],
  ['0.00000000001', 'ounce', 'tonne', '0.000000000000000283495'],
])('writes %s %s in %s without an exponent', (value, from, to, expectedResult) => {
  expect(convertUnit(value, from, to)).toBe(expectedResult);
});

test.each([
  ['-0', 'metre', 'foot'],
  ['32', 'fahrenheit', 'celsius'],
])('writes %s %s in %s as zero without a sign', (value, from, to) => {
  expect(convertUnit(value, from, to)).toBe('0');
});

test.each(['', '-', '.', '1e3', '1.2.3', 'NaN'])('refuses the text %j', text => {
  expect(convertUnit(text, 'metre', 'foot')).toBeNull();
});

test('refuses units of different categories', () => {
  expect(convertUnit('1', 'metre', 'gram')).toBeNull();
});
