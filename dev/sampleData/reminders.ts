import type { SampleContext } from './SampleContext';

export async function insertSampleReminders(_context: SampleContext): Promise<void> {}
