import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/ui/IconButton';

export function HistoryButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      variant="header"
      icon="time-outline"
      label={t('scanner.history.title')}
      onPress={() => navigation.navigate('ScanHistory')}
    />
  );
}
