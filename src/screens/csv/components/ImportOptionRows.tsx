import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionRow } from '../../../components/forms/OptionRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { toWalletOption } from '../../../components/modals/recordOptions';
import { isUndatedEntry } from '../../../domain/csv/relatedRows';
import { toCurrencyCode } from '../../../domain/money';
import { PALETTE } from '../../../domain/palette';
import type { ImportRequest } from '../../../services/csv/planImport';
import { useSettings } from '../../../state/hooks';
import type { ImportOptions, ImportPlan } from '../../../types/csv';
import type { Wallet } from '../../../types/wallet';
import { FIELD_ICONS } from '../fieldIcons';
import { useConventionOptions } from '../hooks/useConventionOptions';

/** A wrongly mapped currency column has a different value in each row. */
const MAX_CURRENCY_OPTION_COUNT = 30;
const UNDATED_CHOICES = ['skip', 'fillDown'] as const;

interface ImportOptionRowsProps {
  request: ImportRequest;
  plan: ImportPlan | null;
  wallets: Wallet[];
  onChange(changes: Partial<ImportOptions>): void;
}

function listCurrencyCodes(knownCodes: string[], plan: ImportPlan | null): string[] {
  const skippedCodes = (plan?.skippedRows ?? [])
    .filter(issue => issue.cause === 'otherCurrency')
    .map(issue => issue.cellText ?? '');
  return [...new Set([...knownCodes, ...skippedCodes])].slice(0, MAX_CURRENCY_OPTION_COUNT);
}

/** The target wallet, and each other option on which some row of the file depends. */
export function ImportOptionRows({
  request: { table, options, conventions },
  plan,
  wallets,
  onChange,
}: ImportOptionRowsProps): ReactElement {
  const { t } = useTranslation();
  const { currencySymbol } = useSettings();
  const { dateOrderOptions, yearOptions, positiveTypeOptions } = useConventionOptions(conventions);
  const dateIndex = options.mapping.date;
  const hasUndatedEntry = useMemo(
    () =>
      dateIndex !== undefined && table.records.some(record => isUndatedEntry(record, dateIndex)),
    [table, dateIndex],
  );
  const currencyCodes = useMemo(
    () => listCurrencyCodes([toCurrencyCode(currencySymbol), options.currencyCode], plan),
    [currencySymbol, options.currencyCode, plan],
  );

  return (
    <>
      <SectionTitle title={t('csv.review.options')} />
      <RowGroup>
        <OptionRow
          {...FIELD_ICONS.wallet}
          title={t('csv.review.defaultWallet')}
          subtitle={
            options.mapping.wallet === undefined ? undefined : t('csv.review.defaultWalletHint')
          }
          options={wallets.map(wallet => ({ ...toWalletOption(wallet), value: wallet.name }))}
          selectedValue={options.defaultWalletName}
          onSelect={defaultWalletName => onChange({ defaultWalletName })}
        />
        {conventions.dateOrder?.value && (
          <OptionRow
            {...FIELD_ICONS.date}
            title={t('csv.review.dateOrder')}
            options={dateOrderOptions}
            selectedValue={conventions.dateOrder.value}
            onSelect={dateOrder => onChange({ dateOrder })}
          />
        )}
        {conventions.year?.value && (
          <OptionRow
            {...FIELD_ICONS.date}
            title={t('csv.review.year')}
            options={yearOptions}
            selectedValue={String(conventions.year.value)}
            onSelect={year => onChange({ year: Number(year) })}
          />
        )}
        {conventions.positiveType?.value && (
          <OptionRow
            {...FIELD_ICONS.type}
            title={t('csv.review.positiveType')}
            options={positiveTypeOptions}
            selectedValue={conventions.positiveType.value}
            onSelect={positiveType => onChange({ positiveType })}
          />
        )}
        {hasUndatedEntry && (
          <OptionRow
            icon="return-down-forward"
            iconTint={PALETTE.amber}
            title={t('csv.review.undatedRows')}
            options={UNDATED_CHOICES.map(value => ({
              value,
              title: t(`csv.review.undatedChoices.${value}`),
            }))}
            selectedValue={options.isDateFilledDown ? 'fillDown' : 'skip'}
            onSelect={choice => onChange({ isDateFilledDown: choice === 'fillDown' })}
          />
        )}
        {currencyCodes.length > 1 && (
          <OptionRow
            {...FIELD_ICONS.currency}
            title={t('csv.review.currency')}
            subtitle={t('csv.review.currencyHint')}
            options={currencyCodes.map(code => ({ value: code, title: code }))}
            selectedValue={options.currencyCode}
            onSelect={currencyCode => onChange({ currencyCode })}
          />
        )}
      </RowGroup>
    </>
  );
}
