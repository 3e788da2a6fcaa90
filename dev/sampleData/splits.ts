import { upsertSplit } from '../../src/database/repositories/splits';
import { DAY_MS, HOUR_MS } from '../../src/domain/localTime';
import { toMinorUnits } from '../../src/domain/money';
import { calculateSplit, sumAmounts } from '../../src/domain/split';
import type { SplitBill } from '../../src/types/split';
import { createId } from '../../src/utils/createId';
import type { SampleContext } from './SampleContext';

interface SampleSplit {
  title: string;
  ageMs: number;
  friendNames: string[];
  /** How many people have paid, counted from the user. */
  paidCount: number;
  items?: [name: string, units: number, personIndexes: number[]][];
  fields: Partial<SplitBill>;
}

function listSampleSplits({ selectText }: SampleContext): SampleSplit[] {
  return [
    {
      title: selectText('Team lunch', 'Makan siang tim'),
      ageMs: 21 * HOUR_MS,
      friendNames: ['Dewi', 'Rizky'],
      paidCount: 2,
      items: [
        ['Nasi goreng', 45_000, [0]],
        ['Sate ayam', 70_000, [1, 2]],
        [selectText('Es teh, one jug', 'Es teh satu teko'), 45_000, [0, 1, 2]],
      ],
      fields: { servicePct: 5, taxPct: 10 },
    },
    {
      title: selectText('Coffee order', 'Pesan kopi'),
      ageMs: 4 * DAY_MS,
      friendNames: ['Putri', 'Bagas'],
      paidCount: 3,
      items: [
        ['Kopi susu', 25_000, [0]],
        ['Matcha latte', 30_000, [1]],
        ['Caramel macchiato', 35_000, [2]],
      ],
      fields: { deliveryFee: toMinorUnits(15_000), voucherAmount: toMinorUnits(20_000) },
    },
    {
      title: selectText('Badminton court', 'Sewa lapangan'),
      ageMs: 12 * DAY_MS,
      friendNames: ['Andi', 'Bagas', 'Dimas', 'Rizky', 'Sari'],
      paidCount: 4,
      fields: { subtotal: toMinorUnits(240_000) },
    },
    {
      title: selectText('Villa in Puncak', 'Vila di Puncak'),
      ageMs: 40 * DAY_MS,
      friendNames: ['Dewi', 'Putri', 'Sari', 'Wulan'],
      paidCount: 5,
      fields: { subtotal: toMinorUnits(1_750_000), tip: toMinorUnits(100_000) },
    },
  ];
}

function buildBill(sample: SampleSplit): SplitBill {
  const people = ['', ...sample.friendNames].map((name, index) => ({
    id: createId(),
    name,
    ordinal: index + 1,
  }));
  const items = (sample.items ?? []).map(([name, units, personIndexes]) => ({
    id: createId(),
    name,
    amount: toMinorUnits(units),
    personIds: people.filter((_, index) => personIndexes.includes(index)).map(({ id }) => id),
  }));
  return {
    mode: items.length > 0 ? 'item' : 'equal',
    subtotal: sumAmounts(items),
    items,
    people,
    servicePct: 0,
    taxPct: 0,
    tip: 0,
    deliveryFee: 0,
    voucherAmount: 0,
    decimals: 0,
    ...sample.fields,
  };
}

export async function insertSampleSplits(context: SampleContext): Promise<void> {
  for (const sample of listSampleSplits(context)) {
    const bill = buildBill(sample);
    const shares = calculateSplit(bill, bill.decimals).shares.map((share, index) => ({
      ...share,
      paidAmount: index < sample.paidCount ? share.amount : 0,
    }));
    await upsertSplit(context.transaction, {
      ...bill,
      id: createId(),
      title: sample.title,
      shares,
      expenseId: null,
      createdAt: context.now - sample.ageMs,
    });
  }
}
