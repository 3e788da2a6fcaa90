import { test } from '../support/fixtures';

const LONGEST_NAME = 'Raden Ayu Kusumaningtyas Putri';
const FRIEND_NAMES = [
  ...['Dewi', 'Rizky', 'Dimas', 'Sari', 'Bagas', 'Putri', 'Eko', 'Fitri', 'Gilang', LONGEST_NAME],
  ...['Hana', 'Indra', 'Joko', 'Kirana', 'Lina', 'Nanda', 'Tono', 'Wulan', 'Yusuf'],
];

const pressRow = (app, text) => app.pressButton(new RegExp(`^${text}`));

async function openSplitBill(app, options) {
  await app.launch(options);
  await app.selectTab(app.t('app.tabs.Tools'));
  await pressRow(app, app.t('split.title'));
}

/** Leaves the people sheet open. */
async function enterFriends(app, [firstName, ...otherNames]) {
  await app.pressButton(app.t('split.people.edit', { name: app.t('split.me') }));
  await app.enterText(app.t('split.person', { number: 2 }), firstName);
  for (const [index, name] of otherNames.entries()) {
    await app.pressButton(app.t('split.people.add'));
    await app.enterText(app.t('split.person', { number: index + 3 }), name);
  }
}

async function enterItem(app, name, price, personLabels) {
  await app.enterText(app.t('split.items.name'), name);
  await app.enterText(app.t('split.items.price'), price);
  for (const personLabel of personLabels) {
    await app.getByRole('checkbox', personLabel).click();
  }
}

test('equal split', async ({ app, captureScreen }) => {
  await openSplitBill(app);
  await captureScreen('split-empty');

  await app.pressButton(app.t('split.history.title'));
  await captureScreen('split-history-empty');
  await app.pressButton(app.t('common.back'));

  await app.enterText(app.t('split.lines.tax'), '101');
  await app.pressButton(app.t('common.share'));
  await captureScreen('split-errors');

  await app.enterText(app.t('split.lines.tax'), '10');
  await app.enterText(app.t('split.lines.subtotal'), '100000');
  await app.pressButton(app.t('split.people.add'));
  await captureScreen('split-equal');

  await app.pressButton(app.t('common.save'));
  await captureScreen('split-title');
});

test('split by item', async ({ app, captureScreen }) => {
  await openSplitBill(app);
  await app.selectTab(app.t('split.modes.item'));
  await captureScreen('split-no-items');

  await enterFriends(app, ['Dewi', 'Rizky']);
  await captureScreen('split-people');
  await app.pressButton(app.t('common.done'));
  await app.enterText(app.t('split.lines.service'), '5');
  await app.enterText(app.t('split.lines.tax'), '10');

  await app.pressButton(app.t('split.items.add'));
  await enterItem(app, 'Nasi goreng', '45000', []);
  await app.pressButton(app.t('split.items.next'));
  await enterItem(app, 'Sate ayam', '70000', ['Dewi', 'Rizky']);
  await captureScreen('split-item');
  await app.pressButton(app.t('split.items.next'));
  await enterItem(app, 'Es teh', '45000', [app.t('split.everyone')]);
  await app.pressButton(app.t('common.done'));
  await captureScreen('split-unassigned');

  await app.getByRole('checkbox', `Nasi goreng: ${app.t('split.me')}`).click();
  await captureScreen('split-by-item');
});

test('split with 20 people and the longest values', async ({ app, captureScreen }) => {
  await openSplitBill(app);
  await app.selectTab(app.t('split.modes.item'));
  await enterFriends(app, FRIEND_NAMES);
  await captureScreen('split-largest-people');
  await app.pressButton(app.t('common.done'));
  await app.pressButton(app.t('split.addDelivery'));
  await app.enterText(app.t('split.lines.tip'), '999999999999');

  await app.pressButton(app.t('split.items.add'));
  await enterItem(app, 'Tumpeng', '850000', [app.t('split.everyone')]);
  await app.pressButton(app.t('split.items.next'));
  await enterItem(app, 'Gurame bakar bumbu rujak dengan sambal mangga', '999000000000', [
    LONGEST_NAME,
    'Dewi',
  ]);
  await captureScreen('split-largest-item');
  await app.pressButton(app.t('common.done'));
  await captureScreen('split-largest');

  await app.pressButton(app.t('common.save'));
  await app.enterText(
    app.t('split.titleField'),
    'Syukuran kantor baru bersama seluruh tim pemasaran',
  );
  await app.pressButton(app.t('split.save'));
  await app.getByText(app.t('split.payments')).waitFor();
  await pressRow(app, LONGEST_NAME);
  await captureScreen('split-largest-saved');
});

test('saved splits', async ({ app, captureScreen }) => {
  await openSplitBill(app, { hasSampleData: true });
  await app.pressButton(app.t('split.history.title'));
  await captureScreen('split-history');

  await pressRow(app, '(Team lunch|Makan siang tim)');
  await captureScreen('split-saved');

  await pressRow(app, 'Rizky');
  await captureScreen('split-breakdown');

  await app.pressButton(app.t('common.moreOptions'));
  await captureScreen('split-menu');
  await app.pressButton(app.t('common.close'));

  await app.pressButton(app.t('common.edit'));
  await captureScreen('split-edit');
});
