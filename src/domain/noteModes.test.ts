import { createItem } from './checklist';
import {
  canConvertToChecklist,
  convertToChecklist,
  convertToText,
  setBody,
  toStoredContent,
} from './noteModes';
import { createTextContent } from './notes';

const EGGS = createItem({ text: 'Eggs', price: 100 });
const RICE = createItem({ text: 'Rice', price: 200 });

const buildChecklist = items => ({ title: '', body: '', isChecklist: true, items });

/** Switches `items` to text, sets each of `bodies` in turn, and switches back. */
function editAsText(items, ...bodies) {
  return convertToChecklist(bodies.reduce(setBody, convertToText(buildChecklist(items)))).items;
}

test('keeps order, ticks, prices and expense links through text and back', () => {
  const items = [{ ...RICE, done: true, expenseId: 'expense' }, createItem({ text: 'Oil' }), EGGS];

  expect(editAsText(items)).toEqual(items);
});

test('keeps separate prices for items with the same text', () => {
  const items = [createItem({ text: 'Eggs' }), EGGS, createItem({ text: 'Eggs', price: 300 })];

  expect(editAsText(items)).toEqual(items);
});

test('does not revive an item whose line was deleted', () => {
  expect(editAsText([EGGS, RICE], 'Rice')).toEqual([RICE]);
});

test('keeps the price of an edited line', () => {
  const items = editAsText([EGGS, RICE], 'Eggs\nRice, 5 kg', 'Eggs\nBrown Rice, 5 kg');

  expect(items).toEqual([EGGS, { ...RICE, text: 'Brown Rice, 5 kg' }]);
});

test('keeps the price of a line that is cut and pasted', () => {
  expect(editAsText([EGGS, RICE], 'Rice', 'Rice\nEggs')).toEqual([RICE, EGGS]);
});

test.each([
  ['pasted over it', ['Milk']],
  ['typed after it was erased', ['Ric', 'Ri', 'R', '', 'R', 'Ra', 'Radish']],
])('does not give the price of a line to text %s', (_edit, bodies) => {
  expect(editAsText([RICE], ...bodies)).toMatchObject([{ price: null }]);
});

test('clears the expense link of a line whose marker was removed', () => {
  expect(editAsText([{ ...RICE, done: true, expenseId: 'expense' }], 'Rice')).toEqual([RICE]);
});

test('stores no hidden item for a deleted line', () => {
  const content = setBody(convertToText(buildChecklist([EGGS, RICE])), 'Rice');

  expect(toStoredContent(content).items).toEqual([RICE]);
});

test('stores no blank item', () => {
  const content = buildChecklist([EGGS, createItem({ text: ' ' })]);

  expect(toStoredContent(content).items).toEqual([EGGS]);
});

test.each([
  [500, true],
  [501, false],
])('text of %i lines fits in a checklist: %s', (lineCount, expectedResult) => {
  const content = createTextContent('Eggs\n\n'.repeat(lineCount));

  expect(canConvertToChecklist(content)).toBe(expectedResult);
});
