import { PALETTE } from '../../src/domain/palette';
import { test } from '../support/fixtures';

const MAX_UNITS = 999_999_999_999;

async function openSection(app, section) {
  await app.selectTab(app.t('app.tabs.Wallet'));
  await app.pressButton(app.t(`wallet.${section}`));
}

function executeSql(app, sql, parameters = []) {
  return app.page.evaluate(
    statement => window.previewControls.adapters.database.execute(...statement),
    [sql, parameters],
  );
}

/** Starts a fresh install with one new category for each of `amounts`, spent on a day of January. */
async function launchWithExpenses(app, amounts) {
  const colors = Object.values(PALETTE);
  await app.launch();
  for (const [index, units] of amounts.entries()) {
    const name = index === 0 ? 'Perawatan kendaraan umum' : `Kategori ${index + 1}`;
    await executeSql(
      app,
      `INSERT INTO categories (id, name, nameKey, searchText, kind, color, icon, hasCustomName, sortOrder)
       VALUES (?1, ?1, ?1, ?1, 'expense', ?2, 'pricetag', 1, 0)`,
      [name, colors[index % colors.length]],
    );
    await executeSql(
      app,
      `INSERT INTO transactions (id, type, amount, walletId, categoryId, occurredAt,
         utcOffsetMinutes, localOccurredAt, note, searchText, createdAt)
       SELECT ?1, 'expense', ?2 * 100, id, ?1, ?3, 0, ?3, '', '', ?3 FROM wallets`,
      [name, units, Date.UTC(2027, 0, 1 + (index % 8))],
    );
  }
  await app.restart();
}

const scrollTo = locator => locator.evaluate(element => element.scrollIntoView());

test('statistics', async ({ app, captureScreen }) => {
  await app.launch({ hasSampleData: true });
  await openSection(app, 'statistics');
  await captureScreen('statistics');

  await app.selectOption(app.t('transactions.types.income'));
  await app.pressButton(app.t('statistics.previousMonth'));
  await captureScreen('statistics-income');

  await scrollTo(app.getByText(app.t('statistics.recentMonthsTitle')));
  await captureScreen('statistics-calendar');

  await app.pressButton(new RegExp(`^${app.t('statistics.month')},`));
  await captureScreen('statistics-month-sheet');
});

test('budgets', async ({ app, captureScreen }) => {
  await app.launch({ hasSampleData: true });
  await openSection(app, 'budgets');
  await captureScreen('budgets');

  await app.getByRole('button', /%/).first().click();
  await captureScreen('budget-sheet');

  await app.enterText(app.t('budgets.limit'), '0');
  await app.pressButton(app.t('budgets.save'));
  await captureScreen('budget-sheet-error');
});

test('budget warning', async ({ app, captureScreen }) => {
  await app.launch({ hasSampleData: true });
  await app.selectTab(app.t('app.tabs.Wallet'));
  await app.pressPrimaryAction('Wallet');
  await app.pressDigits('1300000');
  await app.screen.getByRole('radio').first().click();
  await app.pressButton(app.t('transactions.save.expense'));
  await captureScreen('budget-warning');
});

test('month that starts on the 25th', async ({ app, captureScreen }) => {
  await app.launch({ hasSampleData: true });
  await executeSql(app, 'UPDATE settings SET monthStartDay = 25');
  await app.restart();
  await openSection(app, 'statistics');
  await captureScreen('statistics-payday');

  await scrollTo(app.getByText(app.t('statistics.calendarTitle')));
  await captureScreen('statistics-payday-calendar');
});

test('no data', async ({ app, captureScreen }) => {
  await app.launch();
  await openSection(app, 'statistics');
  await captureScreen('statistics-empty');

  await app.selectTab(app.t('statistics.sections.budgets'));
  await captureScreen('budgets-empty');
});

test('one category', async ({ app, captureScreen }) => {
  await launchWithExpenses(app, [25_000]);
  await openSection(app, 'statistics');
  await captureScreen('statistics-one-category');

  await app.pressButton(app.t('statistics.nextMonth'));
  await captureScreen('statistics-empty-month');
});

test('25 categories', async ({ app, captureScreen }) => {
  await launchWithExpenses(
    app,
    Array.from({ length: 25 }, (_, index) => (25 - index) ** 2 * 1000),
  );
  await openSection(app, 'statistics');
  await app.pressButton(app.t('statistics.showAll', { categoryCount: 25 }));
  await captureScreen('statistics-25-categories');
});

test('one huge value', async ({ app, captureScreen }) => {
  await launchWithExpenses(app, [MAX_UNITS, 25_000, 1]);
  await openSection(app, 'statistics');
  await captureScreen('statistics-huge');

  await scrollTo(app.getByText(app.t('statistics.recentMonthsTitle')));
  await captureScreen('statistics-huge-calendar');

  await app.selectTab(app.t('statistics.sections.budgets'));
  await app.pressButton(/^Perawatan/);
  await app.enterText(app.t('budgets.limit'), '50000');
  await app.pressButton(app.t('budgets.save'));
  await app.getByText(app.t('budgets.overBudget')).waitFor();
  await app.screen.getByRole('alert').waitFor({ state: 'hidden' });
  await captureScreen('budgets-huge');
});
