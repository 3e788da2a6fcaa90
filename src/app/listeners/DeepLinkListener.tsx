import {
  CommonActions,
  StackActions,
  useNavigation,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAdapters } from '../../adapters/AdaptersContext';
import { parseDeepLink, type DeepLink } from '../../domain/deepLinks';
import { useIsLocked } from '../../hooks/useIsLocked';

/** Editors are pushed, so that one that is already open keeps its input. */
function toNavigationAction(link: DeepLink): NavigationAction {
  switch (link.kind) {
    case 'newNote':
      return StackActions.push('NoteEditor', { initialText: link.text });
    case 'newExpense':
      return StackActions.push('TransactionEditor');
    case 'scan':
      return CommonActions.navigate('Scanner');
  }
}

/** Opens the screen of a `bekal://` link, once the app is unlocked. */
export function DeepLinkListener(): null {
  const { links, logger } = useAdapters();
  const navigation = useNavigation();
  const isLocked = useIsLocked();
  const [pendingLink, setPendingLink] = useState<DeepLink | null>(null);

  useEffect(() => {
    function handleUrl(url: string | null): void {
      setPendingLink(current => parseDeepLink(url ?? '') ?? current);
    }
    links.getInitialUrl().then(handleUrl, logger.logError);
    return links.subscribe(handleUrl);
  }, [links, logger]);

  useEffect(() => {
    if (pendingLink && !isLocked) {
      setPendingLink(null);
      navigation.dispatch(toNavigationAction(pendingLink));
    }
  }, [pendingLink, isLocked, navigation]);

  return null;
}
