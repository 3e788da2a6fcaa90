import type { Adapters } from '../../adapters/Adapters';

/** Returns whether notifications are allowed, after the system dialog if it has one to show. */
export async function ensurePermission({ logger, notifications }: Adapters): Promise<boolean> {
  try {
    const { permission } = await notifications.getStatus();
    return permission === 'granted' || (await notifications.requestPermission()) === 'granted';
  } catch (error) {
    logger.logError(error);
    return false;
  }
}
