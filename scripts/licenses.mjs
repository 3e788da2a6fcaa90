// Prints the list that the licences screen shows: the fonts, then each runtime dependency.
// After a dependency changes, run: node scripts/licenses.mjs > src/assets/licenses.json
import { readdirSync, readFileSync } from 'node:fs';

/** MIT projects that ship no licence file, by name prefix. From their repositories or manifests. */
const MIT_COPYRIGHT_HOLDERS = [
  ['Ionicons', 'Drifty (Ionic)'],
  ['@gluestack-', 'GeekyAnts'],
  ['@react-native-async-storage/', 'Krzysztof Borowy and contributors'],
  ['react-native-nitro-image', 'Marc Rousavy'],
  ['react-native-nitro-sqlite', 'Margelo and contributors'],
  ['react-native-vision-camera', 'Marc Rousavy'],
];

function readManifest(directory) {
  return JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
}

/** Removes hard line breaks and horizontal rules, so that the text wraps at the width of a phone. */
function readParagraphs(path) {
  return readFileSync(path, 'utf8')
    .replace(/^[-=]{3,}\r?$/gm, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

/** Puts the project's copyright holder above the MIT terms, which are the same in every package. */
function describeMitProject(name) {
  const [, holder] = MIT_COPYRIGHT_HOLDERS.find(([prefix]) => name.startsWith(prefix)) ?? [];
  if (holder === undefined) {
    throw new Error(`Package has no licence file and no MIT_COPYRIGHT_HOLDERS entry: name=${name}`);
  }
  const mitParagraphs = readParagraphs('node_modules/react/LICENSE').map(paragraph =>
    paragraph.startsWith('Copyright') ? `Copyright (c) ${holder}` : paragraph,
  );
  return { name, license: 'MIT', paragraphs: mitParagraphs };
}

function describePackage(name) {
  const directory = `node_modules/${name}`;
  const fileName = readdirSync(directory).find(entry => /^licen[cs]e/i.test(entry));
  if (fileName === undefined) {
    return describeMitProject(name);
  }
  const { license } = readManifest(directory);
  if (license === undefined) {
    throw new Error(`Package declares no licence: name=${name}`);
  }
  return { name, license, paragraphs: readParagraphs(`${directory}/${fileName}`) };
}

const packages = [
  {
    name: 'Plus Jakarta Sans',
    license: 'OFL-1.1',
    paragraphs: readParagraphs('src/assets/fonts/OFL.txt'),
  },
  describeMitProject('Ionicons'),
  ...Object.keys(readManifest('.').dependencies).map(describePackage),
];

// Most licences share their paragraphs, so each is stored once.
const paragraphs = [...new Set(packages.flatMap(entry => entry.paragraphs))];
const entries = packages.map(entry => ({
  name: entry.name,
  license: entry.license,
  paragraphIndexes: entry.paragraphs.map(paragraph => paragraphs.indexOf(paragraph)),
}));

console.log(JSON.stringify({ entries, paragraphs }, null, 2));
