import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatter, type Formatter } from '../../../i18n/createFormatter';
import { useFormatter } from '../../../i18n/FormatterContext';
import type { Decimals } from '../../../types/settings';

/** Formats with a split's own `decimals`, so that its shares add up after the setting changes. */
export function useSplitFormatter(decimals: Decimals): Formatter {
  const { t } = useTranslation();
  const { moneyFormat, today } = useFormatter();
  return useMemo(
    () => createFormatter({ ...moneyFormat, decimals }, today, t),
    [moneyFormat, decimals, today, t],
  );
}
