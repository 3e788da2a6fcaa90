import type { Logger } from '../../src/adapters/system';

/** A failure that a test or the preview's panel injected on purpose. */
export class SimulatedFault extends Error {}

/** Logs every error except the injected ones, so that a real fault stands out. */
export const faultFilteringLogger: Logger = {
  logError(error) {
    if (![error, (error as Error).cause].some(value => value instanceof SimulatedFault)) {
      console.error(error);
    }
  },
};
