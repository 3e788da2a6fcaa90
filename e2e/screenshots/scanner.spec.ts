import { buildQris } from '../../test/qris';
import { test } from '../support/fixtures';
import { openScanner, scanCode } from '../support/scanner';

const VALUES = {
  qris: buildQris(),
  'qris-longest': buildQris({
    54: '999999999999',
    59: 'RUMAH MAKAN PADANG SEDERH',
    60: 'JAKARTA SELATAN',
  }),
  wifi: 'WIFI:T:WPA;S:Kopi Sudut;P:kopisusu88;;',
  uri: 'tel:+62225550142',
  text: 'Simpan struk ini sebagai bukti pembayaran yang sah. '.repeat(12),
  product: '8991234567891',
};

test('scan results', async ({ app, captureScreen }) => {
  await app.launch();
  await openScanner(app);
  await captureScreen('scanner-viewfinder');

  for (const [name, value] of Object.entries(VALUES)) {
    await scanCode(app, value);
    await captureScreen(`scanner-${name}`);
    await app.pressButton(app.t('common.close'));
  }
  await app.pressButton(app.t('scanner.turnTorchOn'));
  await captureScreen('scanner-torch');

  await scanCode(app, 'http://menu.kopisudut.example/meja/12?promo=januari');
  await captureScreen('scanner-link');
  await app.pressButton(app.t('scanner.link.open'));
  await captureScreen('scanner-link-confirmation');
});

test('camera states', async ({ app, captureScreen }) => {
  await app.launch({ device: { camera: 'not asked' } });
  await openScanner(app);
  await captureScreen('scanner-asking');

  await app.pressButton('Don’t allow');
  await captureScreen('scanner-denied');

  await app.changeDevice({ camera: 'missing' });
  await captureScreen('scanner-missing');

  await app.changeDevice({ camera: 'fails' });
  await captureScreen('scanner-error');
});

test('scan history', async ({ app, captureScreen }) => {
  await app.launch({ hasSampleData: true });
  await openScanner(app);
  await app.pressButton(app.t('scanner.history.title'));
  await captureScreen('scan-history');

  await app.pressButton(/^Kopi Sudut/);
  await captureScreen('scan-history-wifi');
  await app.pressButton(app.t('common.close'));

  await app.pressButton(app.t('scanner.history.clear'));
  await captureScreen('scan-history-clear');

  await app.pressButton(app.t('scanner.history.clearConfirm'));
  await captureScreen('scan-history-empty');
});
