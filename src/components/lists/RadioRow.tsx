import type { ReactElement } from 'react';
import { Icon } from '../ui/Icon';
import { ListRow, type ListRowProps } from './ListRow';

const MARK_SIZE = 22;

interface RadioRowProps extends Omit<ListRowProps, 'trailing'> {
  isSelected: boolean;
  /** Marks an unselected row too, where nothing else shows that the rows are a choice. */
  hasRing?: boolean;
}

export function RadioRow({ isSelected, hasRing, ...rowProps }: RadioRowProps): ReactElement {
  const mark = isSelected ? (
    <Icon name="checkmark-circle" size={MARK_SIZE} color="primary" />
  ) : (
    hasRing && <Icon name="ellipse-outline" size={MARK_SIZE} color="textSubtle" />
  );
  return <ListRow {...rowProps} role="radio" aria-checked={isSelected} trailing={mark} />;
}
