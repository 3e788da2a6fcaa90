import { createRequiredContext } from '../utils/createRequiredContext';
import type { Adapters } from './Adapters';

export const [AdaptersContext, useAdapters] = createRequiredContext<Adapters>('AdaptersContext');
