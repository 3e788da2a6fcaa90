import { buildSplitRecord, createItem } from '../../test/splits';
import { splitItemsSchema, splitPeopleSchema, splitSharesSchema } from './splitSchemas';

const split = buildSplitRecord({ items: [createItem(45_000, [0, 1], 'Sate')] });

describe.each([
  ['people', splitPeopleSchema, { ordinal: 0 }],
  ['items', splitItemsSchema, { amount: 0.5 }],
  ['shares', splitSharesSchema, { paidAmount: -1 }],
])('the schema of %s', (column, schema, invalidFields) => {
  test('accepts a saved split unchanged', () => {
    expect(schema.parse(split[column])).toEqual(split[column]);
  });

  test(`refuses ${JSON.stringify(invalidFields)}`, () => {
    const entries = split[column].map(entry => ({ ...entry, ...invalidFields }));

    expect(schema.safeParse(entries).success).toBe(false);
  });
});
