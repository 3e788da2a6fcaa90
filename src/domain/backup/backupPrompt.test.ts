import { DAY_MS } from '../localTime';
import { isBackupDue } from './backupPrompt';

const NOW = Date.UTC(2027, 0, 8);
const subtractDays = dayCount => NOW - dayCount * DAY_MS;

test.each([
  ['there is no record', { firstRecordAt: null }, false],
  ['the first record is 29 days old', { firstRecordAt: subtractDays(29) }, false],
  ['the first record is 30 days old', { firstRecordAt: subtractDays(30) }, true],
  ['the last backup is 29 days old', { lastBackupAt: subtractDays(29) }, false],
  ['the last backup is 30 days old', { lastBackupAt: subtractDays(30) }, true],
  ['the dismissal is 29 days old', { dismissedAt: subtractDays(29) }, false],
  ['the dismissal is 30 days old', { dismissedAt: subtractDays(30) }, true],
])('decides whether a backup is due when %s', (_title, fields, expected) => {
  const history = {
    firstRecordAt: subtractDays(365),
    lastBackupAt: null,
    dismissedAt: null,
    ...fields,
  };

  expect(isBackupDue(history, NOW)).toBe(expected);
});
