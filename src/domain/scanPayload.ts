import type { LinkPayload, ScannedCode, ScanPayload, WifiPayload } from '../types/scan';
import { parseQris } from './qris';

/** Whitespace, backslashes, control characters, and invisible or bidirectional formatting. */
// eslint-disable-next-line no-control-regex
const UNSAFE_LINK_CHARACTER = /[\s\\\x00-\x1f\x7f-\x9f\u200b-\u200f\u202a-\u202e\u2060-\u2069]/;

// The host admits no user info, percent escape or non-ASCII letter: each can disguise the real site.
const WEB_LINK = /^(https?):\/\/((?:[\w-][\w.-]*|\[[\da-f:.]+\])(?::\d{1,5})?)([/?#].*)?$/i;

// "Note: buy eggs" is text, so a value with whitespace needs "://" or a well-known scheme.
const GENERIC_URI = /^[a-z][a-z\d+.-]*:(\/\/|\S+$)/i;
const WELL_KNOWN_URI = /^(data|geo|javascript|mailto|sms|smsto|tel):\S/i;

const WIFI_PREFIX = /^WIFI:/i;
const WIFI_FIELD = /(?:\\.|[^;])+/g;

function parseLink(text: string): LinkPayload | null {
  const match = WEB_LINK.exec(/^www\.\w/i.test(text) ? `https://${text}` : text);
  if (match === null || UNSAFE_LINK_CHARACTER.test(text)) {
    return null;
  }
  const [, scheme = '', authority = '', path = ''] = match;
  const host = authority.toLowerCase();
  return { kind: 'link', url: `${scheme.toLowerCase()}://${host}${path}`, host };
}

function parseWifi(text: string): WifiPayload | null {
  if (!WIFI_PREFIX.test(text)) {
    return null;
  }
  const fields: string[] = text.replace(WIFI_PREFIX, '').match(WIFI_FIELD) ?? [];

  function readField(prefix: string): string {
    const field = fields.find(candidate => candidate.toUpperCase().startsWith(prefix)) ?? '';
    // Generators quote a value that could be mistaken for hexadecimal.
    return field
      .slice(prefix.length)
      .replace(/^"([\da-f]+)"$/i, '$1')
      .replace(/\\([\\;,:"])/g, '$1');
  }

  const ssid = readField('S:');
  return ssid === '' ? null : { kind: 'wifi', ssid, password: readField('P:') };
}

/** Classifies a scanned value. Only the kind "link" may be opened, and its URL is always http(s). */
export function parseScanPayload(value: string): ScanPayload {
  const text = value.trim();
  const isUri = GENERIC_URI.test(text) || WELL_KNOWN_URI.test(text);
  return parseLink(text) ?? parseWifi(text) ?? parseQris(text) ?? { kind: isUri ? 'uri' : 'text' };
}

/** Gives a UPC-A code one form on both platforms: iOS reports it as EAN-13 with a leading zero. */
export function normalizeScannedCode(code: ScannedCode): ScannedCode {
  const isPaddedUpc = ['EAN_13', 'UPC_A'].includes(code.format) && /^0\d{12}$/.test(code.value);
  return isPaddedUpc ? { format: 'UPC_A', value: code.value.slice(1) } : code;
}
