import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/lists/ListRow';
import { FormSheet } from '../../../components/modals/FormSheet';
import { PALETTE } from '../../../domain/palette';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useFormatter } from '../../../i18n/FormatterContext';
import { CurrencyForm, EXAMPLE_AMOUNT } from './CurrencyForm';

export function CurrencyRow(): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const sheet = useDisclosure();
  return (
    <>
      <ListRow
        icon="cash"
        iconTint={PALETTE.green}
        title={t('settings.currency')}
        value={formatMoney(EXAMPLE_AMOUNT)}
        hasChevron
        onPress={sheet.open}
      />
      <FormSheet {...sheet.props} title={t('settings.currency')}>
        <CurrencyForm onSaved={sheet.props.onClose} />
      </FormSheet>
    </>
  );
}
