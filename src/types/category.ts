import type { IconName } from './icon';

export const CATEGORY_KINDS = ['expense', 'income'] as const;
export type CategoryKind = (typeof CATEGORY_KINDS)[number];

export interface Category {
  id: string;
  name: string;
  kind: CategoryKind;
  color: string;
  icon: IconName;
}
