import { fireEvent, screen } from '@testing-library/react-native';
import { SimulatedFault } from '../../../../test/fakes/SimulatedFault';
import { flushFrames, pressButton, renderApp } from '../../../../test/renderApp';
import { openScanner, scanCode } from '../../../../test/scanner';

const WIFI_VALUE = String.raw`WIFI:T:WPA;S:Kopi\;Kita;P:a\:b\\c;H:0`;

let adapters;

beforeEach(async () => {
  adapters = await renderApp();
  await openScanner();
});

const listNotes = () => adapters.database.execute('SELECT title, body FROM notes');

test('shows the format and the value', async () => {
  await scanCode(adapters, '0050000463916', 'EAN_13');

  expect(screen.getByText('UPC-A')).toBeOnTheScreen();
  expect(screen.getByText('050000463916')).toBeOnTheScreen();
});

test('copies the value', async () => {
  await scanCode(adapters, 'Table 12');

  await pressButton('Copy');

  expect(await adapters.clipboard.readText()).toBe('Table 12');
});

test('shares the value', async () => {
  await scanCode(adapters, 'Table 12');

  await pressButton('Share');

  expect(adapters.share.sharedTexts).toEqual(['Table 12']);
});

test('saves the value as a note', async () => {
  await scanCode(adapters, 'https://example.com/menu');

  await pressButton('Save as note');

  expect(await listNotes()).toEqual([{ title: 'example.com', body: 'https://example.com/menu' }]);
});

test('saves a link whose host is longer than a note title', async () => {
  const url = `https://${'a'.repeat(200)}.example`;
  await scanCode(adapters, url);

  await pressButton('Save as note');

  expect(await listNotes()).toEqual([{ title: 'a'.repeat(200), body: url }]);
});

test('saves one note on a double tap', async () => {
  await scanCode(adapters, 'Table 12');
  const button = screen.getByRole('button', { name: 'Save as note' });

  fireEvent.press(button);
  fireEvent.press(button);
  await flushFrames();

  expect(await listNotes()).toHaveLength(1);
});

test('offers only Copy for another scheme', async () => {
  await scanCode(adapters, 'tel:+62225550142');

  expect(screen.getByRole('button', { name: 'Copy' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Open|Share|Save/ })).toBeNull();
});

describe('link confirmation', () => {
  beforeEach(async () => {
    await scanCode(adapters, 'HTTPS://EXAMPLE.COM/AbC');
    await pressButton('Open link');
  });

  test('shows the host', () => {
    expect(screen.getByText('Open this site?')).toBeOnTheScreen();
    expect(screen.getByText('example.com')).toBeOnTheScreen();
  });

  test('opens the link when confirmed', async () => {
    await pressButton('Open in browser');

    expect(adapters.links.openedUrls).toEqual(['https://example.com/AbC']);
  });

  test('returns to the result and opens nothing when cancelled', async () => {
    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Open link' })).toBeOnTheScreen();
    expect(adapters.links.openedUrls).toEqual([]);
  });

  test('reports a phone without a browser', async () => {
    adapters.links.openUrl = () => Promise.reject(new SimulatedFault('No activity found'));

    await pressButton('Open in browser');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t open the link/);
  });
});

describe('Wi-Fi', () => {
  beforeEach(() => scanCode(adapters, WIFI_VALUE));

  test('shows the network and its password', () => {
    expect(screen.getByRole('heading', { name: 'Kopi;Kita' })).toBeOnTheScreen();
    expect(screen.getByText('a:b\\c')).toBeOnTheScreen();
  });

  test('copies the password', async () => {
    await pressButton('Copy password');

    expect(await adapters.clipboard.readText()).toBe('a:b\\c');
  });

  test('shares readable text', async () => {
    await pressButton('Share');

    expect(adapters.share.sharedTexts).toEqual(['Wi-Fi: Kopi;Kita\nPassword: a:b\\c']);
  });
});
