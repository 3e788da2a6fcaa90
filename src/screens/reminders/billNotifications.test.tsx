import { screen } from '@testing-library/react-native';
import { payBill } from '../../../test/bills';
import { createSeededAdapters, getBalances, getCategoryId } from '../../../test/factories';
import { createBillReminder } from '../../../test/reminderFactories';
import { pressButton, renderApp, runAndFlush, suspendApp } from '../../../test/renderApp';
import { renderWalletTab } from '../../../test/walletFlows';
import { HOUR_MS } from '../../domain/localTime';

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
  const categoryId = await getCategoryId(adapters, 'Housing');
  await createBillReminder(adapters, { bill: { categoryId } });
});

async function pressNotificationPayAction() {
  await suspendApp(adapters, HOUR_MS);
  await runAndFlush(() => adapters.notifications.pressNotification('pay'));
}

describe('a monthly bill that notifies in an hour', () => {
  test('is paid from its notification', async () => {
    await renderApp(adapters);

    await pressNotificationPayAction();
    await pressButton('Save expense');

    expect(await getBalances(adapters)).toEqual({ Cash: -1_500_000 });
  });

  test('is not paid a second time from its notification', async () => {
    await renderWalletTab(adapters);
    await suspendApp(adapters, HOUR_MS);
    const [notificationId] = adapters.notifications.displayed.keys();
    await payBill();

    await runAndFlush(() => adapters.notifications.pressNotification('pay', notificationId));

    expect(screen.getByText('This bill is already paid or skipped.')).toBeOnTheScreen();
  });

  test('is paid once when two editors are open for it', async () => {
    await renderWalletTab(adapters);
    await pressButton('Mark as paid, Rent');
    await pressNotificationPayAction();

    await pressButton('Save expense');
    await pressButton('Save expense');

    expect(await getBalances(adapters)).toEqual({ Cash: -1_500_000 });
  });

  test.each([
    ['paid', payBill],
    ['skipped', () => pressButton('Skip, Rent')],
  ])('does not notify once it is %s', async (_state, settleBill) => {
    await renderWalletTab(adapters);
    await settleBill();

    await suspendApp(adapters, HOUR_MS);

    expect(adapters.notifications.deliveries).toEqual([]);
  });

  test('notifies after all when its expense is deleted', async () => {
    await renderWalletTab(adapters);
    await payBill();
    await pressButton(/^Rent/);
    await pressButton(/^Delete/);

    await suspendApp(adapters, HOUR_MS);

    expect(adapters.notifications.deliveries).toMatchObject([{ title: 'Rent' }]);
  });
});
