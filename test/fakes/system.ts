import { createEmitter } from '../../src/utils/createEmitter';

/** Friday 8 January 2027, 09:41, in the time zone of the test run. */
export const INITIAL_TIME = new Date(2027, 0, 8, 9, 41).getTime();

export function createFakeClock(initialTime = INITIAL_TIME) {
  const emitter = createEmitter();
  let currentTime = initialTime;
  return {
    getCurrentTime: () => currentTime,
    /** Moves the clock by `durationMs`, which may be negative, and notifies subscribers. */
    advanceTime(durationMs) {
      currentTime += durationMs;
      emitter.emit(currentTime);
    },
    subscribe: emitter.subscribe,
  };
}

export function createFakeStorage() {
  const values = new Map();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async key => values.delete(key),
  };
}

export function createFakeLifecycle() {
  const emitter = createEmitter();
  let currentState = 'active';
  return {
    getState: () => currentState,
    subscribe: emitter.subscribe,
    setState(state) {
      currentState = state;
      emitter.emit(state);
    },
  };
}

export function createFakeClipboard() {
  let currentText = '';
  return {
    readText: async () => currentText,
    writeText(text) {
      currentText = text;
    },
  };
}

export function createFakeShare() {
  const sharedTexts = [];
  return { sharedTexts, shareText: async text => sharedTexts.push(text) };
}

export function createFakeLinks(initialUrl = null) {
  const emitter = createEmitter();
  const openedUrls = [];
  return {
    openedUrls,
    openUrl: async url => openedUrls.push(url),
    getInitialUrl: async () => initialUrl,
    subscribe: emitter.subscribe,
    emitUrl: emitter.emit,
  };
}

export function createFakeVibration() {
  const vibration = { vibrationCount: 0, vibrate: () => (vibration.vibrationCount += 1) };
  return vibration;
}
