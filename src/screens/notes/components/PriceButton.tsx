import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { isExpensed } from '../../../domain/checklist';
import { useFormatter } from '../../../i18n/FormatterContext';
import { sizes, spacing } from '../../../theme';
import type { ChecklistItem } from '../../../types/note';

interface PriceButtonProps {
  item: ChecklistItem;
  /** Names the item for screen readers. */
  name: string;
  onPress(): void;
}

export function PriceButton({ item, name, onPress }: PriceButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();

  if (item.price === null) {
    return (
      <Touchable label={t('notes.addPrice', { name })} onPress={onPress} style={styles.button}>
        <Icon name="pricetag-outline" size={18} color="textSubtle" />
      </Touchable>
    );
  }
  const price = formatMoney(item.price);
  return (
    <Touchable
      label={t(isExpensed(item) ? 'notes.expensedPrice' : 'notes.itemPrice', { name, price })}
      onPress={onPress}
      style={styles.button}
    >
      {isExpensed(item) && <Icon name="wallet" size={14} color="primary" />}
      <Text variant="label" color={isExpensed(item) ? 'primary' : 'textMuted'} isNumeric>
        {price}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginLeft: 'auto',
    paddingHorizontal: spacing.md,
  },
});
