import fc from 'fast-check';
import sortBy from 'lodash-es/sortBy';
import { createSeededAdapters } from '../../../test/factories';
import { findReminder } from '../../database/repositories/reminders';
import { DAY_MS, MINUTE_MS } from '../../domain/localTime';
import { REPEATS } from '../../types/reminder';
import { prepareDatabase } from '../startup';
import { handleBackgroundEvent } from './notificationEvents';
import { reconcileReminders } from './reconcileReminders';
import { deleteReminder, disableReminder, enableReminder, saveReminder } from './reminderCommands';

const PERIOD_DAYS = { daily: 1, weekly: 7 };
const PERIOD_MONTHS = { monthly: 1, yearly: 12 };

/** The model counts from the anchor with `Date`, and shares no date arithmetic with the app. */
function getModelOccurrence({ fireAt, repeat }, index) {
  const date = new Date(fireAt);
  const dayOfMonth = date.getDate();
  if (repeat in PERIOD_DAYS) {
    return date.setDate(dayOfMonth + index * PERIOD_DAYS[repeat]);
  }
  date.setMonth(date.getMonth() + index * PERIOD_MONTHS[repeat] + 1, 0);
  return date.setDate(Math.min(dayOfMonth, date.getDate()));
}

function listModelTriggers(reminder, now) {
  const { title, fireAt, repeat } = reminder;
  if (repeat === 'none') {
    return fireAt > now ? [{ title, fireAt, repeat }] : [];
  }
  const times = [];
  for (let index = 0; times.length < 12; index += 1) {
    times.push(...[getModelOccurrence(reminder, index)].filter(time => time > now));
  }
  return repeat in PERIOD_DAYS && times[0] - now <= PERIOD_DAYS[repeat] * DAY_MS
    ? [{ title, fireAt: times[0], repeat }]
    : times.map(time => ({ title, fireAt: time, repeat: 'none' }));
}

function listExpectedTriggers(model, now) {
  const series = [...model.values()]
    .filter(({ isEnabled }) => isEnabled)
    .map(reminder => listModelTriggers(reminder, now));
  const nextTriggers = series.flatMap(triggers => triggers.slice(0, 1));
  const laterTriggers = sortBy(
    series.flatMap(triggers => triggers.slice(1)),
    'fireAt',
  );
  return sortBy([...nextTriggers, ...laterTriggers].slice(0, 50), 'fireAt');
}

function listArmedTriggers({ notifications }) {
  const triggers = [...notifications.triggers.values()].filter(({ isLost }) => !isLost);
  return sortBy(triggers, 'fireAt').map(({ title, fireAt, repeat }) => ({ title, fireAt, repeat }));
}

const STEP_HANDLERS = {
  /** Edits when the model already has the id. */
  async save(adapters, model, { id, index, repeat, minutes }) {
    const now = adapters.clock.getCurrentTime();
    // The last digit of the minute is the index, so that no two reminders tie at the trigger limit.
    const fireAt = (Math.floor((now / MINUTE_MS + minutes) / 10) * 10 + index) * MINUTE_MS;
    const input = { id, title: `${id} ${minutes}`, fireAt, repeat, noteId: null, bill: null };
    await saveReminder(adapters, input);
    if (repeat !== 'none' || fireAt > now) {
      model.set(id, { ...input, isEnabled: true });
    }
  },
  async toggle(adapters, model, { id }) {
    const reminder = model.get(id);
    if (reminder) {
      reminder.isEnabled = !reminder.isEnabled;
      await (reminder.isEnabled
        ? enableReminder(adapters, await findReminder(adapters.database, id))
        : disableReminder(adapters, id));
    }
  },
  async delete(adapters, model, { id }) {
    await deleteReminder(adapters, id);
    model.delete(id);
  },
  async advanceClock(adapters, _model, { minutes }) {
    const { clock, notifications } = adapters;
    clock.advanceTime(Math.abs(minutes) * MINUTE_MS);
    const deliveredIds = new Set(notifications.deliveries.splice(0).map(({ id }) => id));
    for (const notificationId of notifications.hasDeliveredEvents ? deliveredIds : []) {
      await handleBackgroundEvent(adapters, { type: 'delivered', notificationId });
    }
  },
  loseAlarms: ({ notifications }) => notifications.loseAlarms(),
  restart: adapters => prepareDatabase(adapters),
};

const stepArbitrary = fc.record({
  type: fc.constantFrom('save', 'save', 'save', ...Object.keys(STEP_HANDLERS)),
  index: fc.nat(9),
  repeat: fc.constantFrom(...REPEATS),
  minutes: fc.oneof(
    fc.integer({ min: -120, max: 3000 }),
    fc.integer({ min: -100_000, max: 100_000 }),
  ),
});

test.each([
  ['Android', { hasDeliveredEvents: true }],
  ['iOS', { hasDeliveredEvents: false, maxDeliveryDelayMs: 0 }],
])(
  'holds exactly the triggers of the enabled reminders after any steps on %s',
  async (_platform, behavior) => {
    await fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 40, size: 'max' }), async steps => {
        const adapters = await createSeededAdapters();
        Object.assign(adapters.notifications, behavior);
        const model = new Map();

        for (const step of steps) {
          await STEP_HANDLERS[step.type](adapters, model, {
            ...step,
            id: `reminder-${step.index}`,
          });
          await reconcileReminders(adapters);

          expect(listArmedTriggers(adapters)).toEqual(
            listExpectedTriggers(model, adapters.clock.getCurrentTime()),
          );
        }
      }),
      { seed: 20270131, numRuns: 40 },
    );
  },
);
