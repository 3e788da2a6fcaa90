import { expect, test } from '../support/fixtures';

test('brings the result into view when a unit at the end of the list is pressed', async ({
  app,
}) => {
  await app.launch();
  await app.selectTab('Tools');
  await app.pressButton(/^Unit Converter/);
  await app.selectTab('Volume');

  await app.pressButton(/^Cubic metre/);

  await expect(app.screen.getByLabel('Result, 0.00024 m³')).toBeInViewport();
});
