import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from '../../../components/lists/ListRow';

interface LinkRowProps extends ListRowProps {
  routeName:
    | 'NotificationStatus'
    | 'Backup'
    | 'Restore'
    | 'CsvExport'
    | 'CsvImport'
    | 'About'
    | 'Licenses'
    | 'Erase';
}

export function LinkRow({ routeName, ...rowProps }: LinkRowProps): ReactElement {
  const navigation = useNavigation();
  return <ListRow {...rowProps} hasChevron onPress={() => navigation.navigate(routeName)} />;
}
