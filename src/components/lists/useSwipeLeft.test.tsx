import { act, render } from '@testing-library/react-native';
import { View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { useSwipeLeft } from './useSwipeLeft';

const LONG_DRAG = { translationX: -200, velocityX: 0 };

let gesture;
let swipedIds;
let controller;
let view;

function Row({ recordId }) {
  ({ gesture } = useSwipeLeft(recordId, async () => swipedIds.push(recordId)));
  return (
    <GestureDetector gesture={gesture}>
      <View />
    </GestureDetector>
  );
}

function sendGestureEvent(eventName, payload) {
  return act(async () => {
    controller[eventName](payload);
    await jest.advanceTimersByTimeAsync(1000);
  });
}

async function startDrag() {
  await sendGestureEvent('begin');
  await sendGestureEvent('activate');
}

beforeEach(async () => {
  jest.useFakeTimers();
  swipedIds = [];
  view = render(<Row recordId="first" />, { wrapper: GestureHandlerRootView });
  controller = createGestureController(gesture);
  await startDrag();
});

test.each([
  ['a long drag', LONG_DRAG],
  ['a short flick', { translationX: -40, velocityX: -2000 }],
])('%s is a swipe', async (_name, payload) => {
  await sendGestureEvent('end', payload);

  expect(swipedIds).toEqual(['first']);
});

test('a drag that the system cancels is no swipe', async () => {
  await sendGestureEvent('cancel', LONG_DRAG);

  expect(swipedIds).toEqual([]);
});

describe('a row that is recycled during a drag', () => {
  beforeEach(async () => {
    view.rerender(<Row recordId="second" />);
    await sendGestureEvent('end', LONG_DRAG);
  });

  test('ignores the release', () => {
    expect(swipedIds).toEqual([]);
  });

  test('accepts the next swipe', async () => {
    await startDrag();
    await sendGestureEvent('end', LONG_DRAG);

    expect(swipedIds).toEqual(['second']);
  });
});
