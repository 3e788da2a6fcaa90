import xor from 'lodash-es/xor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WrapRow } from '../../../components/layout/WrapRow';
import { Chip } from '../../../components/ui/Chip';
import type { LabelledPerson } from '../splitText';
import { Avatar } from './Avatar';

interface PersonPickerProps {
  people: LabelledPerson[];
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
}

export function PersonPicker({ people, selectedIds, onChange }: PersonPickerProps): ReactElement {
  const { t } = useTranslation();
  const isEveryoneSelected = selectedIds.length === people.length;
  return (
    <WrapRow>
      <Chip
        role="checkbox"
        icon={isEveryoneSelected ? 'checkmark' : 'people-outline'}
        label={t('split.everyone')}
        isSelected={isEveryoneSelected}
        onPress={() => onChange(isEveryoneSelected ? [] : people.map(person => person.id))}
      />
      {people.map(person => {
        const isSelected = selectedIds.includes(person.id);
        return (
          <Chip
            key={person.id}
            role="checkbox"
            label={person.label}
            leading={<Avatar person={person} size="small" isOutlined={!isSelected} />}
            isSelected={isSelected}
            onPress={() => onChange(xor(selectedIds, [person.id]))}
          />
        );
      })}
    </WrapRow>
  );
}
