import type { Locator } from '@playwright/test';

/** Drags a list row from its right edge to its left edge. */
export async function swipeLeft(row: Locator) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  const { mouse } = row.page();
  await mouse.move(x + width - 10, y + height / 2);
  await mouse.down();
  await mouse.move(x + 10, y + height / 2, { steps: 12 });
  await mouse.up();
}
