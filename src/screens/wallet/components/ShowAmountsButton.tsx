import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/ui/IconButton';
import { useAppDispatch } from '../../../state/hooks';
import { updateDisplay } from '../../../state/slices/displaySlice';

/** The header action of a screen whose amounts are masked. */
export function ShowAmountsButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <IconButton
      variant="header"
      icon="eye-off-outline"
      label={t('wallet.showAmounts')}
      onPress={() => dispatch(updateDisplay({ areAmountsHidden: false }))}
    />
  );
}
