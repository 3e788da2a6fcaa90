import { calculateChecksum } from '../src/domain/qris';

type QrisFields = Record<string, string | undefined>;

function encodeFields(fields: QrisFields): string {
  return Object.entries(fields)
    .map(([tag, value]) =>
      value === undefined ? '' : tag + String(Array.from(value).length).padStart(2, '0') + value,
    )
    .join('');
}

export function appendChecksum(encodedFields: string): string {
  const text = `${encodedFields}6304`;
  return text + calculateChecksum(text);
}

/** Builds a code of Warung Bu Sari for Rp27,000. `fields` replaces values by tag; undefined omits one. */
export function buildQris(fields: QrisFields = {}): string {
  const defaults = {
    51: encodeFields({ '00': 'ID.CO.QRIS.WWW', '02': 'ID1020000000017' }),
    52: '5812',
    53: '360',
    54: '27000',
    58: 'ID',
    59: 'Warung Bu Sari',
    60: 'Bandung',
  };
  return appendChecksum(`000201010212${encodeFields({ ...defaults, ...fields })}`);
}
