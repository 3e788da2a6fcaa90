import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Deferred } from '../../components/Deferred';
import { FieldError } from '../../components/forms/FieldError';
import { FormContent } from '../../components/layout/FormContent';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Card } from '../../components/ui/Card';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { applyConverterKey } from '../../domain/converterInput';
import { SEPARATORS } from '../../domain/numberFormat';
import {
  convertUnit,
  getUnit,
  UNIT_CATEGORIES,
  type UnitCategory,
  type UnitId,
} from '../../domain/units';
import { useTextActions } from '../../hooks/useTextActions';
import { useAppDispatch, useAppSelector, useSettings } from '../../state/hooks';
import { setUnit, setUnitCategory } from '../../state/slices/converterSlice';
import { spacing } from '../../theme';
import { ConverterKeypad } from './components/ConverterKeypad';
import { OtherUnits } from './components/OtherUnits';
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
  const { formatQuantity } = useUnitFormatter();
  const { category, unitPairs } = useAppSelector(state => state.converter);
  const [inputs, setInputs] = useState<Partial<Record<UnitCategory, string>>>({});
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  const { from, to } = unitPairs[category];
  const value = inputs[category] ?? PLACEHOLDER_VALUE;
  const result = convertUnit(value, from, to);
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
        ref={scrollRef}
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
        <Deferred isInitiallyHidden>
          <OtherUnits value={value} from={from} to={to} onSelect={setTargetUnit} />
        </Deferred>
      </FormContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: spacing.md },
});
