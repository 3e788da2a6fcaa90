import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { sizes, spacing } from '../../../theme';

interface PastToggleProps {
  pastCount: number;
  isExpanded: boolean;
  onPress(): void;
}

export function PastToggle({ pastCount, isExpanded, onPress }: PastToggleProps): ReactElement {
  const { t } = useTranslation();
  const label = t('reminders.past', { total: pastCount });
  return (
    <Touchable label={label} aria-expanded={isExpanded} onPress={onPress} style={styles.toggle}>
      <Text variant="label" color="textSubtle">
        {label}
      </Text>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSubtle" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget + spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});
