import packageJson from '../../package.json';
import { APP_VERSION } from './appVersion';

test('equals the version in package.json', () => {
  expect(APP_VERSION).toBe(packageJson.version);
});
