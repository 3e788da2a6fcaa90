import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import type { CsvRefusal } from '../../types/csv';

/** The ZIP signature of .xlsx and .ods, and the compound file signature of .xls. */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

/** Images and other binary formats have a NUL within their first characters. */
const BINARY_PREFIX_LENGTH = 16;

/** Returns the text of a file, or the reason why it cannot be CSV. */
export function decodeCsv(bytes: Uint8Array): string | CsvRefusal {
  if (
    WORKBOOK_SIGNATURES.some(signature => signature.every((byte, index) => bytes[index] === byte))
  ) {
    return { refusalCause: 'workbook' };
  }
  const text = legacyHookDecode(bytes);
  if (text.startsWith('%PDF') || text.slice(0, BINARY_PREFIX_LENGTH).includes('\0')) {
    return { refusalCause: 'notCsv' };
  }
  if (/^\s*[{[]\s*["{]/.test(text)) {
    return { refusalCause: 'json' };
  }
  if (text.includes('\uFFFD')) {
    return { refusalCause: 'encoding' };
  }
  return /[^\s,;]/.test(text) ? text : { refusalCause: 'empty' };
}
