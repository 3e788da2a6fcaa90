import { getDayRange, getUtcOffsetMinutes, toInstant, toLocalTimestamp } from './localTime';

afterEach(() => setTimeZone('Asia/Jakarta'));

test.each([
  ['Asia/Jakarta', '2027-01-08T00:00Z', 420],
  ['Asia/Kathmandu', '2027-01-08T00:00Z', 345],
  ['America/New_York', '2027-01-08T00:00Z', -300],
  ['Europe/London', '2027-03-28T00:59Z', 0],
  ['Europe/London', '2027-03-28T01:00Z', 60],
])('reads the UTC offset of %s at %s as %i minutes', (timeZone, instantText, expectedOffset) => {
  setTimeZone(timeZone);

  expect(getUtcOffsetMinutes(Date.parse(instantText))).toBe(expectedOffset);
});

test('puts 1 Feb 06:30 in Jakarta in February, although UTC is still in January', () => {
  expect(toLocalTimestamp(Date.parse('2027-01-31T23:30Z'))).toBe(Date.UTC(2027, 1, 1, 6, 30));
});

test('keeps the recorded local time after the device changes time zone', () => {
  setTimeZone('Asia/Makassar');

  expect(toLocalTimestamp(Date.parse('2027-01-31T23:30+07:00'), 420)).toBe(
    Date.UTC(2027, 0, 31, 23, 30),
  );
});

test.each([Date.UTC(2027, 0, 8), Date.UTC(2027, 0, 8, 23, 59, 59, 999)])(
  'returns the half-open day that contains %i',
  localTimestamp => {
    expect(getDayRange(localTimestamp)).toEqual({
      start: Date.UTC(2027, 0, 8),
      end: Date.UTC(2027, 0, 9),
    });
  },
);

describe('with daylight saving', () => {
  beforeEach(() => setTimeZone('Europe/London'));

  test.each(['2027-03-28T00:30Z', '2027-03-28T01:30Z', '2027-10-31T02:30Z'])(
    'converts %s to local time and back',
    instantText => {
      const instant = Date.parse(instantText);

      expect(toInstant(toLocalTimestamp(instant))).toBe(instant);
    },
  );

  test('moves a skipped local time forward by the hour', () => {
    expect(toInstant(Date.UTC(2027, 2, 28, 1, 30))).toBe(Date.parse('2027-03-28T02:30+01:00'));
  });

  test('reads a repeated local time as its first occurrence', () => {
    expect(toInstant(Date.UTC(2027, 9, 31, 1, 30))).toBe(Date.parse('2027-10-31T01:30+01:00'));
  });

  test.each(['2027-10-31T00:00+01:00', '2027-10-31T23:59+00:00'])(
    'keeps %s in the 25-hour day',
    instantText => {
      expect(getDayRange(toLocalTimestamp(Date.parse(instantText))).start).toBe(
        Date.UTC(2027, 9, 31),
      );
    },
  );
});
