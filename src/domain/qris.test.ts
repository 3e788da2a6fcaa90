import { appendChecksum, buildQris } from '../../test/qris';
import { toMinorUnits } from './money';
import { calculateChecksum, getExpenseAmount, parseQris } from './qris';

test.each([
  ['123456789', '29B1'],
  ['Kopi ☕', '67CF'],
])('calculates CRC-16/CCITT-FALSE over the UTF-8 bytes of %j', (text, expectedChecksum) => {
  expect(calculateChecksum(text)).toBe(expectedChecksum);
});

test('reads the merchant and the amount', () => {
  expect(parseQris(buildQris())).toEqual({
    kind: 'qris',
    merchantName: 'Warung Bu Sari',
    merchantCity: 'Bandung',
    merchantKey: 'ID1020000000017',
    amount: toMinorUnits(27_000),
  });
});

test('reads fields in any order', () => {
  const qris = parseQris(appendChecksum('5904Toko540450000002015303360'));

  expect(qris).toMatchObject({ merchantName: 'Toko', amount: toMinorUnits(5_000) });
});

test('counts a length in characters', () => {
  expect(parseQris(appendChecksum('0002015906Mie 🍜面6005Medan')).merchantCity).toBe('Medan');
});

test('identifies a merchant without an id by name and city', () => {
  expect(parseQris(buildQris({ 51: undefined })).merchantKey).toBe('warung bu sari|bandung');
});

test.each([
  ['decimals', { 54: '39000.00' }, 39_000],
  ['a fixed fee', { 54: '10000', 55: '02', 56: '1500' }, 11_500],
  ['a percentage fee', { 54: '200000', 55: '03', 57: '0.7' }, 201_400],
  ['a prompt for a tip', { 54: '10000', 55: '01' }, 10_000],
])('calculates an amount with %s', (_title, fields, expectedUnits) => {
  expect(parseQris(buildQris(fields)).amount).toBe(toMinorUnits(expectedUnits));
});

test.each([
  ['it is absent', { 54: undefined }],
  ['it is in another currency', { 53: '702' }],
  ['it is zero', { 54: '0.00' }],
  ['it is not a number', { 54: '1e5' }],
  ['it exceeds the limit', { 54: '1000000000000' }],
  ['its fee is missing', { 55: '02' }],
  ['its fee is negative', { 55: '02', 56: '-500' }],
])('has no amount when %s', (_title, fields) => {
  expect(parseQris(buildQris(fields)).amount).toBeNull();
});

test.each([
  ['is truncated', buildQris().slice(0, -1)],
  ['has no merchant name', buildQris({ 59: undefined })],
])('refuses a code that %s', (_title, text) => {
  expect(parseQris(text)).toBeNull();
});

describe('getExpenseAmount', () => {
  const qris = parseQris(buildQris({ 54: '12431.50' }));

  test('rounds to the displayed decimals', () => {
    expect(getExpenseAmount(qris, { currencySymbol: 'Rp', decimals: 0 })).toBe(
      toMinorUnits(12_432),
    );
  });

  test('omits the amount when the app uses another currency', () => {
    expect(getExpenseAmount(qris, { currencySymbol: '$', decimals: 2 })).toBeUndefined();
  });
});
