import type { SampleContext } from './SampleContext';

export async function insertSampleNotes(_context: SampleContext): Promise<void> {}
