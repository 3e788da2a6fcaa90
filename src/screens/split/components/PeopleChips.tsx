import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WrapRow } from '../../../components/layout/WrapRow';
import { memoWithStableHandlers } from '../../../components/memoWithStableHandlers';
import { showWarningToast } from '../../../components/modals/toasts';
import { Chip } from '../../../components/ui/Chip';
import { MAX_SPLIT_PERSON_COUNT } from '../../../domain/splitLimits';
import type { SplitPerson } from '../../../types/split';
import { createPerson } from '../splitDraft';
import { labelPeople } from '../splitText';
import { Avatar } from './Avatar';

/** More chips would push the bill off the screen, so the rest collapse into one. */
const MAX_CHIP_COUNT = 5;
const COLLAPSED_CHIP_COUNT = 4;

interface PeopleChipsProps {
  people: SplitPerson[];
  onChange(people: SplitPerson[]): void;
  onEdit(ordinal?: number): void;
}

export const PeopleChips = memoWithStableHandlers(function PeopleChipsView({
  people,
  onChange,
  onEdit,
}: PeopleChipsProps): ReactElement {
  const { t } = useTranslation();
  const visibleCount = people.length > MAX_CHIP_COUNT ? COLLAPSED_CHIP_COUNT : people.length;
  const visiblePeople = labelPeople(people, t).slice(0, visibleCount);
  const hiddenCount = people.length - visibleCount;

  function handleAdd(): void {
    if (people.length < MAX_SPLIT_PERSON_COUNT) {
      onChange([...people, createPerson(people)]);
    } else {
      showWarningToast(t('split.people.limit', { maximum: MAX_SPLIT_PERSON_COUNT }));
    }
  }

  return (
    <WrapRow>
      {visiblePeople.map(person => (
        <Chip
          key={person.id}
          label={person.label}
          accessibilityLabel={t('split.people.edit', { name: person.label })}
          leading={<Avatar person={person} size="small" />}
          onPress={() => onEdit(person.ordinal)}
        />
      ))}
      {hiddenCount > 0 && (
        <Chip label={t('split.people.more', { hiddenCount })} onPress={() => onEdit()} />
      )}
      <Chip
        isSelected
        icon="person-add"
        label={t('split.people.addShort')}
        accessibilityLabel={t('split.people.add')}
        onPress={handleAdd}
      />
    </WrapRow>
  );
});
