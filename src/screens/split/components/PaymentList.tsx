import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/lists/RowGroup';
import { Checkbox } from '../../../components/ui/Checkbox';
import { getOutstandingAmount } from '../../../domain/splitPayments';
import { useFormatter } from '../../../i18n/FormatterContext';
import { useSaveSharePaymentMutation } from '../../../state/api/splitsApi';
import type { SavedShare, SplitRecord } from '../../../types/split';
import { labelPeople } from '../splitText';
import { ShareRow } from './ShareRow';

/** The shares of a saved split, each with its paid tick. */
export function PaymentList({ split }: { split: SplitRecord }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const [saveSharePayment] = useSaveSharePaymentMutation();

  function formatStatus({ amount, paidAmount }: SavedShare): string {
    if (paidAmount > amount) {
      return t('split.overpaid', { amount: formatMoney(paidAmount - amount) });
    }
    if (paidAmount === amount) {
      return t(amount === 0 ? 'split.nothingToPay' : 'split.paid');
    }
    return paidAmount === 0
      ? t('split.unpaid')
      : t('split.outstanding', { amount: formatMoney(amount - paidAmount) });
  }

  return (
    <RowGroup>
      {labelPeople(split.people, t).map((person, shareIndex) => {
        const share = split.shares[shareIndex];
        return (
          share && (
            <ShareRow
              key={person.id}
              split={split}
              person={person}
              subtitle={formatStatus(share)}
              checkbox={
                <Checkbox
                  label={t('split.paidBy', { name: person.label })}
                  isChecked={getOutstandingAmount(share) === 0}
                  onChange={isPaid =>
                    saveSharePayment({
                      splitId: split.id,
                      shareIndex,
                      paidAmount: isPaid ? share.amount : 0,
                    })
                  }
                />
              }
            />
          )
        );
      })}
    </RowGroup>
  );
}
