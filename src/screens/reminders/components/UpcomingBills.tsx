import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/lists/RowGroup';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { Banner } from '../../../components/ui/Banner';
import { toLocalDate } from '../../../domain/localTime';
import { useFormatter } from '../../../i18n/FormatterContext';
import { useListDueBillsQuery } from '../../../state/api/billsApi';
import { DueBillRow } from './DueBillRow';

const COLLAPSED_BILL_COUNT = 3;

/** The Wallet overview's section of overdue and nearly due bills. It renders nothing without any. */
export function UpcomingBills(): ReactElement | null {
  const { t } = useTranslation();
  const { today } = useFormatter();
  const { data: bills = [], isError, refetch } = useListDueBillsQuery(toLocalDate(today, 0));
  const [isExpanded, setIsExpanded] = useState(false);

  if (isError) {
    return (
      <Banner
        icon="alert-circle"
        title={t('bills.readError')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  if (bills.length === 0) {
    return null;
  }
  const expandAction = {
    label: isExpanded ? t('bills.showFewer') : t('bills.showAll', { total: bills.length }),
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <>
      <SectionTitle
        variant="major"
        title={t('bills.sectionTitle')}
        action={bills.length > COLLAPSED_BILL_COUNT ? expandAction : undefined}
      />
      <RowGroup>
        {(isExpanded ? bills : bills.slice(0, COLLAPSED_BILL_COUNT)).map(bill => (
          <DueBillRow key={bill.reminderId} bill={bill} />
        ))}
      </RowGroup>
    </>
  );
}
