import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { DiscardDialog } from '../../../components/modals/DiscardDialog';
import { useDraftSelector } from '../hooks/useNoteDraft';
import type { NoteDraft, SaveStatus } from '../NoteDraft';

interface NoteExitGuardProps {
  draft: NoteDraft;
  onLeaveEmpty(): Promise<void>;
}

function hasUnsavedChanges(saveStatus: SaveStatus): boolean {
  return !['blank', 'saved', 'deleted'].includes(saveStatus);
}

/** Keeps the editor open until its final write succeeds, and closes it once the note is deleted. */
export function NoteExitGuard({ draft, onLeaveEmpty }: NoteExitGuardProps): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const saveStatus = useDraftSelector(draft, state => state.saveStatus);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  // A second back press during the write would also close the screen below.
  const isExitingRef = useRef(false);

  async function exitAfterWrite(action: NavigationAction): Promise<void> {
    isExitingRef.current = true;
    if ((await draft.flushChanges()) === 'emptied') {
      await onLeaveEmpty();
    }
    if (hasUnsavedChanges(draft.getState().saveStatus)) {
      isExitingRef.current = false;
      setBlockedAction(action);
    } else {
      navigation.dispatch(action);
    }
  }

  usePreventRemove(hasUnsavedChanges(saveStatus), ({ data }) => {
    if (!isExitingRef.current) {
      exitAfterWrite(data.action);
    }
  });

  useEffect(() => {
    if (saveStatus === 'deleted' && isFocused && !isExitingRef.current) {
      navigation.goBack();
    }
  }, [saveStatus, isFocused, navigation]);

  function handleDiscard(): void {
    if (blockedAction) {
      draft.discardChanges();
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <DiscardDialog
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      onDiscard={handleDiscard}
    />
  );
}
