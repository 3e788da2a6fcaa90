import { execFileSync } from 'node:child_process';
import { screen } from '@testing-library/react-native';
import packageJson from '../../../package.json';
import { openSettingsRow } from '../../../test/backup';
import { pressButton, renderApp } from '../../../test/renderApp';
import licenses from '../../assets/licenses.json';

test('shows the version in package.json', async () => {
  await renderApp();

  await openSettingsRow('About');

  expect(screen.getByText(`Version ${packageJson.version}`)).toBeOnTheScreen();
});

test('shows the text of a licence', async () => {
  await renderApp();
  await openSettingsRow('About');

  await pressButton('Open-source licences');
  await pressButton('Plus Jakarta Sans, OFL-1.1');

  expect(screen.getByText(/SIL OPEN FONT LICENSE Version 1.1/)).toBeOnTheScreen();
});

test('licenses.json equals the output of scripts/licenses.mjs for the current dependencies', () => {
  const output = execFileSync(process.execPath, ['scripts/licenses.mjs'], { encoding: 'utf8' });

  expect(licenses).toEqual(JSON.parse(output));
});

test('every licence has a text', () => {
  expect(licenses.entries.filter(entry => entry.paragraphIndexes.length === 0)).toEqual([]);
});
