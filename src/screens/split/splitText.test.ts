import { buildSplitRecord, createBill, createItem } from '../../../test/splits';
import { toMinorUnits } from '../../domain/money';
import { createFormatter } from '../../i18n/createFormatter';
import { createI18n } from '../../i18n/createI18n';
import { formatSplitMessage, labelPeople } from './splitText';

function listMessageLines(split, language = 'en') {
  const { t } = createI18n(language);
  const formatter = createFormatter({ language, currencySymbol: 'Rp', decimals: 0 }, 0, t);
  return formatSplitMessage(split, formatter, t).split('\n');
}

const labelNames = names => labelPeople(createBill({ names }).people, createI18n('en').t);

describe('labelPeople', () => {
  test('calls unnamed people "Me" and "Person 2"', () => {
    expect(labelNames(['', '']).map(person => person.label)).toEqual(['Me', 'Person 2']);
  });

  test('numbers people who share a name', () => {
    const labels = labelNames(['', 'Dewi', 'Dewi']).map(person => person.label);

    expect(labels).toEqual(['Me', 'Dewi (2)', 'Dewi (3)']);
  });

  test('lengthens initials until they differ', () => {
    const people = labelNames(['', 'Dewi', 'Dimas', 'Rina', 'Rizky', '']);

    expect(people.map(person => person.initials)).toEqual(['M', 'De', 'Di', 'R4', 'R5', '6']);
  });
});

describe('formatSplitMessage', () => {
  test("lists each person's items, and then the charges", () => {
    const split = buildSplitRecord({
      items: [createItem(45_000, [0], 'Nasi goreng'), createItem(70_000, [1, 2], 'Sate ayam')],
      taxPct: 10,
    });

    expect(listMessageLines(split)).toEqual([
      'Lunch',
      'Split by item between 3 people',
      '',
      '• Me: Rp49,500',
      '   Nasi goreng',
      '• Dewi: Rp38,500',
      '   Sate ayam (1/2)',
      '• Rizky: Rp38,500',
      '   Sate ayam (1/2)',
      '',
      'Subtotal: Rp115,000',
      'Tax 10%: Rp11,500',
      'Total: Rp126,500',
    ]);
  });

  test('uses Indonesian words and separators', () => {
    const split = buildSplitRecord({ title: '', names: ['', ''], servicePct: 5.5 });

    expect(listMessageLines(split, 'id')).toEqual([
      'Patungan',
      'Dibagi rata untuk 2 orang',
      '',
      '• Aku: Rp47.475',
      '• Orang 2: Rp47.475',
      '',
      'Subtotal: Rp90.000',
      'Servis 5,5%: Rp4.950',
      'Total: Rp94.950',
    ]);
  });

  test.each([
    [30_000, '• Dewi: Rp30,000 (paid)'],
    [20_000, '• Dewi: Rp30,000 (Rp10,000 unpaid)'],
  ])('marks a friend who has paid %d', (paidUnits, expectedLine) => {
    const split = buildSplitRecord();
    split.shares[1].paidAmount = toMinorUnits(paidUnits);

    expect(listMessageLines(split)).toContain(expectedLine);
  });
});
