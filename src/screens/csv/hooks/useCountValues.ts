import { useFormatter } from '../../../i18n/FormatterContext';

type CountValues = {
  /** Selects the plural form. */
  count: number;
  /** The count with the language's digit grouping. */
  countText: string;
};

/** Returns the function that builds the interpolation values of a plural string. */
export function useCountValues(): (count: number) => CountValues {
  const { formatDecimal } = useFormatter();
  return count => ({ count, countText: formatDecimal(String(count)) });
}
