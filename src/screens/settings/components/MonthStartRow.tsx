import range from 'lodash-es/range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../../components/lists/ListRow';
import { Sheet } from '../../../components/modals/Sheet';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { PALETTE } from '../../../domain/palette';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useSaveSettingsMutation } from '../../../state/api/settingsApi';
import { useSettings } from '../../../state/hooks';
import { COMPACT_FONT_SCALE, createThemedStyles, radii } from '../../../theme';

/** Days that every month has. */
const START_DAYS = range(1, 29);

export function MonthStartRow(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheet = useDisclosure();
  const { monthStartDay } = useSettings();
  const [saveSettings] = useSaveSettingsMutation();

  function selectDay(day: number): void {
    sheet.props.onClose();
    saveSettings({ monthStartDay: day });
  }

  return (
    <>
      <ListRow
        icon="calendar"
        iconTint={PALETTE.orange}
        title={t('settings.monthStart')}
        value={t('settings.monthStartValue', { day: monthStartDay })}
        hasChevron
        onPress={sheet.open}
      />
      <Sheet {...sheet.props} title={t('settings.monthStart')}>
        <Text color="textMuted">{t('settings.monthStartHint')}</Text>
        <View role="radiogroup" style={styles.grid}>
          {START_DAYS.map(day => (
            <Touchable
              key={day}
              label={t('settings.monthStartValue', { day })}
              role="radio"
              aria-checked={day === monthStartDay}
              onPress={() => selectDay(day)}
              style={[styles.day, day === monthStartDay && styles.selectedDay]}
            >
              <Text
                variant="row"
                color={day === monthStartDay ? 'onPrimary' : 'text'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {day}
              </Text>
            </Touchable>
          ))}
        </View>
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '14.28%',
    height: 48,
    borderRadius: radii.field,
  },
  selectedDay: { backgroundColor: colors.primary },
}));
