import { createImportRequest, joinLines } from '../../../test/csv';

async function detectFromRows(...rows) {
  return (await createImportRequest(joinLines('Date,Amount', ...rows))).conventions;
}

test.each([
  ['25/01/2027', 'dayFirst'],
  ['01 25 2027', 'monthFirst'],
  ['01/25 09:00', 'monthFirst'],
  ['1/25/2027 09:00', 'monthFirst'],
])('the date %s decides the order for the whole file', async (dateText, expected) => {
  const { dateOrder } = await detectFromRows('01/02/2027,-1', `${dateText},-1`);

  expect(dateOrder.value).toBe(expected);
});

test.each(['01/02/2027', '01 02 2027'])('leaves the order of %s undecided', async dateText => {
  const { dateOrder } = await detectFromRows('01/01/2027,-1', `${dateText},-1`);

  expect(dateOrder).toEqual({ value: null, exampleText: '01/02/2027' });
});

test('leaves the order undecided when dates contradict each other', async () => {
  const { dateOrder } = await detectFromRows('25/01/2027,-1', '01/25/2027,-1');

  expect(dateOrder.value).toBeNull();
});

test('needs no order for dates that have only one reading', async () => {
  const { dateOrder } = await detectFromRows('2027-01-02,-1', '1 Feb 2027,-1', '03/03/2027,-1');

  expect(dateOrder).toBeNull();
});

test.each(['25-Dec', '25 Desember', "'25/12", '25 12', 'Dec 25', '25/12 09:00'])(
  'leaves the year of %s undecided',
  async dateText => {
    const { year } = await detectFromRows(`${dateText},-1`);

    expect(year).toMatchObject({ value: null, exampleText: dateText });
  },
);

test.each([
  ['may be a month and a year', ['Nov-25,-1', 'Dec-25,-1']],
  ['mostly have a year', ['2026-12-24,-1', '2026-12-24,-1', '25-Dec,-1']],
])('asks for no year for dates that %s', async (_description, rows) => {
  expect((await detectFromRows(...rows)).year).toBeNull();
});

test('takes positive amounts for income beside negative ones', async () => {
  const { positiveType } = await detectFromRows('2027-01-25,8000', '2027-01-26,(25)');

  expect(positiveType.value).toBe('income');
});

test('leaves the type undecided when every amount is positive', async () => {
  const { positiveType } = await detectFromRows('2027-01-25,"Rp 25.000,-"');

  expect(positiveType).toEqual({ value: null, exampleText: 'Rp 25.000,-' });
});

test('needs no type when every amount is marked as a debit or a credit', async () => {
  const { positiveType } = await detectFromRows('2027-01-25,8000 CR', '2027-01-26,25 DB');

  expect(positiveType).toBeNull();
});
