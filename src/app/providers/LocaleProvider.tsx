import {
  useContext,
  useLayoutEffect,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { I18nContext } from 'react-i18next';
import { DAY_MS, getDayRange, toLocalTimestamp } from '../../domain/localTime';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { createFormatter } from '../../i18n/createFormatter';
import { FormatterContext } from '../../i18n/FormatterContext';
import { useSettings } from '../../state/hooks';

/** Applies the stored language, and provides a formatter that follows the settings and the current day. */
export function LocaleProvider({ children }: PropsWithChildren): ReactElement {
  const { i18n } = useContext(I18nContext);
  const { language, currencySymbol, decimals } = useSettings();
  const today = getDayRange(toLocalTimestamp(useCurrentTime(DAY_MS))).start;

  useLayoutEffect(() => {
    if (i18n.language !== language) {
      i18n.changeLanguage(language);
    }
  }, [i18n, language]);

  const formatter = useMemo(
    () => createFormatter({ language, currencySymbol, decimals }, today, i18n.getFixedT(language)),
    [i18n, language, currencySymbol, decimals, today],
  );

  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
