import { useTranslation } from 'react-i18next';
import type { Option } from '../../../components/modals/OptionSheet';
import { parseDateTime } from '../../../domain/csv/dates';
import { useFormatter } from '../../../i18n/FormatterContext';
import { CATEGORY_KINDS, type CategoryKind } from '../../../types/category';
import { DATE_ORDERS, type DateOrder, type FileConventions } from '../../../types/csv';
import { FIELD_ICONS } from '../fieldIcons';

const YEAR_OPTION_COUNT = 6;

interface ConventionOptions {
  dateOrderOptions: Option<DateOrder>[];
  yearOptions: Option<string>[];
  positiveTypeOptions: Option<CategoryKind>[];
}

/** Returns the choices for each convention. A date order shows how it reads the file's example. */
export function useConventionOptions({ dateOrder }: FileConventions): ConventionOptions {
  const { t } = useTranslation();
  const { formatPattern, today } = useFormatter();
  return {
    dateOrderOptions: DATE_ORDERS.map(value => {
      const exampleDate = parseDateTime(dateOrder?.exampleText ?? '', value);
      return {
        ...FIELD_ICONS.date,
        value,
        title: t(`csv.review.dateOrders.${value}`),
        subtitle: exampleDate === null ? undefined : formatPattern(exampleDate, 'D MMMM YYYY'),
      };
    }),
    yearOptions: Array.from({ length: YEAR_OPTION_COUNT }, (_, index) => {
      const value = String(new Date(today).getUTCFullYear() - index);
      return { ...FIELD_ICONS.date, value, title: value };
    }),
    positiveTypeOptions: CATEGORY_KINDS.map(value => ({
      ...FIELD_ICONS[value],
      value,
      title: t(`common.transactionTypes.${value}`),
    })),
  };
}
