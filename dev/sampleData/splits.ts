import type { SampleContext } from './SampleContext';

export async function insertSampleSplits(_context: SampleContext): Promise<void> {}
