import { categoriesApi } from '../../../state/api/categoriesApi';
import { walletsApi } from '../../../state/api/walletsApi';

/** Keeps the transaction editor's lists cached, so that its first render is the form. */
export function useEditorPrefetch(): void {
  walletsApi.endpoints.listWallets.useQuerySubscription();
  categoriesApi.endpoints.listCategoriesByUsage.useQuerySubscription();
}
