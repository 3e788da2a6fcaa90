import { EventType } from '@notifee/react-native/dist/types/Notification';
import { loadScheduler } from '../../../test/notifee';

function createPressEvent(actionId) {
  const type = actionId === 'default' ? EventType.PRESS : EventType.ACTION_PRESS;
  return { type, detail: { notification: { id: 'rent@1' }, pressAction: { id: actionId } } };
}

async function subscribeListener(scheduler) {
  const listener = jest.fn();
  scheduler.subscribe(listener);
  await new Promise(setImmediate);
  return listener;
}

test('reports once a press that arrives from all three sources', async () => {
  const { scheduler, nativeModule, emitForegroundEvent, runHeadlessTask } =
    await loadScheduler('android');
  const event = createPressEvent('default');
  scheduler.setBackgroundHandler(jest.fn());
  nativeModule.getInitialNotification.mockResolvedValue(event.detail);

  await runHeadlessTask(event);
  const listener = await subscribeListener(scheduler);
  emitForegroundEvent(event);

  expect(listener.mock.calls).toEqual([[{ type: 'press', notificationId: 'rent@1' }]]);
});

test('reports the action that launched the app', async () => {
  const { scheduler, nativeModule } = await loadScheduler('android');
  nativeModule.getInitialNotification.mockResolvedValue(createPressEvent('pay').detail);

  expect(await subscribeListener(scheduler)).toHaveBeenCalledWith({
    type: 'pay',
    notificationId: 'rent@1',
  });
});

test('ignores the old launch intent of a restored activity, which has no pressAction', async () => {
  const { scheduler, nativeModule } = await loadScheduler('android');
  nativeModule.getInitialNotification.mockResolvedValue({ notification: { id: 'rent@1' } });

  expect(await subscribeListener(scheduler)).not.toHaveBeenCalled();
});

test('ignores a Snooze that Android keeps as the initial notification', async () => {
  const { scheduler, nativeModule } = await loadScheduler('android');
  nativeModule.getInitialNotification.mockResolvedValue(createPressEvent('snooze').detail);

  expect(await subscribeListener(scheduler)).not.toHaveBeenCalled();
});

test('buffers a foreground event until the app subscribes', async () => {
  const { scheduler, emitForegroundEvent } = await loadScheduler('ios');

  emitForegroundEvent(createPressEvent('snooze'));

  expect(await subscribeListener(scheduler)).toHaveBeenCalledWith({
    type: 'snooze',
    notificationId: 'rent@1',
  });
});

test.each([
  ['snooze', createPressEvent('snooze')],
  ['delivered', { type: EventType.DELIVERED, detail: { notification: { id: 'rent@1' } } }],
])('passes a headless %s event to the background handler', async (type, event) => {
  const { scheduler, runHeadlessTask } = await loadScheduler('android');
  const handler = jest.fn();
  scheduler.setBackgroundHandler(handler);

  await runHeadlessTask(event);

  expect(handler).toHaveBeenCalledWith({ type, notificationId: 'rent@1' });
});

test('ignores the event that creating a trigger emits', async () => {
  const { scheduler, runHeadlessTask } = await loadScheduler('android');
  const handler = jest.fn();
  scheduler.setBackgroundHandler(handler);

  await runHeadlessTask({
    type: EventType.TRIGGER_NOTIFICATION_CREATED,
    detail: { notification: { id: 'rent@1' } },
  });

  expect(handler).not.toHaveBeenCalled();
});
