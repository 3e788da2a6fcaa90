import { screen } from '@testing-library/react-native';
import { renderSection, setBudget } from '../../../test/budgets';
import { createSeededAdapters } from '../../../test/factories';
import {
  advanceClock,
  pressButton,
  selectOption,
  selectTab,
  suspendApp,
} from '../../../test/renderApp';
import { HOUR_MS, MINUTE_MS } from '../../domain/localTime';

let adapters;

const getButton = name => screen.getByRole('button', { name });

describe('month picker', () => {
  beforeEach(async () => {
    adapters = await createSeededAdapters();
    await renderSection(adapters, 'Statistics');
  });

  test('picks a month of another year', async () => {
    await pressButton('Month, January 2027');
    await pressButton('Previous year');
    await selectOption('March 2026');

    expect(getButton('Month, March 2026')).toBeOnTheScreen();
  });

  test('returns to the current month', async () => {
    await pressButton('Next month');

    await pressButton('Month, February 2027');
    await pressButton('Go to this month');

    expect(getButton('Month, January 2027')).toBeOnTheScreen();
  });

  test('keeps the month in the other section', async () => {
    await pressButton('Previous month');

    await selectTab('Budgets');

    expect(getButton('Month, December 2026')).toBeOnTheScreen();
  });
});

describe.each([
  ['open', advanceClock],
  ['suspended', suspendApp],
])('rollover while the app is %s', (_state, advanceTime) => {
  afterEach(() => setTimeZone('Asia/Jakarta'));

  async function renderBudgetsAt(timeText) {
    adapters = await createSeededAdapters({ initialTime: Date.parse(timeText) });
    await setBudget(adapters, 50_000);
    await renderSection(adapters, 'Budgets');
  }

  test('moves to the new month at midnight', async () => {
    await renderBudgetsAt('2027-01-31T23:59');

    await advanceTime(adapters, MINUTE_MS);

    expect(getButton('Month, February 2027')).toBeOnTheScreen();
  });

  test('stays on a month that the user picked', async () => {
    await renderBudgetsAt('2027-01-31T23:59');
    await pressButton('Previous month');

    await advanceTime(adapters, MINUTE_MS);

    expect(getButton('Month, December 2026')).toBeOnTheScreen();
  });

  test('counts a day less after the 23 hours of the day that daylight saving starts', async () => {
    setTimeZone('Europe/London');
    await renderBudgetsAt('2027-03-28T00:00');

    await advanceTime(adapters, 23 * HOUR_MS);

    expect(screen.getByText('3 days left')).toBeOnTheScreen();
  });

  test('stays in October for the 25th hour of the day that daylight saving ends', async () => {
    setTimeZone('Europe/London');
    await renderBudgetsAt('2027-10-31T00:00');

    await advanceTime(adapters, 24 * HOUR_MS);

    expect(screen.getByText('1 day left')).toBeOnTheScreen();
  });
});
