import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { FieldError } from '../../components/forms/FieldError';
import { FormContent } from '../../components/layout/FormContent';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { SectionTitle } from '../../components/lists/SectionTitle';
import { Card } from '../../components/ui/Card';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { applyConverterKey } from '../../domain/converterInput';
import { SEPARATORS } from '../../domain/numberFormat';
import {
  convertUnit,
  getUnit,
  listUnitIds,
  UNIT_CATEGORIES,
  type UnitCategory,
  type UnitId,
} from '../../domain/units';
import { useTextActions } from '../../hooks/useTextActions';
import { useAppDispatch, useAppSelector, useSettings } from '../../state/hooks';
import { setUnit, setUnitCategory } from '../../state/slices/converterSlice';
import { spacing } from '../../theme';
import { ConverterKeypad } from './components/ConverterKeypad';
import { QuantityField } from './components/QuantityField';
import { SwapDivider } from './components/SwapDivider';
import { useUnitFormatter } from './hooks/useUnitFormatter';

/** Converted until the first key replaces it, so that the screen opens as a table of rates. */
const PLACEHOLDER_VALUE = '1';

export function ConverterScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { language } = useSettings();
  const { copyText } = useTextActions();
  const { formatUnitName, formatQuantity } = useUnitFormatter();
  const { category, unitPairs } = useAppSelector(state => state.converter);
  const [inputs, setInputs] = useState<Partial<Record<UnitCategory, string>>>({});
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  const { from, to } = unitPairs[category];
  const value = inputs[category] ?? PLACEHOLDER_VALUE;
  const result = convertUnit(value, from, to);
  const otherUnitIds = listUnitIds(category).filter(unitId => unitId !== from && unitId !== to);
  const categoryOptions = UNIT_CATEGORIES.map(option => ({
    value: option,
    label: t(`converter.categories.${option}`),
  }));

  // The value and its result scroll away with the list, so a change to either brings them back.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [value, to]);

  function setTargetUnit(unitId: UnitId): void {
    dispatch(setUnit({ side: 'to', unitId }));
  }

  function handleEdit(key: string): void {
    setInputs(current => ({
      ...current,
      [category]: applyConverterKey(current[category] ?? '0', key),
    }));
  }

  function handleCopy(): void {
    if (result !== null) {
      // Without grouping, which the number field of another app may misread.
      copyText(result.replace('.', SEPARATORS[language].decimal));
    }
  }

  return (
    <Screen>
      <ScreenHeader title={t('tools.tiles.Converter.title')}>
        <SegmentedControl
          options={categoryOptions}
          value={category}
          onChange={option => dispatch(setUnitCategory(option))}
        />
      </ScreenHeader>
      <FormContent
        scrollRef={scrollRef}
        footer={
          <ConverterKeypad
            hasSignKey={category === 'temperature'}
            onEdit={handleEdit}
            onCopy={handleCopy}
          />
        }
      >
        <Card style={styles.card}>
          <QuantityField
            side="from"
            decimalText={value}
            color={inputs[category] === undefined ? 'textSubtle' : 'text'}
            unitId={from}
            onUnitChange={unitId => dispatch(setUnit({ side: 'from', unitId }))}
          />
          {result === null && (
            <FieldError
              message={t('converter.belowAbsoluteZero', {
                minimum: formatQuantity(getUnit(from).minimum, from),
              })}
            />
          )}
          <SwapDivider onSwap={() => setTargetUnit(from)} />
          <QuantityField
            side="to"
            decimalText={result}
            color={result === null ? 'textSubtle' : 'primary'}
            unitId={to}
            onUnitChange={setTargetUnit}
          />
        </Card>
        <SectionTitle title={t('converter.alsoEquals')} />
        <RowGroup>
          {otherUnitIds.map(unitId => (
            <ListRow
              key={unitId}
              title={formatUnitName(unitId)}
              titleColor="textMuted"
              amount={formatQuantity(convertUnit(value, from, unitId), unitId)}
              onPress={() => setTargetUnit(unitId)}
            />
          ))}
        </RowGroup>
      </FormContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: spacing.md },
});
