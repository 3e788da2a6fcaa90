import type { ReactElement } from 'react';
import { PALETTE } from '../../domain/palette';
import type { IconName } from '../../types/icon';
import { ListRow } from '../lists/ListRow';
import { Sheet } from './Sheet';
import type { OverlayProps } from './useOverlay';

export interface MenuAction {
  title: string;
  subtitle?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress(): void;
}

interface MenuSheetProps extends OverlayProps {
  title: string;
  actions: MenuAction[];
}

export function MenuSheet({ actions, ...sheetProps }: MenuSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps} isList>
      {actions.map(({ isDestructive, onPress, ...rowProps }) => (
        <ListRow
          key={rowProps.title}
          {...rowProps}
          titleColor={isDestructive ? 'danger' : 'text'}
          iconTint={isDestructive ? PALETTE.red : PALETTE.green}
          onPress={() => {
            sheetProps.onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
