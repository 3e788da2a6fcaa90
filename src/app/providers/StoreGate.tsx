import { useContext, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { I18nContext } from 'react-i18next';
import { Provider } from 'react-redux';
import { useAdapters } from '../../adapters/AdaptersContext';
import { showErrorToast } from '../../components/modals/toasts';
import { createStore, type AppStore } from '../../state/store';

/** Renders its children once the store has loaded its persisted slices. */
export function StoreGate({ children }: PropsWithChildren): ReactElement | null {
  const adapters = useAdapters();
  const { i18n } = useContext(I18nContext);
  const [store, setStore] = useState<AppStore | null>(null);

  useEffect(() => {
    createStore(adapters, () => showErrorToast(i18n.t('common.writeError'))).then(setStore);
  }, [adapters, i18n]);

  return store && <Provider store={store}>{children}</Provider>;
}
