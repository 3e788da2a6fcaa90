import * as en from './en';
import * as id from './id';

/** Maps each key path to the sorted placeholders of its text. */
function listPlaceholders(resource, path = '') {
  if (typeof resource === 'string') {
    const placeholders = (resource.match(/{{.+?}}/g) ?? []).filter(name => name !== '{{count}}');
    return { [path]: [...new Set(placeholders)].sort() };
  }
  return Object.assign(
    {},
    ...Object.entries(resource).map(([key, value]) => listPlaceholders(value, `${path}.${key}`)),
  );
}

test('both languages have the same keys and placeholders', () => {
  expect(listPlaceholders(id)).toEqual(listPlaceholders(en));
});
