import { parseDeepLink } from './deepLinks';

test('decodes the text of a shared note', () => {
  const text = 'Kopi ☕ & 50% + a=b\nline 2';

  expect(parseDeepLink(`bekal://note/new?text=${encodeURIComponent(text)}`)).toEqual({
    kind: 'newNote',
    text,
  });
});

test.each([
  '',
  'bekal://',
  'bekal://erase',
  'bekal://expense/new?amount=5',
  'bekal://note/new?text=%E0%A4%A',
  'https://note/new',
])('ignores %p', url => {
  expect(parseDeepLink(url)).toBeNull();
});
