import { BACKSPACE_KEY } from './calculator';
import { applyConverterKey, CLEAR_KEY, HALF_KEY, SIGN_KEY } from './converterInput';

test.each([
  ['replaces a leading zero', '0', '7', '7'],
  ['keeps one leading zero', '0', '00', '0'],
  ['keeps a trailing zero of the fraction', '1.', '0', '1.0'],
  ['ignores a second decimal point', '1.5', '.', '1.5'],
  ['starts a negative number', '0', SIGN_KEY, '-0'],
  ['keeps the sign before the first digit', '-0', '4', '-4'],
  ['removes the sign', '-40', SIGN_KEY, '40'],
  ['deletes the last character', '1.5', BACKSPACE_KEY, '1.'],
  ['returns to zero after the last digit is deleted', '-4', BACKSPACE_KEY, '0'],
  ['clears to zero', '-12.5', CLEAR_KEY, '0'],
  ['sets the fraction to a half', '2.25', HALF_KEY, '2.5'],
  ['ignores a thirteenth digit', '123456.789012', '3', '123456.789012'],
])('%s', (_title, input, key, expectedInput) => {
  expect(applyConverterKey(input, key)).toBe(expectedInput);
});
