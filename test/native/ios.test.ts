import { XMLValidator } from 'fast-xml-parser';
import { existsSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import { version } from '../../package.json';
import { parseDeepLink } from '../../src/domain/deepLinks';
import { fonts } from '../../src/theme/typography';
import { LANGUAGES } from '../../src/types/settings';
import { listCaptures, listFiles, readText } from './projectFiles';

const project = xcode.project('ios/Bekal.xcodeproj/project.pbxproj').parseSync();
const infoPlist = plist.parse(readText('ios/Bekal/Info.plist'));
const fontFileNames = Object.values(fonts).map(family => `${family}.ttf`);

function listPhaseFiles(buildPhase) {
  return buildPhase.files.map(({ value }) => project.pbxBuildFileSection()[value].fileRef_comment);
}

test.each([
  ...listFiles('ios/Bekal', /\.(plist|xcprivacy|storyboard)$/),
  ...listFiles('ios/Bekal.xcodeproj', /\.xcscheme$/),
])('%s is well-formed', path => {
  expect(XMLValidator.validate(readText(path))).toBe(true);
});

const referencedPaths = Object.values(project.pbxFileReferenceSection())
  .filter(reference => reference.sourceTree === '"<group>"' && !reference.path.includes('Pods-'))
  .map(reference => join('ios', reference.path.replaceAll('"', '')));

const imagePaths = listFiles('ios/Bekal/Images.xcassets', /set.Contents\.json$/).flatMap(path =>
  JSON.parse(readText(path)).images.map(image => join(dirname(path), image.filename)),
);

test.each([...referencedPaths, ...imagePaths])('the referenced file %s exists', path => {
  expect(existsSync(path)).toBe(true);
});

test('the target compiles every Swift file', () => {
  const fileNames = listFiles('ios/Bekal', /\.swift$/).map(path => basename(path));

  expect(listPhaseFiles(project.pbxSourcesBuildPhaseObj()).sort()).toEqual(fileNames.sort());
});

test.each(fontFileNames)('%s is copied and registered', fileName => {
  expect(listPhaseFiles(project.pbxResourcesBuildPhaseObj())).toContain(fileName);
  expect(infoPlist.UIAppFonts).toContain(fileName);
});

test.each(LANGUAGES)('language %s has every permission and shortcut string', language => {
  const expectedKeys = [
    ...Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription')),
    ...infoPlist.UIApplicationShortcutItems.map(item => item.UIApplicationShortcutItemTitle),
  ];

  const keys = listCaptures(
    readText(`ios/Bekal/${language}.lproj/InfoPlist.strings`),
    /^"(\w+)" = ".+";$/gm,
  );

  expect(keys.sort()).toEqual(expectedKeys.sort());
});

test('the quick actions are links that the app accepts', () => {
  const kinds = infoPlist.UIApplicationShortcutItems.map(
    item => parseDeepLink(item.UIApplicationShortcutItemType).kind,
  );

  expect(kinds).toEqual(['newNote', 'newExpense', 'scan']);
});

test('MARKETING_VERSION is the package version', () => {
  expect(project.getBuildProperty('MARKETING_VERSION', 'Release')).toBe(version);
});
