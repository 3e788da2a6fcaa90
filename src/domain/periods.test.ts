import { toLocalTimestamp } from './localTime';
import {
  countDays,
  countRemainingDays,
  getComparisonRanges,
  getMonthKey,
  getMonthRange,
  listCalendarWeeks,
  listMonthsUpTo,
} from './periods';

const createRange = (startDate, endDate) => ({
  start: Date.parse(startDate),
  end: Date.parse(endDate),
});

// London changes its clocks on 28 March and 31 October 2027. Santiago skips midnight on 5 September.
describe.each(['Asia/Jakarta', 'Europe/London', 'America/Santiago'])('in %s', timeZone => {
  beforeEach(() => setTimeZone(timeZone));
  afterEach(() => setTimeZone('Asia/Jakarta'));

  test.each([
    ['2027-03-31T23:59', 1, '2027-03'],
    ['2027-04-01T00:00', 1, '2027-04'],
    ['2027-10-31T23:59', 1, '2027-10'],
    ['2027-02-10T12:00', 25, '2027-01'],
    ['2027-01-24T23:59', 25, '2026-12'],
    ['2027-01-25T00:00', 25, '2027-01'],
    ['2027-03-27T23:59', 28, '2027-02'],
    ['2027-03-28T00:00', 28, '2027-03'],
    ['2027-09-05T01:00', 5, '2027-09'],
  ])('puts %s with start day %i in month %s', (timeText, monthStartDay, expectedKey) => {
    expect(getMonthKey(toLocalTimestamp(Date.parse(timeText)), monthStartDay)).toBe(expectedKey);
  });

  test.each([
    ['2027-01', 1, '2027-01-01', '2027-02-01'],
    ['2027-01', 25, '2027-01-25', '2027-02-25'],
    ['2027-02', 28, '2027-02-28', '2027-03-28'],
    ['2027-09', 5, '2027-09-05', '2027-10-05'],
    ['2027-12', 25, '2027-12-25', '2028-01-25'],
  ])(
    'spans month %s with start day %i from %s up to %s',
    (month, monthStartDay, startDate, endDate) => {
      expect(getMonthRange(month, monthStartDay)).toEqual(createRange(startDate, endDate));
    },
  );

  test.each([
    ['2027-02', 28],
    ['2028-02', 29],
    ['2027-03', 31],
    ['2027-09', 30],
    ['2027-10', 31],
  ])('counts the days of %s as %i', (month, expectedCount) => {
    expect(countDays(getMonthRange(month, 1))).toBe(expectedCount);
  });

  test.each([
    ['2027-02-10', 31],
    ['2027-03-08', 24],
    ['2027-03-31', 1],
    ['2027-04-01', 0],
    ['2027-06-01', 0],
  ])('counts the remaining days of March on %s as %i', (todayText, expectedCount) => {
    expect(countRemainingDays(getMonthRange('2027-03', 1), Date.parse(todayText))).toBe(
      expectedCount,
    );
  });

  test('lists consecutive months across a year boundary', () => {
    expect(listMonthsUpTo('2027-02', 4)).toEqual(['2026-11', '2026-12', '2027-01', '2027-02']);
  });

  test('compares a running month with the same number of days of the previous one', () => {
    expect(getComparisonRanges('2027-04', 25, Date.parse('2027-05-02'))).toEqual({
      current: createRange('2027-04-25', '2027-05-03'),
      previous: createRange('2027-03-25', '2027-04-02'),
    });
  });

  test('stops the compared range at the end of a shorter previous month', () => {
    const { previous } = getComparisonRanges('2027-03', 1, Date.parse('2027-03-30'));

    expect(previous).toEqual(createRange('2027-02-01', '2027-03-01'));
  });

  test('compares a finished month with the whole previous one', () => {
    expect(getComparisonRanges('2027-11', 1, Date.parse('2027-12-01'))).toEqual({
      current: createRange('2027-11-01', '2027-12-01'),
      previous: createRange('2027-10-01', '2027-11-01'),
    });
  });

  test('covers a month with whole weeks from Monday', () => {
    const weeks = listCalendarWeeks(getMonthRange('2027-03', 25));

    expect(weeks.map(week => week.map(day => new Date(day).getUTCDate()))).toEqual([
      [22, 23, 24, 25, 26, 27, 28],
      [29, 30, 31, 1, 2, 3, 4],
      [5, 6, 7, 8, 9, 10, 11],
      [12, 13, 14, 15, 16, 17, 18],
      [19, 20, 21, 22, 23, 24, 25],
    ]);
  });

  test('adds no week to a month that ends on a Sunday', () => {
    expect(listCalendarWeeks(getMonthRange('2027-02', 1))).toHaveLength(4);
  });
});
