import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WrapRow } from '../../../components/layout/WrapRow';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { getMonthRange, listMonthsUpTo, type MonthKey } from '../../../domain/periods';
import { useSettings } from '../../../state/hooks';
import { COMPACT_FONT_SCALE, createThemedStyles, radii, sizes } from '../../../theme';
import { useReportFormatter } from '../hooks/useReportFormatter';

interface MonthGridProps {
  selectedMonth?: MonthKey;
  currentMonth: MonthKey;
  onSelect(month: MonthKey): void;
  renderFooter(year: number): ReactElement;
}

export function MonthGrid({
  selectedMonth,
  currentMonth,
  onSelect,
  renderFooter,
}: MonthGridProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { monthStartDay } = useSettings();
  const { formatMonth, formatPattern } = useReportFormatter();
  const [year, setYear] = useState(Number.parseInt(selectedMonth ?? currentMonth, 10));

  return (
    <>
      <View style={styles.yearRow}>
        <IconButton
          icon="chevron-back"
          label={t('statistics.previousYear')}
          onPress={() => setYear(year - 1)}
        />
        <Text variant="section" isNumeric aria-live="polite">
          {year}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('statistics.nextYear')}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <WrapRow role="radiogroup" aria-label={t('statistics.month')}>
        {listMonthsUpTo(`${year}-12`, 12).map(month => {
          const range = getMonthRange(month, monthStartDay);
          const isSelected = month === selectedMonth;
          return (
            <Touchable
              key={month}
              label={formatMonth(range)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(month)}
              style={[
                styles.month,
                month === currentMonth && styles.current,
                isSelected && styles.selected,
              ]}
            >
              <Text
                variant="row"
                color={isSelected ? 'onPrimary' : 'text'}
                align="center"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {formatPattern(range.start, monthStartDay === 1 ? 'MMM' : 'D MMM')}
              </Text>
            </Touchable>
          );
        })}
      </WrapRow>
      {renderFooter(year)}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  yearRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  month: {
    flexGrow: 1,
    flexBasis: '22%',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
  current: { borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
}));
