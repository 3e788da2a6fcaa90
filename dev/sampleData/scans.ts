import type { SampleContext } from './SampleContext';

export async function insertSampleScans(_context: SampleContext): Promise<void> {}
