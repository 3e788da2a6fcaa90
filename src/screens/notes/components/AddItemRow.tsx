import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GroupedRow } from '../../../components/lists/GroupedRow';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { sizes, spacing } from '../../../theme';

interface AddItemRowProps {
  isFirst: boolean;
  onPress(): void;
}

export function AddItemRow({ isFirst, onPress }: AddItemRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <GroupedRow isFirst={isFirst} isLast>
      <Touchable label={t('notes.addItem')} onPress={onPress} style={styles.button}>
        <Icon name="add" size={24} color="primary" />
        <Text variant="row" color="primary">
          {t('notes.addItem')}
        </Text>
      </Touchable>
    </GroupedRow>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md + 2,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md + 2,
  },
});
