import type { ReactElement } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormTextField } from '../../../components/forms/FormTextField';
import { memoWithStableHandlers } from '../../../components/memoWithStableHandlers';
import { FormSheet, SheetForm } from '../../../components/modals/FormSheet';
import type { OverlayProps } from '../../../components/modals/useOverlay';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import {
  MAX_SPLIT_PERSON_COUNT,
  MAX_SPLIT_PERSON_NAME_LENGTH,
  MIN_SPLIT_PERSON_COUNT,
} from '../../../domain/splitLimits';
import { spacing } from '../../../theme';
import type { SplitPerson } from '../../../types/split';
import { createPerson } from '../splitDraft';
import { getDefaultName, labelPeople } from '../splitText';
import { Avatar } from './Avatar';
import { ButtonRow } from './ButtonRow';

interface PeopleSheetProps extends OverlayProps {
  people: SplitPerson[];
  /** The ordinal of the person whose name takes the focus. */
  focusedOrdinal: number | undefined;
  onSave(people: SplitPerson[]): void;
}

function PeopleForm({ people, focusedOrdinal, onSave, onClose }: PeopleSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ mode: 'onChange', defaultValues: { people } });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'people' });
  const editedPeople = labelPeople(useWatch({ control: form.control, name: 'people' }), t);
  const canAdd = fields.length < MAX_SPLIT_PERSON_COUNT;
  const canRemove = fields.length > MIN_SPLIT_PERSON_COUNT;

  const handleSave = form.handleSubmit(values => {
    onSave(values.people.map(person => ({ ...person, name: person.name.trim() })));
    onClose();
  });

  const footer = (
    <ButtonRow
      secondary={{
        label: t('split.people.add'),
        isDisabled: !canAdd,
        onPress: () => append(createPerson(fields)),
      }}
      primary={{ label: t('common.done'), onPress: handleSave }}
    />
  );

  return (
    <SheetForm hasChanges={form.formState.isDirty} footer={footer}>
      <Text variant="caption" color="textSubtle">
        {t(canAdd ? 'split.people.hint' : 'split.people.limit', {
          maximum: MAX_SPLIT_PERSON_COUNT,
        })}
      </Text>
      {fields.map((field, index) => {
        const person = editedPeople[index];
        const isLast = index === fields.length - 1;
        return (
          <View key={field.id} style={styles.row}>
            <Avatar person={{ ordinal: field.ordinal, initials: person?.initials ?? '' }} />
            <FormTextField
              control={form.control}
              name={`people.${index}.name`}
              label={getDefaultName(field, t)}
              placeholder={t('common.name')}
              maxCharacterCount={MAX_SPLIT_PERSON_NAME_LENGTH}
              autoCapitalize="words"
              autoCorrect={false}
              autoFocus={field.ordinal === focusedOrdinal}
              returnKeyType={isLast ? 'done' : 'next'}
              submitBehavior="submit"
              onSubmitEditing={() =>
                isLast ? handleSave() : form.setFocus(`people.${index + 1}.name`)
              }
              style={styles.field}
            />
            {index > 0 && canRemove && (
              <IconButton
                icon="remove-circle-outline"
                label={t('split.people.remove', { name: person?.label })}
                onPress={() => remove(index)}
              />
            )}
          </View>
        );
      })}
    </SheetForm>
  );
}

/** Names, adds and removes everyone in one place. The first person is the user and stays. */
export const PeopleSheet = memoWithStableHandlers(function PeopleSheetView(
  props: PeopleSheetProps,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormSheet isOpen={props.isOpen} onClose={props.onClose} title={t('split.people.title')}>
      <PeopleForm {...props} />
    </FormSheet>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: { flex: 1 },
});
