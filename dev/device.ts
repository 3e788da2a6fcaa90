import { createEmitter, type Emitter } from '../src/utils/createEmitter';

/** The values of each simulated device setting. The first is its default. */
export const DEVICE_OPTIONS = {
  storage: ['working', 'writes fail', 'will not open'],
  notifications: ['not asked', 'granted', 'denied', 'channel blocked'],
  exactAlarms: ['granted', 'denied'],
  scheduling: ['working', 'fails'],
  battery: ['unrestricted', 'restricted'],
  camera: ['granted', 'not asked', 'denied', 'missing', 'fails'],
  screenLock: ['prompts', 'accepts', 'cancels', 'fails', 'not set'],
} as const;

export type DeviceOption = keyof typeof DEVICE_OPTIONS;

export type DeviceState = { [Option in DeviceOption]: (typeof DEVICE_OPTIONS)[Option][number] } & {
  clockOffsetMs: number;
};

export interface SimulatedDevice {
  getState(): DeviceState;
  setState(changes: Partial<DeviceState>): void;
  subscribe(listener: () => void): () => void;
  getCurrentTime(): number;
  /** Emits whether the app is in the foreground. */
  foregroundEvents: Emitter<boolean>;
  deepLinks: Emitter<string>;
}

const STORAGE_KEY = 'preview:device';

export function createSimulatedDevice(): SimulatedDevice {
  const changeEvents = createEmitter<void>();
  const defaults = Object.entries(DEVICE_OPTIONS).map(([option, values]) => [option, values[0]]);
  let state: DeviceState = {
    clockOffsetMs: 0,
    ...Object.fromEntries(defaults),
    ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
  };

  return {
    getState: () => state,
    setState(changes) {
      state = { ...state, ...changes };
      localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
      changeEvents.emit();
    },
    subscribe: changeEvents.subscribe,
    getCurrentTime: () => Date.now() + state.clockOffsetMs,
    foregroundEvents: createEmitter(),
    deepLinks: createEmitter(),
  };
}
