import type { DateOrder } from '../../types/csv';
import { DAY_MS, HOUR_MS, MINUTE_MS, toLocalTimestamp } from '../localTime';

const MONTH_NAMES = [
  'jan january januari',
  'feb february februari peb pebruari',
  'mar march maret',
  'apr april',
  'may mei',
  'jun june juni',
  'jul july juli',
  'aug august agu ags agt agust agustus',
  'sep sept september',
  'oct october okt oktober',
  'nov november nop nopember',
  'dec december des desember',
];
const MONTH_NUMBERS = new Map(
  MONTH_NAMES.flatMap((names, index) => names.split(' ').map(name => [name, index + 1] as const)),
);

const WEEKDAY_PREFIX = /^(?:mon|tue|wed|thu|fri|sat|sun|sen|sel|rab|kam|jum|sab|min)[a-z']*[,/\s]+/;
const TIME_SUFFIX =
  /(?:t|,?\s(?:(?:at|pukul|jam)\s)?)(\d{1,2}[:.]\d{2}[\d:.]*(?:\s?[ap]m)?)\s?([a-z]*[+-][\d:]+|[a-z]+)?$/;
const UTC_ZONE = /^(?:z|utc|gmt|\+00:?00)$/;
const TIME = /^(\d{1,2})[:.]([0-5]\d)(?:[:.]([0-5]\d)(?:\.\d+)?)?\s?(?:([ap])m|wib|wita?)?$/i;

const YEAR_FIRST_DATE = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const COMPACT_DATE = /^(20\d{2})(\d{2})(\d{2})$/;
const YEAR_LAST_DATE = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4}|\d{2})$/;
const DAY_THEN_MONTH_NAME = /^(\d{1,2})(?:st|nd|rd|th)?[-/.\s]*([a-z]+)[-/.,'’\s]*(\d{4}|\d{2})$/;
const MONTH_NAME_THEN_DAY = /^([a-z]+)[-.\s]+(\d{1,2})(?:st|nd|rd|th)?[-/,\s]+(\d{4})$/;
const YEAR_THEN_MONTH_NAME = /^(\d{4})[-/.,\s]*([a-z]+)[-/.\s]*(\d{1,2})$/;

/** "25 12 2026" and "25 - 12 - 2026". The separators must be equal: "25/12 10" ends in an hour. */
const SPACED_NUMERIC_DATE = /^\d+( ?[-/.]? )\d+(?:\1\d+)?$/;

/** "25/12", "25-Dec" and "Dec 25", but not "Dec-25", which is a spreadsheet's December 2025. */
const YEARLESS_DATE =
  /^(?:\d{1,2}[-/.]\d{1,2}|\d{1,2}(?:st|nd|rd|th)?[-/.\s]*[a-z]+|[a-z]+\.? \d{1,2}(?:st|nd|rd|th)?)$/;
const LEAP_YEAR = 2000;

/** Applies while a file's own date order is undecided or does not matter. */
export const DEFAULT_DATE_ORDER: DateOrder = 'dayFirst';

/** Days since 30 December 1899, as a spreadsheet saves an unformatted date. Covers 1982 to 2064. */
const SERIAL_DATE = /^[3-5]\d{4}(?:[.,]\d+)?$/;
const SERIAL_EPOCH = Date.UTC(1899, 11, 30);

/** A two-digit year from this one on is in the 1900s. */
const CENTURY_PIVOT = 70;

interface DateTimeParts {
  dateText: string;
  timeText: string;
  isUtc: boolean;
}

export function isMonthName(lowerCaseWord: string): boolean {
  return MONTH_NUMBERS.has(lowerCaseWord);
}

function splitDateTime(text: string): DateTimeParts {
  // Banks put an apostrophe before a date, to keep spreadsheets from converting it.
  const dateTimeText = text.trim().toLowerCase().replace(/^'/, '').replace(WEEKDAY_PREFIX, '');
  const match = TIME_SUFFIX.exec(dateTimeText);
  const dateText = dateTimeText.slice(0, match?.index).trimEnd().replace(/\s+/g, ' ');
  const spacedSeparator = SPACED_NUMERIC_DATE.exec(dateText)?.[1];
  return {
    dateText: spacedSeparator ? dateText.replaceAll(spacedSeparator, '/') : dateText,
    timeText: match?.[1] ?? '',
    isUtc: UTC_ZONE.test(match?.[2] ?? ''),
  };
}

/** Returns the date in `text` without its weekday and time, in lower case. */
export function extractDateText(text: string): string {
  return splitDateTime(text).dateText;
}

function buildDate(yearText = '', month = NaN, dayText = ''): number | null {
  const century = Number(yearText) < CENTURY_PIVOT ? 2000 : 1900;
  const year = Number(yearText) + (yearText.length === 2 ? century : 0);
  // Date.UTC turns 31 February into 3 March, so compare the result with the input.
  const date = new Date(Date.UTC(year, month - 1, Number(dayText)));
  return date.getUTCFullYear() === year && date.getUTCMonth() === month - 1 ? date.getTime() : null;
}

function parseDate(dateText: string, dateOrder: DateOrder): number | null {
  let match = YEAR_FIRST_DATE.exec(dateText) ?? COMPACT_DATE.exec(dateText);
  if (match) {
    return buildDate(match[1], Number(match[2]), match[3]);
  }
  match = YEAR_LAST_DATE.exec(dateText);
  if (match) {
    return dateOrder === 'dayFirst'
      ? buildDate(match[3], Number(match[2]), match[1])
      : buildDate(match[3], Number(match[1]), match[2]);
  }
  match = DAY_THEN_MONTH_NAME.exec(
    dateText.replace(MONTH_NAME_THEN_DAY, '$2 $1 $3').replace(YEAR_THEN_MONTH_NAME, '$3 $2 $1'),
  );
  if (match) {
    return buildDate(match[3], MONTH_NUMBERS.get(match[2] ?? ''), match[1]);
  }
  if (SERIAL_DATE.test(dateText)) {
    const dayCount = Number(dateText.replace(',', '.'));
    return SERIAL_EPOCH + Math.round((dayCount * DAY_MS) / 1000) * 1000;
  }
  return null;
}

/** Parses a result of `extractDateText` that has only a day and a month, as a date in `year`. */
export function parseYearlessDate(
  dateText: string,
  dateOrder: DateOrder,
  year = LEAP_YEAR,
): number | null {
  return YEARLESS_DATE.test(dateText) ? parseDate(`${dateText}/${year}`, dateOrder) : null;
}

/** Returns milliseconds since midnight: 0 for blank text, and null for text that is not a time. */
export function parseTime(text: string): number | null {
  const match = TIME.exec(text.trim() || '00:00');
  if (match === null) {
    return null;
  }
  const [, hourText, minuteText, secondText = '0', meridiem] = match;
  const clockHour = Number(hourText);
  if (clockHour > (meridiem ? 12 : 23)) {
    return null;
  }
  const hour = meridiem ? (clockHour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0) : clockHour;
  return hour * HOUR_MS + Number(minuteText) * MINUTE_MS + Number(secondText) * 1000;
}

/**
 * Parses a date with an optional time as a local timestamp. A time in UTC is converted to the
 * device's zone; a time with any other offset is already the one that the user saw.
 */
export function parseDateTime(
  text: string,
  dateOrder: DateOrder,
  defaultYear?: number | null,
): number | null {
  const { dateText, timeText, isUtc } = splitDateTime(text);
  const date =
    parseDate(dateText, dateOrder) ??
    (defaultYear ? parseYearlessDate(dateText, dateOrder, defaultYear) : null);
  const time = parseTime(timeText);
  if (date === null || time === null) {
    return null;
  }
  return isUtc ? toLocalTimestamp(date + time) : date + time;
}
