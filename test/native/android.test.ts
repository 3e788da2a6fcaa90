import { XMLValidator } from 'fast-xml-parser';
import { basename, dirname, parse } from 'node:path';
import { version } from '../../package.json';
import { parseDeepLink } from '../../src/domain/deepLinks';
import { listCaptures, listFiles, readText } from './projectFiles';

const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const xmlPaths = listFiles('android/app/src', /\.xml$/);
const mainManifest = readText('android/app/src/main/AndroidManifest.xml');

function listResourceNames() {
  return listFiles(RESOURCE_DIRECTORY, /\.(xml|png)$/).flatMap(path => {
    const [type] = basename(dirname(path)).split('-');
    return type === 'values'
      ? Array.from(
          readText(path).matchAll(/<(string|color|style) name="(\w+)"/g),
          ([, valueType, name]) => `${valueType}/${name}`,
        )
      : `${type}/${parse(path).name}`;
  });
}

test.each(xmlPaths)('%s is well-formed', path => {
  expect(XMLValidator.validate(readText(path))).toBe(true);
});

test('every referenced resource exists', () => {
  const references = xmlPaths.flatMap(path => listCaptures(readText(path), /[">]@(\w+\/\w+)/g));

  expect(references).toContain('drawable/splash_logo');
  expect(listResourceNames()).toEqual(expect.arrayContaining(references));
});

test('every translatable string has an Indonesian translation', () => {
  const listStringNames = directory =>
    listCaptures(readText(`${RESOURCE_DIRECTORY}/${directory}/strings.xml`), /name="(\w+)">/g);

  expect(listStringNames('values-in')).toEqual(listStringNames('values'));
});

test.each([
  ['release', 'INTERNET'],
  ['main', 'READ_EXTERNAL_STORAGE'],
  ['main', 'WRITE_EXTERNAL_STORAGE'],
])('the %s manifest removes %s', (sourceSet, permission) => {
  expect(readText(`android/app/src/${sourceSet}/AndroidManifest.xml`)).toContain(
    `"android.permission.${permission}" tools:node="remove"`,
  );
});

test('the launcher shortcuts are links that the app accepts', () => {
  const urls = listCaptures(
    readText(`${RESOURCE_DIRECTORY}/xml/shortcuts.xml`),
    /android:data="(.+)"/g,
  );

  expect(urls.map(url => parseDeepLink(url).kind)).toEqual(['newNote', 'newExpense', 'scan']);
});

test('the launcher shortcuts start an activity outside the main task', () => {
  const targetClasses = listCaptures(
    readText(`${RESOURCE_DIRECTORY}/xml/shortcuts.xml`),
    /android:targetClass="(.+)"/g,
  );

  expect(new Set(targetClasses)).toEqual(new Set(['id.bekal.app.ShortcutActivity']));
  expect(mainManifest).toMatch(/"\.ShortcutActivity"[^>]*android:taskAffinity=""/);
});

test('every class that the manifest names has a source file', () => {
  const classNames = listCaptures(mainManifest, /android:name="\.(\w+)"/g);

  const sourceNames = listFiles('android/app/src/main/java', /\.kt$/).map(path => parse(path).name);

  expect(classNames).toContain('MainActivity');
  expect(sourceNames).toEqual(expect.arrayContaining(classNames));
});

test('versionName is the package version', () => {
  expect(readText('android/app/build.gradle')).toContain(`versionName "${version}"`);
});
