import fc from 'fast-check';
import { buildQris } from '../../test/qris';
import { normalizeScannedCode, parseScanPayload } from './scanPayload';

describe('links', () => {
  test.each([
    ['HTTPS://EXAMPLE.COM/AbC', 'https://example.com/AbC', 'example.com'],
    ['www.example.com', 'https://www.example.com', 'www.example.com'],
    ['http://example.com:8080?q=A#B', 'http://example.com:8080?q=A#B', 'example.com:8080'],
    [' https://example.com\r\n', 'https://example.com', 'example.com'],
    ['https://a.example/@bank.example', 'https://a.example/@bank.example', 'a.example'],
  ])('reads %j as %s', (value, url, host) => {
    expect(parseScanPayload(value)).toEqual({ kind: 'link', url, host });
  });

  test.each([
    ['user info', 'https://bank.example@a.example/'],
    ['inner whitespace', 'https://example.com/a b'],
    ['a backslash', 'https://example.com/\\a.example'],
    ['a control character', 'https://example.com/\u0001'],
    ['a right-to-left override', 'https://example.com/\u202efdp.apk'],
    ['an escaped host', 'https://%65xample.com'],
    ['a Cyrillic letter in the host', 'https://b\u0430nk.example'],
    ['no host', 'https:///example.com'],
  ])('does not open a link with %s', (_title, value) => {
    expect(parseScanPayload(value)).toEqual({ kind: 'uri' });
  });

  test.each([
    'tel:+62225550142',
    'SMSTO:0812:Halo semua',
    'JavaScript:alert(1)', // eslint-disable-line no-script-url
    'intent://scan/#Intent;end',
    'bekal://expense',
  ])('reads %j as a URI of another scheme', value => {
    expect(parseScanPayload(value)).toEqual({ kind: 'uri' });
  });
});

test.each([
  [String.raw`WIFI:T:WPA;S:Kopi\;Kita;P:a\:b\\c;H:0`, 'Kopi;Kita', String.raw`a:b\c`],
  [String.raw`WIFI:P:secret\\;S:Rumah;;`, 'Rumah', 'secret\\'],
  ['wifi:S:"CAFE";P:"12345678";;', 'CAFE', '12345678'],
  ['WIFI:T:nopass;S:Taman Kota;;', 'Taman Kota', ''],
])('reads the network and password of %s', (value, ssid, password) => {
  expect(parseScanPayload(value)).toEqual({ kind: 'wifi', ssid, password });
});

test.each(['', 'Note: buy eggs', '8991234567891', 'BEGIN:VCARD\nFN:Dewi\nEND:VCARD'])(
  'reads %j as text',
  value => {
    expect(parseScanPayload(value)).toEqual({ kind: 'text' });
  },
);

test('reads a QRIS code with a wrong checksum as text', () => {
  expect(parseScanPayload(buildQris().replace('27000', '28000'))).toEqual({ kind: 'text' });
});

describe('normalizeScannedCode', () => {
  test.each([
    ['UPC_A', '050000463916'],
    ['UPC_A', '0050000463916'],
    ['EAN_13', '0050000463916'],
  ])('reports %s %s as a 12-digit UPC_A', (format, value) => {
    expect(normalizeScannedCode({ format, value })).toEqual({
      format: 'UPC_A',
      value: '050000463916',
    });
  });

  test.each([
    ['EAN_13', '8991234567891'],
    ['QR_CODE', '0050000463916'],
  ])('keeps %s %s', (format, value) => {
    expect(normalizeScannedCode({ format, value })).toEqual({ format, value });
  });
});

describe('properties', () => {
  const parameters = { seed: 20270108, numRuns: 5000 };
  const anyText = fc.string({ unit: 'binary' });
  const prefix = fc.constantFrom('', 'https://', 'HTTP://', 'www.', 'ftp://', 'WIFI:S:', '000201');
  const fragment = fc.constantFrom('a.example', 'B', '%2f', '\ud800', ...'@:/\\?#; \t\n\0。');
  const linkLikeText = fc
    .tuple(prefix, fc.string({ unit: fragment, maxLength: 6 }))
    .map(parts => parts.join(''));
  const fieldValue = fc.oneof(anyText, fc.stringMatching(/^-?\d{0,14}\.?\d{0,3}$/));
  const qrisLikeText = fc
    .record({
      51: fieldValue,
      54: fieldValue,
      55: fc.constantFrom('02', '03'),
      56: fieldValue,
      57: fieldValue,
    })
    .map(buildQris);
  const link = linkLikeText.map(parseScanPayload).filter(payload => payload.kind === 'link');

  test('no string makes the parser throw', () => {
    const property = fc.property(fc.oneof(anyText, linkLikeText, qrisLikeText), value => {
      expect(() => parseScanPayload(value)).not.toThrow();
    });

    fc.assert(property, parameters);
  });

  test('every link is http or https', () => {
    const property = fc.property(link, ({ url }) => {
      expect(new URL(url).protocol).toMatch(/^https?:$/);
    });

    fc.assert(property, parameters);
  });

  test('the host of every link is the one that a browser reads', () => {
    const property = fc.property(link, ({ url, host }) => {
      expect(new URL(url).host).toBe(host);
    });

    fc.assert(property, parameters);
  });
});
