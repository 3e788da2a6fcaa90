import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { DiscardDialog } from './DiscardDialog';

interface DiscardGuardProps {
  hasChanges: boolean;
  /** Set once the form is saved or its record deleted: the screen then closes without asking. */
  isFinished?: boolean;
}

/** Asks before the close button, Android back or the iOS swipe leaves a changed form. */
export function DiscardGuard({ hasChanges, isFinished = false }: DiscardGuardProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && !isFinished, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  return (
    <DiscardDialog
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      onDiscard={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
