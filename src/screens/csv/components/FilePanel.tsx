import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HeaderPanel } from '../../../components/layout/HeaderPanel';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme';
import { useCountValues } from '../hooks/useCountValues';

interface FilePanelProps {
  fileName: string;
  rowCount: number;
  onChooseFile(): void;
}

export function FilePanel({ fileName, rowCount, onChooseFile }: FilePanelProps): ReactElement {
  const { t } = useTranslation();
  const getCountValues = useCountValues();
  return (
    <HeaderPanel style={styles.panel}>
      <Icon name="document-text" size={24} color="onHeader" />
      <View style={styles.titles}>
        <Text variant="row" color="onHeader" numberOfLines={1} ellipsizeMode="middle">
          {fileName}
        </Text>
        <Text variant="caption" color="onHeaderMuted">
          {t('csv.review.rowCount', getCountValues(rowCount))}
        </Text>
      </View>
      <IconButton
        variant="header"
        icon="folder-open-outline"
        label={t('csv.import.chooseAnotherFile')}
        onPress={onChooseFile}
      />
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
  },
  titles: { flex: 1 },
});
