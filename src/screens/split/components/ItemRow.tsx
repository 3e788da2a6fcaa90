import xor from 'lodash-es/xor';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useFormatter } from '../../../i18n/FormatterContext';
import { sizes, spacing } from '../../../theme';
import type { SplitItem } from '../../../types/split';
import { getItemLabel, type LabelledPerson } from '../splitText';
import { Avatar } from './Avatar';
import { AvatarStack } from './AvatarStack';

interface ItemRowProps {
  item: SplitItem;
  index: number;
  /** Who the item can be assigned to; nobody in an equal split. */
  people: LabelledPerson[];
  /** Shows a toggle for each person. Otherwise the row names those who had the item. */
  hasToggles: boolean;
  onPress(index: number): void;
  onChange(item: SplitItem): void;
}

export const ItemRow = memo(function ItemRowView({
  item,
  index,
  people,
  hasToggles,
  onPress,
  onChange,
}: ItemRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const label = getItemLabel(item.name, index, t);
  const amountText = formatMoney(item.amount);
  const assignedPeople = people.filter(person => item.personIds.includes(person.id));
  const isAssignable = people.length > 0;
  const errorMessage = isAssignable && assignedPeople.length === 0 && t('split.items.unassigned');
  const peopleText =
    isAssignable && assignedPeople.length === people.length
      ? t('split.everyone')
      : assignedPeople.map(person => person.label).join(', ');

  return (
    <View style={styles.row}>
      <Touchable
        label={[label, amountText, errorMessage, peopleText].filter(Boolean).join(', ')}
        onPress={() => onPress(index)}
        style={styles.details}
      >
        <View style={styles.texts}>
          <Text variant="row" numberOfLines={2}>
            {label}
          </Text>
          <Text variant="caption" color="textSubtle" numberOfLines={2} isNumeric>
            {hasToggles || peopleText === '' ? amountText : `${amountText} · ${peopleText}`}
          </Text>
          {errorMessage && (
            <Text variant="caption" color="danger">
              {errorMessage}
            </Text>
          )}
        </View>
        {!hasToggles && (
          <>
            <AvatarStack people={assignedPeople} />
            <Icon name="chevron-forward" size={18} color="textSubtle" />
          </>
        )}
      </Touchable>
      {hasToggles &&
        people.map(person => (
          <Touchable
            key={person.id}
            role="checkbox"
            label={`${label}: ${person.label}`}
            aria-checked={assignedPeople.includes(person)}
            onPress={() => onChange({ ...item, personIds: xor(item.personIds, [person.id]) })}
            style={styles.toggle}
          >
            <Avatar person={person} isOutlined={!assignedPeople.includes(person)} />
          </Touchable>
        ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingRight: spacing.md },
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  toggle: { alignItems: 'center', justifyContent: 'center', width: sizes.touchTarget },
});
