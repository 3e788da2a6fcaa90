import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { memoWithStableHandlers } from '../../../components/memoWithStableHandlers';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { MAX_SPLIT_PERSON_COUNT, MIN_SPLIT_PERSON_COUNT } from '../../../domain/splitLimits';
import { createThemedStyles, radii } from '../../../theme';
import type { SplitPerson } from '../../../types/split';
import { createPerson } from '../splitDraft';

interface PersonCountStepperProps {
  people: SplitPerson[];
  onChange(people: SplitPerson[]): void;
}

export const PersonCountStepper = memoWithStableHandlers(function PersonCountStepperView({
  people,
  onChange,
}: PersonCountStepperProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        color="primary"
        label={t('split.people.removeLast')}
        isDisabled={people.length <= MIN_SPLIT_PERSON_COUNT}
        onPress={() => onChange(people.slice(0, -1))}
      />
      <Text variant="row" align="center" aria-live="polite" isNumeric style={styles.count}>
        {t('split.personCount', { count: people.length })}
      </Text>
      <IconButton
        icon="add"
        color="primary"
        label={t('split.people.add')}
        isDisabled={people.length >= MAX_SPLIT_PERSON_COUNT}
        onPress={() => onChange([...people, createPerson(people)])}
      />
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  stepper: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
  },
  count: { flexGrow: 1 },
}));
