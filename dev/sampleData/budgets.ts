import type { SampleContext } from './SampleContext';

export async function insertSampleBudgets(_context: SampleContext): Promise<void> {}
