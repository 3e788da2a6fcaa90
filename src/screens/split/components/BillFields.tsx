import { useState, type Dispatch, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AmountField } from '../../../components/forms/AmountField';
import { FieldRow } from '../../../components/forms/FieldRow';
import { PercentField } from '../../../components/forms/PercentField';
import { WrapRow } from '../../../components/layout/WrapRow';
import { Card } from '../../../components/ui/Card';
import { TextButton } from '../../../components/ui/TextButton';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useFormatter } from '../../../i18n/FormatterContext';
import { spacing } from '../../../theme';
import type { SplitPerson } from '../../../types/split';
import type { SplitAmountErrors } from '../evaluateSplitDraft';
import type { SplitDraft, SplitDraftAction, SplitFieldName } from '../splitDraft';
import { ItemList } from './ItemList';
import { PeopleChips } from './PeopleChips';
import { PeopleSheet } from './PeopleSheet';
import { PersonCountStepper } from './PersonCountStepper';

interface FieldProps {
  label: string;
  value: string;
  errorMessage?: string;
  onChangeText(text: string): void;
}

interface BillFieldsProps {
  draft: SplitDraft;
  amountErrors: SplitAmountErrors;
  /** A blank required field is an error only after an attempt to save or share. */
  isSubmitted: boolean;
  dispatch: Dispatch<SplitDraftAction>;
}

export function BillFields({
  draft,
  amountErrors,
  isSubmitted,
  dispatch,
}: BillFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmountError } = useFormatter();
  const { mode, people, items, texts } = draft;
  const [hasDeliveryFields, setHasDeliveryFields] = useState(
    texts.deliveryFee !== '' || texts.voucher !== '',
  );
  const peopleSheet = useDisclosure();
  const [focusedOrdinal, setFocusedOrdinal] = useState<number>();
  const hasItemList = mode === 'item' || items.length > 0;
  const firstUnnamedFriend = people.slice(1).find(person => person.name === '');

  function getFieldProps(name: SplitFieldName): FieldProps {
    return {
      label: t(`split.lines.${name}`),
      value: texts[name],
      onChangeText: text => dispatch({ type: 'setText', name, text }),
    };
  }

  function getAmountProps(name: keyof SplitAmountErrors): FieldProps {
    const error = texts[name] !== '' || isSubmitted ? amountErrors[name] : null;
    return { ...getFieldProps(name), errorMessage: formatAmountError(error) };
  }

  function openPeopleSheet(ordinal?: number): void {
    setFocusedOrdinal(ordinal);
    peopleSheet.open();
  }

  function handlePeopleChange(nextPeople: SplitPerson[]): void {
    dispatch({ type: 'setPeople', people: nextPeople });
  }

  return (
    <>
      {hasItemList ? (
        <>
          <PeopleChips people={people} onChange={handlePeopleChange} onEdit={openPeopleSheet} />
          <ItemList mode={mode} items={items} people={people} dispatch={dispatch} />
        </>
      ) : (
        <Card style={styles.card}>
          <AmountField {...getAmountProps('subtotal')} />
          <WrapRow>
            <PersonCountStepper people={people} onChange={handlePeopleChange} />
            <TextButton
              icon="create-outline"
              label={t('split.people.names')}
              onPress={() => openPeopleSheet(firstUnnamedFriend?.ordinal)}
              style={styles.namesButton}
            />
          </WrapRow>
        </Card>
      )}
      <Card style={styles.card}>
        <FieldRow>
          <PercentField {...getFieldProps('service')} />
          <PercentField {...getFieldProps('tax')} />
          <AmountField {...getAmountProps('tip')} />
        </FieldRow>
        {hasDeliveryFields ? (
          <FieldRow>
            <AmountField {...getAmountProps('deliveryFee')} />
            <AmountField {...getAmountProps('voucher')} />
          </FieldRow>
        ) : (
          <TextButton
            icon="add"
            label={t('split.addDelivery')}
            onPress={() => setHasDeliveryFields(true)}
            style={styles.deliveryButton}
          />
        )}
      </Card>
      <PeopleSheet
        {...peopleSheet.props}
        people={people}
        focusedOrdinal={focusedOrdinal}
        onSave={handlePeopleChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  namesButton: { paddingHorizontal: spacing.xs },
  deliveryButton: { marginTop: -spacing.sm, marginBottom: -spacing.md, marginLeft: spacing.xs },
});
