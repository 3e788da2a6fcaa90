import fc from 'fast-check';
import moment from 'moment';
import {
  addPeriods,
  countPeriods,
  getAnchor,
  getNextOccurrence,
  listOccurrences,
} from './recurrence';

const JAKARTA_OFFSET_MINUTES = 420;

function listJakartaDates(anchorDate, repeat, maxCount) {
  const fireAt = Date.parse(`${anchorDate}T09:00+07:00`);
  const schedule = { fireAt, utcOffsetMinutes: JAKARTA_OFFSET_MINUTES, repeat };
  return listOccurrences(schedule, fireAt, maxCount).map(time =>
    new Date(time).toISOString().slice(0, 10),
  );
}

afterEach(() => setTimeZone('Asia/Jakarta'));

test('returns to the 31st after a shorter month', () => {
  expect(listJakartaDates('2027-01-31', 'monthly', 3)).toEqual([
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
  ]);
});

test('moves 29 February to the 28th outside leap years', () => {
  expect(listJakartaDates('2028-02-29', 'yearly', 4)).toEqual([
    '2029-02-28',
    '2030-02-28',
    '2031-02-28',
    '2032-02-29',
  ]);
});

test.each(['none', 'daily', 'weekly', 'monthly', 'yearly'])(
  'starts at a future anchor with repeat %s',
  repeat => {
    const fireAt = Date.parse('2029-03-01T09:00');

    expect(getNextOccurrence(fireAt, repeat, Date.parse('2027-01-08T09:41'))).toBe(fireAt);
  },
);

test('has no occurrence once a one-time reminder is due', () => {
  const fireAt = Date.parse('2027-01-08T09:00');

  expect(getNextOccurrence(fireAt, 'none', fireAt)).toBeNull();
});

test.each([
  ['daily', '2020-05-01T09:41', '2027-01-09T09:41'],
  ['daily', '2020-05-01T09:42', '2027-01-08T09:42'],
  ['weekly', '2026-12-26T07:00', '2027-01-09T07:00'],
  ['monthly', '2025-10-31T00:00', '2027-01-31T00:00'],
  ['yearly', '1965-08-17T06:00', '2027-08-17T06:00'],
])('continues %s from the past anchor %s', (repeat, anchor, expected) => {
  const nextTime = getNextOccurrence(Date.parse(anchor), repeat, Date.parse('2027-01-08T09:41'));

  expect(nextTime).toBe(Date.parse(expected));
});

test('keeps the local time when daylight saving ends', () => {
  setTimeZone('Europe/London');
  const fireAt = Date.parse('2027-10-29T09:00+01:00');

  const occurrences = listOccurrences({ fireAt, utcOffsetMinutes: 60, repeat: 'daily' }, fireAt, 2);

  expect(occurrences).toEqual(['2027-10-30T09:00+01:00', '2027-10-31T09:00Z'].map(Date.parse));
});

test('delays only the occurrence whose local time daylight saving skips', () => {
  setTimeZone('Europe/London');
  const fireAt = Date.parse('2027-03-27T01:30Z');

  const occurrences = listOccurrences({ fireAt, utcOffsetMinutes: 0, repeat: 'daily' }, fireAt, 2);

  expect(occurrences).toEqual(['2027-03-28T02:30+01:00', '2027-03-29T01:30+01:00'].map(Date.parse));
});

test.each([
  ['daily', '2027-01-09T07:00+08:00'],
  ['none', '2027-01-09T08:00+08:00'],
])('anchors 07:00 in Jakarta with repeat %s at %s in Makassar', (repeat, expected) => {
  setTimeZone('Asia/Makassar');
  const fireAt = Date.parse('2027-01-09T07:00+07:00');

  expect(getAnchor({ fireAt, utcOffsetMinutes: JAKARTA_OFFSET_MINUTES, repeat })).toBe(
    Date.parse(expected),
  );
});

test.each([
  ['daily', 'days'],
  ['weekly', 'weeks'],
  ['monthly', 'months'],
  ['yearly', 'years'],
])('adds %s periods as moment adds %s', (period, unit) => {
  const anchors = fc.integer({ min: 0, max: 1_000_000 }).map(hourIndex => hourIndex * 3_600_000);

  fc.assert(
    fc.property(anchors, fc.integer({ min: -200, max: 200 }), (anchor, count) => {
      expect(addPeriods(anchor, period, count)).toBe(moment.utc(anchor).add(count, unit).valueOf());
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('countPeriods reverses addPeriods, and is linear between two occurrences', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2100, 0) }),
      fc.constantFrom('daily', 'weekly', 'monthly', 'yearly'),
      fc.integer({ min: -1200, max: 1200 }),
      fc.constantFrom(0, 0.25, 0.5, 0.75),
      (anchor, period, index, fraction) => {
        const start = addPeriods(anchor, period, index);
        const end = addPeriods(anchor, period, index + 1);

        expect(countPeriods(anchor, period, start + fraction * (end - start))).toBe(
          index + fraction,
        );
      },
    ),
    { numRuns: 1000, seed: 8 },
  );
});
