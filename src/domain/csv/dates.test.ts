import { parseDateTime } from './dates';

const toLocalTimestamp = text => Date.parse(`${text}Z`);

test.each([
  '2027-08-25',
  '2027/8/25',
  '20270825',
  '25/08/2027',
  '25-8-27',
  '25.08.2027',
  '25 08 2027',
  '25 - 8 - 27',
  '2027 08 25',
  '2027-Aug-25',
  '2027 Agustus 25',
  "'25/08/2027",
  '25 Agustus 2027',
  '25 AGU 2027',
  '25-Aug-27',
  'Aug 25, 2027',
  '25th August 2027',
  'Aug 25th, 2027',
  "25 Agu '27",
  'Rabu, 25 Agustus 2027',
  'Wednesday, August 25, 2027',
  '46624',
])('reads %s as 25 August 2027', text => {
  expect(parseDateTime(text, 'dayFirst')).toBe(toLocalTimestamp('2027-08-25T00:00'));
});

test.each([
  ['dayFirst', '2027-02-01T00:00'],
  ['monthFirst', '2027-01-02T00:00'],
])('reads 01/02/2027 in the order %s', (dateOrder, expected) => {
  expect(parseDateTime('01/02/2027', dateOrder)).toBe(toLocalTimestamp(expected));
});

test.each([
  ['2027-01-26T12:30:00.123', '12:30'],
  ['2027-01-26 12:30:45', '12:30:45'],
  ['26/01/27 12.30.00', '12:30'],
  ['26 01 2027 12.30', '12:30'],
  ['2027-Jan-26 12:30', '12:30'],
  ['26 Jan 2027, 9:05 PM', '21:05'],
  ['26 Jan 2027 12:05 AM', '00:05'],
  ['26/01/2027 pukul 09.05', '09:05'],
  ['January 26, 2027 at 9:05 PM', '21:05'],
  ['26/01/2027 09.05 WIB', '09:05'],
  ['2027-01-26T23:30:00+09:00', '23:30'],
])('reads the time in %s', (text, expectedTime) => {
  expect(parseDateTime(text, 'dayFirst')).toBe(toLocalTimestamp(`2027-01-26T${expectedTime}`));
});

test('converts a UTC time to the zone of the device', () => {
  expect(parseDateTime('2027-01-31T23:30:00Z', 'dayFirst')).toBe(
    toLocalTimestamp('2027-02-01T06:30'),
  );
});

test.each([
  '',
  '31/02/2027',
  '00/01/2027',
  '2027-13-01',
  '0027-01-01',
  '25/01',
  '25 Jan',
  '25/01 10',
  '2027-Feb-30',
  '25 Foo 2027',
  '2027-01-25 24:30',
  '8000000',
])('refuses %p', text => {
  expect(parseDateTime(text, 'dayFirst')).toBeNull();
});
