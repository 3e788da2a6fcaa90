import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../../components/modals/Sheet';
import { Button } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { addMonths, type MonthKey } from '../../../domain/periods';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { COMPACT_FONT_SCALE, sizes, spacing } from '../../../theme';
import type { LocalRange } from '../../../types/transaction';
import { useReportFormatter } from '../hooks/useReportFormatter';
import { MonthGrid } from './MonthGrid';

interface MonthPickerProps {
  month: MonthKey;
  currentMonth: MonthKey;
  /** The month on screen, which lags behind `month` while that one loads. */
  labelRange: LocalRange;
  onChange(month: MonthKey): void;
}

export function MonthPicker({
  month,
  currentMonth,
  labelRange,
  onChange,
}: MonthPickerProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const label = useReportFormatter().formatMonth(labelRange);

  function handleSelect(selectedMonth: MonthKey): void {
    sheet.props.onClose();
    onChange(selectedMonth);
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        color="onHeader"
        label={t('statistics.previousMonth')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Touchable
        label={`${t('statistics.month')}, ${label}`}
        aria-live="polite"
        onPress={sheet.open}
        style={styles.month}
      >
        <Text
          variant="section"
          color="onHeader"
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
        <Icon name="caret-down" size={12} color="onHeader" />
      </Touchable>
      <IconButton
        icon="chevron-forward"
        color="onHeader"
        label={t('statistics.nextMonth')}
        onPress={() => onChange(addMonths(month, 1))}
      />
      <Sheet {...sheet.props} title={t('statistics.pickMonth')}>
        <MonthGrid
          selectedMonth={month}
          currentMonth={currentMonth}
          onSelect={handleSelect}
          renderFooter={() => (
            <Button
              variant="tonal"
              label={t('statistics.thisMonth')}
              onPress={() => handleSelect(currentMonth)}
            />
          )}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  month: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
  },
  label: { flexShrink: 1 },
});
