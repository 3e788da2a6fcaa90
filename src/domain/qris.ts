import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import Big from 'big.js';
import type { QrisPayload } from '../types/scan';
import { parseDecimalText } from './decimalText';
import { MAX_AMOUNT, roundMinorUnits, toCurrencyCode, toMinorUnits } from './money';
import type { MoneyFormat } from './numberFormat';
import { toNameKey } from './text';

const TAGS = {
  nationalRegistry: '51',
  currency: '53',
  amount: '54',
  feeType: '55',
  fixedFee: '56',
  percentFee: '57',
  merchantName: '59',
  merchantCity: '60',
  checksum: '63',
};
/** Nested in the national registry field. */
const MERCHANT_ID_TAG = '02';
const FEE_TYPES = { fixed: '02', percent: '03' };
const RUPIAH_CURRENCY_CODE = '360';
const HEADER_LENGTH = 4;
const CHECKSUM_LENGTH = 4;

type Fields = Map<string, string>;

/** Parses EMV tag-length-value text. A length counts characters, not bytes. */
function parseFields(text: string): Fields | null {
  const characters = Array.from(text);
  const fields: Fields = new Map();
  let index = 0;
  while (index < characters.length) {
    const valueIndex = index + HEADER_LENGTH;
    const header = characters.slice(index, valueIndex).join('');
    const endIndex = valueIndex + Number(header.slice(2));
    if (!/^\d{4}$/.test(header) || endIndex > characters.length) {
      return null;
    }
    fields.set(header.slice(0, 2), characters.slice(valueIndex, endIndex).join(''));
    index = endIndex;
  }
  return fields;
}

/* eslint-disable no-bitwise */
/** Returns the CRC-16/CCITT-FALSE of the UTF-8 bytes of `text`, in upper-case hexadecimal. */
export function calculateChecksum(text: string): string {
  let crc = 0xffff;
  for (const byte of utf8fromStringLoose(text)) {
    crc ^= byte << 8;
    for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
      crc = (crc & 0x8000 ? (crc << 1) ^ 0x1021 : crc << 1) & 0xffff;
    }
  }
  return crc.toString(16).toUpperCase().padStart(CHECKSUM_LENGTH, '0');
}
/* eslint-enable no-bitwise */

function readNumber(fields: Fields, tag: string): Big | null {
  const value = parseDecimalText(fields.get(tag) ?? '');
  return value?.gte(0) ? value : null;
}

function calculateFee(fields: Fields, price: Big): Big | null {
  switch (fields.get(TAGS.feeType)) {
    case FEE_TYPES.fixed:
      return readNumber(fields, TAGS.fixedFee);
    case FEE_TYPES.percent:
      return readNumber(fields, TAGS.percentFee)?.times(price).div(100) ?? null;
    default:
      return Big(0);
  }
}

function calculateAmount(fields: Fields): number | null {
  const price = readNumber(fields, TAGS.amount);
  const fee = price && calculateFee(fields, price);
  if (!price || !fee || fields.get(TAGS.currency) !== RUPIAH_CURRENCY_CODE) {
    return null;
  }
  const amount = toMinorUnits(price.plus(fee));
  return amount > 0 && amount <= MAX_AMOUNT ? amount : null;
}

/** Returns null unless `text` is a well-formed merchant code with a correct checksum. */
export function parseQris(text: string): QrisPayload | null {
  const fields = parseFields(text);
  const merchantName = fields?.get(TAGS.merchantName)?.trim();
  if (!fields || !merchantName) {
    return null;
  }
  const expectedChecksum = calculateChecksum(text.slice(0, -CHECKSUM_LENGTH));
  if (fields.get(TAGS.checksum)?.toUpperCase() !== expectedChecksum) {
    return null;
  }

  const merchantCity = fields.get(TAGS.merchantCity)?.trim() ?? '';
  const merchantId = parseFields(fields.get(TAGS.nationalRegistry) ?? '')?.get(MERCHANT_ID_TAG);
  return {
    kind: 'qris',
    merchantName,
    merchantCity,
    merchantKey: merchantId || toNameKey(`${merchantName}|${merchantCity}`),
    amount: calculateAmount(fields),
  };
}

/** Returns the amount to prefill: none when the wallets are kept in a currency other than rupiah. */
export function getExpenseAmount(
  { amount }: QrisPayload,
  { currencySymbol, decimals }: MoneyFormat,
): number | undefined {
  const isRupiah = toCurrencyCode(currencySymbol) === 'IDR';
  return amount !== null && isRupiah ? roundMinorUnits(amount, decimals) : undefined;
}
