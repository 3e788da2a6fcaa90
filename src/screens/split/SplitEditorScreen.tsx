import type { ReactElement } from 'react';
import type { ScreenProps } from '../../types/navigation';
import { SplitEditor } from './components/SplitEditor';

export function SplitEditorScreen({ route }: ScreenProps<'SplitEditor'>): ReactElement {
  return <SplitEditor splitId={route.params.split.id} stored={route.params.split} />;
}
