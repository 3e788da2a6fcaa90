import type {
  ColumnMapping,
  CsvRecord,
  DateOrder,
  FileConventions,
  RowIssue,
  SkipCause,
} from '../../types/csv';
import { getDayRange } from '../localTime';
import { getCell } from './columns';
import {
  DEFAULT_DATE_ORDER,
  extractDateText,
  parseDateTime,
  parseTime,
  parseYearlessDate,
} from './dates';
import { isSummaryLabel } from './keywords';

function getDateSkipCause(cellText: string, dateOrder: DateOrder): SkipCause {
  if (cellText === '') {
    return 'missingDate';
  }
  return parseYearlessDate(extractDateText(cellText), dateOrder) === null
    ? 'invalidDate'
    : 'unknownYear';
}

/** Returns the local timestamp of a record's date and time cells, or the cause for which it has none. */
export function readTimestamp(
  record: CsvRecord,
  mapping: ColumnMapping,
  conventions: FileConventions,
): number | RowIssue {
  const { year } = conventions;
  const dateOrder = conventions.dateOrder?.value ?? DEFAULT_DATE_ORDER;
  const cellText = getCell(record, mapping.date);
  const defaultYear = year?.value && year.value + (year.offsetsByCellText.get(cellText) ?? 0);
  const timestamp = parseDateTime(cellText, dateOrder, defaultYear);
  if (timestamp === null) {
    return record.cells.some(isSummaryLabel)
      ? { record, cause: 'summaryRow' }
      : { record, cause: getDateSkipCause(cellText, dateOrder), cellText };
  }
  const timeText = getCell(record, mapping.time);
  if (timeText === '') {
    return timestamp;
  }
  const time = parseTime(timeText);
  return time === null
    ? { record, cause: 'invalidTime', cellText: timeText }
    : getDayRange(timestamp).start + time;
}
