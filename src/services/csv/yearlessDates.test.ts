import { joinLines, planCsv } from '../../../test/csv';
import { createSeededAdapters } from '../../../test/factories';

/** Plans a row for each of the comma-separated dates, with the first answered to be in 2026. */
async function planDates(datesText) {
  const rows = datesText.split(', ').map(dateText => `${dateText},5`);
  return planCsv(await createSeededAdapters(), joinLines('Date,Debit', ...rows), { year: 2026 });
}

const formatDates = plan =>
  plan.transactions.map(row => new Date(row.localOccurredAt).toISOString().slice(0, 10)).join(' ');

test.each([
  ['oldest first', '30/12, 31/12, 02/01', '2026-12-30 2026-12-31 2027-01-02'],
  ['newest first', '3-Jan, 2-Jan, 30-Dec', '2026-01-03 2026-01-02 2025-12-30'],
  ['with two dates', 'Dec 25, Jan 2', '2026-12-25 2027-01-02'],
  ['with times', '31/12, 31/12, 01/01 00:10', '2026-12-31 2026-12-31 2027-01-01'],
  ['with a late posting', '30/12, 02/01, 31/12', '2026-12-30 2027-01-02 2026-12-31'],
  ['with months between rows', '1 Sep, 20 Okt, 5 Mar', '2026-09-01 2026-10-20 2027-03-05'],
])('crosses New Year in a statement %s', async (_description, datesText, expectedDates) => {
  expect(formatDates(await planDates(datesText))).toBe(expectedDates);
});

test.each([
  ['sorted only within one year', '5 Jan, 6 Jan, 20 Dec', '2026-01-05 2026-01-06 2026-12-20'],
  ['unsorted and close together', '5 Mar, 6 Jan, 20 Apr', '2026-03-05 2026-01-06 2026-04-20'],
])('keeps one year for dates that are %s', async (_description, datesText, expectedDates) => {
  expect(formatDates(await planDates(datesText))).toBe(expectedDates);
});

test.each([
  ['fit one year as well as two', '5 Jan, 20 Aug', 2],
  ['are unsorted and far apart', '5 Mar, 20 Oct, 6 Feb, 1 Jun', 4],
  ['run through the year twice', '5 Jan, 1 Jul, 20 Dec, 6 Jan, 2 Jul', 5],
])(
  'skips dates that %s, and names the year as the cause',
  async (_description, datesText, rowCount) => {
    const { skippedRows } = await planDates(datesText);

    expect(skippedRows.map(row => row.cause)).toEqual(Array(rowCount).fill('unknownYear'));
  },
);
