import { createItem } from './checklist';
import { DAY_MS } from './localTime';
import {
  createTextContent,
  findLengthViolation,
  getExpenseNote,
  getRemainingDays,
  isNoteEmpty,
  summarizeContent,
} from './notes';

const EGGS = createItem({ text: 'Eggs' });
const OIL = createItem({ text: 'Oil' });
const TICKED_RICE = createItem({ text: 'Rice', done: true });

const buildContent = fields => ({ ...createTextContent(''), ...fields });

test.each([
  ['only whitespace', true, { title: ' ', body: '\n' }],
  ['only blank items', true, { isChecklist: true, items: [createItem({ text: ' ' })] }],
  ['only hidden items', true, { items: [EGGS] }],
  ['a title', false, { title: 'Trip' }],
  ['a body', false, { body: 'Trip' }],
  ['an item', false, { isChecklist: true, items: [EGGS] }],
])('a note with %s is empty: %s', (_description, expectedResult, fields) => {
  expect(isNoteEmpty(buildContent(fields))).toBe(expectedResult);
});

describe('summarizeContent', () => {
  test('uses the first line of an untitled note as its title', () => {
    const summary = summarizeContent(createTextContent('\nTrip\n\nBook the train'));

    expect(summary).toMatchObject({ title: 'Trip', preview: 'Book the train' });
  });

  test('previews the unticked items of a checklist', () => {
    const items = [EGGS, TICKED_RICE, OIL];

    const summary = summarizeContent(buildContent({ title: 'Shop', isChecklist: true, items }));

    expect(summary).toEqual({ title: 'Shop', preview: 'Eggs · Oil', itemCount: 3, tickedCount: 1 });
  });

  test('previews the ticked items of a finished checklist', () => {
    const content = buildContent({ title: 'Shop', isChecklist: true, items: [TICKED_RICE] });

    expect(summarizeContent(content).preview).toBe('Rice');
  });
});

describe('findLengthViolation', () => {
  test('accepts text at the limits, counting an emoji as one character', () => {
    const content = buildContent({ title: '🥚'.repeat(200), body: '🥚'.repeat(100_000) });

    expect(findLengthViolation(content)).toBeNull();
  });

  test.each([
    ['title', 'title', { title: 'a'.repeat(201) }],
    ['body', 'body', { body: 'a'.repeat(100_001) }],
    [
      'checklist',
      'body',
      { isChecklist: true, items: [createItem({ text: 'a'.repeat(100_001) })] },
    ],
  ])('reports a %s that is one character over', (_part, expectedField, fields) => {
    const violation = findLengthViolation(buildContent(fields));

    expect(violation).toMatchObject({ field: expectedField, excessLength: 1 });
  });
});

test('describes the expense of an untitled checklist by its items', () => {
  const content = buildContent({ isChecklist: true, items: [EGGS, TICKED_RICE, OIL] });

  expect(getExpenseNote(content, [EGGS.id, OIL.id])).toBe('Eggs, Oil');
});

test.each([
  [-1, 30],
  [0, 30],
  [1, 29],
  [29.9, 1],
  [35, 1],
])('a note deleted %d days ago has %i days left', (elapsedDays, expectedDays) => {
  expect(getRemainingDays(0, elapsedDays * DAY_MS)).toBe(expectedDays);
});
