import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/lists/RowGroup';
import type { CalculatedSplit, SplitPerson } from '../../../types/split';
import { labelPeople } from '../splitText';
import { ShareRow } from './ShareRow';

interface ShareListProps {
  people: SplitPerson[];
  split: CalculatedSplit | null;
}

export function ShareList({ people, split }: ShareListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {labelPeople(people, t).map(person => (
        <ShareRow key={person.id} split={split} person={person} />
      ))}
    </RowGroup>
  );
}
