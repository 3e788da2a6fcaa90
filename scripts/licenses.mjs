// Prints the list that the licences screen shows: the fonts, then each runtime dependency.
// After a dependency changes, run: node scripts/licenses.mjs > src/assets/licenses.json
import { readdirSync, readFileSync } from 'node:fs';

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

function describePackage(name) {
  const directory = `node_modules/${name}`;
  const fileName = readdirSync(directory).find(entry => /^licen[cs]e/i.test(entry));
  // Most gluestack manifests name no licence. Their repository's is MIT.
  const license =
    readManifest(directory).license ?? (name.startsWith('@gluestack-') ? 'MIT' : null);
  if (license === null) {
    throw new Error(`Package declares no licence: name=${name}`);
  }
  return { name, license, paragraphs: fileName ? readParagraphs(`${directory}/${fileName}`) : [] };
}

const packages = [
  {
    name: 'Plus Jakarta Sans',
    license: 'OFL-1.1',
    paragraphs: readParagraphs('src/assets/fonts/OFL.txt'),
  },
  { name: 'Ionicons', license: 'MIT', paragraphs: [] },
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
