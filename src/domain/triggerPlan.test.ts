import { buildReminder } from './reminders';
import { formatTriggerId, parseTriggerId, planTriggers } from './triggerPlan';

const NOW = Date.parse('2027-01-08T09:41');

function createReminder(repeat, anchor, fields) {
  return buildReminder({
    id: `${repeat} ${anchor}`,
    title: 'Rent',
    repeat,
    fireAt: Date.parse(anchor),
    ...fields,
  });
}

function listTriggers(reminders, maxCount = 50) {
  return planTriggers(reminders, NOW, maxCount).map(({ repeat, fireAt }) => [
    repeat,
    new Date(fireAt),
  ]);
}

test.each([
  ['daily', '2027-01-01T07:00', '2027-01-09T07:00'],
  ['daily', '2027-01-09T07:00', '2027-01-09T07:00'],
  ['weekly', '2027-01-14T07:00', '2027-01-14T07:00'],
])('plans one repeating trigger for %s from %s', (repeat, anchor, expected) => {
  expect(listTriggers([createReminder(repeat, anchor)])).toEqual([[repeat, new Date(expected)]]);
});

test('plans one-shot triggers while the start is more than one period away', () => {
  expect(listTriggers([createReminder('daily', '2027-01-09T10:00')], 2)).toEqual([
    ['none', new Date('2027-01-09T10:00')],
    ['none', new Date('2027-01-10T10:00')],
  ]);
});

test.each(['monthly', 'yearly'])('plans twelve %s occurrences ahead', repeat => {
  expect(listTriggers([createReminder(repeat, '2027-01-31T09:00')])).toHaveLength(12);
});

test('fills the limit with every next occurrence before any later one', () => {
  const reminders = [
    createReminder('none', '2030-06-01T09:00'),
    createReminder('monthly', '2027-01-31T09:00'),
  ];

  expect(listTriggers(reminders, 3)).toEqual([
    ['none', new Date('2027-01-31T09:00')],
    ['none', new Date('2030-06-01T09:00')],
    ['none', new Date('2027-02-28T09:00')],
  ]);
});

test('plans a snooze beside an unchanged series', () => {
  const reminder = createReminder('daily', '2027-01-08T09:40', {
    snoozedUntil: Date.parse('2027-01-08T09:51'),
  });

  expect(listTriggers([reminder])).toEqual([
    ['none', new Date('2027-01-08T09:51')],
    ['daily', new Date('2027-01-09T09:40')],
  ]);
});

test('parses a trigger id whose reminder id contains the separator', () => {
  expect(parseTriggerId(formatTriggerId('a@b', NOW))).toEqual({ reminderId: 'a@b', fireAt: NOW });
});
