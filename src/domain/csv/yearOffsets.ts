import max from 'lodash-es/max';
import { DAY_MS } from '../localTime';

const LEAP_YEAR_MS = 366 * DAY_MS;

/** Where the order of the rows decides nothing, neighbours this close around New Year do. */
const MAX_NEW_YEAR_GAP_MS = 62 * DAY_MS;

/** Returns the signed distance of each date from the previous one. */
function listSteps(dates: number[]): number[] {
  return dates.map((date, index) => date - (dates[index - 1] ?? date));
}

function isSorted(dates: number[]): boolean {
  const steps = listSteps(dates);
  return steps.every(step => step >= 0) || steps.every(step => step <= 0);
}

/** True when two dates are closer across New Year than within one year. */
function isJump(step: number): boolean {
  return Math.abs(step) > LEAP_YEAR_MS / 2;
}

/**
 * Returns the year of each of `dates` relative to the first, or null when their order does not show
 * it. `dates` are in file order and parsed in one leap year. Equal dates get equal offsets.
 */
export function inferYearOffsets(dates: number[]): number[] | null {
  const steps = listSteps(dates);
  const offsets: number[] = [];
  for (const step of steps) {
    offsets.push((offsets.at(-1) ?? 0) - (isJump(step) ? Math.sign(step) : 0));
  }
  const crossingDates = dates.map((date, index) => date + (offsets[index] ?? 0) * LEAP_YEAR_MS);
  const isOneYearSorted = isSorted(dates);
  const isCrossingSorted = isSorted(crossingDates);
  if (isOneYearSorted && !isCrossingSorted) {
    return dates.map(() => 0);
  }

  // January to December twice may be two years, or one year of each of two wallets.
  const lastDate = max(crossingDates) ?? 0;
  const isUnderOneYear = crossingDates.every(date => lastDate - date < LEAP_YEAR_MS);
  const isCrossingEvident =
    (isCrossingSorted && !isOneYearSorted) ||
    steps.filter(isJump).every(step => LEAP_YEAR_MS - Math.abs(step) <= MAX_NEW_YEAR_GAP_MS);
  return isUnderOneYear && isCrossingEvident ? offsets : null;
}
