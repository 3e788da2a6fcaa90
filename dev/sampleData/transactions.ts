import moment, { type Moment } from 'moment';
import { ensureStarterCategory } from '../../src/database/repositories/starterCategories';
import { insertTransactions } from '../../src/database/repositories/transactions';
import { toMinorUnits } from '../../src/domain/money';
import { STARTER_CATEGORIES, type StarterKey } from '../../src/domain/starterCategories';
import { buildTransaction } from '../../src/domain/transactions';
import type { Transaction } from '../../src/types/transaction';
import type { SampleContext, SampleWalletKey } from './SampleContext';

type Schedule = (day: Moment) => boolean;

const repeatMonthly =
  (date: number): Schedule =>
  day =>
    day.date() === date;
const repeatEvery =
  (dayCount: number): Schedule =>
  day =>
    day.dayOfYear() % dayCount === 2 % dayCount;
const repeatWeekly =
  (...weekdays: number[]): Schedule =>
  day =>
    weekdays.includes(day.isoWeekday());

type Entry = [
  schedule: Schedule,
  time: string,
  category: StarterKey,
  wallet: SampleWalletKey,
  units: number,
  spread: number,
  english: string,
  indonesian: string,
];

// prettier-ignore
const ENTRIES: Entry[] = [
  [repeatMonthly(1),      '06:15', 'salary',    'bank',    8_500_000, 0,       '',                  ''],
  [repeatMonthly(6),      '15:00', 'sideJob',   'bank',    250_000,   900_000, 'Logo design',       'Desain logo'],
  [repeatMonthly(2),      '09:10', 'housing',   'bank',    1_500_000, 0,       'Rent',              'Bayar kos'],
  [repeatMonthly(7),      '12:10', 'bills',     'bank',    203_000,   0,       'Electricity token', 'Token listrik'],
  [repeatMonthly(5),      '19:30', 'bills',     'bank',    335_000,   0,       'Internet',          'Internet'],
  [repeatEvery(2),        '08:05', 'food',      'cash',    12_000,    6_000,   'Bubur ayam',        'Bubur ayam'],
  [repeatWeekly(1, 2, 4), '12:25', 'food',      'cash',    22_000,    14_000,  'Nasi padang',       'Nasi padang'],
  [repeatEvery(3),        '15:40', 'food',      'ewallet', 18_000,    12_000,  'Iced coffee',       'Es kopi susu'],
  [repeatWeekly(6),       '19:15', 'food',      'bank',    85_000,    110_000, 'Dinner out',        'Makan malam'],
  [repeatWeekly(1, 3, 5), '07:20', 'transport', 'ewallet', 16_000,    8_000,   'Ojek to work',      'Ojek ke kantor'],
  [repeatWeekly(7),       '10:30', 'transport', 'cash',    30_000,    15_000,  'Petrol',            'Bensin'],
  [repeatWeekly(4),       '18:42', 'groceries', 'bank',    170_000,   160_000, '',                  ''],
  [repeatEvery(13),       '20:00', 'fun',       'ewallet', 50_000,    60_000,  'Cinema',            'Nonton bioskop'],
  [repeatEvery(17),       '21:05', 'shopping',  'bank',    90_000,    520_000, 'Online order',      'Belanja online'],
  [repeatEvery(29),       '17:20', 'health',    'cash',    45_000,    90_000,  'Pharmacy',          'Apotek'],
];

const TRANSFERS_FROM_BANK: [
  schedule: Schedule,
  time: string,
  wallet: SampleWalletKey,
  units: number,
][] = [
  [repeatMonthly(7), '20:30', 'savings', 1_000_000],
  [repeatMonthly(3), '17:45', 'cash', 850_000],
  [repeatMonthly(4), '08:30', 'ewallet', 700_000],
];

function listOccurrences(schedule: Schedule, time: string, now: number): Moment[] {
  const occurrences: Moment[] = [];
  const firstDay = moment(now).subtract(6, 'month').startOf('month').add(moment.duration(time));
  for (const day = firstDay; day.valueOf() <= now; day.add(1, 'day')) {
    if (schedule(day)) {
      occurrences.push(day.clone());
    }
  }
  return occurrences;
}

/** Returns a multiple of 500 below `spread` that depends only on the date, so that screenshots repeat. */
function getVariation(day: Moment, spread: number): number {
  return Math.floor((((day.dayOfYear() * 37) % 101) / 101) * (spread / 500)) * 500;
}

export async function insertSampleTransactions({
  transaction,
  now,
  walletIds,
  selectText,
}: SampleContext): Promise<void> {
  const records: Transaction[] = [];

  for (const [schedule, time, category, wallet, units, spread, english, indonesian] of ENTRIES) {
    const fields = {
      type: STARTER_CATEGORIES[category].kind,
      categoryId: await ensureStarterCategory(transaction, category),
      walletId: walletIds[wallet],
      note: selectText(english, indonesian),
    };
    for (const day of listOccurrences(schedule, time, now)) {
      records.push(
        buildTransaction(
          { ...fields, amount: toMinorUnits(units + getVariation(day, spread)) },
          day.valueOf(),
        ),
      );
    }
  }

  for (const [schedule, time, wallet, units] of TRANSFERS_FROM_BANK) {
    const fields = {
      amount: toMinorUnits(units),
      walletId: walletIds.bank,
      toWalletId: walletIds[wallet],
    };
    for (const day of listOccurrences(schedule, time, now)) {
      records.push(buildTransaction({ ...fields, type: 'transfer' }, day.valueOf()));
    }
  }

  await insertTransactions(transaction, records);
}
