import type { Adapters } from '../src/adapters/Adapters';
import { prepareDatabase } from '../src/services/startup';
import type { SqliteClient } from './adapters/sqliteClient';
import type { DeviceState, SimulatedDevice } from './device';
import { insertSampleData } from './sampleData/insertSampleData';

const PENDING_INSTALL_KEY = 'preview:pendingInstall';

/** The actions of the control panel. Playwright calls them through `window.previewControls`. */
export interface PreviewControls {
  adapters: Adapters;
  device: SimulatedDevice;
  /** Applies `changes` while the app is in the background, as a visit to system settings does. */
  changeDevice(changes: Partial<DeviceState>): void;
  advanceClock(durationMs: number): void;
  /** Replaces the database with sample data at the next page load. */
  loadSampleData(): Promise<void>;
  /** Returns to a fresh install at the next page load. */
  clearInstall(): Promise<void>;
}

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
}

export function createPreviewControls(
  device: SimulatedDevice,
  adapters: Adapters,
): PreviewControls {
  function changeDevice(changes: Partial<DeviceState>): void {
    device.foregroundEvents.emit(false);
    device.setState(changes);
    device.foregroundEvents.emit(true);
  }

  return {
    adapters,
    device,
    changeDevice,
    advanceClock: durationMs =>
      changeDevice({ clockOffsetMs: device.getState().clockOffsetMs + durationMs }),
    async loadSampleData() {
      localStorage.setItem(PENDING_INSTALL_KEY, 'sample');
      device.setState({ storage: 'working', notifications: 'granted' });
    },
    async clearInstall() {
      localStorage.clear();
      localStorage.setItem(PENDING_INSTALL_KEY, 'fresh');
    },
  };
}

/** Replaces the database as the controls requested. It runs before the app, so that no query is interrupted. */
export async function applyPendingInstall(
  adapters: Adapters,
  sqliteClient: SqliteClient,
): Promise<void> {
  const pendingInstall = localStorage.getItem(PENDING_INSTALL_KEY);
  if (pendingInstall !== null) {
    await sqliteClient.sendRequest({ type: 'wipe' });
  }
  if (pendingInstall === 'sample') {
    await prepareDatabase(adapters);
    await insertSampleData(adapters);
  }
  localStorage.removeItem(PENDING_INSTALL_KEY);
}
