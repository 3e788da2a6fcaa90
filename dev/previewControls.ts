import type { Adapters } from '../src/adapters/Adapters';
import { prepareDatabase } from '../src/services/startup';
import type { SqliteClient } from './adapters/sqliteClient';
import type { DeviceState, SimulatedDevice } from './device';
import { insertSampleData } from './sampleData/insertSampleData';

/** The actions of the control panel. Playwright calls them through `window.previewControls`. */
export interface PreviewControls {
  adapters: Adapters;
  device: SimulatedDevice;
  /** Applies `changes` while the app is in the background, as a visit to system settings does. */
  changeDevice(changes: Partial<DeviceState>): void;
  advanceClock(durationMs: number): void;
  /** Replaces the database with sample data. The page must be reloaded afterwards. */
  loadSampleData(): Promise<void>;
  /** Returns to a fresh install. The page must be reloaded afterwards. */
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
  sqliteClient: SqliteClient,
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
      device.setState({ storage: 'working', notifications: 'granted' });
      await sqliteClient.sendRequest({ type: 'wipe' });
      await prepareDatabase(adapters);
      await insertSampleData(adapters);
    },
    async clearInstall() {
      await sqliteClient.sendRequest({ type: 'wipe' });
      localStorage.clear();
    },
  };
}
