import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../types/icon';
import { EmptyState } from '../ui/EmptyState';

interface MissingRecordProps {
  icon: IconName;
  title: string;
  message: string;
}

/** The content of a screen whose record has been deleted. */
export function MissingRecord(props: MissingRecordProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      {...props}
      badgeIcon="trash"
      action={{ label: t('common.back'), onPress: navigation.goBack }}
    />
  );
}
