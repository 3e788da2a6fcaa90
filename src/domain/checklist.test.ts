import fc from 'fast-check';
import {
  calculateChecklistTotals,
  createItem,
  formatLines,
  linkExpenses,
  parseLines,
  splitItem,
} from './checklist';

describe('lines', () => {
  test('parses each non-blank line, with any line ending', () => {
    expect(parseLines(' Eggs \r\n\n  \n[X] Rice\r[ ] Oil')).toEqual([
      { text: 'Eggs', done: false },
      { text: 'Rice', done: true },
      { text: 'Oil', done: false },
    ]);
  });

  test('marks only ticked lines', () => {
    const lines = [
      { text: 'Rice', done: true },
      { text: 'Eggs', done: false },
    ];

    expect(formatLines(lines)).toBe('[x] Rice\nEggs');
  });

  test('parses formatted lines back, also when their text looks like a marker', () => {
    const text = fc
      .array(fc.constantFrom('[x]', '[X]', '[ ]', 'Eggs', '☕'), { minLength: 1 })
      .map(words => words.join(' '));

    fc.assert(
      fc.property(fc.array(fc.record({ text, done: fc.boolean() })), lines => {
        expect(parseLines(formatLines(lines))).toEqual(lines);
      }),
      { seed: 1 },
    );
  });
});

describe('splitItem', () => {
  test.each([
    ['Return at the end', 'Eggs Rice\n', ['Eggs Rice', ''], 0],
    ['Return in the middle', 'Eggs\n Rice', ['Eggs', 'Rice'], 0],
    ['Return at the start', '\nEggs Rice', ['', 'Eggs Rice'], 0],
    ['a paste', 'Eggs Rice\n\nOil\r\nSoap\n', ['Eggs Rice', 'Oil', 'Soap'], 4],
  ])('puts the caret in the last item after %s', (_edit, text, expectedTexts, expectedIndex) => {
    const { items, caret } = splitItem(createItem({ text: 'Eggs Rice' }), text);

    expect(items.map(item => item.text)).toEqual(expectedTexts);
    expect(caret).toEqual({ itemId: items.at(-1).id, index: expectedIndex });
  });

  test.each([
    ['Eggs\n', [500, null]],
    ['\nEggs', [null, 500]],
    ['Eggs\nOil\nSoap', [500, null, null]],
    ['Oil\nSoap\nEggs', [null, null, 500]],
  ])('keeps the price with its text in %j', (text, expectedPrices) => {
    const { items } = splitItem(createItem({ text: 'Eggs', price: 500 }), text);

    expect(items.map(item => item.price)).toEqual(expectedPrices);
  });

  test('ticks pasted lines that are marked', () => {
    const { items } = splitItem(createItem(), '[x] Eggs\nOil\n[x] Rice');

    expect(items.map(item => item.done)).toEqual([true, false, true]);
  });
});

test('totals the ticked prices that are not yet expensed', () => {
  const items = [
    createItem({ id: 'ticked', price: 100, done: true }),
    createItem({ price: 20, done: true, expenseId: 'expense' }),
    createItem({ price: 3 }),
    createItem({ done: true }),
  ];

  expect(calculateChecklistTotals(items)).toEqual({
    total: 123,
    expensedTotal: 20,
    pendingTotal: 100,
    pendingItemIds: ['ticked'],
  });
});

test('does not link an item that was unticked before its expense was saved', () => {
  const content = { items: [createItem({ id: 'eggs', price: 100 })] };

  const { items } = linkExpenses(content, [{ itemId: 'eggs', expenseId: 'expense' }]);

  expect(items[0].expenseId).toBeNull();
});
