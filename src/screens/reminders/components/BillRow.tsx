import { memo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/lists/ListRow';
import { FormSheet } from '../../../components/modals/FormSheet';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useFormatter } from '../../../i18n/FormatterContext';
import type { BillDetails, ReminderInput } from '../../../types/reminder';
import { useBillOptions } from '../hooks/useBillOptions';
import { BillForm } from './BillForm';

export const BillRow = memo(function BillRowView(): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { formatBillLinks } = useBillOptions();
  const sheet = useDisclosure();
  const { field } = useController<ReminderInput, 'bill'>({ name: 'bill' });
  const bill = field.value;

  function handleSubmit(details: BillDetails | null): void {
    sheet.props.onClose();
    field.onChange(details);
  }

  return (
    <>
      <ListRow
        icon="wallet"
        title={t('bills.title')}
        subtitle={bill ? formatBillLinks(bill) : undefined}
        value={bill ? formatMoney(bill.amount) : t('reminders.editor.none')}
        hasChevron
        onPress={sheet.open}
      />
      <FormSheet {...sheet.props} title={t('bills.title')}>
        <BillForm bill={bill} onSubmit={handleSubmit} />
      </FormSheet>
    </>
  );
});
