import { createRequiredContext } from '../utils/createRequiredContext';
import type { Formatter } from './createFormatter';

export const [FormatterContext, useFormatter] =
  createRequiredContext<Formatter>('FormatterContext');
