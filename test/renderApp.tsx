import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createApp } from '../src/app/createApp';
import { createFakeAdapters } from './fakes/createFakeAdapters';

const FRAME_MS = 16;
const FLUSH_FRAME_COUNT = 4;

/** Runs a few frames, so that a chain of query, render and effect completes. */
export async function flushFrames() {
  for (let frameIndex = 0; frameIndex < FLUSH_FRAME_COUNT; frameIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
  }
}

/** Runs `callback`, such as an event from a fake adapter, and applies the updates that follow. */
export async function runAndFlush(callback) {
  await act(async () => {
    callback();
  });
  await flushFrames();
}

/** Renders the whole app under fake timers, and returns its adapters. */
export async function renderApp(adapters = createFakeAdapters()) {
  // React and Testing Library schedule their own flushes through the first three.
  jest.useFakeTimers({
    doNotFake: [
      'nextTick',
      'queueMicrotask',
      'setImmediate',
      'requestIdleCallback',
      'cancelIdleCallback',
    ],
  });
  const App = createApp(adapters);
  render(<App />);
  await flushFrames();
  return adapters;
}

/** Unmounts the app and renders a new instance over the same storage. */
export async function restartApp(adapters) {
  screen.unmount();
  await renderApp(adapters);
}

/** Advances the fake clock and the JavaScript timers together, with the app in the foreground. */
export async function advanceClock(adapters, durationMs) {
  await act(async () => {
    adapters.clock.advanceTime(durationMs);
    await jest.advanceTimersByTimeAsync(durationMs);
  });
  await flushFrames();
}

/** Keeps the app in the background for `durationMs` with its timers suspended, as Android does. */
export async function suspendApp(adapters, durationMs) {
  await runAndFlush(() => adapters.lifecycle.setState('background'));
  await runAndFlush(() => adapters.clock.advanceTime(durationMs));
  await runAndFlush(() => adapters.lifecycle.setState('active'));
}

export async function pressElement(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushFrames();
}

export const pressButton = name => pressElement('button', name);
export const selectTab = name => pressElement('tab', name);
export const selectOption = name => pressElement('radio', name);

/** Presses the tab bar's centre button, whose label an empty state may repeat. */
export async function pressPrimaryAction(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await flushFrames();
}

export async function toggleSwitch(name) {
  const element = await screen.findByRole('switch', { name });
  fireEvent(element, 'valueChange', !element.props.value);
  await flushFrames();
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushFrames();
}

/** Confirms `date` in the open date or time picker. */
export async function pickDateTime(date) {
  fireEvent(
    await screen.findByTestId('dateTimePicker', { includeHiddenElements: true }),
    'confirm',
    date.getTime(),
  );
  await flushFrames();
}
