import { createSeededAdapters, createTransaction } from '../../../test/factories';
import { setLocalTime } from '../../../test/reminderFactories';
import { insertBillSkip } from '../../database/repositories/bills';
import { deleteTransaction } from '../../database/repositories/transactions';
import { toLocalDate } from '../../domain/localTime';
import { toMinorUnits } from '../../domain/money';
import { listDueBills } from './bills';
import { deleteReminder, restoreReminder, saveReminder } from './reminderCommands';

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
});

function saveBill(repeat, anchorDate, units = 1_500_000) {
  const bill = { amount: toMinorUnits(units), categoryId: null, walletId: null };
  const fireAt = Date.parse(`${anchorDate}T12:00`);
  return saveReminder(adapters, { id: 'rent', title: 'Rent', fireAt, repeat, noteId: null, bill });
}

const payBill = billDueDate => createTransaction(adapters, { billReminderId: 'rent', billDueDate });
const skipBill = dueDate => insertBillSkip(adapters.database, { reminderId: 'rent', dueDate });
const setDate = date => setLocalTime(adapters, `${date}T09:00`);

/** Returns the row of the Wallet overview on `date`, by default today. */
async function findDueBill(date = toLocalDate(adapters.clock.getCurrentTime())) {
  const [dueBill] = await listDueBills(adapters.database, date);
  return dueBill ?? null;
}

test('lists a bill seven days before it is due', async () => {
  await saveBill('none', '2027-01-15');

  expect(await findDueBill()).toMatchObject({ dueDate: '2027-01-15' });
});

test('omits a bill that is due in eight days', async () => {
  await saveBill('none', '2027-01-16');

  expect(await findDueBill()).toBeNull();
});

test('omits the occurrences from before the bill was set up', async () => {
  await saveBill('monthly', '2025-03-10');

  expect(await findDueBill()).toMatchObject({ dueDate: '2027-01-10', laterDueCount: 0 });
});

test('lists the earliest of several unpaid occurrences and counts the rest', async () => {
  await saveBill('monthly', '2027-01-31');
  await payBill('2027-01-31');

  expect(await findDueBill('2027-04-30')).toMatchObject({
    dueDate: '2027-02-28',
    laterDueCount: 2,
  });
});

test('keeps payments and skips when a deletion is undone', async () => {
  await saveBill('daily', '2027-01-08');
  await payBill('2027-01-08');
  await skipBill('2027-01-09');

  await restoreReminder(adapters, await deleteReminder(adapters, 'rent'));

  expect(await findDueBill()).toMatchObject({ dueDate: '2027-01-10' });
});

describe('editing a monthly bill due on 10 January', () => {
  beforeEach(async () => {
    await saveBill('monthly', '2027-01-10');
    setDate('2027-01-12');
  });

  test('a new amount applies to the overdue occurrence', async () => {
    await saveBill('monthly', '2027-01-10', 1_600_000);

    expect(await findDueBill()).toMatchObject({
      dueDate: '2027-01-10',
      amount: toMinorUnits(1_600_000),
    });
  });

  test.each(['2027-01-05', '2027-01-15'])('moves the overdue occurrence to %s', async dueDate => {
    await saveBill('monthly', dueDate);

    expect(await findDueBill('2027-01-20')).toMatchObject({ dueDate, laterDueCount: 0 });
  });

  test.each([
    ['paid', payBill],
    ['skipped', skipBill],
  ])('a %s occurrence stays settled on its new date', async (_state, settleBill) => {
    await settleBill('2027-01-10');

    await saveBill('monthly', '2027-01-15');

    expect(await findDueBill('2027-02-15')).toMatchObject({ dueDate: '2027-02-15' });
  });

  test('deleting the expense of a moved occurrence makes it due again', async () => {
    const expense = await payBill('2027-01-10');
    await saveBill('monthly', '2027-01-15');

    await deleteTransaction(adapters.database, expense.id);

    expect(await findDueBill()).toMatchObject({ dueDate: '2027-01-15' });
  });

  test('an earlier anchor adds no occurrence', async () => {
    await saveBill('monthly', '2026-03-10');

    expect(await findDueBill()).toMatchObject({ dueDate: '2027-01-10', laterDueCount: 0 });
  });

  test('a later anchor keeps the overdue occurrence and adds none before it', async () => {
    await saveBill('monthly', '2027-06-10');

    expect(await findDueBill('2027-06-01')).toMatchObject({
      dueDate: '2027-01-10',
      laterDueCount: 0,
    });
  });

  test('another repeat keeps the overdue occurrence and starts today', async () => {
    await saveBill('daily', '2027-01-01');

    expect(await findDueBill()).toMatchObject({ dueDate: '2027-01-10', laterDueCount: 1 });
  });
});

describe('moving a one-time bill due on 10 January', () => {
  beforeEach(() => saveBill('none', '2027-01-10'));

  test('keeps an early payment', async () => {
    await payBill('2027-01-10');

    await saveBill('none', '2027-01-11');

    expect(await findDueBill()).toBeNull();
  });

  test('postpones it when it is overdue', async () => {
    setDate('2027-01-12');

    await saveBill('none', '2027-01-14');

    expect(await findDueBill()).toMatchObject({ dueDate: '2027-01-14' });
  });

  test('makes it due again when it is paid and past', async () => {
    await payBill('2027-01-10');
    setDate('2027-06-01');

    await saveBill('none', '2027-06-03');

    expect(await findDueBill()).toMatchObject({ dueDate: '2027-06-03' });
  });
});

describe('saving a one-time bill that is overdue since 10 January', () => {
  beforeEach(async () => {
    await saveBill('none', '2027-01-10');
    setDate('2027-01-12');
  });

  test('applies a new amount and keeps the date', async () => {
    await saveBill('none', '2027-01-10', 1_600_000);

    expect(await findDueBill()).toMatchObject({
      dueDate: '2027-01-10',
      amount: toMinorUnits(1_600_000),
    });
  });

  test('refuses another past date', async () => {
    expect(await saveBill('none', '2027-01-11', 1_600_000)).toBe('elapsed');
  });

  test('asks for a later time when nothing changed, as after switching it on', async () => {
    expect(await saveBill('none', '2027-01-10')).toBe('elapsed');
  });
});
