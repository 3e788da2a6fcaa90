import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import type { Formatter } from '../../../i18n/createFormatter';
import { FormatterContext, useFormatter } from '../../../i18n/FormatterContext';
import { useAppSelector } from '../../../state/hooks';

function maskAmounts(formatter: Formatter): Formatter {
  const formatMask = (): string => `${formatter.moneyFormat.currencySymbol}••••••`;
  return {
    ...formatter,
    formatMoney: formatMask,
    formatSignedMoney: formatMask,
    formatCompactMoney: formatMask,
  };
}

/** While amounts are hidden, masks every amount that a descendant formats, in labels too. */
export function AmountMaskScope({ children }: PropsWithChildren): ReactElement {
  const formatter = useFormatter();
  const areAmountsHidden = useAppSelector(state => state.display.areAmountsHidden);
  const scopedFormatter = useMemo(
    () => (areAmountsHidden ? maskAmounts(formatter) : formatter),
    [areAmountsHidden, formatter],
  );
  return <FormatterContext value={scopedFormatter}>{children}</FormatterContext>;
}
