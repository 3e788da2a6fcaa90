import moment from 'moment';
import { upsertReminder } from '../../src/database/repositories/reminders';
import { ensureStarterCategory } from '../../src/database/repositories/starterCategories';
import { toLocalDate } from '../../src/domain/localTime';
import { toMinorUnits } from '../../src/domain/money';
import { buildReminder } from '../../src/domain/reminders';
import type { StarterKey } from '../../src/domain/starterCategories';
import type { Bill, Reminder } from '../../src/types/reminder';
import { createId } from '../../src/utils/createId';
import type { SampleContext } from './SampleContext';

const SATURDAY = 6;

/** The day of the month on which the sample transactions pay the rent. */
const RENT_DAY = 2;

type SampleReminder = [
  fireAt: number,
  english: string,
  indonesian: string,
  fields?: Partial<Reminder>,
];

/** Reconciliation at the next launch schedules these, and marks the elapsed ones as fired. */
export async function insertSampleReminders({
  transaction,
  now,
  walletIds,
  selectText,
}: SampleContext): Promise<void> {
  const getTime = (dayOffset: number, hour: number): number =>
    moment(now).startOf('day').add(dayOffset, 'days').hour(hour).valueOf();
  const rentTime = moment(getTime(0, 9)).add(1, 'month').date(RENT_DAY).valueOf();
  const marketTime = moment(getTime(0, 7)).isoWeekday(SATURDAY).valueOf();

  async function createBill(units: number, category: StarterKey): Promise<Bill> {
    return {
      amount: toMinorUnits(units),
      categoryId: await ensureStarterCategory(transaction, category),
      walletId: walletIds.bank,
      startDate: toLocalDate(now),
      carriedDates: [],
    };
  }

  // prettier-ignore
  const samples: SampleReminder[] = [
    [getTime(0, 15),   'Dentist appointment',   'Janji dokter gigi'],
    [getTime(-30, 21), 'Log today’s spending',  'Catat pengeluaran',   { repeat: 'daily' }],
    [marketTime,       'Go to the market',      'Belanja ke pasar',    { repeat: 'weekly', noteId: 'sample-groceries' }],
    [getTime(2, 8),    'Health insurance',      'Iuran BPJS',          { repeat: 'monthly', bill: await createBill(150_000, 'health') }],
    [rentTime,         'Pay the rent',          'Bayar kos',           { repeat: 'monthly', bill: await createBill(1_500_000, 'housing') }],
    [getTime(63, 10),  'Renew STNK',            'Perpanjang STNK',     { state: 'disabled' }],
    [getTime(96, 7),   'Mum’s birthday',        'Ulang tahun Ibu',     { repeat: 'yearly' }],
    [getTime(-1, 17),  'Pick up the laundry',   'Ambil laundry'],
    [getTime(-4, 9),   'Service the motorbike', 'Servis motor'],
    [getTime(-9, 19),  'Book train tickets',    'Pesan tiket kereta'],
    [getTime(-16, 13), 'Return library books',  'Kembalikan buku'],
  ];
  for (const [fireAt, english, indonesian, fields] of samples) {
    const title = selectText(english, indonesian);
    await upsertReminder(transaction, buildReminder({ id: createId(), title, fireAt, ...fields }));
  }
}
