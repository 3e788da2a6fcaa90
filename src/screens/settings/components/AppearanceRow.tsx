import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionRow } from '../../../components/forms/OptionRow';
import { PALETTE } from '../../../domain/palette';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { updateDisplay } from '../../../state/slices/displaySlice';

const APPEARANCES = [
  { value: 'system', icon: 'phone-portrait', iconTint: PALETTE.teal },
  { value: 'light', icon: 'sunny', iconTint: PALETTE.amber },
  { value: 'dark', icon: 'moon', iconTint: PALETTE.indigo },
] as const;

export function AppearanceRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedAppearance = useAppSelector(state => state.display.appearance);
  return (
    <OptionRow
      icon="moon"
      iconTint={PALETTE.indigo}
      title={t('settings.appearance')}
      options={APPEARANCES.map(option => ({
        ...option,
        title: t(`settings.appearances.${option.value}`),
      }))}
      selectedValue={selectedAppearance}
      onSelect={appearance => dispatch(updateDisplay({ appearance }))}
    />
  );
}
